import { advanceTime, createIdleApp } from "../calls/support";

describe("push registration", () => {
  it("sends the push token after sign-in", async () => {
    const app = await createIdleApp();

    expect(app.backend.push.tokens).toEqual([app.adapters.pushGateway.registeredToken]);
  });

  it("sends a changed token", async () => {
    const app = await createIdleApp();

    app.adapters.pushGateway.emitPushToken("rotated");
    await advanceTime();

    expect(app.backend.push.tokens.at(-1)).toBe("rotated");
  });

  it("sends a token that arrived offline when the network returns", async () => {
    const app = await createIdleApp();
    app.setOnline(false);
    app.adapters.pushGateway.emitPushToken("rotated");
    await advanceTime();

    app.setOnline(true);
    await advanceTime();

    expect(app.backend.push.tokens.at(-1)).toBe("rotated");
  });

  it("registers again when the push service was unavailable", async () => {
    const app = await createIdleApp({
      arrange: ({ adapters }) =>
        jest
          .spyOn(adapters.pushGateway, "register")
          .mockRejectedValueOnce(new Error("unavailable")),
    });

    app.socket.disconnect();
    await advanceTime(1_000);

    expect(app.backend.push.tokens).toHaveLength(1);
  });

  it("unregisters on sign-out, also offline", async () => {
    const app = await createIdleApp();
    app.setOnline(false);

    await app.services.session.signOut();

    expect(app.adapters.pushGateway.registeredToken).toBeNull();
  });
});
