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
  FORWARDING_MODE_LABELS,
  MAX_RING_SEC,
  MIN_RING_SEC,
  validateForwardingDraft,
  type ForwardingDraft,
  type ForwardingErrors,
  type ForwardingMode,
} from "@/lib/status/forwarding";

const MODES: ForwardingMode[] = ["off", "always", "busy", "no_answer"];

interface ForwardingFormProps {
  me: Schemas["Me"];
  /** The fields as typed, or null while they equal the saved rule. */
  draft: ForwardingDraft | null;
  onChangeDraft: (draft: ForwardingDraft | null) => void;
}

export function ForwardingForm({ me, draft, onChangeDraft }: ForwardingFormProps) {
  const setForwarding = useSetForwarding();
  const [errors, setErrors] = useState<ForwardingErrors>({});
  const savedFields = createForwardingDraft(me.forwarding, me.companySettings.regionCode);
  const fields = draft ?? savedFields;
  const targetName = useRemoteParty({ number: fields.target.trim() }).name;

  function changeFields(changes: Partial<ForwardingDraft>) {
    const nextFields = { ...fields, ...changes };
    setErrors({});
    onChangeDraft(JSON.stringify(nextFields) === JSON.stringify(savedFields) ? null : nextFields);
  }

  function submitForm() {
    const nextErrors = validateForwardingDraft(fields, me);
    setErrors(nextErrors);
    if (nextErrors.target || nextErrors.ringSec) return;
    setForwarding.mutate(createForwardingRule(fields, me), {
      onSuccess() {
        onChangeDraft(null);
        toast.success("Forwarding saved");
      },
      onError(error) {
        const description = getErrorText(error, FORWARDING_ERROR_TEXTS);
        if (error instanceof ApiError && error.code in FORWARDING_ERROR_TEXTS)
          setErrors({ target: description });
        else toast.error("Couldn’t save forwarding", { description });
      },
    });
  }

  return (
    <View className="gap-4">
      <CardGroup title="Forward my calls">
        {MODES.map((mode) => (
          <RadioRow
            key={mode}
            title={FORWARDING_MODE_LABELS[mode]}
            subtitle={mode === "busy" ? "On a call, busy or do not disturb" : undefined}
            isSelected={mode === fields.mode}
            onPress={() => changeFields({ mode })}
          />
        ))}
      </CardGroup>
      {fields.mode !== "off" && (
        <TextField
          label="Forward to"
          placeholder="Extension or phone number"
          hint={targetName ?? undefined}
          error={errors.target}
          value={fields.target}
          inputMode="tel"
          autoComplete="tel"
          onChangeText={(target) => changeFields({ target })}
        />
      )}
      {fields.mode === "no_answer" && (
        <TextField
          label="Ring time in seconds"
          hint={`How long your phone rings first: ${MIN_RING_SEC} to ${MAX_RING_SEC} seconds.`}
          error={errors.ringSec}
          value={fields.ringSec}
          inputMode="numeric"
          onChangeText={(ringSec) => changeFields({ ringSec })}
        />
      )}
      {draft && (
        <Button label="Save forwarding" isPending={setForwarding.isPending} onPress={submitForm} />
      )}
    </View>
  );
}
