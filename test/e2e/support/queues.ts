import { randomUUID } from "node:crypto";

import type { TestDatabase } from "./database";
import type { DevApi } from "./dev-api";

export interface TestQueue {
  name: string;
  number: string;
}

/** Creates a queue without agents, in which every caller waits. */
export async function createEmptyQueue(database: TestDatabase): Promise<TestQueue> {
  const { rows } = await database.query(
    `INSERT INTO queues (id, name, number, kind, max_wait_sec)
     SELECT $1, 'Support ' || count(*), (90000 + count(*))::text, 'queue', 300 FROM queues
     RETURNING name, number`,
    [randomUUID()],
  );
  return rows[0];
}

export function addQueueCaller(devApi: DevApi, queue: TestQueue): Promise<{ channelId: string }> {
  return devApi.sendRequest("POST", "/external-calls", { dialedNumber: queue.number });
}
