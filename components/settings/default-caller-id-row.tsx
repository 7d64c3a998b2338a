import { useState } from "react";

import { CardRow } from "@/components/ui/card-row";
import { useSetDefaultCallerId } from "@/hooks/use-profile-mutations";
import { useRegionCode } from "@/hooks/use-region-code";
import type { Schemas } from "@/lib/api/types";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

import { CallerIdSheet } from "./caller-id-sheet";

export function DefaultCallerIdRow({ extension }: { extension: Schemas["Extension"] }) {
  const { callerIds, defaultCallerId } = extension;
  const regionCode = useRegionCode();
  const setDefaultCallerId = useSetDefaultCallerId();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <CardRow
        icon="callerId"
        title="Default caller ID"
        subtitle={
          defaultCallerId ? formatPhoneNumber(defaultCallerId, regionCode) : "Set by your company"
        }
        isPending={setDefaultCallerId.isPending}
        onPress={callerIds.length > 1 ? () => setIsSheetVisible(true) : undefined}
      />
      <CallerIdSheet
        isVisible={isSheetVisible}
        title="Default caller ID"
        selectedCallerId={defaultCallerId}
        onSelect={setDefaultCallerId.mutate}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
