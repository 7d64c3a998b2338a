import { expect, test } from "./support/fixtures";

test("two colleagues hear each other, and both histories show the call @asterisk", async ({
  openPhone,
}) => {
  const [caller, callee] = await Promise.all([openPhone(), openPhone()]);

  await caller.connectCall(callee);
  await caller.tapButton("End call");

  await expect(caller.getButton(new RegExp(`^${callee.user.name}, Outgoing`))).toBeVisible();
  await expect(callee.getButton(new RegExp(`^${caller.user.name}, Incoming`))).toBeVisible();
});

test("a muted phone is not heard until it is unmuted", async ({ openPhone }) => {
  const [caller, callee] = await Promise.all([openPhone(), openPhone()]);
  await caller.connectCall(callee);

  await caller.tapButton("Mute");
  await callee.expectNoTone(caller);
  await caller.tapButton("Unmute");

  await callee.expectTone(caller);
});

test("the microphone closes when the other party hangs up", async ({ devApi, openPhone }) => {
  const colleague = await devApi.createUser({ simulatedToneHz: 2200 });
  const phone = await openPhone();
  await phone.dialNumber(colleague.extension);
  await phone.expectTone({ toneHz: 2200 });

  await devApi.sendRequest("POST", `/users/${colleague.id}/hang-up`);

  await phone.page.waitForFunction(() => !window.mediaProbe.isMicrophoneOpen());
});

test("Settings shows the codec of the last call @asterisk", async ({ devApi, openPhone }) => {
  const colleague = await devApi.createUser({ simulatedToneHz: 2200 });
  const phone = await openPhone();
  await phone.dialNumber(colleague.extension);
  await phone.expectTone({ toneHz: 2200 });
  await phone.tapButton("End call");

  await phone.openTab("Settings");

  await expect(phone.page.getByText("Opus HD")).toBeVisible();
});
