import type { Phone } from "../../support/phone";

/** Starts the app as a tap on an alert does, for an ID that is in no cache and on no server. */
export async function launchFromUnknownAlert(
  phone: Phone,
  screen: "conversation" | "voicemail",
): Promise<void> {
  const alert = { type: "alert", userId: phone.user.id, screen, targetId: crypto.randomUUID() };
  await phone.launchApp({ alert: JSON.stringify(alert) });
}
