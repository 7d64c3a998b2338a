import { waitFor } from "@testing-library/react-native";

import { createCallRecord } from "@/dev/fake-backend/call-history-routes";
import { createColleague } from "@/dev/fake-backend/directory-routes";
import { createVoicemail } from "@/dev/fake-backend/voicemail-routes";
import { PUBLISH_DELAY_MS } from "@/lib/coalesced-publisher";

import { createTestApp, restartTestApp } from "../support/test-app";

const favorite = createColleague({ name: "Leo Martins", isFavorite: true });

const getWidgets = (app) => app.adapters.widgets.store.getState();
const getSnapshotText = (app) => JSON.stringify(getWidgets(app).snapshot);
const waitForSnapshotText = (app, text) =>
  waitFor(() => expect(getSnapshotText(app)).toContain(text));

async function createAppWithFavorite() {
  const app = await createTestApp({
    arrange: ({ backend }) => (backend.directory.colleagues = [favorite]),
  });
  await waitForSnapshotText(app, "Leo Martins");
  return app;
}

function restartAppByAlertPush(app) {
  return restartTestApp(app, ({ adapters, socket }) => {
    socket.isRefusing = true;
    adapters.widgets.emitAlertPush();
  });
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it("drops a colleague who is unstarred", async () => {
  const app = await createAppWithFavorite();
  await app.services.directory.colleagues.setFavorite(favorite.id, false);
  await waitForSnapshotText(app, "Star people in Team");
});

it("shows a call that is missed while the app runs", async () => {
  const app = await createAppWithFavorite();
  app.backend.callHistory.addRecord(createCallRecord({ result: "missed", remoteName: "Dana" }));
  await waitForSnapshotText(app, "Dana");
});

it("shows a missed call after a background push, without a socket", async () => {
  const app = await createAppWithFavorite();
  app.backend.callHistory.records = [createCallRecord({ result: "missed", remoteName: "Dana" })];
  await waitForSnapshotText(restartAppByAlertPush(app), "Dana");
});

it("counts a voicemail that arrives while the app runs", async () => {
  const app = await createAppWithFavorite();
  app.backend.voicemail.addVoicemail(createVoicemail());
  await waitForSnapshotText(app, '"count":1');
});

it("counts a voicemail after a background push, without a socket", async () => {
  const app = await createAppWithFavorite();
  app.backend.voicemail.voicemails = [createVoicemail()];
  await waitForSnapshotText(restartAppByAlertPush(app), '"count":1');
});

it("never shows the signed-out state while a session is being restored", async () => {
  const coldApp = restartTestApp(await createAppWithFavorite());
  await waitFor(() => expect(getWidgets(coldApp).writeCount).toBe(1));
  expect(getSnapshotText(coldApp)).not.toContain("Sign in");
});

it("is cleared by the time sign-out completes", async () => {
  const app = await createAppWithFavorite();
  await app.services.session.signOut();
  expect(getSnapshotText(app)).not.toContain("Leo");
});

it("holds no access token", async () => {
  const app = await createAppWithFavorite();
  const { tokens } = await app.services.session.getEndpoint();
  expect(getSnapshotText(app)).not.toContain(await tokens.getAccessToken());
});

it("is not rewritten by a burst of 100 presence events", async () => {
  const app = await createAppWithFavorite();
  const { writeCount } = getWidgets(app);

  for (let index = 0; index < 100; index++) {
    const presence = index % 2 ? "busy" : "dnd";
    app.socket.emit({
      type: "presence.changed",
      changes: [{ userId: favorite.id, presence, statusNote: null }],
    });
  }
  await jest.advanceTimersByTimeAsync(2 * PUBLISH_DELAY_MS);

  expect(getWidgets(app).writeCount).toBe(writeCount);
});
