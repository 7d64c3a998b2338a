import { expect, test } from "./support/fixtures";
import { countPushTokens } from "./support/push-tokens";

test("a push starts the closed app, which answers the call @acceptance-03 @asterisk", async ({
  openPhone,
  devApi,
  server,
}) => {
  const [caller, callee] = await Promise.all([openPhone(), openPhone()]);
  const listPushes = () => devApi.listCallPushes(callee.user);
  await expect.poll(() => countPushTokens(server.database, callee.user)).toBe(1);
  await callee.killApp();

  await caller.dialNumber(callee.user.extension);
  await expect.poll(listPushes).toHaveLength(1);
  const [push] = await listPushes();
  await callee.launchApp({ push: JSON.stringify(push.payload) });
  const systemScreen = callee.page.getByRole("dialog", { name: "Incoming call" });
  await expect(systemScreen).toContainText(caller.user.name);
  expect(await callee.page.evaluate(() => window.mediaProbe.isMicrophoneOpen())).toBe(false);
  await callee.tapButton("Answer");

  await caller.expectTwoWayAudio(callee);
  await callee.tapButton("End call");
  await expect(callee.getButton(new RegExp(`^${caller.user.name}, Incoming`))).toBeVisible();
});

test("a ringing phone connects its leg but exchanges no audio until Answer @asterisk", async ({
  openPhone,
}) => {
  const [caller, callee] = await Promise.all([openPhone(), openPhone()]);
  const readLegs = () =>
    callee.page.evaluate(() =>
      Promise.all(
        window.mediaProbe.peerConnections.map(async (connection) => {
          let sentPacketCount = 0;
          let decodedSampleCount = 0;
          (await connection.getStats()).forEach((report) => {
            if (report.type === "inbound-rtp") decodedSampleCount += report.totalSamplesReceived;
            if (report.type === "outbound-rtp") sentPacketCount += report.packetsSent;
          });
          const direction = connection.getTransceivers()[0]?.currentDirection;
          return {
            state: connection.connectionState,
            direction,
            sentPacketCount,
            decodedSampleCount,
          };
        }),
      ),
    );

  await caller.dialNumber(callee.user.extension);
  await expect.poll(readLegs).toMatchObject([{ state: "connected" }]);
  await callee.expectNoTone(caller);
  expect(await readLegs()).toEqual([
    { state: "connected", direction: "inactive", sentPacketCount: 0, decodedSampleCount: 0 },
  ]);
  await callee.tapButton("Answer");

  await caller.expectTwoWayAudio(callee);
  expect(await readLegs()).toMatchObject([{ state: "connected", direction: "sendrecv" }]);
});

test("a second call holds the first, and the two can be swapped", async ({ openPhone }) => {
  const [user, firstCaller, secondCaller] = await Promise.all([
    openPhone(),
    openPhone(),
    openPhone(),
  ]);
  await firstCaller.connectCall(user);

  await secondCaller.dialNumber(user.user.extension);
  await user.tapButton("Hold and answer");
  await user.expectTwoWayAudio(secondCaller);
  await Promise.all([user.expectNoTone(firstCaller), firstCaller.expectNoTone(user)]);

  await user.tapButton("Swap");
  await user.expectTwoWayAudio(firstCaller);
  await Promise.all([user.expectNoTone(secondCaller), secondCaller.expectNoTone(user)]);

  await user.tapButton("End call");
  await user.tapButton("Resume");
  await user.expectTwoWayAudio(secondCaller);
});
