import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCallMedia, useCalls } from "@/hooks/use-calls";
import { type ActiveCall, isInProgress } from "@/lib/calls/active-call";
import { getCallStatus } from "@/lib/calls/call-texts";

import { CallIdentity } from "./call-identity";
import { CallStatusText } from "./call-status-text";
import { CallTopBar } from "./call-top-bar";
import { ControlGrid } from "./control-grid";
import { DtmfKeypad } from "./dtmf-keypad";
import { HeldCallCard } from "./held-call-card";
import { VideoCallView } from "./video-call-view";
import { VoiceCallLayout } from "./voice-call-layout";

interface LiveCallViewProps {
  call: ActiveCall;
  onHide(): void;
  onOpenTransfer(): void;
}

/** The foreground call, as a video, a grid of controls or a keypad. */
export function LiveCallView({ call, onHide, onOpenTransfer }: LiveCallViewProps) {
  const media = useCallMedia(call.id);
  const heldCalls = useCalls(({ calls }) => calls).filter(
    (other) => other.id !== call.id && isInProgress(other),
  );
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  const [isVideoHidden, setIsVideoHidden] = useState(false);
  const status = getCallStatus(call, media?.status);
  const hasCamera = call.isCameraEnabled || call.isRemoteCameraOn;
  if (!hasCamera && isVideoHidden) setIsVideoHidden(false);
  const hasPicture = hasCamera && !call.isHeld && !call.isHeldByRemote;
  const hasKeypad = isKeypadVisible && !call.isHeld;
  const hideKeypad = () => setIsKeypadVisible(false);
  const topBar = <CallTopBar call={call} onHide={onHide} />;

  useAnnouncement(status?.text);
  useAndroidBack(hasKeypad ? hideKeypad : null);

  if (hasKeypad) {
    return (
      <VoiceCallLayout call={call} topBar={topBar}>
        <DtmfKeypad call={call} onHide={hideKeypad} />
      </VoiceCallLayout>
    );
  }

  if (media && hasPicture && !isVideoHidden) {
    const onShowMore = () => setIsVideoHidden(true);
    return <VideoCallView call={call} media={media} topBar={topBar} onShowMore={onShowMore} />;
  }

  return (
    <VoiceCallLayout call={call} topBar={topBar}>
      {heldCalls.map((heldCall) => (
        <HeldCallCard key={heldCall.id} call={heldCall} />
      ))}
      <CallIdentity call={call} isCompact={hasPicture && heldCalls.length > 0}>
        <CallStatusText call={call} />
        {status?.hint && (
          <Text variant="secondary" className="text-center">
            {status.hint}
          </Text>
        )}
        {hasPicture && (
          <Button
            label="Back to video"
            icon="video"
            variant="secondary"
            size="small"
            onPress={() => setIsVideoHidden(false)}
          />
        )}
      </CallIdentity>
      <ControlGrid
        call={call}
        transferredCall={heldCalls.find((other) => other.consultationCallId === call.id)}
        onOpenKeypad={() => setIsKeypadVisible(true)}
        onOpenTransfer={onOpenTransfer}
      />
    </VoiceCallLayout>
  );
}
