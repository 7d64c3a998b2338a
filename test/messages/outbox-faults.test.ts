import { restartTestApp, type TestApp } from "@/test/support/test-app";

import { createAppWithConversation, getOutboxItems, getSentBodies } from "./support";

const MESSAGE_COUNT = 1000;
const TEST_TIMEOUT_MS = 120_000;

/** The Lehmer generator, so that a failure repeats. */
function createRandom(seed: number) {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Returns the running app, which is a new one after a restart. */
function injectFault(app: TestApp, roll: number): TestApp {
  if (roll < 0.03) return restartTestApp(app);
  if (roll < 0.15) app.socket.disconnect();
  else if (roll < 0.2) app.socket.isDroppingFrames = true;
  else if (roll < 0.23) app.setOnline(false);
  else if (roll > 0.7) restoreNetwork(app);
  return app;
}

function restoreNetwork(app: TestApp) {
  app.socket.isDroppingFrames = false;
  app.setOnline(true);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it(
  "delivers 1,000 messages once and in order through socket drops and restarts",
  async () => {
    const { conversationId, ...firstRun } = await createAppWithConversation();
    const random = createRandom(1);
    const bodies = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Text ${index}`);
    let app: TestApp = firstRun;

    for (const body of bodies) {
      await app.services.messages.outbox.sendText(conversationId, body);
      app = injectFault(app, random());
      await jest.advanceTimersByTimeAsync(random() * 1000);
    }
    restoreNetwork(app);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getOutboxItems(app)).toEqual([]);
    expect(getSentBodies(app, conversationId)).toEqual(bodies);
  },
  TEST_TIMEOUT_MS,
);
