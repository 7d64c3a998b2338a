import { act, screen } from "@testing-library/react-native";

import { mountApp } from "@/test/support/render-app";
import type { TestApp } from "@/test/support/test-app";

import { createAppWithConversation } from "./support";

export const SMS_THREAD = { kind: "sms", externalNumber: "+12025550143", memberIds: [] };

/** Opens the conversation as a tap on its alert does. */
export async function showConversation(app: TestApp, conversationId: string) {
  mountApp(app);
  const userId = app.backend.auth.me.account.id;
  const alert = { type: "alert", userId, screen: "conversation", targetId: conversationId };
  await act(async () => app.adapters.notifications.emitAlertTap(alert));
  await screen.findByRole("button", { name: "Back" });
}

export async function renderConversation(overrides?: object, messageCount?: number) {
  const app = await createAppWithConversation(overrides, messageCount);
  await showConversation(app, app.conversationId);
  return app;
}

export const getInput = () => screen.getByLabelText(/^(Text m|M)essage$/);
