import { useNavigation } from "@react-navigation/native";

import { Avatar } from "@/components/ui/avatar";
import { Pressable } from "@/components/ui/pressable";
import { useMe } from "@/hooks/use-me";
import { useOwnPresence } from "@/hooks/use-own-presence";
import { PRESENCE_LABELS } from "@/lib/directory/presence";

/** The user's own avatar in a tab's header. */
export function StatusButton() {
  const navigation = useNavigation();
  const me = useMe().data;
  const presence = useOwnPresence();
  return (
    <Pressable
      aria-label={`Your status, ${PRESENCE_LABELS[presence]}`}
      className="size-touch items-center justify-center"
      onPress={() => navigation.navigate("Status")}
    >
      <Avatar
        id={me?.account.id ?? ""}
        name={me?.extension.displayName}
        size={38}
        presence={presence}
      />
    </Pressable>
  );
}
