import { waitFor } from "@testing-library/react-native";

import { getMessageListQuery } from "@/lib/messages/queries";
import { restartTestApp } from "@/test/support/test-app";

import { createAppWithConversation, getCachedBodies, getListedConversations } from "./support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("the message cache", () => {
  it("gets the messages that arrived while the socket was down, in order", async () => {
    const app = await createAppWithConversation();
    app.setOnline(false);
    for (const body of ["A", "B"]) app.backend.messages.addMessage(app.conversationId, { body });

    app.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getCachedBodies(app, app.conversationId)).toEqual(["Message 1", "A", "B"]);
    expect(getListedConversations(app)).toMatchObject([{ unread: 3 }]);
  });

  it("fills a gap although a newer message arrives right after the reconnect", async () => {
    const app = await createAppWithConversation();
    const { messages } = app.backend;
    app.setOnline(false);
    messages.addMessage(app.conversationId, { body: "Missed" });
    app.services.realtime.onConnect(() =>
      messages.addMessage(app.conversationId, { body: "Live" }),
    );

    app.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getCachedBodies(app, app.conversationId)).toEqual(["Message 1", "Missed", "Live"]);
  });

  it("keeps a message that arrives during a refetch", async () => {
    const app = await createAppWithConversation();
    const { api, queryClient } = app.services;
    const query = getMessageListQuery(api, app.conversationId);
    const page = queryClient.getQueryData(query.queryKey).pages[0];
    app.backend.router.handle("get", "/conversations/{conversation_id}/messages", () => {
      app.backend.messages.addMessage(app.conversationId, { body: "During" });
      return page;
    });

    await queryClient.refetchQueries({ queryKey: query.queryKey });

    expect(getCachedBodies(app, app.conversationId)).toEqual(["Message 1", "During"]);
  });

  it("lists a conversation when its first message arrives", async () => {
    const app = await createAppWithConversation();
    await jest.advanceTimersByTimeAsync(1);
    const { id } = app.backend.messages.addConversation({ title: "Priya" });

    app.backend.messages.addMessage(id);

    await waitFor(() => expect(getListedConversations(app)[0]).toMatchObject({ id, unread: 1 }));
  });

  it("clears the unread count when another device reads the conversation", async () => {
    const app = await createAppWithConversation();

    app.backend.messages.updateConversation(app.conversationId, { lastReadSequence: 1 });

    expect(getListedConversations(app)).toMatchObject([{ unread: 0 }]);
  });

  it("forgets a group that the user has left on another device", async () => {
    const app = await createAppWithConversation({ kind: "group" });

    app.backend.messages.removeConversation(app.conversationId);

    expect(getListedConversations(app)).toEqual([]);
    expect(getCachedBodies(app, app.conversationId)).toEqual([]);
  });

  it("has a recent conversation after an offline restart, though it was never opened", async () => {
    const firstRun = await createAppWithConversation();
    await jest.advanceTimersByTimeAsync(2000);

    const app = restartTestApp(firstRun, (phone) => phone.setOnline(false));
    await app.services.session.waitUntilRestored();

    expect(getCachedBodies(app, firstRun.conversationId)).toEqual(["Message 1"]);
  });

  it("keeps a new chat that has a draft across a restart and a connect", async () => {
    const firstRun = await createAppWithConversation();
    const { id } = await firstRun.services.messages.openChat("omar");
    firstRun.services.messages.drafts.setDraft(id, "Unfinished");
    await jest.advanceTimersByTimeAsync(2000);

    const app = restartTestApp(firstRun);
    await jest.advanceTimersByTimeAsync(2000);

    expect(app.services.messages.findConversation(id)).toMatchObject({ id });
  });

  it("stores a bounded number of messages of a busy conversation", async () => {
    const firstRun = await createAppWithConversation();
    for (let index = 0; index < 300; index++) {
      firstRun.backend.messages.addMessage(firstRun.conversationId);
    }
    await jest.advanceTimersByTimeAsync(2000);

    const app = restartTestApp(firstRun, (phone) => phone.setOnline(false));
    await app.services.session.waitUntilRestored();

    expect(getCachedBodies(firstRun, firstRun.conversationId)).toHaveLength(301);
    expect(getCachedBodies(app, firstRun.conversationId)).toHaveLength(51);
  });
});
