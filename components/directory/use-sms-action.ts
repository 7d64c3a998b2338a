import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import type { SheetAction } from "@/components/ui/action-sheet";
import { showMessageError } from "@/hooks/show-message-error";
import { useIsSmsEnabled } from "@/hooks/use-conversations";
import { useRegionCode } from "@/hooks/use-region-code";
import { useServices } from "@/hooks/use-services";
import { parseDialTarget } from "@/lib/phone-number/parse-dial-target";

/** Returns null unless `number` is an outside number and the company has turned SMS on. */
export function useSmsAction(number: string): SheetAction | null {
  const navigation = useNavigation();
  const { messages } = useServices();
  const regionCode = useRegionCode();
  const isSmsEnabled = useIsSmsEnabled();
  const { mutate: openThread, isPending } = useMutation({
    mutationFn: () => messages.openSmsThread(number, regionCode),
    onSuccess: ({ id }) => navigation.navigate("Conversation", { conversationId: id }),
    onError: showMessageError,
  });

  if (!isSmsEnabled || parseDialTarget(number, regionCode).kind !== "external") return null;
  return {
    title: "SMS",
    icon: "sms",
    iconColor: "primary",
    isPending,
    onPress: () => openThread(),
  };
}
