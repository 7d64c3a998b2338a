import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createColleague } from "@/dev/fake-backend/directory-routes";
import { mountApp } from "@/test/support/render-app";

import { pressButton } from "../support/user-actions";
import { createAppWithConversation } from "./support";

async function renderMessagesTab(overrides?) {
  const app = await createAppWithConversation(overrides, 2);
  app.backend.directory.colleagues.push(createColleague({ id: "omar", name: "Omar Haddad" }));
  app.socket.emit({ type: "directory.changed" });
  mountApp(app);
  fireEvent.press(await screen.findByLabelText(/^Messages/));
  return app;
}

async function openNewSms() {
  const app = await renderMessagesTab();
  fireEvent.press(await screen.findByRole("tab", { name: "SMS" }));
  fireEvent.press(screen.getAllByRole("button", { name: "New SMS" })[0]);
  return app;
}

describe("the Messages tab", () => {
  it("shows the unread count on the row", async () => {
    const { backend, conversationId } = await renderMessagesTab();

    act(() => void backend.messages.addMessage(conversationId, { body: "Lunch?" }));

    expect(await screen.findByRole("button", { name: /3 unread, Lunch\?/ })).toBeOnTheScreen();
  });

  it("shows the unread count on the tab", async () => {
    const { backend, conversationId } = await renderMessagesTab();

    act(() => void backend.messages.addMessage(conversationId));

    expect(await screen.findByLabelText("Messages, 3 new")).toBeOnTheScreen();
  });

  it("returns to Chat when the company turns SMS off", async () => {
    const { auth } = (await renderMessagesTab()).backend;
    fireEvent.press(await screen.findByRole("tab", { name: "SMS" }));

    act(() =>
      auth.updateMe({ companySettings: { ...auth.me.companySettings, smsEnabled: false } }),
    );

    await waitFor(() => expect(screen.queryByRole("tab", { name: "SMS" })).toBeNull());
    expect(await screen.findByRole("button", { name: /Message 2/ })).toBeOnTheScreen();
  });
});

describe("New group", () => {
  it("asks for a name and a member", async () => {
    await renderMessagesTab();
    await pressButton("New chat");
    await pressButton("New group");

    await pressButton("Create group");

    expect(screen.getByText("Enter a name for the group.")).toBeOnTheScreen();
    expect(screen.getByText("Choose at least one colleague.")).toBeOnTheScreen();
  });

  it("opens the group that it creates", async () => {
    await renderMessagesTab();
    await pressButton("New chat");
    await pressButton("New group");
    fireEvent.changeText(screen.getByLabelText("Group name"), " Launch ");
    fireEvent.press(await screen.findByRole("checkbox", { name: /Omar Haddad/ }));

    await pressButton("Create group");

    expect(await screen.findByRole("heading", { name: "Launch" })).toBeOnTheScreen();
    expect(screen.getByText("2 members")).toBeOnTheScreen();
  });
});

describe("Group details", () => {
  async function openGroupDetails() {
    await renderMessagesTab({ kind: "group", title: "Sales" });
    await pressButton(/^Sales/);
    await pressButton("Group details");
  }

  it("renames the group", async () => {
    await openGroupDetails();
    await pressButton("Rename");
    fireEvent.changeText(screen.getByLabelText("Group name"), "Sales East");

    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Sales East" })).toBeOnTheScreen();
  });

  it("adds a member", async () => {
    await openGroupDetails();
    await pressButton("Add members");
    fireEvent.press(await screen.findByRole("checkbox", { name: /Omar Haddad/ }));

    await pressButton("Add 1 member");

    expect(await screen.findByText("3 members")).toBeOnTheScreen();
  });

  it("leaves the group after a confirmation", async () => {
    await openGroupDetails();

    await pressButton("Leave group");
    await pressButton("Leave");

    expect(await screen.findByText("No chats yet")).toBeOnTheScreen();
  });
});

describe("New SMS", () => {
  it("opens the thread of a pasted number in E.164", async () => {
    const { backend } = await openNewSms();
    fireEvent.changeText(screen.getByLabelText("To"), "\u202a202.555.0143\u202c");

    await pressButton("Text (202) 555-0143");

    await screen.findByLabelText("Text message");
    const [request] = backend.router.getRequests("post", "/conversations/sms");
    expect(request.body).toEqual({ number: "+12025550143" });
  });

  it("refuses an emergency number", async () => {
    await openNewSms();
    fireEvent.changeText(screen.getByLabelText("To"), "911");

    fireEvent(screen.getByLabelText("To"), "submitEditing");

    expect(await screen.findByText(/Emergency numbers can’t be texted/)).toBeOnTheScreen();
  });
});
