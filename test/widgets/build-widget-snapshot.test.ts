import { buildWidgetSnapshot } from "@/lib/widgets/build-widget-snapshot";

import { createWidgetData } from "./widget-data";

const buildSnapshot = (overrides = {}) => buildWidgetSnapshot(createWidgetData(overrides));

const [favorite] = createWidgetData().favorites;
const [missedCall] = createWidgetData().missedCalls;

it("links a favorite to a call", () => {
  expect(buildSnapshot().Favorites.body.favorites).toMatchObject([
    { firstName: "Leo", initials: "LP", url: "deskline://dial?number=102&key=key-1" },
  ]);
});

it("links a contact with several numbers to Team, which asks for the number", () => {
  const favorites = [{ ...favorite, numbers: ["202 555 0143", "202 555 0144"] }];
  expect(buildSnapshot({ favorites }).Favorites.body.favorites[0].url).toBe("deskline://team");
});

it("shows at most 4 favorites", () => {
  const favorites = Array(6).fill(favorite);
  expect(buildSnapshot({ favorites }).Favorites.body.favorites).toHaveLength(4);
});

it("shows the first 3 missed calls", () => {
  const missedCalls = ["A", "B", "C", "D"].map((name) => ({ ...missedCall, name }));
  const { body } = buildSnapshot({ missedCalls }).MissedCalls;
  expect(body.missedCalls.map(({ name }) => name)).toEqual(["A", "B", "C"]);
});

it("encodes the plus sign of a number in its link", () => {
  expect(buildSnapshot().MissedCalls.body.missedCalls[0].url).toContain("number=%2B12025550143&");
});

it("offers no call back to a withheld number", () => {
  const { body } = buildSnapshot({ missedCalls: [{ ...missedCall, number: null }] }).MissedCalls;
  expect(body.missedCalls[0].url).toBe("deskline://calls");
});

it("has no null, which iOS cannot store", () => {
  const snapshot = buildSnapshot({ missedCalls: [{ ...missedCall, number: null }] });
  expect(JSON.stringify(snapshot)).not.toContain("null");
});

it.each([
  [1, "new message"],
  [2, "new messages"],
])("labels %i unread voicemails '%s'", (count, label) => {
  const { body } = buildSnapshot({ unreadVoicemailCount: count }).Voicemail;
  expect(body).toEqual({ kind: "count", count, label });
});

it.each([
  ["Favorites", "Star people in Team to call them from here."],
  ["MissedCalls", "No missed calls"],
  ["Voicemail", "No new voicemail"],
])("gives %s an empty state", (name, text) => {
  const snapshot = buildSnapshot({ favorites: [], missedCalls: [], unreadVoicemailCount: 0 });
  expect(snapshot[name].body).toEqual({ kind: "message", text });
});

it.each(["Favorites", "MissedCalls", "Voicemail"])("gives %s a signed-out state", (name) => {
  expect(buildWidgetSnapshot(null)[name].body.text).toBe("Sign in to Deskline");
});
