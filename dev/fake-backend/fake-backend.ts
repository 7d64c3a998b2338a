import { addAuthRoutes } from "./auth-routes";
import { addCallHistoryRoutes } from "./call-history-routes";
import { addCallRoutes } from "./call-routes";
import { addDirectoryRoutes } from "./directory-routes";
import { addFileRoutes } from "./file-routes";
import { addMessageRoutes } from "./message-routes";
import { addPushRoutes } from "./push-routes";
import { addQueueRoutes } from "./queue-routes";
import { FakeRouter } from "./router";
import { addVoicemailRoutes } from "./voicemail-routes";

/** Creates an in-memory server. Each domain adds its routes and exposes its state to tests. */
export function createFakeBackend() {
  const router = new FakeRouter();
  const auth = addAuthRoutes(router);
  return {
    router,
    auth,
    directory: addDirectoryRoutes(router, auth),
    callHistory: addCallHistoryRoutes(router),
    voicemail: addVoicemailRoutes(router),
    queues: addQueueRoutes(router),
    calls: addCallRoutes(router, auth),
    messages: addMessageRoutes(router, auth, addFileRoutes(router)),
    push: addPushRoutes(router),
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;
