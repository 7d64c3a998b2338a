import { createWidget } from "expo-widgets";

import type { Widgets } from "@/lib/adapters/widgets";
import { WIDGET_NAMES } from "@/lib/widgets/widget-snapshot";
import { palettes, TINT_OPACITY } from "@/theme.config";

import { onAlertPush } from "./alert-push";
import { IosWidget } from "./ios-widget";

export function createWidgets(): Widgets {
  const widgets = WIDGET_NAMES.map((name) => ({ name, widget: createWidget(name, IosWidget) }));
  return {
    async publishSnapshot(snapshot) {
      for (const { name, widget } of widgets) {
        widget.updateSnapshot({ panel: snapshot[name], palettes, tintOpacity: TINT_OPACITY });
      }
    },
    onAlertPush,
  };
}
