import "@/global.css";

import { registerRootComponent } from "expo";

import type { Adapters } from "@/lib/adapters/adapters";
import { createServices, type Services } from "@/lib/services";

import { AppProviders, type ScreenFrame } from "./app-providers";
import { RootNavigator } from "./navigation/root-navigator";

/** Starts the services at once, and mounts the screens when the system asks for them. */
export function registerApp(adapters: Adapters, Frame?: ScreenFrame): Services {
  const services = createServices(adapters);
  registerRootComponent(function App() {
    return (
      <AppProviders services={services} Frame={Frame}>
        <RootNavigator />
      </AppProviders>
    );
  });
  return services;
}
