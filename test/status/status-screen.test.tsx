import { act, screen, waitFor } from "@testing-library/react-native";

import { FakeApiError } from "@/dev/fake-backend/router";

import { renderApp } from "../support/render-app";
import { enterText, pressButton, pressRadio } from "../support/user-actions";

async function openStatus() {
  const app = await renderApp();
  await pressButton(/^Your status/);
  return app;
}

async function saveForwarding(target: string) {
  await pressRadio("When I don’t answer");
  await enterText("Forward to", target);
  await pressButton("Save forwarding");
}

describe("status", () => {
  it("is sent when it is chosen", async () => {
    const { backend } = await openStatus();

    await pressRadio(/^Busy/);

    await waitFor(() => expect(backend.auth.me.status.status).toBe("busy"));
  });

  it("says why it could not change offline", async () => {
    const { setOnline } = await openStatus();
    act(() => setOnline(false));

    await pressRadio(/^Busy/);

    expect(await screen.findByText("Couldn’t change your status")).toBeOnTheScreen();
  });

  it("saves a trimmed note", async () => {
    const { backend } = await openStatus();
    await enterText("Note", " At lunch ");

    await pressButton("Save note");

    await waitFor(() => expect(backend.auth.me.status.note).toBe("At lunch"));
  });

  it("shows an error beside an overlong note", async () => {
    await openStatus();

    await enterText("Note", "a".repeat(81));

    expect(screen.getByRole("alert")).toHaveTextContent(/at most 80 characters/);
  });

  it("asks before an unsaved note is discarded", async () => {
    const { services } = await openStatus();
    await enterText("Note", "At lunch");

    act(() => services.navigation.ref.goBack());

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("forwarding", () => {
  it("saves the target in E.164", async () => {
    const { backend } = await openStatus();

    await saveForwarding("(202) 555-0143");

    await screen.findByText("Forwarding saved");
    expect(backend.auth.me.forwarding).toMatchObject({ mode: "no_answer", target: "+12025550143" });
  });

  it.each([
    [20, "Shorter ring time", 15],
    [20, "Longer ring time", 25],
    [7, "Shorter ring time", 5],
    [58, "Longer ring time", 60],
  ])("saves a ring time of %d s after %j as %d s", async (ringSec, buttonName, expectedSec) => {
    const { backend } = await openStatus();
    backend.auth.updateMe({ forwarding: { mode: "no_answer", target: "102", ringSec } });
    await pressButton(buttonName);

    await pressButton("Save forwarding");

    await waitFor(() => expect(backend.auth.me.forwarding.ringSec).toBe(expectedSec));
  });

  it.each([
    [5, "Shorter ring time"],
    [60, "Longer ring time"],
  ])("disables the step past a ring time of %d s", async (ringSec, name) => {
    const { backend } = await openStatus();

    backend.auth.updateMe({ forwarding: { mode: "no_answer", target: "102", ringSec } });

    expect(await screen.findByRole("button", { name })).toBeDisabled();
  });

  it.each([
    ["", /Enter an extension or a phone number/],
    ["101", /your own number/],
    ["911", /emergency number/],
    ["555-0143", /full phone number/],
  ])("refuses the target %j", async (target, expectedText) => {
    await openStatus();

    await saveForwarding(target);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
  });

  it("shows the server's refusal of a blocked country beside the field", async () => {
    const { backend } = await openStatus();
    backend.router.failNext("put", "/me/forwarding", new FakeApiError(422, "country_not_allowed"));

    await saveForwarding("+44 20 7946 0018");

    expect(await screen.findByRole("alert")).toHaveTextContent(/calls to that country/);
  });
});

describe("the banner on Calls", () => {
  it.each([
    [{ status: { status: "dnd", note: null } }, "Do not disturb is on"],
    [{ forwarding: { mode: "always", target: "102", ringSec: 20 } }, "Calls go to Ext. 102."],
  ])("follows the change %j", async (changes, expectedText) => {
    const { backend } = await renderApp();

    backend.auth.updateMe(changes);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
