import { waitFor } from "@testing-library/react-native";

import { createVoicemail } from "@/dev/fake-backend/voicemail-routes";
import type { Voicemail } from "@/lib/voicemail/voicemail";

import { renderApp } from "../support/render-app";
import type { TestApp, TestAppOptions } from "../support/test-app";
import { openTab } from "../support/user-actions";

export async function openVoicemailTab(arrange?: TestAppOptions["arrange"]) {
  const app = await renderApp({ arrange });
  await openTab("Voicemail");
  return app;
}

export async function openMailboxWith(fields?: Partial<Voicemail>) {
  const voicemail = createVoicemail(fields);
  const app = await openVoicemailTab(({ backend }) => backend.voicemail.addVoicemail(voicemail));
  return { ...app, voicemail };
}

export async function waitForPlayer({ adapters }: TestApp, index = 0) {
  await waitFor(() => expect(adapters.audioPlayback.players[index]).toBeDefined());
  return adapters.audioPlayback.players[index]!;
}
