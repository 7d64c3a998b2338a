import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import { ProfileHeader } from "@/components/directory/profile-header";
import { CallBlockedBanner } from "@/components/permissions/call-blocked-banner";
import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { Screen, ScrollScreen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { TranscriptCard } from "@/components/voicemail/transcript-card";
import { VoicemailPlayer } from "@/components/voicemail/voicemail-player";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRemoteParty } from "@/hooks/use-remote-party";
import { useServices } from "@/hooks/use-services";
import { useStartCall } from "@/hooks/use-start-call";
import { showVoicemailError, useDeleteVoicemail, useVoicemail } from "@/hooks/use-voicemail";
import { hasErrorCode } from "@/lib/api/api-error";
import { formatDateTime } from "@/lib/format/date-time";
import { getVoicemailErrorText } from "@/lib/voicemail/error-text";
import type { Voicemail } from "@/lib/voicemail/voicemail";

import type { RootScreenProps } from "../navigation/routes";

export function VoicemailDetailsScreen({ navigation, route }: RootScreenProps<"VoicemailDetails">) {
  const { voicemailId, shouldPlay = false } = route.params;
  const { query, voicemail: currentVoicemail } = useVoicemail(voicemailId);
  const deletion = useDeleteVoicemail();
  // A deleted voicemail stays on screen while the screen closes.
  const voicemail = currentVoicemail ?? deletion.variables;

  if (voicemail) {
    return (
      <VoicemailDetails
        voicemail={voicemail}
        shouldPlay={shouldPlay}
        isDeleting={deletion.isPending}
        onDelete={() => deletion.mutate(voicemail, { onSuccess: () => navigation.goBack() })}
        onClose={() => navigation.goBack()}
      />
    );
  }
  if (hasErrorCode(query.error, "voicemail_not_found")) {
    const action = { label: "Go back", onPress: () => navigation.goBack() };
    return (
      <Screen>
        <EmptyState
          icon="voicemail"
          color="muted"
          title="This voicemail was deleted"
          action={action}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {query.isError ? (
        <ErrorState
          message={getVoicemailErrorText(query.error)}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      ) : (
        <Skeleton>
          <View className="mt-4 size-24 self-center rounded-full bg-muted/20" />
          <View className="mt-4 h-5 w-1/2 self-center rounded-full bg-muted/20" />
          <View className="mx-4 mt-14 h-36 rounded-card bg-muted/20" />
        </Skeleton>
      )}
    </Screen>
  );
}

interface VoicemailDetailsProps {
  voicemail: Voicemail;
  shouldPlay: boolean;
  isDeleting: boolean;
  onDelete: () => void;
  onClose: () => void;
}

function VoicemailDetails({ voicemail, shouldPlay, ...props }: VoicemailDetailsProps) {
  const { setRead } = useServices().voicemail;
  const { id, fromNumber: number } = voicemail;
  const party = useRemoteParty({ number, name: voicemail.fromName });
  const { startCall, blockedReason } = useStartCall();
  const isOnline = useIsOnline();
  const markUnread = useMutation({
    mutationFn: () => setRead(id, false),
    onSuccess: props.onClose,
    onError: showVoicemailError,
  });
  // After a failure the voicemail stays unread, which needs no message.
  const markRead = useEffectEvent(() => voicemail.read || setRead(id, true).catch(() => undefined));

  useEffect(() => {
    if (isOnline) void markRead();
  }, [id, isOnline]);

  const captionParts = [party.name && party.formattedNumber, formatDateTime(voicemail.receivedAt)];
  return (
    <ScrollScreen className="gap-5 p-4">
      <CallBlockedBanner />
      <ProfileHeader {...party} caption={captionParts.filter(Boolean).join("\n")} />
      <VoicemailPlayer audioKey={voicemail.audioKey} shouldAutoplay={shouldPlay} />
      {number && (
        <Button
          label="Call back"
          icon="call"
          variant="call"
          haptic="success"
          disabled={blockedReason !== null}
          onPress={() => startCall({ number, name: party.name ?? undefined })}
        />
      )}
      <TranscriptCard voicemail={voicemail} />
      <CardGroup>
        <CardRow
          title="Mark as unread"
          icon="voicemail"
          accessory={null}
          disabled={!isOnline}
          isPending={markUnread.isPending}
          onPress={() => markUnread.mutate()}
        />
        <CardRow
          title="Delete voicemail"
          titleColor="danger"
          icon="delete"
          iconColor="danger"
          accessory={null}
          disabled={!isOnline}
          isPending={props.isDeleting}
          onPress={props.onDelete}
        />
      </CardGroup>
    </ScrollScreen>
  );
}
