import { waitFor } from "@testing-library/react-native";

import { createColleague } from "@/dev/fake-backend/directory-routes";

import { createTestApp } from "../support/test-app";

const leo = createColleague();
const CONTACTS = [
  { localId: "1", name: "Mom", numbers: ["1 (202) 555-0143"] },
  { localId: "2", name: "Carrier", numbers: ["611"] },
];

async function startWithDirectory() {
  const app = await createTestApp({
    arrange({ adapters, backend }) {
      backend.directory.colleagues = [leo];
      adapters.contacts.contacts = CONTACTS;
    },
  });
  const { directory } = app.services;
  await waitFor(() => {
    expect(directory.colleagues.store.getState().entries).toHaveLength(1);
    expect(directory.deviceContacts.store.getState().status).toBe("loaded");
  });
  return { ...app, directory };
}

describe("getRemoteParty", () => {
  it.each([
    ["a colleague by extension", { number: "102" }, "Leo Martins"],
    [
      "a device contact over the carrier's name",
      { number: "+12025550143", name: "WIRELESS" },
      "Mom",
    ],
    ["an unknown number by the carrier's name", { number: "+12025550144", name: "Acme" }, "Acme"],
    ["a number that only ends like a contact's", { number: "+14155550143" }, "(415) 555-0143"],
    ["an extension that equals a saved short code", { number: "611" }, "Ext. 611"],
    ["the former holder of an extension", { number: "102", name: "Ada", userId: "gone" }, "Ada"],
    ["a withheld number", { number: null }, "Unknown caller"],
  ])("names %s", async (_, identity, expectedTitle) => {
    const { directory } = await startWithDirectory();

    expect(directory.getRemoteParty(identity).title).toBe(expectedTitle);
  });
});

describe("colleagues", () => {
  it("keeps a presence event that arrives while an older directory is on its way", async () => {
    const { backend, directory, services, socket } = await startWithDirectory();
    const getPresence = () =>
      directory.colleagues.presenceStore.getState().presences.get(leo.id).presence;
    backend.router.handle("get", "/colleagues", async () => {
      socket.emit({
        type: "presence.changed",
        changes: [{ userId: leo.id, presence: "busy", statusNote: null }],
      });
      await waitFor(() => expect(getPresence()).toBe("busy"));
      return [leo];
    });

    await services.queryClient.fetchQuery({ ...directory.colleagues.query, staleTime: 0 });

    expect(getPresence()).toBe("busy");
  });

  it("reloads when the directory changes", async () => {
    const { backend, directory, socket } = await startWithDirectory();
    backend.directory.colleagues = [];

    socket.emit({ type: "directory.changed" });

    await waitFor(() => expect(directory.colleagues.store.getState().entries).toEqual([]));
  });

  it("is empty after sign-out", async () => {
    const { directory, services } = await startWithDirectory();

    await services.session.signOut();

    expect(directory.colleagues.store.getState().entries).toEqual([]);
  });
});

describe("device contacts", () => {
  it("keeps a star across a reload", async () => {
    const { deviceContacts } = (await startWithDirectory()).directory;
    await deviceContacts.setFavorite("1", true);

    await deviceContacts.reloadContacts();

    expect(deviceContacts.store.getState().entries).toMatchObject([
      { name: "Carrier", isFavorite: false },
      { name: "Mom", isFavorite: true },
    ]);
  });

  it("forgets the stars at sign-out", async () => {
    const { adapters, directory, services } = await startWithDirectory();
    await directory.deviceContacts.setFavorite("1", true);

    await services.session.signOut();

    expect(await adapters.keyValueStorage.getItem("favorite-contact-ids")).toBeNull();
  });

  it("are dropped when the permission is withdrawn", async () => {
    const { adapters, directory, services } = await startWithDirectory();
    adapters.permissions.statuses.contacts = "denied";

    await services.permissions.refresh();

    expect(directory.deviceContacts.store.getState().entries).toEqual([]);
  });
});
