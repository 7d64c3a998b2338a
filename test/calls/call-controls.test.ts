import { FakeApiError } from "@/dev/fake-backend/router";

import {
  advanceTime,
  answerIncomingCall,
  createAppInCall,
  getCalls,
  getEndedCall,
} from "./support";

const getMicrophone = (app) => app.adapters.webRtc.capturedTracks[0];

describe("mute", () => {
  it("disables the track and tells the system", async () => {
    const app = await createAppInCall();

    app.services.calls.setMuted(app.callId, true);

    expect(getMicrophone(app).enabled).toBe(false);
    expect(app.adapters.systemCallUi.calls).toMatchObject([{ isMuted: true }]);
  });

  it("follows the system without reporting back", async () => {
    const app = await createAppInCall();
    const setMuted = jest.spyOn(app.adapters.systemCallUi, "setMuted");

    app.adapters.systemCallUi.emit({ type: "mute", callId: app.callId, isMuted: true });

    expect(getMicrophone(app).enabled).toBe(false);
    expect(setMuted).not.toHaveBeenCalled();
  });

  it.each([true, false])("stays %s through three holds", async (isMuted) => {
    const { services, callId, ...app } = await createAppInCall();
    services.calls.setMuted(callId, isMuted);

    for (let index = 0; index < 3; index++) {
      await services.calls.holdCall(callId);
      await services.calls.resumeCall(callId);
    }

    expect(getMicrophone(app).enabled).toBe(!isMuted);
  });
});

describe("hold", () => {
  it("tells the system, and ignores the echo", async () => {
    const app = await createAppInCall();

    await app.services.calls.holdCall(app.callId);
    await advanceTime();

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ isHeld: true }]);
    expect(app.backend.router.getRequests("post", "/calls/{call_id}/hold")).toHaveLength(1);
  });

  it("moves to the other call on a swap", async () => {
    const app = await createAppInCall();
    await answerIncomingCall(app);

    await app.services.calls.resumeCall(app.callId);

    expect(app.adapters.systemCallUi.calls.map(({ isHeld }) => isHeld)).toEqual([false, true]);
  });
});

describe("digits", () => {
  it("arrive in order although the first request is slow", async () => {
    const { backend, services, callId } = await createAppInCall();
    let receivedDigits = "";
    backend.router.handle("post", "/calls/{call_id}/dtmf", async ({ body }) => {
      if (body.digits === "1") await new Promise((resolve) => setTimeout(resolve, 500));
      receivedDigits += body.digits;
      return backend.calls.getCall(callId);
    });

    for (const digit of "1*#") void services.calls.sendDigits(callId, digit);
    await advanceTime(500);

    expect(receivedDigits).toBe("1*#");
  });

  it("from the system's keypad reach the server", async () => {
    const app = await createAppInCall();

    app.adapters.systemCallUi.emit({ type: "dtmf", callId: app.callId, digits: "5" });
    await advanceTime();

    expect(app.backend.router.requests.at(-1)?.body).toEqual({ digits: "5" });
  });
});

describe("transfer", () => {
  it("ends the call as transferred", async () => {
    const app = await createAppInCall();

    await app.services.calls.transferCall(app.callId, "103");

    expect(getEndedCall(app)?.endReason).toBe("transferred");
  });

  it("rejects an emergency number", async () => {
    const app = await createAppInCall();

    const transfer = app.services.calls.transferCall(app.callId, "911");

    await expect(transfer).rejects.toMatchObject({ code: "emergency_number" });
  });

  it("holds the caller during a consultation", async () => {
    const app = await createAppInCall();

    await app.services.calls.startConsultation(app.callId, { number: "103" });

    expect(getCalls(app)).toMatchObject([
      { state: "consulting", isHeld: true },
      { remoteNumber: "103", isHeld: false },
    ]);
  });

  it("keeps the call when the server refuses the consultation", async () => {
    const app = await createAppInCall();
    const error = new FakeApiError(422, "country_not_allowed");
    app.backend.router.failNext("post", "/calls/{call_id}/consultation", error);

    const consultation = app.services.calls.startConsultation(app.callId, { number: "103" });

    await expect(consultation).rejects.toMatchObject({ code: "country_not_allowed" });
    expect(getCalls(app)).toMatchObject([{ id: app.callId, state: "connected" }]);
  });

  it("releases both calls' media when the consultation completes", async () => {
    const app = await createAppInCall();
    await app.services.calls.startConsultation(app.callId, { number: "103" });

    await app.services.calls.completeConsultation(app.callId);

    expect(app.adapters.webRtc.capturedTracks).toEqual([]);
    expect(app.adapters.systemCallUi.calls).toEqual([]);
  });

  it("renames the system's call when the other party changes", async () => {
    const app = await createAppInCall();

    app.backend.calls.updateCall(app.callId, { remoteNumber: "199", remoteName: "Priya Nair" });

    expect(app.adapters.systemCallUi.calls).toMatchObject([{ displayName: "Priya Nair" }]);
  });
});
