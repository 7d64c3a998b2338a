import { waitFor } from "@testing-library/react-native";

import { createColleague } from "@/dev/fake-backend/directory-routes";
import { parseOpenedLink } from "@/lib/navigation/parse-opened-link";
import { buildWidgetSnapshot } from "@/lib/widgets/build-widget-snapshot";

import { createTestApp, restartTestApp } from "../support/test-app";

const getFavoriteUrl = (app) =>
  app.adapters.widgets.store.getState().snapshot?.Favorites.body.favorites?.[0].url;

async function createAppWithWidget() {
  const app = await createTestApp({
    arrange: ({ backend }) =>
      (backend.directory.colleagues = [createColleague({ isFavorite: true })]),
  });
  await waitFor(() => expect(getFavoriteUrl(app)).toBeDefined());
  return { app, widgetUrl: getFavoriteUrl(app) };
}

/** Returns the numbers that the app called and the routes that it opened. */
async function openLink({ services }, url) {
  const openRoute = jest.spyOn(services.navigation, "openRoute").mockClear();
  await services.widgets.openDialLink(parseOpenedLink(url));
  const calledNumbers = services.calls.store.getState().calls.map((call) => call.remoteNumber);
  await Promise.all(
    services.calls.store.getState().calls.map(({ id }) => services.calls.hangUpCall(id)),
  );
  return { calledNumbers, routes: openRoute.mock.calls };
}

const CALL_RESULT = { calledNumbers: ["102"], routes: [["ActiveCall"]] };
const DIALER_RESULT = { calledNumbers: [], routes: [["Dialer", { number: "102" }]] };

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it.each([
  ["Favorites", "Team"],
  ["MissedCalls", "Calls"],
  ["Voicemail", "Voicemail"],
])("links the %s widget to the %s tab", (name, tab) => {
  expect(parseOpenedLink(buildWidgetSnapshot(null)[name].url)).toEqual({ kind: "tab", tab });
});

it("calls on a widget's link", async () => {
  const { app, widgetUrl } = await createAppWithWidget();
  expect(await openLink(app, widgetUrl)).toEqual(CALL_RESULT);
});

it("calls on a widget's link after a cold start", async () => {
  const { app, widgetUrl } = await createAppWithWidget();
  const coldApp = restartTestApp(app);
  await coldApp.services.session.waitUntilRestored();
  expect(await openLink(coldApp, widgetUrl)).toEqual(CALL_RESULT);
});

it.each([
  "deskline://dial?number=102",
  "deskline://dial?number=102&key=",
  "deskline://dial?number=102&key=00000000-0000-4000-8000-000000000000",
  "tel:102",
])("only fills the Dialer on %s", async (url) => {
  const { app } = await createAppWithWidget();
  expect(await openLink(app, url)).toEqual(DIALER_RESULT);
});

it("only fills the Dialer when a widget's link is replayed", async () => {
  const { app, widgetUrl } = await createAppWithWidget();
  await openLink(app, widgetUrl);
  expect(await openLink(app, widgetUrl)).toEqual(DIALER_RESULT);
});

it("gives the widget a working link after each call", async () => {
  const { app, widgetUrl } = await createAppWithWidget();
  await openLink(app, widgetUrl);
  expect(await openLink(app, getFavoriteUrl(app))).toEqual(CALL_RESULT);
});

it("fills the Dialer when the call cannot start", async () => {
  const { app, widgetUrl } = await createAppWithWidget();
  app.setOnline(false);
  expect(await openLink(app, widgetUrl)).toEqual(DIALER_RESULT);
});
