import { waitFor } from "@testing-library/react-native";

import { restartTestApp } from "@/test/support/test-app";

import { createAppWithConversation, getSentBodies } from "./support";

// The values are literals, so that a change of format fails here until the old one is converted.

it("sends a message that was stored in version 1 of the outbox", async () => {
  const firstRun = await createAppWithConversation();
  const { adapters, conversationId } = firstRun;
  const item = {
    clientMessageId: "V1StGXR8_Z5jdHi6B-myT",
    conversationId,
    body: "Queued before the update",
    createdAt: "2026-03-02T09:00:00.000Z",
    attemptCount: 1,
    state: "sending",
  };
  adapters.keyValueStorage.items.set("outbox.v1", JSON.stringify({ items: [item] }));

  const app = restartTestApp(firstRun);

  await waitFor(() => expect(getSentBodies(app, conversationId)).toEqual([item.body]));
});

it("restores version 1 of the drafts", async () => {
  const firstRun = await createAppWithConversation();
  const expectedDrafts = { [firstRun.conversationId]: "Typed before the update" };
  firstRun.adapters.keyValueStorage.items.set("drafts.v1", JSON.stringify(expectedDrafts));

  const { drafts } = restartTestApp(firstRun).services.messages;

  await waitFor(() => expect(drafts.store.getState()).toEqual(expectedDrafts));
});
