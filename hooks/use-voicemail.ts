import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { toast } from "sonner-native";

import { listPageItems } from "@/lib/query/list-page-items";
import { getAudioFileQuery } from "@/lib/voicemail/audio-file-query";
import { getVoicemailErrorText } from "@/lib/voicemail/error-text";
import type { Voicemail } from "@/lib/voicemail/voicemail";

import { SINGLE_ROW_TOAST_STYLES } from "./toast-styles";
import { useServices } from "./use-services";

const PREFETCHED_AUDIO_COUNT = 3;
const UNDO_DURATION_MS = 8_000;

export function showVoicemailError(error: unknown): void {
  toast.error(getVoicemailErrorText(error));
}

export function useUnreadVoicemailCount(): number {
  return useQuery(useServices().voicemail.unreadQuery).data?.count ?? 0;
}

export function useVoicemails() {
  const query = useInfiniteQuery(useServices().voicemail.listQuery);
  const { data } = query;
  const items = useMemo(() => listPageItems(data), [data]);
  return { query, items };
}

/** Downloads the newest unread messages, so that they play without waiting for the network. */
export function usePrefetchUnreadAudio(voicemails: Voicemail[]): void {
  const services = useServices();
  useEffect(() => {
    const unreadVoicemails = voicemails.filter(({ read }) => !read);
    for (const { audioKey } of unreadVoicemails.slice(0, PREFETCHED_AUDIO_COUNT)) {
      void services.queryClient.prefetchQuery(getAudioFileQuery(services, audioKey));
    }
  }, [services, voicemails]);
}

export function useVoicemail(voicemailId: string) {
  const listedVoicemail = useVoicemails().items.find(({ id }) => id === voicemailId);
  const detailQuery = useServices().voicemail.getDetailQuery(voicemailId);
  const query = useQuery({ ...detailQuery, enabled: !listedVoicemail });
  return { query, voicemail: listedVoicemail ?? (query.isError ? undefined : query.data) };
}

export function useDeleteVoicemail() {
  const { voicemail: mailbox } = useServices();
  return useMutation({
    mutationFn: mailbox.deleteVoicemail,
    onSuccess(_result, voicemail) {
      const toastId = toast.success("Voicemail deleted", {
        styles: SINGLE_ROW_TOAST_STYLES,
        duration: UNDO_DURATION_MS,
        action: {
          label: "Undo",
          onClick() {
            mailbox
              .restoreVoicemail(voicemail)
              .then(() => toast.dismiss(toastId), showVoicemailError);
          },
        },
      });
    },
    onError: showVoicemailError,
  });
}
