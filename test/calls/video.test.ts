import { advanceTime, answerIncomingCall, createAppInCall, createIdleApp } from "./support";

const getCameraIds = (app) =>
  app.adapters.webRtc.capturedTracks.map(({ id }) => id).filter((id) => id !== "microphone");

async function createAppInVideoCall() {
  const app = await createAppInCall();
  await app.services.calls.setCameraOn(app.callId, true);
  await advanceTime();
  return app;
}

describe("video", () => {
  it("is sent on a new leg", async () => {
    const app = await createAppInVideoCall();

    expect(app.adapters.webRtc.openPeerConnections).toMatchObject([
      { sentTracks: { audio: { id: "microphone" }, video: { id: "front" } } },
    ]);
  });

  it("keeps the old leg until the server has switched", async () => {
    const app = await createAppInCall();

    app.backend.calls.updateCall(app.callId, {
      isVideo: true,
      needsNewLeg: true,
      hasPendingLeg: true,
    });
    await advanceTime();
    expect(app.adapters.webRtc.openPeerConnections).toHaveLength(2);

    app.backend.calls.updateCall(app.callId, { hasPendingLeg: false });
    expect(app.adapters.webRtc.openPeerConnections).toHaveLength(1);
  });

  it("moves the audio from the earpiece to the speaker", async () => {
    const app = await createAppInVideoCall();

    const { routes } = app.services.calls.audioRoutes.store.getState();
    expect(routes.find(({ isSelected }) => isSelected)?.kind).toBe("speaker");
  });
});

describe("the camera", () => {
  it("stays off when the user answers a video call", async () => {
    const app = await createIdleApp();

    await answerIncomingCall(app, { isVideo: true, isRemoteCameraOn: true });

    expect(getCameraIds(app)).toEqual([]);
  });

  it("stays off whatever the server says", async () => {
    const app = await createAppInCall();

    app.backend.calls.updateCall(app.callId, {
      isVideo: true,
      isCameraOn: true,
      needsNewLeg: true,
    });
    await advanceTime();

    expect(getCameraIds(app)).toEqual([]);
  });

  it("starts with a video call that the user places", async () => {
    const app = await createIdleApp();

    await app.services.calls.startCall({ number: "102", isVideo: true });
    await advanceTime();

    expect(getCameraIds(app)).toEqual(["front"]);
  });

  it("flips", async () => {
    const app = await createAppInVideoCall();

    app.services.calls.getMediaSession(app.callId)?.flipCamera();
    await advanceTime();

    expect(getCameraIds(app)).toEqual(["back"]);
  });

  it("stops during a hold and restarts after it", async () => {
    const app = await createAppInVideoCall();

    await app.services.calls.holdCall(app.callId);
    expect(getCameraIds(app)).toEqual([]);

    await app.services.calls.resumeCall(app.callId);
    await advanceTime();
    expect(getCameraIds(app)).toEqual(["front"]);
  });

  it("stops although the server cannot be told", async () => {
    const app = await createAppInVideoCall();
    app.backend.router.failNext("put", "/calls/{call_id}/video", "network");

    await app.services.calls.setCameraOn(app.callId, false).catch(() => undefined);

    expect(getCameraIds(app)).toEqual([]);
  });

  it("is reported as off when it fails to start", async () => {
    const app = await createAppInCall();
    app.adapters.webRtc.canCapture = false;

    await app.services.calls.setCameraOn(app.callId, true);
    await advanceTime();

    expect(app.backend.calls.getCall(app.callId)).toMatchObject({
      state: "connected",
      isCameraOn: false,
    });
  });

  it("needs its permission", async () => {
    const app = await createAppInCall({
      arrange: ({ adapters }) => (adapters.permissions.statuses.camera = "denied"),
    });

    const request = app.services.calls.setCameraOn(app.callId, true);

    await expect(request).rejects.toMatchObject({ code: "camera_denied" });
  });
});
