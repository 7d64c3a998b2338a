import { NavigationContainer } from "@react-navigation/native";
import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { AppProviders } from "@/app/app-providers";

import { createTestApp, type TestApp, type TestAppOptions } from "./test-app";

/** Renders `element` inside the app's providers and an empty navigation container. */
export async function renderScreen(element: ReactElement, options?: TestAppOptions) {
  const app = await createTestApp(options);
  renderWithProviders(app, <NavigationContainer>{element}</NavigationContainer>);
  return app;
}

export function renderWithProviders(app: TestApp, element: ReactElement) {
  return render(<AppProviders services={app.services}>{element}</AppProviders>);
}
