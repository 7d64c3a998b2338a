import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { MemberPicker } from "@/components/messages/member-picker";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/divider";
import { KeyboardScreen } from "@/components/ui/screen";
import { showMessageError } from "@/hooks/show-message-error";
import { useConversation } from "@/hooks/use-conversations";
import { useServices } from "@/hooks/use-services";
import { formatMemberCount } from "@/lib/messages/format-member-count";

import type { RootScreenProps } from "../navigation/routes";

export function AddMembersScreen({ route, navigation }: RootScreenProps<"AddMembers">) {
  const { conversationId } = route.params;
  const { messages } = useServices();
  const currentMemberIds = useConversation(conversationId).data?.memberIds;
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const addMembers = useMutation({
    mutationFn: () => messages.addGroupMembers(conversationId, memberIds),
    onError: showMessageError,
  });

  return (
    <KeyboardScreen className="pt-2">
      <MemberPicker
        selectedIds={memberIds}
        excludedIds={currentMemberIds}
        onChange={setMemberIds}
      />
      <Divider />
      <Button
        label={memberIds.length > 0 ? `Add ${formatMemberCount(memberIds.length)}` : "Add members"}
        disabled={memberIds.length === 0}
        isPending={addMembers.isPending}
        className="mx-4 my-3"
        onPress={() => addMembers.mutate(undefined, { onSuccess: () => navigation.goBack() })}
      />
    </KeyboardScreen>
  );
}
