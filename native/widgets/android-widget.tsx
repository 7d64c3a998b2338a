// The library calls these components as plain functions, so they cannot use hooks.
import { FlexWidget, type HexColor, SvgWidget, TextWidget } from "react-native-android-widget";

import type {
  WidgetBody,
  WidgetFavorite,
  WidgetMissedCall,
  WidgetName,
  WidgetPanel,
} from "@/lib/widgets/widget-snapshot";
import { type palettes, TINT_OPACITY } from "@/theme.config";

type Colors = typeof palettes.light;

const TINT_ALPHA_HEX = Math.round(TINT_OPACITY * 255).toString(16);

const ICONS: Record<WidgetName, { color: keyof Colors; shapes: string }> = {
  Favorites: {
    color: "amber",
    shapes: `<path fill="currentColor" d="M12 3l2.7 6 6.3.6-4.8 4.3 1.4 6.4L12 17l-5.6 3.3 1.4-6.4L3 9.6 9.3 9z"/>`,
  },
  MissedCalls: { color: "danger", shapes: `<path d="M3 14V8h6M3 8l9 9 9-9"/>` },
  Voicemail: {
    color: "primary",
    shapes: `<circle cx="6" cy="12" r="4"/><circle cx="18" cy="12" r="4"/><path d="M6 16h12"/>`,
  },
};

function getLinkProps(uri: string, accessibilityLabel: string) {
  return { clickAction: "OPEN_URI", clickActionData: { uri }, accessibilityLabel };
}

function Label(props: { text: string; size: number; color: string; isBold?: boolean }) {
  const fontWeight = props.isBold ? "600" : "400";
  const style = { fontSize: props.size, color: props.color as HexColor, fontWeight } as const;
  return <TextWidget text={props.text} maxLines={1} truncate="END" style={style} />;
}

function Favorite({ favorite, colors }: { favorite: WidgetFavorite; colors: Colors }) {
  const color = colors[favorite.color];
  return (
    <FlexWidget
      style={{ width: 0, flex: 1, alignItems: "center" }}
      {...getLinkProps(favorite.url, `Call ${favorite.name}`)}
    >
      <FlexWidget
        style={{
          width: 52,
          height: 52,
          marginBottom: 6,
          borderRadius: 26,
          alignItems: "center",
          justifyContent: "center",
          backgroundColor: `${color}${TINT_ALPHA_HEX}` as HexColor,
        }}
      >
        <Label text={favorite.initials} size={19} color={color} isBold />
      </FlexWidget>
      <Label text={favorite.firstName} size={13} color={colors.foreground} />
    </FlexWidget>
  );
}

function MissedCall({ missedCall, colors }: { missedCall: WidgetMissedCall; colors: Colors }) {
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: 0,
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
      }}
      {...getLinkProps(missedCall.url, `${missedCall.name}, ${missedCall.time}`)}
    >
      <FlexWidget style={{ width: 0, flex: 1, marginRight: 8 }}>
        <Label text={missedCall.name} size={15} color={colors.danger} isBold />
      </FlexWidget>
      <Label text={missedCall.time} size={13} color={colors.muted} />
    </FlexWidget>
  );
}

function renderBody(body: WidgetBody, colors: Colors) {
  switch (body.kind) {
    case "message":
      return (
        <TextWidget text={body.text} style={{ fontSize: 15, color: colors.muted as HexColor }} />
      );
    case "favorites":
      return (
        <FlexWidget style={{ width: "match_parent", flexDirection: "row" }}>
          {body.favorites.map((favorite, index) => (
            <Favorite key={index} favorite={favorite} colors={colors} />
          ))}
        </FlexWidget>
      );
    case "missed_calls":
      return body.missedCalls.map((missedCall, index) => (
        <MissedCall key={index} missedCall={missedCall} colors={colors} />
      ));
    case "count":
      return [
        <Label key="count" text={String(body.count)} size={44} color={colors.primary} isBold />,
        <Label key="label" text={body.label} size={15} color={colors.foreground} />,
      ];
  }
}

export function AndroidWidget({ panel, colors }: { panel: WidgetPanel; colors: Colors }) {
  const icon = ICONS[panel.name];
  const iconSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" color="${colors[icon.color]}" fill="none" stroke="currentColor" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round">${icon.shapes}</svg>`;
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: 16,
        borderRadius: 16,
        backgroundColor: colors.surface as HexColor,
      }}
      {...getLinkProps(panel.url, panel.title)}
    >
      <FlexWidget style={{ flexDirection: "row", alignItems: "center", marginBottom: 4 }}>
        <SvgWidget svg={iconSvg} style={{ width: 16, height: 16, marginRight: 6 }} />
        <Label text={panel.title} size={13} color={colors.muted} isBold />
      </FlexWidget>
      <FlexWidget style={{ width: "match_parent", height: 0, flex: 1, justifyContent: "center" }}>
        {renderBody(panel.body, colors)}
      </FlexWidget>
    </FlexWidget>
  );
}
