import { CardGroup } from "@/components/ui/card";
import { RadioRow } from "@/components/ui/card-row";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { useMe } from "@/hooks/use-me";
import { useRegionCode } from "@/hooks/use-region-code";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";

interface CallerIdSheetProps extends Omit<SheetProps, "children"> {
  selectedCallerId: string | null;
  onSelect: (callerId: string) => void;
}

export function CallerIdSheet({ selectedCallerId, onSelect, ...sheetProps }: CallerIdSheetProps) {
  const extension = useMe().data?.extension;
  const regionCode = useRegionCode();

  return (
    <Sheet {...sheetProps}>
      <CardGroup footer="People outside your company see this number.">
        {extension?.callerIds.map((callerId) => (
          <RadioRow
            key={callerId}
            title={formatPhoneNumber(callerId, regionCode)}
            subtitle={callerId === extension.defaultCallerId ? "Default" : undefined}
            isSelected={callerId === selectedCallerId}
            onPress={() => {
              onSelect(callerId);
              sheetProps.onClose();
            }}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
