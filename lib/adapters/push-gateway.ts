/** An address that a push service issued to this installation. iOS has two, Android has one. */
export interface PushToken {
  kind: "apns_voip" | "apns_alert" | "fcm";
  token: string;
  environment: "production" | "sandbox";
}

/** PushKit on iOS and FCM data messages on Android. */
export interface PushGateway {
  /**
   * Starts receiving pushes and requests the push tokens, which arrive through `onPushToken`.
   * `token` identifies the signed-in device session. The app calls this on every start.
   */
  register(token: string): Promise<void>;
  /** Stops receiving pushes. */
  unregister(): Promise<void>;
  /** Calls `handler` for each token after `register`, and when a token changes. */
  onPushToken(handler: (pushToken: PushToken) => void): () => void;
  /**
   * Calls `handler` with each call push's payload, parsed from JSON but not validated. Pushes from
   * before JavaScript loaded come first. Returns an unsubscribe function.
   */
  onIncomingCall(handler: (payload: unknown) => void): () => void;
}
