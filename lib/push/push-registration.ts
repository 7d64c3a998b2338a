import type { PushToken } from "@/lib/adapters/push-gateway";
import type { CoreServices } from "@/lib/core-services";

/** Keeps the server's push tokens current while a user is signed in. Signing out deletes them. */
export function startPushRegistration({ adapters, api, realtime, session }: CoreServices): void {
  const { pushGateway, notifications } = adapters;
  const unsentTokens = new Map<PushToken["kind"], PushToken>();
  let needsRegistration = false;

  async function sendToken(pushToken: PushToken) {
    unsentTokens.delete(pushToken.kind);
    await api.put("/push-tokens", { body: pushToken }).catch(() => {
      if (!unsentTokens.has(pushToken.kind)) unsentTokens.set(pushToken.kind, pushToken);
    });
  }

  async function registerDevice() {
    const { deviceSessionId } = session.store.getState();
    if (!deviceSessionId) return;
    needsRegistration = false;
    await pushGateway.register(deviceSessionId).catch(() => {
      needsRegistration = true;
    });
  }

  pushGateway.onPushToken((pushToken) => void sendToken(pushToken));
  session.onSignIn(registerDevice);
  // Whatever failed for lack of a network is repeated when the server is reachable again.
  realtime.onConnect(() => {
    if (needsRegistration) void registerDevice();
    [...unsentTokens.values()].forEach(sendToken);
  });
  session.store.subscribe(({ status }, previous) => {
    if (previous.status !== "signed_in" || status === "signed_in") return;
    unsentTokens.clear();
    void Promise.allSettled([pushGateway.unregister(), notifications.dismissAlerts()]);
  });
}
