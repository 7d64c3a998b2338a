import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { GroupNameField } from "@/components/messages/group-name-field";
import { Button } from "@/components/ui/button";
import { ScrollScreen } from "@/components/ui/screen";
import { showMessageError } from "@/hooks/show-message-error";
import { useServices } from "@/hooks/use-services";

import type { RootScreenProps } from "../navigation/routes";

export function RenameGroupScreen({ route, navigation }: RootScreenProps<"RenameGroup">) {
  const { messages } = useServices();
  const [name, setName] = useState(route.params.name);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const renameGroup = useMutation({
    mutationFn: () => messages.renameGroup(route.params.conversationId, name.trim()),
    onError: showMessageError,
  });

  function submitName() {
    setIsSubmitted(true);
    if (name.trim() !== "") renameGroup.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <ScrollScreen>
      <GroupNameField
        autoFocus
        value={name}
        isSubmitted={isSubmitted}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button label="Save" isPending={renameGroup.isPending} onPress={submitName} />
    </ScrollScreen>
  );
}
