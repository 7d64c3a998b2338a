import type { ReactNode } from "react";
import { AppRegistry, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { Text } from "@/components/ui/text";
import { ThemeProvider } from "@/components/ui/theme-provider";
import { FakeWatchLink } from "@/dev/fakes/fake-watch-link";
import { FakeWidgets } from "@/dev/fakes/fake-widgets";

import { MAX_PHONE_WIDTH } from "../page-style";
import { WatchPreview } from "./watch-preview";
import { WidgetPreview } from "./widget-preview";

const PANEL_WIDTH = 380;

interface CompanionAdapters {
  widgets: FakeWidgets;
  watchLink: FakeWatchLink;
}

function Panel({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="region" aria-label={title} className="items-start gap-3 p-5">
      <Text variant="heading" color="onFill">
        {title}
      </Text>
      {children}
    </View>
  );
}

function CompanionPanels({ widgets, watchLink }: CompanionAdapters) {
  const snapshot = useStore(widgets.store, (state) => state.snapshot);
  const { width } = useWindowDimensions();
  if (width < MAX_PHONE_WIDTH + 2 * PANEL_WIDTH) return null;

  return (
    <View className="flex-1 flex-row justify-center" style={{ gap: MAX_PHONE_WIDTH }}>
      <View style={{ width: PANEL_WIDTH }}>
        <ThemeProvider>
          <Panel title="Widgets">
            {Object.values(snapshot ?? {}).map((panel) => (
              <WidgetPreview key={panel.name} panel={panel} />
            ))}
          </Panel>
        </ThemeProvider>
      </View>
      <View style={{ width: PANEL_WIDTH }}>
        <ThemeProvider scheme="dark">
          <Panel title="Watch">
            <WatchPreview watchLink={watchLink} />
          </Panel>
        </ThemeProvider>
      </View>
    </View>
  );
}

/** Shows the widgets and a watch on either side of the phone, in a window that is wide enough. */
export function mountCompanionPanels(): CompanionAdapters {
  const adapters = { widgets: new FakeWidgets(), watchLink: new FakeWatchLink() };
  const rootTag = document.createElement("aside");
  rootTag.style.cssText = "position: fixed; inset: 0; display: flex";
  // The body is the phone's screen, so the panels go beside it, and under it.
  document.body.before(rootTag);
  AppRegistry.registerComponent("companions", () => CompanionPanels);
  AppRegistry.runApplication("companions", { rootTag, initialProps: adapters });
  return adapters;
}
