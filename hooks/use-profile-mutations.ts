import { useMutation } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { getErrorText } from "@/lib/api/error-text";
import type { Schemas } from "@/lib/api/types";
import { getMeQuery } from "@/lib/auth/me-query";

import { useServices } from "./use-services";

export function useSetStatus() {
  const { api, queryClient, realtime } = useServices();
  return useMutation({
    mutationFn: (status: Schemas["UserStatus"]) =>
      realtime.request({ type: "presence.set", ...status }),
    onSuccess(_, status) {
      queryClient.setQueryData(getMeQuery(api).queryKey, (me) => me && { ...me, status });
    },
    onError: (error) =>
      toast.error("Couldn’t change your status", { description: getErrorText(error) }),
  });
}

export function useSetForwarding() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (rule: Schemas["ForwardingRule"]) => api.put("/me/forwarding", { body: rule }),
    onSuccess: (me) => queryClient.setQueryData(getMeQuery(api).queryKey, me),
  });
}

export function useSetDefaultCallerId() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (defaultCallerId: string) => api.patch("/me", { body: { defaultCallerId } }),
    onSuccess: (me) => queryClient.setQueryData(getMeQuery(api).queryKey, me),
    onError: (error) =>
      toast.error("Couldn’t change your caller ID", { description: getErrorText(error) }),
  });
}
