import { useState } from "react";
import { useStore } from "zustand";

import { CardGroup } from "@/components/ui/card";
import { RadioRow } from "@/components/ui/card-row";
import type { IconName } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { useCallCommand } from "@/hooks/use-call-command";
import { useServices } from "@/hooks/use-services";
import type { AudioRoute } from "@/lib/adapters/system-call-ui";

import { CallButton } from "./call-button";

const ROUTE_KINDS: Record<AudioRoute["kind"], { label: string; icon: IconName }> = {
  earpiece: { label: "Phone", icon: "earpiece" },
  speaker: { label: "Speaker", icon: "speaker" },
  bluetooth: { label: "Bluetooth", icon: "bluetooth" },
  wired: { label: "Headset", icon: "headset" },
};

function getRouteName({ kind, deviceName }: AudioRoute): string {
  return (kind === "bluetooth" && deviceName) || ROUTE_KINDS[kind].label;
}

/** Toggles the speaker, or opens a picker when an accessory is connected. */
export function AudioRouteButton({ callId }: { callId: string }) {
  const { store, refreshRoutes, selectRoute } = useServices().calls.audioRoutes;
  const routes = useStore(store, (state) => state.routes);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const selection = useCallCommand((route: AudioRoute) => selectRoute(callId, route.id));
  const selectedRoute = routes.find(({ isSelected }) => isSelected);
  const selectedKind = selectedRoute?.kind ?? "earpiece";

  async function handlePress() {
    await refreshRoutes();
    const currentRoutes = store.getState().routes;
    const otherRoute = currentRoutes.find(({ isSelected }) => !isSelected);
    if (hasAccessory(currentRoutes)) setIsPickerVisible(true);
    else if (otherRoute) selection.runCommand(otherRoute);
  }

  function getAccessibilityLabel(): string {
    if (hasAccessory(routes)) return `Audio: ${selectedRoute ? getRouteName(selectedRoute) : ""}`;
    return selectedKind === "speaker" ? "Turn speaker off" : "Turn speaker on";
  }

  const isOnEarpiece = selectedKind === "earpiece";
  const { icon, label } = ROUTE_KINDS[isOnEarpiece ? "speaker" : selectedKind];
  return (
    <>
      <CallButton
        icon={icon}
        label={isOnEarpiece && hasAccessory(routes) ? "Audio" : label}
        accessibilityLabel={getAccessibilityLabel()}
        variant={isOnEarpiece ? "control" : "active"}
        isPending={selection.isPending}
        onPress={handlePress}
      />
      <Sheet isVisible={isPickerVisible} title="Audio" onClose={() => setIsPickerVisible(false)}>
        <CardGroup>
          {routes.map((route) => (
            <RadioRow
              key={route.id}
              title={getRouteName(route)}
              icon={ROUTE_KINDS[route.kind].icon}
              isSelected={route.isSelected}
              onPress={() => {
                selection.runCommand(route);
                setIsPickerVisible(false);
              }}
            />
          ))}
        </CardGroup>
      </Sheet>
    </>
  );
}

function hasAccessory(routes: AudioRoute[]): boolean {
  return routes.some(({ kind }) => kind === "bluetooth" || kind === "wired");
}
