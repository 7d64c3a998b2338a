import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { ProfileHeader } from "@/components/directory/profile-header";
import { CallBlockedBanner } from "@/components/permissions/call-blocked-banner";
import { OfflineBanner } from "@/components/ui/banner";
import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { ScrollScreen } from "@/components/ui/screen";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRemoteParty } from "@/hooks/use-remote-party";
import { useServices } from "@/hooks/use-services";
import { showVoicemailError } from "@/hooks/use-voicemail";
import { formatDateTime } from "@/lib/format/date-time";
import type { Voicemail } from "@/lib/voicemail/voicemail";

import { ReplyButtons } from "./reply-buttons";
import { TranscriptCard } from "./transcript-card";
import { VoicemailPlayer } from "./voicemail-player";

interface VoicemailDetailsProps {
  voicemail: Voicemail;
  shouldPlay: boolean;
  isDeleting: boolean;
  onDelete: () => void;
  onClose: () => void;
}

export function VoicemailDetails({ voicemail, shouldPlay, ...props }: VoicemailDetailsProps) {
  const { setRead } = useServices().voicemail;
  const { id, fromNumber: number } = voicemail;
  const party = useRemoteParty({ number, name: voicemail.fromName });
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
      {number ? <CallBlockedBanner /> : <OfflineBanner className="" />}
      <ProfileHeader {...party} caption={captionParts.filter(Boolean).join(" · ")} />
      <VoicemailPlayer audioKey={voicemail.audioKey} shouldAutoplay={shouldPlay} />
      {number && <ReplyButtons number={number} name={party.name} colleagueId={party.colleagueId} />}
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
