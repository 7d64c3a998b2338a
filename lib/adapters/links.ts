export interface Links {
  /** Returns the link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` for each link opened while the app runs. Returns an unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
  /** Hands `number` to the phone's own dialer. */
  openDialer(number: string): Promise<void>;
  /** Shows an `http:` or `https:` page in the in-app browser. */
  openBrowser(url: string): Promise<void>;
  /** Opens the system settings page with the ringtone. Android only. */
  openSoundSettings(): Promise<void>;
}
