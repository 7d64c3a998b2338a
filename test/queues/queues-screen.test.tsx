import { act, screen, waitFor } from "@testing-library/react-native";

import { createColleague } from "@/dev/fake-backend/directory-routes";
import { createMe } from "@/dev/fake-backend/factories";
import { createQueueStat } from "@/dev/fake-backend/queue-routes";
import { FakeApiError } from "@/dev/fake-backend/router";

import { renderApp } from "../support/render-app";
import { openTab, pressButton } from "../support/user-actions";

async function openQueues(stat = createQueueStat()) {
  const app = await renderApp({
    arrange({ backend }) {
      backend.auth.me = createMe({ account: { role: "supervisor" } });
      backend.queues.stats = [stat];
      backend.queues.agents = [createColleague({ presence: "on_call" })];
    },
  });
  await openTab("Queues");
  await screen.findByText("Support");
  return app;
}

const waitUntilTabIsHidden = () =>
  waitFor(() => expect(screen.queryByLabelText("Queues")).not.toBeOnTheScreen());

describe("the Queues tab", () => {
  it("is absent for an employee", async () => {
    await renderApp();

    await screen.findByLabelText("Team");
    expect(screen.queryByLabelText("Queues")).not.toBeOnTheScreen();
  });

  it("appears when the user becomes a supervisor", async () => {
    const { backend } = await renderApp();

    backend.auth.updateMe(createMe({ account: { role: "supervisor" } }));

    expect(await screen.findByLabelText("Queues")).toBeOnTheScreen();
  });

  it("disappears when the user becomes an employee", async () => {
    const { backend } = await openQueues();

    backend.auth.updateMe(createMe());

    await waitUntilTabIsHidden();
  });

  it("disappears after a 403", async () => {
    const { backend, socket } = await openQueues();
    backend.router.handle("get", "/queues", () => {
      throw new FakeApiError(403, "forbidden");
    });

    socket.emit({ type: "directory.changed" });

    await waitUntilTabIsHidden();
  });
});

describe("a queue card", () => {
  it("follows queue.stat events", async () => {
    const { backend, socket } = await openQueues();
    backend.queues.stats = [createQueueStat({ waiting: 3 })];

    socket.emit({ type: "queue.stat", stat: backend.queues.stats[0] });

    expect(await screen.findByLabelText("Waiting: 3")).toBeOnTheScreen();
  });

  it("counts the longest wait up on the phone's own clock", async () => {
    const updatedAt = "2001-01-01T00:00:00Z";
    await openQueues(createQueueStat({ waiting: 1, longestWaitSec: 59, updatedAt }));

    expect(await screen.findByLabelText(/^Longest wait: 1:\d\d$/)).toBeOnTheScreen();
  });

  it("is marked as out of date while offline", async () => {
    const { setOnline } = await openQueues();

    act(() => setOnline(false));

    expect(await screen.findByText("Out of date")).toBeOnTheScreen();
  });

  it("lists its agents on a tap", async () => {
    await openQueues();

    await pressButton(/Support/);

    expect(await screen.findByLabelText("Leo Martins, On a call, Ext. 102")).toBeOnTheScreen();
  });
});
