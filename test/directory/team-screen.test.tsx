import { act, screen, waitFor } from "@testing-library/react-native";

import * as avatarModule from "@/components/ui/avatar";
import { createColleague } from "@/dev/fake-backend/directory-routes";
import { FakeApiError } from "@/dev/fake-backend/router";

import { expectCallRequest } from "../support/expect-call-request";
import { renderApp } from "../support/render-app";
import { enterText, openTab, pressButton } from "../support/user-actions";

const leo = createColleague({ statusNote: "Back at 3" });
const zoe = createColleague({ name: "Zoë Adams", extension: "103", isFavorite: true });
const dentist = { localId: "1", name: "Dentist", numbers: ["202-555-0143", "202-555-0144"] };

async function openTeam(arrange?) {
  const app = await renderApp({
    arrange(phone) {
      phone.backend.directory.colleagues = [leo, zoe];
      phone.adapters.contacts.contacts = [dentist];
      arrange?.(phone);
    },
  });
  await openTab("Team");
  await screen.findByText("Leo Martins");
  return app;
}

function listTeamTexts() {
  const pattern = /^(Favorites|Colleagues|Device contacts|Leo Martins|Zoë Adams|Dentist)$/;
  return screen.getAllByText(pattern).map(({ props }) => props.children);
}

afterEach(() => jest.restoreAllMocks());

describe("Team", () => {
  it("lists favorites, then colleagues, then device contacts", async () => {
    await openTeam();

    expect(listTeamTexts()).toEqual([
      "Favorites",
      "Zoë Adams",
      "Colleagues",
      "Leo Martins",
      "Device contacts",
      "Dentist",
    ]);
  });

  it("filters every section with the search box", async () => {
    await openTeam();

    await enterText("Search name or number", "zoe");

    await waitFor(() => expect(listTeamTexts()).toEqual(["Favorites", "Zoë Adams"]));
  });

  it("re-renders one row for one presence event", async () => {
    const { services, socket } = await openTeam();
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    const renderAvatar = jest.spyOn(avatarModule, "Avatar");

    socket.emit({
      type: "presence.changed",
      changes: [{ userId: leo.id, presence: "busy", statusNote: null }],
    });

    await screen.findByLabelText("Leo Martins, Busy, Ext. 102");
    expect(renderAvatar.mock.calls.map(([props]) => props.name)).toEqual(["Leo Martins"]);
  });

  it("calls a colleague with one tap", async () => {
    const app = await openTeam();

    await pressButton("Call Leo Martins");

    await expectCallRequest(app.backend, { target: "102" });
  });

  it("lets the user choose among a contact's numbers", async () => {
    const app = await openTeam();
    await pressButton("Call Dentist");

    await pressButton("Call (202) 555-0144");

    await expectCallRequest(app.backend, { target: "+12025550144" });
  });

  it("saves a starred colleague on the server", async () => {
    const { backend } = await openTeam();
    await pressButton("More actions for Leo Martins");

    await pressButton("Add to favorites");

    await waitFor(() => expect(backend.directory.colleagues[0].isFavorite).toBe(true));
  });

  it("explains favorites while the user has none", async () => {
    await openTeam(({ backend }) => (backend.directory.colleagues = [leo]));

    expect(screen.getByText(/^Keep favorites on top/)).toBeOnTheScreen();
  });

  it("leaves out that explanation once there is a favorite", async () => {
    await openTeam();

    expect(screen.queryByText(/^Keep favorites on top/)).not.toBeOnTheScreen();
  });

  it("starts a video call from the row's actions", async () => {
    const { backend } = await openTeam();
    await pressButton("More actions for Leo Martins");

    await pressButton("Video");

    await expectCallRequest(backend, { target: "102", isVideo: true });
  });

  it("says in the row's actions why calls are disabled offline", async () => {
    const { setOnline } = await openTeam();
    act(() => setOnline(false));

    await pressButton("More actions for Leo Martins");

    expect(await screen.findByRole("button", { name: "Video" })).toHaveTextContent(/No connection/);
  });

  it("takes a star back when saving it fails", async () => {
    const { backend } = await openTeam();
    backend.router.failNext("put", "/colleagues/{colleague_id}/favorite", "network");
    await pressButton("More actions for Leo Martins");

    await pressButton("Add to favorites");

    await screen.findByText("Couldn’t change your favorites");
    expect(screen.getByText("Colleagues")).toBeOnTheScreen();
  });

  it("lists device contacts once the user allows them", async () => {
    await openTeam(({ adapters }) => (adapters.permissions.statuses.contacts = "undetermined"));

    await pressButton("Allow");

    expect(await screen.findByText("Dentist")).toBeOnTheScreen();
  });

  it("adds contacts under limited access", async () => {
    await openTeam(({ adapters }) => {
      adapters.contacts.unsharedContacts = [{ ...dentist, localId: "2", name: "Plumber" }];
    });

    await pressButton("Add more");

    expect(await screen.findByText("Plumber")).toBeOnTheScreen();
  });
});

describe("the colleague screen", () => {
  it("shows the status note", async () => {
    await openTeam();

    await pressButton(/^Leo Martins/);

    expect(await screen.findByText("“Back at 3”")).toBeOnTheScreen();
  });

  it("offers a retry, not a removal notice, when the directory failed to load", async () => {
    const { services } = await renderApp({
      arrange: ({ backend }) =>
        backend.router.handle("get", "/colleagues", () => {
          throw new FakeApiError(403, "forbidden");
        }),
    });
    await screen.findByLabelText("Team");

    act(() => services.navigation.openRoute("Colleague", { colleagueId: leo.id }));

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it("drops the video action when the company turns video off", async () => {
    const { backend } = await openTeam();
    await pressButton(/^Leo Martins/);
    await screen.findByRole("button", { name: "Video" });

    backend.auth.updateMe({
      companySettings: { ...backend.auth.me.companySettings, videoEnabled: false },
    });

    await waitFor(() =>
      expect(screen.queryByRole("button", { name: "Video" })).not.toBeOnTheScreen(),
    );
  });
});
