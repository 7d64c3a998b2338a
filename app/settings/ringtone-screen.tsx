import { useEffect, useRef } from "react";

import { CardGroup } from "@/components/ui/card";
import { RadioRow } from "@/components/ui/card-row";
import { ScrollScreen } from "@/components/ui/screen";
import { useCallPreferences } from "@/hooks/use-call-preferences";
import { useAdapters } from "@/hooks/use-services";
import type { AudioPlayer } from "@/lib/adapters/audio-playback";
import { RINGTONES, type Ringtone } from "@/lib/calls/ringtones";

export function RingtoneScreen() {
  const { audioPlayback } = useAdapters();
  const { ringtoneId, update } = useCallPreferences();
  const previewPlayer = useRef<AudioPlayer>(null);

  useEffect(() => () => previewPlayer.current?.release(), []);

  function selectRingtone({ id, assetId }: Ringtone) {
    void update({ ringtoneId: id });
    previewPlayer.current?.release();
    previewPlayer.current = audioPlayback.createPlayer({ assetId }, () => undefined);
    previewPlayer.current.play();
  }

  return (
    <ScrollScreen>
      <CardGroup footer="Tap a ringtone to hear it. It plays for Deskline calls only.">
        {RINGTONES.map((ringtone) => (
          <RadioRow
            key={ringtone.id}
            icon="ringtone"
            iconColor={ringtone.id === ringtoneId ? "primary" : "muted"}
            title={ringtone.name}
            isSelected={ringtone.id === ringtoneId}
            onPress={() => selectRingtone(ringtone)}
          />
        ))}
      </CardGroup>
    </ScrollScreen>
  );
}
