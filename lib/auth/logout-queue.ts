import * as s from "superstruct";

import type { SecureStorage } from "@/lib/adapters/storage";
import type { ApiClient } from "@/lib/api/api-client";
import { hasErrorStatus } from "@/lib/api/api-error";
import { parseJson } from "@/lib/json";
import { parseValue } from "@/lib/parse-value";

const STORAGE_KEY = "pending-logouts";

const logoutSchema = s.object({ serverUrl: s.string(), refreshToken: s.string() });
type Logout = s.Infer<typeof logoutSchema>;

/**
 * Device sessions that ended on this phone but not yet on the server, which would keep
 * ringing the phone. Neither method rejects.
 */
export interface LogoutQueue {
  add(logout: Logout): Promise<void>;
  flush(): Promise<void>;
}

export function createLogoutQueue(
  storage: SecureStorage,
  createAnonymousApi: (serverUrl: string) => ApiClient,
): LogoutQueue {
  let lastUpdate = Promise.resolve();

  async function loadLogouts(): Promise<Logout[]> {
    const text = await storage.getItem(STORAGE_KEY);
    return parseValue(s.array(logoutSchema), parseJson(text)) ?? [];
  }

  /** Runs updates one at a time, since each one reads and then writes the stored list. */
  function updateLogouts(update: (logouts: Logout[]) => Logout[]): Promise<void> {
    lastUpdate = lastUpdate
      .then(async () => {
        const logouts = update(await loadLogouts());
        if (logouts.length > 0) await storage.setItem(STORAGE_KEY, JSON.stringify(logouts));
        else await storage.removeItem(STORAGE_KEY);
      })
      .catch(() => undefined);
    return lastUpdate;
  }

  async function sendLogout({ serverUrl, refreshToken }: Logout) {
    try {
      await createAnonymousApi(serverUrl).post("/auth/logout", { body: { refreshToken } });
    } catch (error) {
      const isAlreadyRevoked = hasErrorStatus(error, 401);
      if (!isAlreadyRevoked) return;
    }
    await updateLogouts((logouts) => logouts.filter((item) => item.refreshToken !== refreshToken));
  }

  return {
    add: (logout) => updateLogouts((logouts) => [...logouts, logout]),
    async flush() {
      const logouts = await loadLogouts().catch(() => []);
      await Promise.all(logouts.map(sendLogout));
    },
  };
}
