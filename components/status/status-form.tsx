import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { RadioRow } from "@/components/ui/card-row";
import { PresenceDot } from "@/components/ui/presence";
import { TextField } from "@/components/ui/text-field";
import { useSetStatus } from "@/hooks/use-profile-mutations";
import type { Schemas } from "@/lib/api/types";
import { PRESENCE_LABELS } from "@/lib/directory/presence";
import { validateStatusNote } from "@/lib/status/status-note";

interface StatusFormProps {
  me: Schemas["Me"];
  /** The note as typed, or null while it equals the saved one. */
  noteDraft: string | null;
  onChangeNoteDraft: (noteDraft: string | null) => void;
}

/** A status takes effect when it is chosen. The note has its own Save button. */
export function StatusForm({ me, noteDraft, onChangeNoteDraft }: StatusFormProps) {
  const setStatus = useSetStatus();
  const saveNote = useSetStatus();
  const { status: savedStatus, note: savedNote } = me.status;
  const noteError = validateStatusNote(noteDraft ?? "");
  const forwardsWhenBusy = me.forwarding.mode === "busy";
  const options = [
    { status: "available", effect: "Calls ring as usual" },
    { status: "busy", effect: forwardsWhenBusy ? "Calls are forwarded" : "Calls still ring" },
    { status: "dnd", effect: forwardsWhenBusy ? "Calls are forwarded" : "Calls go to voicemail" },
  ] as const;

  function submitNote() {
    if (noteDraft === null || noteError) return;
    const note = noteDraft.trim() || null;
    saveNote.mutate({ status: savedStatus, note }, { onSuccess: () => onChangeNoteDraft(null) });
  }

  return (
    <View className="gap-4">
      <CardGroup title="Status">
        {options.map(({ status, effect }) => (
          <RadioRow
            key={status}
            leading={<PresenceDot presence={status} size={16} />}
            title={PRESENCE_LABELS[status]}
            subtitle={me.forwarding.mode === "always" ? undefined : effect}
            isSelected={status === savedStatus}
            isPending={setStatus.isPending && setStatus.variables.status === status}
            onPress={() => setStatus.mutate({ status, note: savedNote })}
          />
        ))}
      </CardGroup>
      <TextField
        label="Note"
        placeholder="Add a note, such as “Back at 3”"
        hint="Colleagues see this on your profile."
        error={noteError}
        value={noteDraft ?? savedNote ?? ""}
        enterKeyHint="done"
        onChangeText={(text) => onChangeNoteDraft(text === (savedNote ?? "") ? null : text)}
        onSubmitEditing={submitNote}
      />
      {noteDraft !== null && (
        <Button
          label="Save note"
          disabled={!!noteError}
          isPending={saveNote.isPending}
          onPress={submitNote}
        />
      )}
    </View>
  );
}
