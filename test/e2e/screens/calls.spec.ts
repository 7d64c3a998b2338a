import type { Phone } from "../support/phone";
import { createEmptyQueue } from "../support/queues";
import { expect, test } from "./fixtures";
import { closeSheet, launchWithoutCache, tapFirstButton } from "./support/page-state";

const TIMER_TEXT = /^\d+:\d\d$/;
const NO_ANSWER_NUMBER = "2025550196";
const ANSWERING_NUMBER = "2025550143";
const SIGNED_URL_PATTERN = "**/signed-url";

async function waitForRemoteVideo({ page }: Phone): Promise<void> {
  const countFrames = () => page.evaluate(() => window.mediaProbe.countDecodedVideoFrames());
  await expect.poll(countFrames).toBeGreaterThan(0);
}

test("screens of calls that wait for an answer", async ({
  openDemoPhone,
  findDemoUser,
  server,
  inspectScreen,
}) => {
  const phone = await openDemoPhone("leo");
  const endCall = async () => {
    await phone.tapButton("End call");
    await phone.getButton("Open keypad").waitFor();
  };
  await phone.dialNumber(NO_ANSWER_NUMBER);
  await inspectScreen(phone, "call-ringing", "Ringing…");
  await endCall();
  await phone.dialNumber((await findDemoUser("hiro")).extension);
  await inspectScreen(phone, "call-voicemail", "Speak after the beep");
  await endCall();

  const queue = await createEmptyQueue(server.database);
  await phone.dialNumber(queue.number);
  await inspectScreen(phone, "call-queue", "Waiting for an agent…");
  await endCall();
  await server.database.query("DELETE FROM queues WHERE number = $1", [queue.number]);

  await phone.page.route("**/calls", () => {});
  await phone.dialNumber(NO_ANSWER_NUMBER);
  await inspectScreen(phone, "call-dialing", "Calling…");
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

  await page.route(SIGNED_URL_PATTERN, () => {});
  await tapFirstButton(phone, "Details for Amara Diallo");
  await inspectScreen(phone, "call-details-loading", page.getByRole("progressbar"));
  await page.route(SIGNED_URL_PATTERN, (route) => route.fulfill({ status: 404 }));
  await launchWithoutCache(phone);
  await tapFirstButton(phone, "Details for Amara Diallo");
  await inspectScreen(phone, "call-details-error", "Couldn’t load the recording");
  await page.context().setOffline(true);
  await page.getByText("Available when you’re online").evaluate((text) => text.scrollIntoView());
  await inspectScreen(phone, "call-details-offline", "Available when you’re online");
  await page.unroute(SIGNED_URL_PATTERN);
  await page.context().setOffline(false);
  await phone.getButton("Play recording").click({ trial: true });
  await inspectScreen(phone, "call-details-recording", phone.getButton("Play recording"));
});

test("transfer screens without the directory", async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({ name: "Nora Castillo" });
  const { page } = phone;
  const searchField = page.getByLabel("Name or number");
  let failRequests = () => {};
  const failureTrigger = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route("**/colleagues", async (route) => {
    await failureTrigger;
    await route.fulfill({ status: 500 });
  });
  await launchWithoutCache(phone);
  await phone.dialNumber(ANSWERING_NUMBER);
  await phone.tapButton("Transfer");
  await inspectScreen(phone, "call-transfer-loading", page.getByRole("progressbar"));
  failRequests();
  await inspectScreen(phone, "call-transfer-error", phone.getButton("Retry"));

  await page.unroute("**/colleagues");
  await phone.tapButton("Retry");
  await searchField.fill("Zzz");
  await inspectScreen(phone, "call-transfer-no-matches", "No matches");
  await searchField.fill(NO_ANSWER_NUMBER);
  await page.getByRole("radio").click();
  await inspectScreen(phone, "call-transfer-number", phone.getButton("Transfer now"));
  await page.context().setOffline(true);
  await inspectScreen(phone, "call-transfer-offline", "You can transfer once");
});

test("screens of concurrent incoming calls", async ({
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
  await inspectScreen(phone, "call-incoming-second", phone.getButton("Hold and answer"));
  await phone.tapButton("Hold and answer");
  await inspectScreen(phone, "call-second", "On hold");
  await callFrom("grace");
  await inspectScreen(phone, "call-third-missed", "Missed call");
  await phone.page.getByText("Missed call").waitFor({ state: "hidden" });
  await phone.page.context().setOffline(true);
  await inspectScreen(phone, "call-reconnecting", "Reconnecting…");
});

test("screens of a call between two apps", async ({ openPhone, inspectScreen }) => {
  const [caller, callee] = await Promise.all([
    openPhone({ name: "Ravi Kapoor" }),
    openPhone({ name: "Lena Fischer" }),
  ]);
  await caller.connectCall(callee);
  await caller.tapButton("Record");
  await inspectScreen(callee, "call-recorded-by-remote", "Being recorded");
  await caller.tapButton("Stop recording");
  await caller.tapButton("Hold");
  await inspectScreen(callee, "call-held-by-remote", "You’re on hold");
  await caller.tapButton("Resume");
  await caller.tapButton("Add video");
  await inspectScreen(caller, "call-video-camera-off", "Their camera is off");
  await waitForRemoteVideo(callee);
  await inspectScreen(callee, "call-video", callee.page.getByRole("img", { name: /^Video of/ }));
  await callee.tapButton("Turn camera on");
  await waitForRemoteVideo(caller);
  await inspectScreen(
    caller,
    "call-video-two-way",
    caller.page.getByRole("img", { name: /^Video of/ }),
  );
  await caller.tapButton("More");
  await inspectScreen(caller, "call-video-controls", "Back to video");
  await caller.tapButton("End call");
});
