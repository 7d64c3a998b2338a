import { addAuthRoutes } from "./auth-routes";
import { addCallRoutes } from "./call-routes";
import { FakeRouter } from "./router";

/** Creates an in-memory server. Each domain adds its routes and exposes its state to tests. */
export function createFakeBackend() {
  const router = new FakeRouter();
  const auth = addAuthRoutes(router);
  return {
    router,
    auth,
    calls: addCallRoutes(router, auth),
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;
