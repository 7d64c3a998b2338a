import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FakeApiError } from "@/dev/fake-backend/router";

import { pressButton } from "../support/user-actions";
import { getInput, renderConversation, SMS_THREAD } from "./conversation-support";
import { getSentBodies } from "./support";

describe("a failed message", () => {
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

  it("is sent on a tap", async () => {
    const app = await renderFailedMessage();

    await pressButton(/Tap to retry/);

    await screen.findByText("Sent");
    expect(getSentBodies(app, app.conversationId)).toEqual(["Again"]);
  });

  it("is deleted after a confirmation", async () => {
    await renderFailedMessage();

    await pressButton("Delete message");
    await pressButton("Delete");

    await waitFor(() => expect(screen.queryByText("Again")).toBeNull());
  });
});

describe("an SMS that failed at the gateway", () => {
  async function renderFailedSms(overrides = {}) {
    const { backend, conversationId } = await renderConversation(SMS_THREAD);
    const senderId = backend.auth.me.account.id;
    const message = { senderId, body: "Again", state: "failed", failureReason: "rejected" };
    act(() => void backend.messages.addMessage(conversationId, { ...message, ...overrides }));
    await screen.findByText("The carrier refused it.");
  }

  it("is submitted again on a tap", async () => {
    await renderFailedSms();

    await pressButton(/Tap to retry/);

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });

  it("is deleted after a confirmation", async () => {
    await renderFailedSms();

    await pressButton("Delete message");
    await pressButton("Delete");

    await waitFor(() => expect(screen.queryByText("Again")).toBeNull());
  });

  it("cannot be deleted if a colleague sent it", async () => {
    await renderFailedSms({ senderId: "leo", senderName: "Leo Park" });

    expect(screen.queryByRole("button", { name: "Delete message" })).toBeNull();
  });
});
