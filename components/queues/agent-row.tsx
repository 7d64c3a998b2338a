import { useNavigation } from "@react-navigation/native";

import { DirectoryRow } from "@/components/directory/directory-row";
import { Icon } from "@/components/ui/icon";
import { useSession } from "@/hooks/use-session";
import type { Schemas } from "@/lib/api/types";

export function AgentRow({ agent }: { agent: Schemas["QueueAgent"] }) {
  const navigation = useNavigation();
  const { id, name, extension, presence } = agent;
  const isSelf = useSession((session) => session.userId === id);

  return (
    <DirectoryRow
      entry={{ kind: "colleague", id, name, numbers: [extension] }}
      initialPresence={presence}
      title={isSelf ? `${name} (you)` : name}
      trailing={<Icon name="chevronRight" size={18} color="outline" />}
      onPress={() =>
        isSelf
          ? navigation.navigate("Status")
          : navigation.navigate("Colleague", { colleagueId: id })
      }
    />
  );
}
