import type { Schemas } from "@/lib/api/types";

import type { FakeRouter } from "./router";

type QueueStat = Schemas["QueueStat"];

export function createQueueStat(overrides: Partial<QueueStat> = {}): QueueStat {
  return {
    queueId: "00000000-0000-4000-8000-000000000600",
    name: "Support",
    number: "600",
    kind: "queue",
    waiting: 0,
    longestWaitSec: 0,
    agentsAvailable: 2,
    agentsOnCall: 1,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function addQueueRoutes(router: FakeRouter) {
  const state = { stats: [] as QueueStat[], agents: [] as Schemas["QueueAgent"][] };
  router.handle("get", "/queues", () => state.stats);
  router.handle("get", "/queues/{queue_id}/agents", () => state.agents);
  return state;
}
