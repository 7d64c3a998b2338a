import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../support/render-app";
import { enterText, pressButton } from "../support/user-actions";

async function signIn(password: string) {
  await enterText("Password", password);
  await pressButton("Sign in");
}

describe("Sign-in", () => {
  it("opens Calls when every permission is already granted", async () => {
    const { backend } = await renderApp({ status: "signed_out" });

    await signIn(backend.auth.password);

    expect(await screen.findByRole("heading", { name: "Calls" })).toBeOnTheScreen();
  });

  it("shows an error for a wrong password", async () => {
    await renderApp({ status: "signed_out" });

    await signIn("not my password");

    expect(await screen.findByRole("alert")).toHaveTextContent(/is incorrect/);
  });

  it("clears the error when the password is edited", async () => {
    await renderApp({ status: "signed_out" });
    await signIn("not my password");
    await screen.findByRole("alert");

    await enterText("Password", "not my");

    await waitFor(() => expect(screen.queryByRole("alert")).not.toBeOnTheScreen());
  });

  it("reports an unreachable server apart from the password field", async () => {
    const { backend } = await renderApp({ status: "signed_out" });
    backend.router.failNext("post", "/auth/login", "network");

    await signIn(backend.auth.password);

    expect(await screen.findByRole("alert")).toHaveTextContent(/^Couldn’t sign in.*Can’t reach/);
  });

  describe("without a password on the account", () => {
    async function choosePassword(password: string) {
      const app = await renderApp({
        status: "signed_out",
        arrange: ({ backend }) => (backend.auth.password = null),
      });
      await enterText("New password", password);
      await pressButton("Set password and sign in");
      return app;
    }

    it("sets the chosen password", async () => {
      const { backend } = await choosePassword("a long passphrase");

      await screen.findByRole("heading", { name: "Calls" });
      expect(backend.auth.password).toBe("a long passphrase");
    });

    it("refuses a short password", async () => {
      await choosePassword("short");

      expect(await screen.findByRole("alert")).toHaveTextContent("Use at least 10 characters.");
    });
  });
});

describe("the permission step", () => {
  async function reachPermissionStep() {
    const app = await renderApp({
      status: "signed_out",
      arrange: ({ adapters }) =>
        Object.assign(adapters.permissions.statuses, {
          microphone: "undetermined",
          notifications: "undetermined",
          contacts: "undetermined",
        }),
    });
    await signIn(app.backend.auth.password);
    await screen.findByRole("heading", { name: "Get ready for calls" });
    return app;
  }

  it("asks for the microphone and notifications, but not for contacts, on Continue", async () => {
    const { adapters } = await reachPermissionStep();

    await pressButton("Continue");

    await screen.findByRole("heading", { name: "Calls" });
    expect(adapters.permissions.statuses).toEqual({
      microphone: "granted",
      notifications: "granted",
      contacts: "undetermined",
    });
  });

  it("stays open for contacts after the required permissions are granted", async () => {
    await reachPermissionStep();

    await pressButton("Allow Microphone");
    await pressButton("Allow Notifications");

    await screen.findByLabelText("Notifications allowed");
    expect(screen.getByRole("button", { name: "Allow Contacts" })).toBeOnTheScreen();
  });
});
