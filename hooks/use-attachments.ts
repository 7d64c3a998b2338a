import { useMutation, useQuery } from "@tanstack/react-query";
import { toast } from "sonner-native";

import type { FileDescription } from "@/lib/adapters/attachment-files";
import type { FilePicker } from "@/lib/adapters/file-picker";
import { getSignedUrlQuery } from "@/lib/files/signed-url-query";

import { showMessageError } from "./show-message-error";
import { SINGLE_ROW_TOAST_STYLES } from "./toast-styles";
import { usePermission } from "./use-permission";
import { useServices } from "./use-services";

/** Lets the user pick a file and queues it. A refusal is shown as a toast. */
export function useSendAttachment(conversationId: string) {
  const { adapters, messages } = useServices();
  const camera = usePermission("camera");

  return useMutation({
    async mutationFn(source: keyof FilePicker) {
      if (source === "takePhoto" && (await camera.request()) !== "granted") {
        const action = { label: "Open settings", onClick: camera.openSettings };
        toast.warning("Camera is off", { action, styles: SINGLE_ROW_TOAST_STYLES });
        return;
      }
      const file = await adapters.filePicker[source]();
      if (file) await messages.outbox.sendFile(conversationId, file);
    },
    onError: showMessageError,
  });
}

/** Downloads a file and hands it to the system. */
export function useOpenRemoteFile() {
  const services = useServices();
  return useMutation({
    async mutationFn(file: FileDescription & { fileKey: string }) {
      const query = getSignedUrlQuery(services, file.fileKey);
      const url = await services.queryClient.fetchQuery({ ...query, staleTime: 0 });
      await services.adapters.attachmentFiles.openRemoteFile(url, file);
    },
    onError: showMessageError,
  });
}

/** Returns the source of a stored image or video. It is undefined while its URL is being signed. */
export function useRemoteMediaSource(fileKey: string | undefined) {
  const services = useServices();
  const { data: uri, isError } = useQuery({
    ...getSignedUrlQuery(services, fileKey ?? ""),
    enabled: fileKey !== undefined,
  });
  // Offline no URL can be signed, but the image cache is searched by `cacheKey` before any request.
  const unsignedUri = `${services.session.store.getState().serverUrl}/files/${fileKey}`;
  if (!uri && !isError) return undefined;
  return { uri: uri ?? services.adapters.transport.resolveUrl(unsignedUri), cacheKey: fileKey };
}
