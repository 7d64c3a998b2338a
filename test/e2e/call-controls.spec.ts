import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";

const HOLD_MUSIC = { toneHz: 196 };
const SIMULATED_TONE = { toneHz: 900 };
const MIN_FRAME_COUNT = 10;

async function expectMovingPicture({ page }: Phone) {
  const countFrames = () => page.evaluate(() => window.mediaProbe.countDecodedVideoFrames());
  const initialCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialCount + MIN_FRAME_COUNT);
}

test.describe("two phones @asterisk", () => {
  let caller: Phone;
  let callee: Phone;

  test.beforeEach(async ({ openPhone, devApi }) => {
    await devApi.updateCompany({ videoEnabled: true, recordingAllowed: true });
    [caller, callee] = await Promise.all([openPhone(), openPhone()]);
    await caller.connectCall(callee);
  });

  test("hold plays music to the other party until the call is resumed", async () => {
    await caller.tapButton("Hold");

    await expect(callee.page.getByText("You’re on hold").last()).toBeVisible();
    await callee.expectTone(HOLD_MUSIC);
    await Promise.all([callee.expectNoTone(caller), caller.expectNoTone(callee)]);
    await caller.tapButton("Resume");
    await caller.expectTwoWayAudio(callee);
  });

  test("added video arrives both ways once each party turns a camera on", async () => {
    await caller.tapButton("Add video");
    await expectMovingPicture(callee);
    await expect(callee.page.getByRole("img", { name: "Your camera" })).toBeHidden();

    await callee.tapButton("Turn camera on");

    await expectMovingPicture(caller);
    await caller.expectTwoWayAudio(callee);
  });

  test("a network change moves the call to a new leg", async () => {
    const getLegStates = () =>
      caller.page.evaluate(() =>
        window.mediaProbe.peerConnections.map((leg) => leg.connectionState),
      );

    await caller.page.evaluate(() =>
      window.dispatchEvent(new CustomEvent("deskline:network", { detail: "cellular" })),
    );

    await expect.poll(getLegStates).toEqual(["closed", "connected"]);
    await caller.expectTwoWayAudio(callee);
  });

  test("a recording shows on both phones and plays from the call's details", async () => {
    await caller.tapButton("Record");
    await expect(callee.page.getByText("Being recorded")).toBeVisible();
    await expect(caller.page.getByRole("timer").last()).toHaveText(/0:(0[4-9]|[1-5]\d)/);
    await caller.tapButton("End call");

    await caller.tapButton(`Details for ${callee.user.name}`);
    await caller.tapButton("Play recording");

    await expect(caller.page.getByText("0:01", { exact: true })).toBeVisible();
  });
});

test("a call that starts as a video call shows the caller's picture", async ({
  openPhone,
  devApi,
}) => {
  await devApi.updateCompany({ videoEnabled: true });
  const [caller, callee] = await Promise.all([openPhone(), openPhone()]);
  await caller.openTab("Team");
  await caller.page.getByRole("searchbox").fill(callee.user.extension);
  await caller.tapButton(new RegExp(`^${callee.user.name},`));

  await caller.tapButton("Video");
  await callee.tapButton("Answer");

  await expectMovingPicture(callee);
  await caller.expectTwoWayAudio(callee);
});

test("there is no record button when recording is off @acceptance-06", async ({
  openPhone,
  devApi,
}) => {
  await devApi.updateCompany({ recordingAllowed: false });
  const colleague = await devApi.createUser({ simulatedToneHz: SIMULATED_TONE.toneHz });
  const phone = await openPhone();

  await phone.dialNumber(colleague.extension);

  await expect(phone.getButton("Park")).toBeEnabled();
  await expect(phone.getButton("Record")).toHaveCount(0);
});

test("the call record has the caller ID that was chosen @acceptance-07 @asterisk", async ({
  openPhone,
  devApi,
}) => {
  const phone = await openPhone({ callerIds: ["+12025550110", "+12025550111"] });
  await phone.enterNumber("2025550195");
  await phone.tapButton("Caller ID, (202) 555-0110");
  await phone.page.getByRole("radio", { name: "(202) 555-0111" }).click();

  await phone.tapButton("Call");
  await phone.expectTone({ toneHz: 2600 });
  await phone.tapButton("End call");

  const accessToken = await devApi.createAccessToken(phone.user);
  await expect
    .poll(() => devApi.fetchJson("GET", "/call-records", undefined, accessToken))
    .toMatchObject({ items: [{ callerIdUsed: "+12025550111", result: "answered" }] });
});
