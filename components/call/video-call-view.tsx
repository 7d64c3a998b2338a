import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useCallParty } from "@/hooks/use-calls";
import { useAdapters, useServices } from "@/hooks/use-services";
import type { ActiveCall } from "@/lib/calls/active-call";
import type { MediaState } from "@/lib/calls/media/media-session";

import { CallBackdrop } from "./call-backdrop";
import { CallButton } from "./call-button";
import { CallStatusText } from "./call-status-text";
import { CameraButton, EndButton, MuteButton } from "./command-buttons";
import { VideoScrim } from "./video-scrim";

const BUTTON_SIZE = 50;

interface VideoCallViewProps {
  call: ActiveCall;
  media: MediaState;
  topBar: ReactNode;
  onShowMore(): void;
}

export function VideoCallView({ call, media, topBar, onShowMore }: VideoCallViewProps) {
  const { VideoView } = useAdapters().webRtc;
  const { getMediaSession } = useServices().calls;
  const insets = useSafeAreaInsets();
  const { avatarId, name, title } = useCallParty(call);
  const { remoteVideoTrack, cameraTrack, cameraFacing } = media;
  const remoteTrack = call.isRemoteCameraOn ? remoteVideoTrack : null;

  return (
    <View className="flex-1">
      {remoteTrack ? (
        <View accessible role="img" aria-label={`Video of ${title}`} className="absolute inset-0">
          <VideoView track={remoteTrack} isMirrored={false} isOverlay={false} />
        </View>
      ) : (
        <View className="absolute inset-0 items-center justify-center gap-3">
          <CallBackdrop avatarId={avatarId} name={name} />
          <Avatar id={avatarId} name={name} size={96} />
          {call.connectedAt && <Text color="muted">Their camera is off</Text>}
        </View>
      )}

      <View style={{ paddingTop: insets.top }}>
        {remoteTrack && <VideoScrim />}
        {topBar}
        <View className="flex-row items-center gap-3 px-gutter">
          <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <CallStatusText call={call} variant="body" />
        </View>
      </View>

      <View className="flex-1 items-end px-gutter py-3">
        {cameraTrack && (
          <View
            accessible
            role="img"
            aria-label="Your camera"
            className="aspect-[3/4] w-[28%] overflow-hidden rounded-card border border-outline bg-background"
          >
            <VideoView track={cameraTrack} isMirrored={cameraFacing === "front"} isOverlay />
          </View>
        )}
      </View>

      <View
        className="mx-3 flex-row rounded-[28px] border border-border bg-background/90 px-1 pb-2.5 pt-3"
        style={{ marginBottom: Math.max(insets.bottom, 12) }}
      >
        <MuteButton call={call} size={BUTTON_SIZE} />
        <CameraButton call={call} size={BUTTON_SIZE} />
        <CallButton
          icon="cameraSwitch"
          label="Flip"
          accessibilityLabel="Flip camera"
          size={BUTTON_SIZE}
          disabled={!call.isCameraEnabled}
          onPress={() => getMediaSession(call.id)?.flipCamera()}
        />
        <CallButton icon="more" label="More" size={BUTTON_SIZE} onPress={onShowMore} />
        <EndButton call={call} size={BUTTON_SIZE} />
      </View>
    </View>
  );
}
