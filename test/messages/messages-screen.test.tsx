import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createColleague } from "@/dev/fake-backend/directory-routes";
import { mountApp } from "@/test/support/render-app";

import { enterText, pressButton } from "../support/user-actions";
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

describe("a chat that has no message on the server", () => {
  async function openNewChat() {
    const app = await renderMessagesTab();
    await pressButton("New chat");
    await pressButton(/Omar Haddad/);
    await screen.findByLabelText("Message");
    return app;
  }

  it("is listed while its first message waits offline", async () => {
    const app = await openNewChat();
    act(() => app.setOnline(false));
    await enterText("Message", "First");
    await pressButton("Send");

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: /Sending, First/ })).toBeOnTheScreen();
  });

  it("is listed once after that message is sent", async () => {
    const app = await openNewChat();
    act(() => app.setOnline(false));
    await enterText("Message", "First");
    await pressButton("Send");
    await pressButton("Back");

    act(() => app.setOnline(true));

    await screen.findByRole("button", { name: /You: First/ });
    expect(screen.getAllByRole("button", { name: /Omar Haddad/ })).toHaveLength(1);
  });

  it("is listed while it has a draft", async () => {
    await openNewChat();
    await enterText("Message", "Unfinished");

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: /Draft, Unfinished/ })).toBeOnTheScreen();
  });

  it("is not listed while nothing is written in it", async () => {
    await openNewChat();

    await pressButton("Back");

    await screen.findByRole("button", { name: /Message 2/ });
    expect(screen.queryByRole("button", { name: /Omar Haddad/ })).toBeNull();
  });

  it("opens again offline", async () => {
    const app = await openNewChat();
    await pressButton("Back");
    act(() => app.setOnline(false));
    await pressButton("New chat");

    await pressButton(/Omar Haddad/);

    expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
  });
});

describe("the conversation search", () => {
  it("hides the conversations that do not match", async () => {
    await renderMessagesTab({ kind: "group", title: "Sales" });
    await screen.findByRole("button", { name: /^Sales/ });

    await enterText("Search conversations", "warehouse");

    expect(await screen.findByText("No matches")).toBeOnTheScreen();
  });

  it("finds a conversation on a page that is not loaded", async () => {
    const { backend, services } = await renderMessagesTab();
    const createGroup = (title) => backend.messages.addConversation({ kind: "group", title });
    const pages = [
      { items: [createGroup("Sales")], nextCursor: "1" },
      { items: [createGroup("Support")], nextCursor: "2" },
      { items: [createGroup("Warehouse")], nextCursor: null },
    ];
    backend.router.handle("get", "/conversations", ({ query }) => pages[query.cursor ?? 0]);
    await act(() => services.queryClient.invalidateQueries());

    await enterText("Search conversations", "ware");

    expect(await screen.findByRole("button", { name: /^Warehouse/ })).toBeOnTheScreen();
  });
});

describe("New group", () => {
  it.each([
    ["a name", "Enter a name for the group."],
    ["a member", "Choose at least one colleague."],
  ])("asks for %s", async (_, expectedError) => {
    await renderMessagesTab();
    await pressButton("New chat");
    await pressButton("New group");

    await pressButton("Create group");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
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
    const app = await renderMessagesTab({ kind: "group", title: "Sales" });
    await pressButton(/^Sales/);
    await pressButton("Group details");
    return app;
  }

  it("renames the group", async () => {
    await openGroupDetails();
    await pressButton("Rename");
    fireEvent.changeText(screen.getByLabelText("Group name"), "Sales East");

    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Sales East" })).toBeOnTheScreen();
  });

  it("asks before it discards a new name", async () => {
    const { services } = await openGroupDetails();
    await pressButton("Rename");
    await enterText("Group name", "Sales East");

    act(() => services.navigation.ref.goBack());

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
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
