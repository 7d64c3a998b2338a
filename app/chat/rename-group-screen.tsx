import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { GroupNameField } from "@/components/messages/group-name-field";
import { OfflineBanner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DiscardDialog } from "@/components/ui/discard-dialog";
import { ScrollScreen } from "@/components/ui/screen";
import { showMessageError } from "@/hooks/show-message-error";
import { useServices } from "@/hooks/use-services";

import type { RootScreenProps } from "../navigation/routes";

export function RenameGroupScreen({ route, navigation }: RootScreenProps<"RenameGroup">) {
  const { conversationId, name: currentName } = route.params;
  const { messages } = useServices();
  const [name, setName] = useState(currentName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const newName = name.trim();
  const renameGroup = useMutation({
    mutationFn: () => messages.renameGroup(conversationId, newName),
    onError: showMessageError,
  });

  // This waits for a render, in which DiscardDialog stops guarding the screen.
  useEffect(() => {
    if (renameGroup.isSuccess) navigation.goBack();
  }, [renameGroup.isSuccess, navigation]);

  function submitName() {
    setIsSubmitted(true);
    if (newName !== "") renameGroup.mutate();
  }

  return (
    <ScrollScreen>
      <OfflineBanner message="Connect to save the new name." className="" />
      <GroupNameField
        autoFocus
        value={name}
        isSubmitted={isSubmitted}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button label="Save" isPending={renameGroup.isPending} onPress={submitName} />
      <DiscardDialog hasUnsavedInput={newName !== currentName && !renameGroup.isSuccess} />
    </ScrollScreen>
  );
}
