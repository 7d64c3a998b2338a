import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createColleague } from "@/dev/fake-backend/directory-routes";
import { createTestApp, restartTestApp } from "@/test/support/test-app";

import { pressButton } from "../support/user-actions";
import { getInput, renderConversation, showConversation, SMS_THREAD } from "./conversation-support";
import { createAppWithConversation, getSendEvents } from "./support";

describe("the conversation screen", () => {
  it("marks the messages that it shows as read", async () => {
    const { backend } = await renderConversation({}, 3);

    const route = "/conversations/{conversation_id}/read";
    await waitFor(() =>
      expect(backend.router.getRequests("post", route)).toMatchObject([{ body: { sequence: 3 } }]),
    );
  });

  it("follows the colleague's presence and status note", async () => {
    const leo = createColleague({ presence: "available" });
    const app = await createTestApp({
      arrange: ({ backend }) => (backend.directory.colleagues = [leo]),
    });
    const memberIds = [app.backend.auth.me.account.id, leo.id];
    await showConversation(app, app.backend.messages.addConversation({ memberIds }).id);
    await screen.findByText("Available");

    app.socket.emit({
      type: "presence.changed",
      changes: [{ userId: leo.id, presence: "busy", statusNote: "Back at 3" }],
    });

    expect(await screen.findByText("Busy · Back at 3")).toBeOnTheScreen();
  });

  it("leaves a message unread while the app is in the background", async () => {
    const { adapters, backend, conversationId, services } = await renderConversation();
    const getUnread = () => services.messages.findConversation(conversationId).unread;
    await waitFor(() => expect(getUnread()).toBe(0));
    act(() => adapters.appLifecycle.setForeground(false));

    act(() => void backend.messages.addMessage(conversationId, { body: "While locked" }));

    await screen.findByText("While locked");
    expect(getUnread()).toBe(1);
  });

  it.each([
    ["an overlong body", {}, "a".repeat(4002), /Remove 2 characters/],
    ["a NUL character", {}, "a\0b", /hidden character/],
    ["half of an emoji", {}, "a\ud83d", /hidden character/],
    ["an SMS of 11 segments", SMS_THREAD, "ж".repeat(671), /up to 10 SMS/],
  ])("explains %s and keeps the draft", async (_, overrides, text, expectedError) => {
    const app = await renderConversation(overrides);

    fireEvent.changeText(getInput(), text);
    await pressButton("Send");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue(text);
    expect(getSendEvents(app)).toEqual([]);
  });

  it("disables Send for a blank body", async () => {
    await renderConversation();

    fireEvent.changeText(getInput(), " \n ");

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("restores a draft after a restart", async () => {
    const firstRun = await renderConversation();
    fireEvent.changeText(getInput(), "Unfinished");
    screen.unmount();

    await showConversation(restartTestApp(firstRun), firstRun.conversationId);

    expect(await screen.findByDisplayValue("Unfinished")).toBeOnTheScreen();
  });

  it("loads older messages at the end of the list", async () => {
    const { backend } = await renderConversation({}, 60);

    fireEvent(screen.getByLabelText("Conversation"), "endReached");

    const route = "/conversations/{conversation_id}/messages";
    await waitFor(() =>
      expect(backend.router.getRequests("get", route).at(-1).query).toEqual({ cursor: "11" }),
    );
  });

  it("opens a link in the in-app browser", async () => {
    const { adapters, backend, conversationId } = await renderConversation();
    act(() => void backend.messages.addMessage(conversationId, { body: "See www.example.com." }));

    fireEvent.press(await screen.findByRole("link", { name: "www.example.com" }));

    expect(adapters.links.browsedUrls).toEqual(["https://www.example.com"]);
  });

  it("offers no reply to a short code", async () => {
    await renderConversation({ ...SMS_THREAD, externalNumber: "72345" });

    expect(screen.getByText("This sender doesn’t accept replies.")).toBeOnTheScreen();
  });

  it("says so when the user is removed from the group", async () => {
    const { backend, conversationId } = await renderConversation({ kind: "group" });

    act(() => backend.messages.removeConversation(conversationId));

    expect(await screen.findByText("Conversation not available")).toBeOnTheScreen();
  });
});

describe("a conversation without the microphone permission", () => {
  async function renderWithoutMicrophone(overrides) {
    const app = await createAppWithConversation(overrides);
    app.adapters.permissions.statuses.microphone = "denied";
    await app.services.permissions.request("microphone");
    await showConversation(app, app.conversationId);
    return app;
  }

  it("links to system settings", async () => {
    const { adapters } = await renderWithoutMicrophone(SMS_THREAD);

    await pressButton("Open settings");

    expect(adapters.permissions.openedSettings).toEqual(["microphone"]);
  });

  it("disables the call button", async () => {
    await renderWithoutMicrophone(SMS_THREAD);

    expect(await screen.findByRole("button", { name: /^Call \(202\)/ })).toBeDisabled();
  });

  it("has no banner in a group, which cannot be called", async () => {
    await renderWithoutMicrophone({ kind: "group" });

    expect(screen.queryByText("Microphone is off")).toBeNull();
  });
});
