import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

import { ConfirmDialog } from "./confirm-dialog";

interface DiscardDialogProps {
  hasUnsavedInput: boolean;
  /** Replaces the wording, which suits a form. */
  texts?: { title: string; message: string; cancelLabel: string };
}

/** Asks before a screen with unsaved input is left, by any of its ways back. */
export function DiscardDialog({ hasUnsavedInput, texts }: DiscardDialogProps) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setLeaveAction(data.action));

  return (
    <ConfirmDialog
      isVisible={leaveAction !== null}
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...texts}
      isDestructive
      onConfirm={() => {
        setLeaveAction(null);
        if (leaveAction) navigation.dispatch(leaveAction);
      }}
      onCancel={() => setLeaveAction(null)}
    />
  );
}
