import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { View } from "react-native";

import { Banner, OfflineBanner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DiscardDialog } from "@/components/ui/discard-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { DraftPlayer } from "@/components/voicemail/draft-player";
import { LevelMeter } from "@/components/voicemail/level-meter";
import { useGreetingRecorder } from "@/hooks/use-greetings";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePermission } from "@/hooks/use-permission";
import { useServices } from "@/hooks/use-services";
import { formatDuration } from "@/lib/format/duration";
import { getVoicemailErrorText } from "@/lib/voicemail/error-text";
import { MAX_GREETING_SEC } from "@/lib/voicemail/greeting-recorder";

import type { RootScreenProps } from "../navigation/routes";

const DISCARD_TEXTS = {
  title: "Discard this recording?",
  message: "It hasn’t been saved as a greeting.",
  cancelLabel: "Keep",
};

export function RecordGreetingScreen({ navigation }: RootScreenProps<"RecordGreeting">) {
  const recorder = useGreetingRecorder();
  const microphone = usePermission("microphone");
  const isOnline = useIsOnline();
  const save = useMutation({ mutationFn: useServices().voicemail.greetings.saveGreeting });
  const { phase, draft, durationSec, hasCall } = recorder;
  const isRecording = phase === "recording";

  // This waits for a render, in which DiscardDialog stops guarding the screen.
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  async function startRecording() {
    if ((await microphone.request()) === "granted") await recorder.startRecording();
  }

  function discardDraft() {
    save.reset();
    void recorder.discardDraft();
  }

  function getHint(): string {
    if (draft) return "Listen to it before you save it.";
    if (hasCall) return "You can record after your call.";
    if (isRecording) return `Recording stops by itself at ${formatDuration(MAX_GREETING_SEC)}.`;
    return "Say who you are and when you’ll call back. You have up to 2 minutes.";
  }

  const errorBannerProps = { icon: "error", color: "danger", className: "" } as const;
  return (
    <ScrollScreen className="gap-3 p-4">
      <OfflineBanner message="Record now, and save when you’re online." className="" />
      {microphone.status === "denied" && (
        <Banner
          icon="microphoneOff"
          color="danger"
          title="Microphone is off"
          message="You can’t record a greeting."
          className=""
          action={{ label: "Open settings", onPress: microphone.openSettings }}
        />
      )}
      {phase === "failed" && (
        <Banner
          {...errorBannerProps}
          title="Couldn’t record"
          message="Another app may be using the microphone. Try again."
        />
      )}
      <View className="grow justify-center gap-4 py-2">
        <Text role="timer" variant="dialedNumber" isTabular className="text-center">
          {formatDuration(durationSec)}
        </Text>
        {draft ? (
          <DraftPlayer uri={draft.uri} durationSec={durationSec} />
        ) : (
          <LevelMeter levels={recorder.levels} isLive={isRecording} />
        )}
        <Text color="muted" className="min-h-[42px] max-w-[280px] self-center text-center">
          {getHint()}
        </Text>
      </View>
      {save.isError && isOnline && (
        <Banner
          {...errorBannerProps}
          title="Couldn’t save the greeting"
          message={getVoicemailErrorText(save.error)}
        />
      )}
      {draft ? (
        <>
          <Button
            label="Save greeting"
            disabled={!isOnline}
            isPending={save.isPending}
            onPress={() => save.mutate(draft)}
          />
          <Button
            label="Record again"
            variant="neutral"
            disabled={save.isPending}
            onPress={discardDraft}
          />
        </>
      ) : (
        <View className="items-center gap-2 pb-6">
          <IconButton
            icon={isRecording ? "stop" : "microphone"}
            label={isRecording ? "Stop recording" : "Start recording"}
            variant="danger"
            size={80}
            haptic="medium"
            isPending={phase === "starting" || phase === "stopping"}
            disabled={hasCall || microphone.status === "denied"}
            onPress={isRecording ? recorder.stopRecording : startRecording}
          />
          <Text aria-hidden variant="secondary" weight="medium">
            {isRecording ? "Stop" : "Record"}
          </Text>
        </View>
      )}
      <DiscardDialog
        texts={DISCARD_TEXTS}
        hasUnsavedInput={(isRecording || draft !== null) && !save.isSuccess}
      />
    </ScrollScreen>
  );
}
