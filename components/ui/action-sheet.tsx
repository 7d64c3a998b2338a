import { useState } from "react";

import type { ColorToken } from "@/hooks/use-colors";

import { CardGroup } from "./card";
import { CardRow } from "./card-row";
import type { Haptic } from "./haptics";
import type { IconName } from "./icon";
import { Sheet, type SheetProps } from "./sheet";

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  iconColor?: ColorToken;
  haptic?: Haptic;
  disabled?: boolean;
  isPending?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, "children"> {
  actions: SheetAction[];
}

/**
 * A sheet of actions. The chosen action runs after the sheet has closed, because iOS refuses to
 * present a picker or a modal while another is being dismissed.
 */
export function ActionSheet({ isVisible, title, actions, onClose }: ActionSheetProps) {
  const [chosenAction, setChosenAction] = useState<SheetAction | null>(null);

  function handleClose() {
    setChosenAction(null);
    onClose();
    chosenAction?.onPress();
  }

  return (
    <Sheet isVisible={isVisible && !chosenAction} title={title} onClose={handleClose}>
      <CardGroup>
        {actions.map((action, index) => (
          <CardRow
            key={index}
            {...action}
            accessory={null}
            onPress={() => setChosenAction(action)}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
