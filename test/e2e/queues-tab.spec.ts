import { expect, test } from "./support/fixtures";
import { addQueueCaller, createEmptyQueue } from "./support/queues";

test("an employee has no Queues tab @acceptance-11", async ({ openPhone }) => {
  const { page } = await openPhone({ role: "employee" });

  await expect(page.getByRole("tab", { name: "Settings" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Queues" })).toHaveCount(0);
});

test("a supervisor's card shows a caller within 5 s @acceptance-11", async ({
  devApi,
  openPhone,
  server,
}) => {
  const queue = await createEmptyQueue(server.database);
  const supervisor = await openPhone({ role: "supervisor" });
  await supervisor.openTab("Queues");
  const card = supervisor.getButton(new RegExp(`^${queue.name} `));
  await expect(card.getByLabel("Waiting: 0")).toBeVisible();

  await addQueueCaller(devApi, queue);

  await expect(card.getByLabel("Waiting: 1")).toBeVisible({ timeout: 5_000 });
});
