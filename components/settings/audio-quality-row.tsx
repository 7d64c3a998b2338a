import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Sheet } from "@/components/ui/sheet";
import { type AudioCodec, isHdCodec, lastAudioCodecQuery } from "@/lib/calls/media/audio-codec";

function formatCodec(codec: AudioCodec): string {
  return isHdCodec(codec) ? `${codec.name} HD` : codec.name;
}

function formatQuality(codec: AudioCodec): string {
  return `${isHdCodec(codec) ? "HD" : "Standard"}, up to ${codec.sampleRateHz / 1_000} kHz`;
}

export function AudioQualityRow() {
  const codec = useQuery(lastAudioCodecQuery).data;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <CardRow
        icon="waveform"
        iconColor="dnd"
        title="Audio"
        value={codec ? formatCodec(codec) : "Automatic"}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title="Audio" onClose={() => setIsSheetVisible(false)}>
        <CardGroup footer="This applies between your phone and your company’s server. Calls to desk phones and outside numbers can have lower quality beyond it.">
          <CardRow title="Preferred codec" value="Opus" />
          <CardRow title="Codec in last call" value={codec?.name ?? "Not known yet"} />
          {codec && <CardRow title="Quality" value={formatQuality(codec)} />}
          <CardRow title="Audio encryption" value="DTLS-SRTP" />
          <CardRow title="Data encryption" value="TLS" />
        </CardGroup>
      </Sheet>
    </>
  );
}
