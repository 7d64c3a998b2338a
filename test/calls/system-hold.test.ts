import { RECONNECT_TIMEOUT_MS } from "@/lib/calls/media/connection-watchdog";
import { HOLD_RETRY_INTERVAL_MS } from "@/lib/calls/system-hold";

import {
  advanceTime,
  createAppInCall,
  createIdleApp,
  getCalls,
  getEndedCall,
  getMediaStatus,
} from "./support";

const HOLD_ROUTE = "/calls/{call_id}/hold";
const CELLULAR_CALL_DURATION_MS = 120_000;

function setSystemHold({ adapters, callId }, isHeld: boolean) {
  adapters.systemCallUi.emit({ type: "hold", callId, isHeld });
}

function dropMedia({ adapters }) {
  adapters.webRtc.canConnect = false;
  adapters.webRtc.openPeerConnections[0].setConnectionState("disconnected");
}

describe("a hold", () => {
  it("from the system's screen reaches the server", async () => {
    const app = await createAppInCall();

    app.adapters.systemCallUi.emit({ type: "hold", callId: app.callId, isHeld: true });
    await advanceTime();

    expect(app.backend.calls.getCall(app.callId).state).toBe("held");
  });

  it.each([0, 1])("by a cellular call can be resumed, after %i failed requests", async (count) => {
    const app = await createAppInCall();
    app.backend.router.failNext("post", HOLD_ROUTE, "network", count);
    app.adapters.systemCallUi.emit({ type: "hold", callId: app.callId, isHeld: true });
    await advanceTime();

    await app.services.calls.resumeCall(app.callId);

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ isHeld: false }]);
    expect(getCalls(app)).toMatchObject([{ state: "connected", isHeld: false }]);
  });

  it("by a cellular call is sent again when the connection returns", async () => {
    const app = await createAppInCall();
    app.setOnline(false);
    app.adapters.systemCallUi.emit({ type: "hold", callId: app.callId, isHeld: true });
    await advanceTime();

    app.setOnline(true);
    await advanceTime();

    expect(app.backend.calls.getCall(app.callId).state).toBe("held");
  });

  it("returns to the system's screen when its resume fails", async () => {
    const app = await createAppInCall();
    await app.services.calls.holdCall(app.callId);
    app.backend.router.failNext("post", "/calls/{call_id}/resume", "network");

    app.adapters.systemCallUi.emit({ type: "hold", callId: app.callId, isHeld: false });
    await advanceTime();

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ isHeld: true }]);
  });

  it("is repeated after a failure while the socket stays open", async () => {
    const app = await createAppInCall();
    app.backend.router.failNext("post", HOLD_ROUTE, "network", 2);

    setSystemHold(app, true);
    await advanceTime(2 * HOLD_RETRY_INTERVAL_MS);

    expect(app.backend.calls.getCall(app.callId).state).toBe("held");
  });

  it("is not repeated once the server has confirmed it", async () => {
    const app = await createAppInCall();

    setSystemHold(app, true);
    await advanceTime(2 * HOLD_RETRY_INTERVAL_MS);

    expect(app.backend.router.getRequests("post", HOLD_ROUTE)).toHaveLength(1);
  });

  it("is not repeated after the system has resumed the call", async () => {
    const app = await createAppInCall();
    app.backend.router.failNext("post", HOLD_ROUTE, "network");
    setSystemHold(app, true);
    await advanceTime();

    setSystemHold(app, false);
    await advanceTime(HOLD_RETRY_INTERVAL_MS);

    expect(app.backend.calls.getCall(app.callId).state).toBe("connected");
  });

  it("of a call that is still ringing reaches the server once the call connects", async () => {
    const app = await createIdleApp();
    await app.services.calls.startCall({ number: "102" });
    await advanceTime();
    const callId = getCalls(app)[0].id;
    setSystemHold({ ...app, callId }, true);

    app.backend.calls.connectCall(callId);
    await advanceTime();

    expect(app.backend.calls.getCall(callId).state).toBe("held");
  });
});

describe("a held call that has lost its media", () => {
  async function createAppInCellularCall() {
    const app = await createAppInCall();
    setSystemHold(app, true);
    await advanceTime();
    dropMedia(app);
    await advanceTime(CELLULAR_CALL_DURATION_MS);
    return app;
  }

  it("outlasts the reconnect timeout", async () => {
    const app = await createAppInCellularCall();

    expect(getCalls(app)).toMatchObject([{ state: "held" }]);
  });

  it("outlasts a reconnect timeout that started before the hold", async () => {
    const app = await createAppInCall();
    dropMedia(app);
    await advanceTime(RECONNECT_TIMEOUT_MS - 1);

    setSystemHold(app, true);
    await advanceTime(CELLULAR_CALL_DURATION_MS);

    expect(getCalls(app)).toMatchObject([{ state: "held" }]);
  });

  it("reconnects as soon as it is resumed", async () => {
    const app = await createAppInCellularCall();
    app.adapters.webRtc.canConnect = true;

    await app.services.calls.resumeCall(app.callId);
    await advanceTime(1);

    expect(getMediaStatus(app, app.callId)).toBe("connected");
  });

  it("fails if it does not reconnect in time after it is resumed", async () => {
    const app = await createAppInCellularCall();

    await app.services.calls.resumeCall(app.callId);
    await advanceTime(RECONNECT_TIMEOUT_MS);

    expect(getEndedCall(app)?.endReason).toBe("media_timeout");
  });
});
