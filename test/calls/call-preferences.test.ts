import { RINGTONES } from "@/lib/calls/ringtones";

import { restartTestApp } from "../support/test-app";
import { advanceTime, createIdleApp } from "./support";

const PREFERENCES = { ringtoneId: "glass", isShownInRecents: false };

describe("call preferences", () => {
  it("give the system the default ringtone on the first start", async () => {
    const { adapters } = await createIdleApp();

    expect(adapters.systemCallUi.preferences).toMatchObject({ ringtoneId: RINGTONES[0].id });
  });

  it("reach the system", async () => {
    const app = await createIdleApp();

    await app.services.calls.preferences.updatePreferences(PREFERENCES);

    expect(app.adapters.systemCallUi.preferences).toEqual(PREFERENCES);
  });

  it("survive a restart", async () => {
    const previousApp = await createIdleApp();
    await previousApp.services.calls.preferences.updatePreferences(PREFERENCES);

    const app = restartTestApp(previousApp);
    await advanceTime();

    expect(app.services.calls.preferences.store.getState()).toEqual(PREFERENCES);
  });
});
