import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createColleague } from "@/dev/fake-backend/directory-routes";
import { FakeApiError } from "@/dev/fake-backend/router";
import { mountApp } from "@/test/support/render-app";
import { createTestApp, restartTestApp } from "@/test/support/test-app";

import { pressButton } from "../support/user-actions";
import { createAppWithConversation, getSendEvents, getSentBodies, PDF_FILE } from "./support";

const SMS_THREAD = { kind: "sms", externalNumber: "+12025550143", memberIds: [] };

/** Opens the conversation as a tap on its alert does. */
async function showConversation(app, conversationId) {
  mountApp(app);
  const userId = app.backend.auth.me.account.id;
  const alert = { type: "alert", userId, screen: "conversation", targetId: conversationId };
  await act(async () => app.adapters.notifications.emitAlertTap(alert));
  await screen.findByRole("button", { name: "Back" });
}

async function renderConversation(overrides?, messageCount?) {
  const app = await createAppWithConversation(overrides, messageCount);
  await showConversation(app, app.conversationId);
  return app;
}

const getInput = () => screen.getByLabelText(/^(Text m|M)essage$/);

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

  describe("with a failed message", () => {
    async function renderFailedMessage() {
      const app = await renderConversation();
      jest.spyOn(app.backend.router.clientEvents, "emit").mockImplementationOnce(() => {
        throw new FakeApiError(422, "recipient_unavailable");
      });
      fireEvent.changeText(getInput(), "Again");
      await pressButton("Send");
      await screen.findByText(/Tap to retry/);
      return app;
    }

    it("sends it on a tap", async () => {
      const app = await renderFailedMessage();

      await pressButton(/Tap to retry/);

      await screen.findByText("Sent");
      expect(getSentBodies(app, app.conversationId)).toEqual(["Again"]);
    });

    it("deletes it after a confirmation", async () => {
      await renderFailedMessage();

      await pressButton("Delete message");
      await pressButton("Delete");

      await waitFor(() => expect(screen.queryByText("Again")).toBeNull());
    });
  });

  describe("with an SMS that failed at the gateway", () => {
    async function renderFailedSms(overrides = {}) {
      const { backend, conversationId } = await renderConversation(SMS_THREAD);
      const senderId = backend.auth.me.account.id;
      const message = { senderId, body: "Again", state: "failed", failureReason: "rejected" };
      act(() => void backend.messages.addMessage(conversationId, { ...message, ...overrides }));
      await screen.findByText("The carrier refused it.");
    }

    it("submits it again on a tap", async () => {
      await renderFailedSms();

      await pressButton(/Tap to retry/);

      expect(await screen.findByText("Sent")).toBeOnTheScreen();
    });

    it("deletes it after a confirmation", async () => {
      await renderFailedSms();

      await pressButton("Delete message");
      await pressButton("Delete");

      await waitFor(() => expect(screen.queryByText("Again")).toBeNull());
    });

    it("offers no deletion of a colleague's", async () => {
      await renderFailedSms({ senderId: "leo", senderName: "Leo Park" });

      expect(screen.queryByRole("button", { name: "Delete message" })).toBeNull();
    });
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

  it("hands an SVG file to the system instead of rendering it", async () => {
    const { adapters, backend, conversationId } = await renderConversation();
    const attachment = { ...PDF_FILE, fileKey: "key", name: "logo.svg", mime: "image/svg+xml" };
    act(() => void backend.messages.addMessage(conversationId, { attachment }));

    await pressButton(/^File: logo.svg/);

    const expectedUrls = ["https://phone.example.com/signed-files/key"];
    await waitFor(() => expect(adapters.attachmentFiles.openedUrls).toEqual(expectedUrls));
  });

  describe("with a video", () => {
    const PLAYER_LABEL = /Fake video player: .*signed-files\/key/;

    async function openVideo() {
      const { backend, conversationId } = await renderConversation();
      const attachment = { ...PDF_FILE, fileKey: "key", name: "tour.mp4", mime: "video/mp4" };
      act(() => void backend.messages.addMessage(conversationId, { attachment }));
      await pressButton("Video: tour.mp4");
      return backend;
    }

    it("plays it", async () => {
      await openVideo();

      expect(await screen.findByLabelText(PLAYER_LABEL)).toBeOnTheScreen();
    });

    it("releases the player when a call rings", async () => {
      const backend = await openVideo();
      await screen.findByLabelText(PLAYER_LABEL);

      act(() => void backend.calls.ringUser());

      await screen.findByText("You can watch this video after your call.");
      expect(screen.queryByLabelText(PLAYER_LABEL)).toBeNull();
    });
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
