/** A call as the system's call screen and recents show it. */
export interface SystemCall {
  /** A lowercase UUID. */
  callId: string;
  /** `null` if the caller withheld the number. */
  number: string | null;
  displayName: string;
  isVideo: boolean;
}

/** `local`: the user ended the call in the app. */
export type SystemEndReason =
  "local" | "remote" | "failed" | "unanswered" | "answered_elsewhere" | "declined_elsewhere";

export interface AudioRoute {
  id: string;
  kind: "earpiece" | "speaker" | "bluetooth" | "wired";
  /** The accessory's own name, where the system reports one. */
  deviceName: string | null;
  isSelected: boolean;
}

export interface SystemCallPreferences {
  ringtoneId: string;
  isShownInRecents: boolean;
}

/** An action on the system's call screen, in its recents or on a headset. */
export type SystemCallEvent =
  | { type: "answer"; callId: string }
  /** Decline while the call rings, and hang up after that. */
  | { type: "end"; callId: string }
  | { type: "mute"; callId: string; isMuted: boolean }
  | { type: "hold"; callId: string; isHeld: boolean }
  | { type: "dtmf"; callId: string; digits: string }
  /** The system did not show an incoming call, for example during a cellular call. */
  | { type: "refuse"; callId: string }
  /** A call back from recents. `callId` is set if the system has already created the call. */
  | { type: "call_back"; number: string; callId: string | null }
  | { type: "audio_route_change" };

/**
 * CallKit and Android's ConnectionService. The adapter hands the audio session to WebRTC when the
 * system activates it. The system may echo a command as an event; the app ignores such echoes.
 */
export interface SystemCallUi {
  /**
   * Calls `listener` for each event. Events from before JavaScript loaded come first, in order
   * and without yielding between them. Returns an unsubscribe function.
   */
  subscribe(listener: (event: SystemCallEvent) => void): () => void;
  /** Returns the calls that the system holds for this app, also those from before a restart. */
  listCallIds(): Promise<string[]>;
  /** Rings. Does nothing if the system already has `call.callId`, as it does after a VoIP push. */
  reportIncomingCall(call: SystemCall): void;
  /** Does nothing if the system already has `call.callId`. */
  reportOutgoingCall(call: SystemCall): void;
  /** Accepts a ringing call that the user answered in the app or on the watch. */
  answerCall(callId: string): void;
  reportConnected(callId: string): void;
  updateCall(call: SystemCall): void;
  setMuted(callId: string, isMuted: boolean): void;
  setHeld(callId: string, isHeld: boolean): void;
  /** Does nothing if the system does not have `callId`. */
  endCall(callId: string, reason: SystemEndReason): void;
  /** Shows the app over the system's call screen, where the platform allows that. */
  bringAppToForeground(): void;
  listAudioRoutes(): Promise<AudioRoute[]>;
  /** Settles within a timeout, also for an unknown `callId` or `routeId`. */
  selectAudioRoute(callId: string, routeId: string): Promise<void>;
  /** Stores `preferences` where native code reads them before JavaScript loads. */
  applyPreferences(preferences: SystemCallPreferences): Promise<void>;
}
