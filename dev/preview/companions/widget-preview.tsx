import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { type ColorToken, getTint, useColors } from "@/hooks/use-colors";
import type { WidgetBody, WidgetName, WidgetPanel } from "@/lib/widgets/widget-snapshot";

const ICONS: Record<WidgetName, { name: IconName; color: ColorToken }> = {
  Favorites: { name: "star", color: "amber" },
  MissedCalls: { name: "callMissed", color: "danger" },
  Voicemail: { name: "voicemail", color: "primary" },
};

function openLink(url: string) {
  window.dispatchEvent(new CustomEvent("deskline:link", { detail: url }));
}

function WidgetContent({ body }: { body: WidgetBody }) {
  const colors = useColors();
  switch (body.kind) {
    case "message":
      return <Text color="muted">{body.text}</Text>;
    case "favorites":
      return (
        <View className="flex-row">
          {body.favorites.map(({ name, firstName, initials, color, url }, index) => (
            <Pressable
              key={index}
              aria-label={`Call ${name}`}
              className="w-1/4 items-center gap-1.5"
              onPress={() => openLink(url)}
            >
              <View
                className="h-14 w-14 items-center justify-center rounded-full"
                style={{ backgroundColor: getTint(colors[color]) }}
              >
                <Text variant="heading" color={color}>
                  {initials}
                </Text>
              </View>
              <Text variant="secondary" color="foreground" numberOfLines={1}>
                {firstName}
              </Text>
            </Pressable>
          ))}
        </View>
      );
    case "missed_calls":
      return body.missedCalls.map(({ name, time, url }, index) => (
        <Pressable
          key={index}
          className="h-[34px] flex-row items-center gap-2"
          onPress={() => openLink(url)}
        >
          <Text color="danger" weight="semibold" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant="secondary">{time}</Text>
        </Pressable>
      ));
    case "count":
      return (
        <>
          <Text variant="dialedNumber" weight="semibold" color="primary">
            {body.count}
          </Text>
          <Text>{body.label}</Text>
        </>
      );
  }
}

/** Draws a panel of the snapshot in the layout of the native widgets. */
export function WidgetPreview({ panel }: { panel: WidgetPanel }) {
  const sizeClassName = panel.name === "Voicemail" ? "w-[158px]" : "w-[338px]";
  return (
    <View className={`h-[158px] rounded-[22px] bg-surface p-4 ${sizeClassName}`}>
      <Pressable className="flex-row items-center gap-1.5" onPress={() => openLink(panel.url)}>
        <Icon {...ICONS[panel.name]} size={16} />
        <Text variant="secondary" weight="semibold">
          {panel.title}
        </Text>
      </Pressable>
      <View className="flex-1 justify-center">
        <WidgetContent body={panel.body} />
      </View>
    </View>
  );
}
