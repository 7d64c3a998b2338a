import { advanceTime, createIdleApp } from "../calls/support";

async function tapAlert(overrides) {
  const { adapters, backend, services } = await createIdleApp();
  const openRoute = jest.spyOn(services.navigation, "openRoute");
  const userId = backend.auth.me.account.id;
  adapters.notifications.emitAlertTap({ type: "alert", userId, targetId: null, ...overrides });
  await advanceTime();
  return openRoute;
}

describe("a tapped alert", () => {
  it("opens Calls for a missed call", async () => {
    const openRoute = await tapAlert({ screen: "calls" });

    expect(openRoute).toHaveBeenCalledWith("Tabs", { screen: "Calls" });
  });

  it.each([
    ["another user", { screen: "calls", userId: crypto.randomUUID() }],
    ["an unknown screen", { screen: "billing" }],
  ])("opens nothing for %s", async (_name, overrides) => {
    const openRoute = await tapAlert(overrides);

    expect(openRoute).not.toHaveBeenCalled();
  });
});
