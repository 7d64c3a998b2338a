import { act, screen, waitFor } from "@testing-library/react-native";

import { FakeApiError } from "@/dev/fake-backend/router";

import { renderApp } from "../support/render-app";
import { enterText, pressButton, pressRadio } from "../support/user-actions";

async function openStatus() {
  const app = await renderApp();
  await pressButton(/^Your status/);
  return app;
}

async function saveForwarding(target: string, ringSec = "20") {
  await pressRadio("When I don’t answer");
  await enterText("Forward to", target);
  await enterText("Ring time in seconds", ringSec);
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

    await saveForwarding("(202) 555-0143", "15");

    await screen.findByText("Forwarding saved");
    expect(backend.auth.me.forwarding).toEqual({
      mode: "no_answer",
      target: "+12025550143",
      ringSec: 15,
    });
  });

  it.each([
    ["", "20", /Enter an extension or a phone number/],
    ["101", "20", /your own number/],
    ["911", "20", /emergency number/],
    ["555-0143", "20", /full phone number/],
    ["102", "4", /5 to 60 seconds/],
    ["102", "61", /5 to 60 seconds/],
    ["102", "", /5 to 60 seconds/],
  ])("refuses the target %j with the ring time %j", async (target, ringSec, expectedText) => {
    await openStatus();

    await saveForwarding(target, ringSec);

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
