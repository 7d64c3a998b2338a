import { useCallCommand } from "@/hooks/use-call-command";
import { useServices } from "@/hooks/use-services";
import { type ActiveCall, isInConversation, isTransferable } from "@/lib/calls/active-call";

import { CallButton, type CallButtonProps } from "./call-button";

interface CommandButtonProps extends Pick<CallButtonProps, "size" | "isLabelHidden"> {
  call: ActiveCall;
}

export function EndButton({ call, ...buttonProps }: CommandButtonProps) {
  const { calls } = useServices();
  return (
    <CallButton
      icon="callEnd"
      label="End"
      accessibilityLabel="End call"
      variant="end"
      onPress={() => void calls.hangUpCall(call.id)}
      {...buttonProps}
    />
  );
}

export function MuteButton({ call, ...buttonProps }: CommandButtonProps) {
  const { calls } = useServices();
  return (
    <CallButton
      icon="microphoneOff"
      label={call.isMuted ? "Unmute" : "Mute"}
      variant={call.isMuted ? "active" : "control"}
      onPress={() => calls.setMuted(call.id, !call.isMuted)}
      {...buttonProps}
    />
  );
}

export function HoldButton({ call }: CommandButtonProps) {
  const { holdCall, resumeCall } = useServices().calls;
  const command = useCallCommand(() => (call.isHeld ? resumeCall(call.id) : holdCall(call.id)));
  return (
    <CallButton
      icon={call.isHeld ? "play" : "pause"}
      label={call.isHeld ? "Resume" : "Hold"}
      variant={call.isHeld ? "active" : "control"}
      isPending={command.isPending}
      disabled={!call.isHeld && !isInConversation(call)}
      onPress={() => command.runCommand()}
    />
  );
}

export function ParkButton({ call }: CommandButtonProps) {
  const { calls } = useServices();
  const command = useCallCommand(() => calls.parkCall(call.id));
  return (
    <CallButton
      icon="park"
      label="Park"
      isPending={command.isPending}
      disabled={!isTransferable(call)}
      onPress={() => command.runCommand()}
    />
  );
}

export function RecordButton({ call }: CommandButtonProps) {
  const { calls } = useServices();
  const { isRecording } = call;
  const command = useCallCommand(() => calls.setRecording(call.id, !isRecording));
  return (
    <CallButton
      icon={isRecording ? "stop" : "record"}
      label={isRecording ? "Stop" : "Record"}
      accessibilityLabel={isRecording ? "Stop recording" : "Record"}
      variant={isRecording ? "active" : "control"}
      isPending={command.isPending}
      disabled={!isRecording && (!isInConversation(call) || call.isHeld || call.isHeldByRemote)}
      onPress={() => command.runCommand()}
    />
  );
}

export function CameraButton({ call, ...buttonProps }: CommandButtonProps) {
  const { calls } = useServices();
  const isOn = call.isCameraEnabled;
  const command = useCallCommand(() => calls.setCameraOn(call.id, !isOn));
  const offLabel = call.isVideo ? "Turn camera on" : "Add video";
  return (
    <CallButton
      icon={call.isVideo && !isOn ? "videoOff" : "video"}
      label={call.isVideo ? "Camera" : "Video"}
      accessibilityLabel={isOn ? "Turn camera off" : offLabel}
      variant={isOn ? "active" : "control"}
      isPending={command.isPending}
      disabled={!isOn && (call.isHeld || !(call.isVideo || call.canAddVideo))}
      onPress={() => command.runCommand()}
      {...buttonProps}
    />
  );
}
