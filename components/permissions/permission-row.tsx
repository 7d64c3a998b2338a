import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/hooks/use-colors";
import { usePermission } from "@/hooks/use-permission";
import { useScaledWidth } from "@/hooks/use-scaled-width";
import type { PermissionName } from "@/lib/adapters/permissions";

/** Below this width, a word of the title would not fit between the icon and the button. */
const MIN_WIDTH_FOR_ICON = 350;
/** Below this width, it would not fit beside the button alone. */
const MIN_WIDTH_FOR_INLINE_BUTTON = 260;

interface PermissionRowProps {
  name: PermissionName;
  title: string;
  reason: string;
  icon: IconName;
  color: ColorToken;
}

export function PermissionRow({ name, title, reason, icon, color }: PermissionRowProps) {
  const width = useScaledWidth();
  const isButtonInline = width >= MIN_WIDTH_FOR_INLINE_BUTTON;
  return (
    <View
      className={`gap-3 px-4 py-3.5 ${isButtonInline ? "flex-row items-center" : "items-start"}`}
    >
      {width >= MIN_WIDTH_FOR_ICON && <IconTile icon={icon} color={color} size={40} />}
      <View accessible className={isButtonInline ? "flex-1" : ""}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary">{reason}</Text>
      </View>
      <PermissionControl name={name} title={title} />
    </View>
  );
}

function PermissionControl({ name, title }: Pick<PermissionRowProps, "name" | "title">) {
  const { status, request, openSettings } = usePermission(name);
  if (status === "granted") {
    return (
      <View
        accessible
        role="img"
        aria-label={`${title} allowed`}
        className="size-touch items-center justify-center"
      >
        <Icon name="checkCircle" size={26} color="success" />
      </View>
    );
  }
  const isDenied = status === "denied";
  return (
    <Button
      label={isDenied ? "Settings" : "Allow"}
      aria-label={isDenied ? `Open settings for ${title}` : `Allow ${title}`}
      variant="secondary"
      size="small"
      onPress={isDenied ? openSettings : request}
    />
  );
}
