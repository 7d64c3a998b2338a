import type { Route } from "@playwright/test";

import { test } from "./fixtures";
import { closeSheet, tapFirstButton } from "./support/page-state";

const TIMER_TEXT = /^\d+:\d\d$/;
const NO_ANSWER_NUMBER = "2025550196";
const BUSY_NUMBER = "2025550197";

test("screens of calls that no one answers", async ({
  openDemoPhone,
  findDemoUser,
  inspectScreen,
}) => {
  const phone = await openDemoPhone("leo");
  const endCall = async () => {
    await phone.tapButton("End call");
    await phone.getButton("Open keypad").waitFor();
  };
  await phone.dialNumber(BUSY_NUMBER);
  await inspectScreen(phone, "call-busy", "Line busy");
  await phone.tapButton("Close");
  await phone.dialNumber(NO_ANSWER_NUMBER);
  await inspectScreen(phone, "call-ringing", "Ringing…");
  await endCall();
  await phone.dialNumber((await findDemoUser("hiro")).extension);
  await phone.getButton("End call").waitFor();
  await inspectScreen(phone, "call-voicemail", /^Voicemail$/);
  await endCall();

  const requestPromise = new Promise<Route>((resolve) => phone.page.route("**/calls", resolve));
  await phone.dialNumber(NO_ANSWER_NUMBER);
  await inspectScreen(phone, "call-dialing", "Calling…");
  await phone.page.route("**/calls", (route) => route.fulfill({ status: 500 }));
  await (await requestPromise).fulfill({ status: 500 });
  await inspectScreen(phone, "call-failed", "Call failed");
});

test("voice call screens", async ({ openDemoPhone, findDemoUser, inspectScreen }) => {
  const phone = await openDemoPhone("maya");
  const { page } = phone;
  await phone.dialNumber((await findDemoUser("amara")).extension);
  await inspectScreen(phone, "call-connected", TIMER_TEXT);
  await phone.tapButton("Record");
  await phone.tapButton("Mute");
  await inspectScreen(phone, "call-muted-recording", phone.getButton(/^Stop/));
  await phone.tapButton("Keypad");
  for (const keyName of ["1", "Star", "4"]) await phone.tapButton(keyName);
  await inspectScreen(phone, "call-keypad", phone.getButton("Hide keypad"));
  await phone.tapButton("Hide keypad");

  await page.evaluate(() =>
    window.dispatchEvent(new CustomEvent("deskline:bluetooth", { detail: "Headset" })),
  );
  await phone.tapButton(/^Audio/);
  await inspectScreen(phone, "call-audio-sheet", page.getByRole("radio"));
  await closeSheet(phone);
  await phone.tapButton("Hold");
  await inspectScreen(phone, "call-held", "On hold");
  await phone.tapButton("Resume");
  await phone.tapButton("Hide call");
  await inspectScreen(phone, "call-return-bar", phone.getButton(/^Return to call/));
  await phone.tapButton(/^Return to call/);

  await phone.tapButton("Transfer");
  await page.getByRole("radio", { name: /Daniel Cho/ }).click();
  await inspectScreen(phone, "call-transfer", phone.getButton("Consult first"));
  await phone.tapButton("Consult first");
  await inspectScreen(phone, "call-consulting", phone.getButton("Complete"));
  await phone.tapButton("Cancel");
  await phone.tapButton("Park");
  await inspectScreen(phone, "call-parked", "Call parked");
  await phone.tapButton("Done");
  await inspectScreen(phone, "calls-parked", /^Parked/);
  await tapFirstButton(phone, "Details for Amara Diallo");
  await inspectScreen(phone, "call-details-recording", phone.getButton(/^Play/));
});

test("screens of two incoming calls", async ({
  openPhone,
  devApi,
  findDemoUser,
  inspectScreen,
}) => {
  const phone = await openPhone({ name: "Iris Nakamura" });
  const callFrom = async (username: string) => {
    const { id: callerUserId } = await findDemoUser(username);
    const target = phone.user.extension;
    await devApi.sendRequest("POST", "/colleague-calls", { callerUserId, target });
  };
  await callFrom("elena");
  await inspectScreen(phone, "call-incoming", phone.getButton("Answer"));
  await phone.tapButton("Answer");
  await phone.getButton("Hold").waitFor();
  await callFrom("farid");
  await phone.tapButton("Hold and answer");
  await inspectScreen(phone, "call-second", "On hold");
  await phone.page.context().setOffline(true);
  await inspectScreen(phone, "call-reconnecting", "Reconnecting…");
});

test("video call screens", async ({ openPhone, inspectScreen }) => {
  const [caller, callee] = await Promise.all([
    openPhone({ name: "Ravi Kapoor" }),
    openPhone({ name: "Lena Fischer" }),
  ]);
  await caller.connectCall(callee);
  await caller.tapButton("Hold");
  await inspectScreen(callee, "call-held-by-remote", "You’re on hold");
  await caller.tapButton("Resume");
  await caller.tapButton("Add video");
  await inspectScreen(caller, "call-video-camera-off", "Their camera is off");
  await inspectScreen(callee, "call-video", callee.page.getByRole("img", { name: /^Video of/ }));
  await caller.tapButton("More");
  await inspectScreen(caller, "call-video-controls", "Back to video");
  await caller.tapButton("End call");
});
