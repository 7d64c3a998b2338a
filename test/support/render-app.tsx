import { RootNavigator } from "@/app/navigation/root-navigator";

import { renderWithProviders } from "./render";
import { createTestApp, type TestApp, type TestAppOptions } from "./test-app";

/** Starts the app and renders all of it, navigators included. */
export async function renderApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  mountApp(app);
  return app;
}

/** Renders the screens of an app that is already running. */
export function mountApp(app: TestApp) {
  return renderWithProviders(app, <RootNavigator />);
}
