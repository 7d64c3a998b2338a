import { useState } from "react";
import { View } from "react-native";
import { toast } from "sonner-native";

import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { RadioRow } from "@/components/ui/card-row";
import { TextField } from "@/components/ui/text-field";
import { useSetForwarding } from "@/hooks/use-profile-mutations";
import { useRemoteParty } from "@/hooks/use-remote-party";
import { ApiError } from "@/lib/api/api-error";
import { getErrorText } from "@/lib/api/error-text";
import type { Schemas } from "@/lib/api/types";
import {
  createForwardingDraft,
  createForwardingRule,
  FORWARDING_ERROR_TEXTS,
  validateForwardingTarget,
  type ForwardingDraft,
  type ForwardingMode,
} from "@/lib/status/forwarding";

import { RingTimeStepper } from "./ring-time-stepper";

const MODE_OPTIONS: { mode: ForwardingMode; title: string; subtitle: string }[] = [
  { mode: "off", title: "Off", subtitle: "Missed calls go to voicemail" },
  { mode: "always", title: "Always", subtitle: "This phone doesn’t ring" },
  { mode: "busy", title: "When busy", subtitle: "On a call, busy or do not disturb" },
  { mode: "no_answer", title: "When I don’t answer", subtitle: "This phone rings first" },
];

interface ForwardingFormProps {
  me: Schemas["Me"];
  /** The fields as typed, or null while they equal the saved rule. */
  draft: ForwardingDraft | null;
  onChangeDraft: (draft: ForwardingDraft | null) => void;
}

export function ForwardingForm({ me, draft, onChangeDraft }: ForwardingFormProps) {
  const setForwarding = useSetForwarding();
  const [targetError, setTargetError] = useState<string>();
  const savedFields = createForwardingDraft(me.forwarding, me.companySettings.regionCode);
  const fields = draft ?? savedFields;
  const targetName = useRemoteParty({ number: fields.target.trim() }).name;

  function changeFields(changes: Partial<ForwardingDraft>) {
    const nextFields = { ...fields, ...changes };
    setTargetError(undefined);
    onChangeDraft(JSON.stringify(nextFields) === JSON.stringify(savedFields) ? null : nextFields);
  }

  function submitForm() {
    const errorText = validateForwardingTarget(fields, me);
    setTargetError(errorText);
    if (errorText) return;
    setForwarding.mutate(createForwardingRule(fields, me), {
      onSuccess() {
        onChangeDraft(null);
        toast.success("Forwarding saved");
      },
      onError(error) {
        const description = getErrorText(error, FORWARDING_ERROR_TEXTS);
        if (error instanceof ApiError && error.code in FORWARDING_ERROR_TEXTS)
          setTargetError(description);
        else toast.error("Couldn’t save forwarding", { description });
      },
    });
  }

  return (
    <View className="gap-4">
      <CardGroup title="Forward my calls">
        {MODE_OPTIONS.map(({ mode, title, subtitle }) => (
          <RadioRow
            key={mode}
            title={title}
            subtitle={subtitle}
            isSelected={mode === fields.mode}
            onPress={() => changeFields({ mode })}
          />
        ))}
      </CardGroup>
      {fields.mode !== "off" && (
        <TextField
          label="Forward to"
          placeholder="Extension or phone number"
          hint={targetName ? `Calls go to ${targetName}.` : "A colleague, a queue or your mobile."}
          error={targetError}
          value={fields.target}
          inputMode="tel"
          enterKeyHint="done"
          onChangeText={(target) => changeFields({ target })}
        />
      )}
      {fields.mode === "no_answer" && (
        <RingTimeStepper
          ringSec={fields.ringSec}
          onChange={(ringSec) => changeFields({ ringSec })}
        />
      )}
      {draft && (
        <Button label="Save forwarding" isPending={setForwarding.isPending} onPress={submitForm} />
      )}
    </View>
  );
}
