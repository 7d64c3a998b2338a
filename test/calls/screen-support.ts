import { act, screen } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";

import { renderApp } from "../support/render-app";
import type { TestApp, TestAppOptions } from "../support/test-app";

export async function answerOnSystemScreen(app: TestApp, fields?: Partial<Schemas["Call"]>) {
  return act(async () => {
    const { id } = app.backend.calls.ringUser(fields);
    app.adapters.systemCallUi.emit({ type: "answer", callId: id });
    return id;
  });
}

/** Renders the app on the call screen, connected to Leo Park. */
export async function renderActiveCall(options?: TestAppOptions) {
  const app = await renderApp(options);
  const callId = await answerOnSystemScreen(app);
  await screen.findByRole("button", { name: "Hold", disabled: false });
  return { ...app, callId };
}
