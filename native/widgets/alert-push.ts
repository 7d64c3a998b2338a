import type { Widgets } from "@/lib/adapters/widgets";
import { DesklineNative } from "@/modules/deskline-native";

export const onAlertPush: Widgets["onAlertPush"] = (listener) => {
  const subscription = DesklineNative.addListener("onAlertPush", () => listener());
  return () => subscription.remove();
};
