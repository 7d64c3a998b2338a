import { useState } from "react";

import { CardGroup } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Sheet } from "@/components/ui/sheet";

export function AudioQualityRow() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <CardRow
        icon="waveform"
        iconColor="dnd"
        title="Audio"
        value="Opus HD"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title="Audio" onClose={() => setIsSheetVisible(false)}>
        <CardGroup footer="This applies between your phone and your company’s server. Calls to desk phones and outside numbers can have lower quality beyond it.">
          <CardRow title="Codec" value="Opus" />
          <CardRow title="Quality" value="HD, up to 48 kHz" />
          <CardRow title="Audio encryption" value="DTLS-SRTP" />
          <CardRow title="Data encryption" value="TLS" />
        </CardGroup>
      </Sheet>
    </>
  );
}
