import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { PresenceText } from "@/components/ui/presence";
import { Text } from "@/components/ui/text";
import type { Presence } from "@/lib/directory/presence";

interface ProfileHeaderProps {
  avatarId: string;
  name: string | null;
  title: string;
  presence?: Presence;
  caption?: string | null;
}

export function ProfileHeader({ avatarId, name, title, presence, caption }: ProfileHeaderProps) {
  return (
    <View className="items-center gap-1">
      <Avatar id={avatarId} name={name} size={96} presence={presence} />
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      {presence && <PresenceText presence={presence} variant="body" />}
      {caption ? (
        <Text color="muted" className="text-center">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
