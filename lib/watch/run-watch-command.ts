import { isInProgress } from "@/lib/calls/active-call";
import { getCallErrorText } from "@/lib/calls/call-errors";
import type { CoreServices } from "@/lib/core-services";
import type { Navigation } from "@/lib/navigation/navigation";

import type { WatchDependencies } from "./build-watch-state";
import type { WatchCommand, WatchError } from "./protocol";

/** The watch has reported the phone as unreachable by then, so the user expects no effect. */
export const MAX_COMMAND_AGE_MS = 15_000;

export interface CommandDependencies extends WatchDependencies {
  navigation: Navigation;
}

export const WATCH_ERRORS = {
  invalid: { code: "invalid_command", message: "Update Deskline on your phone and your watch." },
  expired: { code: "stale_command", message: "Your phone took too long to respond. Try again." },
  callChanged: { code: "stale_command", message: "That call has already been answered or ended." },
  signedOut: { code: "signed_out", message: "Sign in to Deskline on your phone." },
  unknownFavorite: { code: "unknown_favorite", message: "They’re no longer in your favorites." },
  confirmOnPhone: {
    code: "confirm_on_phone",
    message: "Open Deskline on your phone and tap Call.",
  },
} satisfies Record<string, WatchError>;

async function callFavorite(
  { adapters }: CoreServices,
  { calls, colleagues, navigation }: CommandDependencies,
  colleagueId: string,
): Promise<WatchError | null> {
  const colleague = colleagues.store.getState().entriesById.get(colleagueId);
  if (!colleague?.isFavorite) return WATCH_ERRORS.unknownFavorite;

  const [number] = colleague.numbers;
  if (!adapters.watchLink.canCallFromBackground && !adapters.appLifecycle.isForeground()) {
    navigation.openRoute("Dialer", { number });
    return WATCH_ERRORS.confirmOnPhone;
  }
  try {
    await calls.startCall({ number, name: colleague.name });
    return null;
  } catch (error) {
    return { code: "call_failed", message: getCallErrorText(error) };
  }
}

/** Runs `command` through the functions that the app's own buttons call. Returns its error, if any. */
export async function runWatchCommand(
  core: CoreServices,
  dependencies: CommandDependencies,
  command: WatchCommand,
): Promise<WatchError | null> {
  if (command.type === "get_state") return null;
  if (!core.session.isSignedIn()) return WATCH_ERRORS.signedOut;
  if (Date.now() - command.sentAt > MAX_COMMAND_AGE_MS) return WATCH_ERRORS.expired;
  if (command.type === "call") return callFavorite(core, dependencies, command.colleagueId);

  const { calls } = dependencies;
  const call = calls.getCall(command.callId);
  // A late Decline must not end a call that the user has since answered on the phone.
  const needsCallInProgress = command.type === "hang_up";
  if (!call || isInProgress(call) !== needsCallInProgress) return WATCH_ERRORS.callChanged;

  // Both change the store at once. The reply does not wait for the server, and state updates follow.
  if (command.type === "answer") void calls.answerCall(call.id);
  else void calls.hangUpCall(call.id);
  return null;
}
