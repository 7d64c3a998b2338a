import type { ReactNode } from "react";
import { View } from "react-native";

import { useMe } from "@/hooks/use-me";
import { type ActiveCall, isTransferable } from "@/lib/calls/active-call";

import { AudioRouteButton } from "./audio-route-button";
import { CallButton, useCallButtonSize } from "./call-button";
import {
  CameraButton,
  EndButton,
  HoldButton,
  MuteButton,
  ParkButton,
  RecordButton,
} from "./command-buttons";
import { ConsultationActions } from "./consultation-actions";

interface ControlGridProps {
  call: ActiveCall;
  /** The held call, if `call` is the consultation before its transfer. */
  transferredCall?: ActiveCall;
  onOpenKeypad(): void;
  onOpenTransfer(): void;
}

const ROW_COUNT = 3;
const LABEL_HEIGHT = 24;

export function useControlGridLayout(): { rowGap: number; height: number } {
  const buttonSize = useCallButtonSize();
  const rowGap = Math.round(buttonSize / 4);
  return { rowGap, height: ROW_COUNT * (buttonSize + LABEL_HEIGHT + rowGap) - rowGap };
}

export function ControlGrid(props: ControlGridProps) {
  const { call, transferredCall, onOpenKeypad, onOpenTransfer } = props;
  const settings = useMe().data?.companySettings;
  const { rowGap } = useControlGridLayout();
  // A feature that the company turns off during a call can still be stopped.
  const hasRecordButton = settings?.recordingAllowed || call.isRecording;
  const hasCameraButton = settings?.videoEnabled || call.isCameraEnabled;

  return (
    <View style={{ gap: rowGap }}>
      <ControlRow>
        <MuteButton call={call} />
        {transferredCall && call.isHeld ? (
          <HoldButton call={call} />
        ) : (
          <CallButton
            icon="keypad"
            label="Keypad"
            disabled={call.isHeld || call.state !== "connected"}
            onPress={onOpenKeypad}
          />
        )}
        <AudioRouteButton callId={call.id} />
      </ControlRow>
      {transferredCall ? (
        <ConsultationActions callId={transferredCall.id} />
      ) : (
        <>
          <ControlRow>
            <HoldButton call={call} />
            <CallButton
              icon="transfer"
              label="Transfer"
              disabled={!isTransferable(call)}
              onPress={onOpenTransfer}
            />
            <ParkButton call={call} />
          </ControlRow>
          <ControlRow>
            {hasRecordButton ? <RecordButton call={call} /> : <View className="flex-1" />}
            <EndButton call={call} />
            {hasCameraButton ? <CameraButton call={call} /> : <View className="flex-1" />}
          </ControlRow>
        </>
      )}
    </View>
  );
}

function ControlRow({ children }: { children: ReactNode }) {
  return <View className="w-full max-w-[360px] flex-row self-center px-4">{children}</View>;
}
