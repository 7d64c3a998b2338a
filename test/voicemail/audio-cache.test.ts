import { getAudioFileQuery } from "@/lib/voicemail/audio-file-query";

import { createTestApp, type TestApp } from "../support/test-app";

function loadAudio({ services }: TestApp) {
  return services.queryClient.fetchQuery(getAudioFileQuery(services, "file-key"));
}

describe("the audio cache", () => {
  it("serves played audio offline", async () => {
    const app = await createTestApp();
    const uri = await loadAudio(app);
    app.services.queryClient.clear();

    app.setOnline(false);

    expect(await loadAudio(app)).toBe(uri);
  });

  it("is emptied by sign-out", async () => {
    const app = await createTestApp();
    await loadAudio(app);

    await app.services.session.signOut();

    expect(app.adapters.audioCache.uris.size).toBe(0);
  });
});
