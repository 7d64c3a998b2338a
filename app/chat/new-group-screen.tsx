import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { GroupNameField } from "@/components/messages/group-name-field";
import { MemberPicker } from "@/components/messages/member-picker";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/divider";
import { DiscardDialog } from "@/components/ui/discard-dialog";
import { FieldError } from "@/components/ui/field-error";
import { Screen } from "@/components/ui/screen";
import { showMessageError } from "@/hooks/show-message-error";
import { useServices } from "@/hooks/use-services";

import type { RootScreenProps } from "../navigation/routes";

export function NewGroupScreen({ navigation }: RootScreenProps<"NewGroup">) {
  const [name, setName] = useState("");
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const createGroup = useMutation({
    mutationFn: useServices().messages.createGroup,
    onError: showMessageError,
  });
  const createdId = createGroup.data?.id;
  const hasName = name.trim() !== "";
  const hasMembers = memberIds.length > 0;

  // This waits for a render, in which DiscardDialog stops guarding the screen.
  useEffect(() => {
    if (createdId) navigation.replace("Conversation", { conversationId: createdId });
  }, [createdId, navigation]);

  function submitGroup() {
    setIsSubmitted(true);
    if (hasName && hasMembers) createGroup.mutate({ name: name.trim(), memberIds });
  }

  // The button stays under the keyboard: above it, a small phone would have no room for the list.
  return (
    <Screen>
      <View className="px-4 pb-3 pt-2">
        <GroupNameField value={name} isSubmitted={isSubmitted} onChangeText={setName} />
      </View>
      <MemberPicker selectedIds={memberIds} onChange={setMemberIds} />
      <Divider />
      <View className="gap-2 px-4 py-3">
        {isSubmitted && !hasMembers && <FieldError message="Choose at least one colleague." />}
        <Button label="Create group" isPending={createGroup.isPending} onPress={submitGroup} />
      </View>
      <DiscardDialog hasUnsavedInput={(hasName || hasMembers) && !createdId} />
    </Screen>
  );
}
