import { Circle, HStack, Image, Link, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  opacity,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";

import type {
  WidgetBody,
  WidgetFavorite,
  WidgetMissedCall,
  WidgetPanel,
} from "@/lib/widgets/widget-snapshot";
import type { palettes } from "@/theme.config";

interface IosWidgetProps {
  /** Absent in the placeholder that iOS draws while it loads the widget. */
  panel?: WidgetPanel;
  palettes: typeof palettes;
  tintOpacity: number;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can therefore use
 * only its arguments and `@expo/ui`, and no syntax that needs a Babel helper, such as array spread.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  "widget";
  const panel = props.panel;
  if (!panel) return <Spacer modifiers={[containerBackground("clear", "widget")]} />;

  const colors = environment.colorScheme === "dark" ? props.palettes.dark : props.palettes.light;
  const icons = {
    Favorites: { symbol: "star.fill", color: colors.amber },
    MissedCalls: { symbol: "phone.arrow.down.left.fill", color: colors.danger },
    Voicemail: { symbol: "recordingtape", color: colors.primary },
  } as const;

  function renderText(text: string, size: number, color: string, weight: "regular" | "semibold") {
    return (
      <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
    );
  }

  function renderFavorite(favorite: WidgetFavorite) {
    const color = colors[favorite.color];
    return (
      <Link destination={favorite.url} modifiers={[accessibilityLabel("Call " + favorite.name)]}>
        <VStack spacing={6} modifiers={[frame({ maxWidth: 76 })]}>
          <ZStack modifiers={[frame({ width: 56, height: 56 })]}>
            <Circle modifiers={[foregroundStyle(color), opacity(props.tintOpacity)]} />
            {renderText(favorite.initials, 20, color, "semibold")}
          </ZStack>
          {renderText(favorite.firstName, 13, colors.foreground, "regular")}
        </VStack>
      </Link>
    );
  }

  function renderMissedCall(missedCall: WidgetMissedCall) {
    return (
      <Link destination={missedCall.url}>
        <HStack spacing={8} modifiers={[frame({ maxHeight: 36 })]}>
          {renderText(missedCall.name, 15, colors.danger, "semibold")}
          <Spacer />
          {renderText(missedCall.time, 13, colors.muted, "regular")}
        </HStack>
      </Link>
    );
  }

  function renderBody(body: WidgetBody) {
    switch (body.kind) {
      case "message":
        return (
          <Text modifiers={[font({ size: 15 }), foregroundStyle(colors.muted)]}>{body.text}</Text>
        );
      case "favorites":
        return <HStack spacing={4}>{body.favorites.map(renderFavorite)}</HStack>;
      case "missed_calls":
        return <VStack spacing={0}>{body.missedCalls.map(renderMissedCall)}</VStack>;
      case "count":
        return (
          <VStack alignment="leading" spacing={0}>
            {renderText(String(body.count), 48, colors.primary, "semibold")}
            {renderText(body.label, 15, colors.foreground, "regular")}
          </VStack>
        );
    }
  }

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[containerBackground(colors.surface, "widget"), widgetURL(panel.url)]}
    >
      <HStack spacing={6}>
        <Image systemName={icons[panel.name].symbol} color={icons[panel.name].color} size={14} />
        {renderText(panel.title, 13, colors.muted, "semibold")}
        <Spacer />
      </HStack>
      <Spacer minLength={4} />
      {renderBody(panel.body)}
      <Spacer minLength={0} />
    </VStack>
  );
}
