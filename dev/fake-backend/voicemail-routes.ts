import type { Greeting } from "@/lib/voicemail/greetings";
import type { Voicemail } from "@/lib/voicemail/voicemail";

import { FakeApiError, type FakeRouter } from "./router";

export function createVoicemail(overrides: Partial<Voicemail> = {}): Voicemail {
  return {
    id: crypto.randomUUID(),
    fromNumber: "+12025550143",
    fromName: "Harbor Dental",
    receivedAt: new Date().toISOString(),
    durationSec: 12,
    audioKey: crypto.randomUUID(),
    transcript: null,
    isTranscribing: false,
    read: false,
    ...overrides,
  };
}

export function createGreeting(overrides: Partial<Greeting> = {}): Greeting {
  return {
    id: crypto.randomUUID(),
    audioKey: crypto.randomUUID(),
    durationSec: 10,
    active: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function addVoicemailRoutes(router: FakeRouter) {
  /** Both lists are sorted newest first. */
  const state = { voicemails: [] as Voicemail[], greetings: [] as Greeting[], addVoicemail };
  const deletedIds = new Set<string>();
  const listVoicemails = () => state.voicemails.filter(({ id }) => !deletedIds.has(id));
  const announceChange = () => void router.serverEvents.emit({ type: "voicemail.changed" });

  function addVoicemail(voicemail: Voicemail) {
    state.voicemails.unshift(voicemail);
    announceChange();
  }

  function getVoicemail(voicemailId: string) {
    const voicemail = listVoicemails().find(({ id }) => id === voicemailId);
    if (!voicemail) throw new FakeApiError(404, "voicemail_not_found");
    return voicemail;
  }

  router.handle("get", "/voicemails", () => ({ items: listVoicemails(), nextCursor: null }));
  router.handle("get", "/voicemails/unread", () => ({
    count: listVoicemails().filter(({ read }) => !read).length,
  }));
  router.handle("get", "/voicemails/{voicemail_id}", ({ path }) => getVoicemail(path.voicemail_id));
  router.handle("patch", "/voicemails/{voicemail_id}", ({ path, body }) => {
    getVoicemail(path.voicemail_id).read = body.read;
    return announceChange();
  });
  router.handle("delete", "/voicemails/{voicemail_id}", ({ path }) => {
    deletedIds.add(path.voicemail_id);
    return announceChange();
  });
  router.handle("post", "/voicemails/{voicemail_id}/restore", ({ path }) => {
    deletedIds.delete(path.voicemail_id);
    return announceChange();
  });

  router.handle("get", "/greetings", () => state.greetings);
  router.handle("post", "/greetings", ({ body: { greetingId = crypto.randomUUID() } }) => {
    const storedGreeting = state.greetings.find(({ id }) => id === greetingId);
    if (storedGreeting) return storedGreeting;
    const greeting = createGreeting({ id: greetingId });
    state.greetings.unshift(greeting);
    return greeting;
  });
  router.handle("put", "/greetings/active", ({ body }) => {
    for (const greeting of state.greetings) greeting.active = greeting.id === body.greetingId;
    return undefined;
  });
  router.handle("delete", "/greetings/{greeting_id}", ({ path }) => {
    state.greetings = state.greetings.filter(({ id }) => id !== path.greeting_id);
    return undefined;
  });
  return state;
}
