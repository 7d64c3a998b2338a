import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/hooks/use-colors";
import { usePermission } from "@/hooks/use-permission";
import type { PermissionName } from "@/lib/adapters/permissions";

interface PermissionRowProps {
  name: PermissionName;
  title: string;
  reason: string;
  icon: IconName;
  color: ColorToken;
}

export function PermissionRow({ name, title, reason, icon, color }: PermissionRowProps) {
  const { status, request, openSettings } = usePermission(name);
  const isDenied = status === "denied";
  return (
    <View className="flex-row items-center gap-3 p-4">
      <IconTile icon={icon} color={color} size={40} />
      <View accessible className="flex-1">
        <Text variant="rowTitle" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.4}>
          {reason}
        </Text>
      </View>
      {status === "granted" ? (
        <View
          accessible
          role="img"
          aria-label={`${title} allowed`}
          className="size-touch items-center justify-center"
        >
          <Icon name="checkCircle" size={26} color="success" />
        </View>
      ) : (
        <Button
          label={isDenied ? "Settings" : "Allow"}
          aria-label={isDenied ? `Open settings for ${title}` : `Allow ${title}`}
          variant="secondary"
          size="small"
          onPress={isDenied ? openSettings : request}
        />
      )}
    </View>
  );
}
