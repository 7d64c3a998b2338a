import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import type { Widgets } from "@/lib/adapters/widgets";
import { parseJson } from "@/lib/json";
import { buildWidgetSnapshot } from "@/lib/widgets/build-widget-snapshot";
import {
  WIDGET_NAMES,
  type WidgetName,
  type WidgetPanel,
  type WidgetSnapshot,
} from "@/lib/widgets/widget-snapshot";
import { palettes } from "@/theme.config";

import { onAlertPush } from "./alert-push";
import { AndroidWidget } from "./android-widget";

const SNAPSHOT_STORAGE_KEY = "widget-snapshot";

function renderThemes(panel: WidgetPanel) {
  return {
    light: <AndroidWidget panel={panel} colors={palettes.light} />,
    dark: <AndroidWidget panel={panel} colors={palettes.dark} />,
  };
}

async function loadSnapshot(): Promise<WidgetSnapshot> {
  const snapshot = parseJson(await AsyncStorage.getItem(SNAPSHOT_STORAGE_KEY));
  return (snapshot as WidgetSnapshot | undefined) ?? buildWidgetSnapshot(null);
}

export function createWidgets(): Widgets {
  // Android asks for a drawing when a widget is added or resized, and after a reboot.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const snapshot = await loadSnapshot();
    renderWidget(renderThemes(snapshot[widgetInfo.widgetName as WidgetName]));
  });

  return {
    async publishSnapshot(snapshot) {
      await AsyncStorage.setItem(SNAPSHOT_STORAGE_KEY, JSON.stringify(snapshot));
      for (const widgetName of WIDGET_NAMES) {
        const renderWidget = () => renderThemes(snapshot[widgetName]);
        await requestWidgetUpdate({ widgetName, renderWidget });
      }
    },
    onAlertPush,
  };
}
