import type { FakeRouter } from "./router";

export function addPushRoutes(router: FakeRouter) {
  /** `tokens` holds every registered token, oldest first. */
  const state = { tokens: [] as string[] };
  router.handle("put", "/push-tokens", ({ body }) => void state.tokens.push(body.token));
  return state;
}
