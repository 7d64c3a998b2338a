import { act, screen } from "@testing-library/react-native";

import { renderApp } from "../support/render-app";
import { enterText, pressButton } from "../support/user-actions";

const createLink = (code: string) => `deskline://setup?code=${encodeURIComponent(code)}`;

async function scanCode(code: string) {
  await pressButton("Scan setup code");
  await enterText("Fake QR scanner", code);
}

describe("setup", () => {
  it("pre-fills Sign-in from a scanned code", async () => {
    const { backend } = await renderApp({ status: "needs_setup" });

    await scanCode(backend.auth.createSetupCode());

    expect(await screen.findByLabelText("Username")).toHaveDisplayValue("maya");
    expect(screen.getByText("phone.example.com")).toBeOnTheScreen();
  });

  it("spends the token once when the scanner reports the code repeatedly", async () => {
    const { backend } = await renderApp({ status: "needs_setup" });
    await pressButton("Scan setup code");
    const { onChangeText: reportCode } = (await screen.findByLabelText("Fake QR scanner")).props;
    const code = backend.auth.createSetupCode();

    act(() => [code, code].forEach((text) => reportCode(text)));

    await screen.findByLabelText("Username");
    expect(backend.router.getRequests("post", "/auth/setup")).toHaveLength(1);
  });

  it("offers a rescan after an expired code", async () => {
    const { backend } = await renderApp({ status: "needs_setup" });
    await scanCode(backend.auth.createSetupCode("expired"));
    await screen.findByText(/has expired/);

    await pressButton("Scan again");

    expect(await screen.findByLabelText("Fake QR scanner")).toBeOnTheScreen();
  });

  it("retries the same code after the server was unreachable", async () => {
    const { backend } = await renderApp({ status: "needs_setup" });
    backend.router.failNext("post", "/auth/setup", "network");
    await scanCode(backend.auth.createSetupCode());

    await pressButton("Try again");

    expect(await screen.findByLabelText("Username")).toBeOnTheScreen();
  });

  it("opens system settings when the camera is denied", async () => {
    const { adapters } = await renderApp({
      status: "needs_setup",
      arrange: ({ adapters }) => (adapters.permissions.statuses.camera = "denied"),
    });
    await pressButton("Scan setup code");

    await pressButton("Open settings");

    expect(adapters.permissions.openedSettings).toEqual(["camera"]);
  });

  it("accepts a pasted link", async () => {
    const { backend } = await renderApp({ status: "needs_setup" });
    await pressButton("Paste setup link");
    await enterText("Setup link", createLink(backend.auth.createSetupCode()));

    await pressButton("Continue");

    expect(await screen.findByLabelText("Username")).toHaveDisplayValue("maya");
  });

  it("shows an error beside a pasted text that is no link", async () => {
    await renderApp({ status: "needs_setup" });
    await pressButton("Paste setup link");
    await enterText("Setup link", "hello");

    await pressButton("Continue");

    expect(await screen.findByRole("alert")).toHaveTextContent(/isn’t a Deskline setup code/);
  });

  it("accepts the link that launched the app", async () => {
    await renderApp({
      status: "needs_setup",
      arrange: ({ adapters, backend }) =>
        (adapters.links.initialUrl = createLink(backend.auth.createSetupCode())),
    });

    expect(await screen.findByLabelText("Username")).toHaveDisplayValue("maya");
  });

  it("asks before a link replaces the saved server", async () => {
    const { adapters, backend } = await renderApp({ status: "signed_out" });
    const requestCount = backend.router.requests.length;

    adapters.links.emitLink(createLink('{"server":"https://other.example.com","token":"t"}'));

    expect(await screen.findByText(/This code is for other.example.com/)).toBeOnTheScreen();
    expect(backend.router.requests).toHaveLength(requestCount);
  });

  it("keeps the session when a setup link is opened while signed in", async () => {
    const { adapters, backend, services } = await renderApp();

    adapters.links.emitLink(createLink(backend.auth.createSetupCode()));

    expect(await screen.findByText(/already signed in/)).toBeOnTheScreen();
    expect(services.session.store.getState().status).toBe("signed_in");
  });
});
