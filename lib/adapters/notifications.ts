/** The alerts that the system shows for missed calls, messages and voicemail. */
export interface Notifications {
  /**
   * Calls `handler` with the unvalidated payload of each tapped alert, starting with the one that
   * launched the app. Returns an unsubscribe function.
   */
  onAlertTap(handler: (payload: unknown) => void): () => void;
  /** Shows an alert at once, for a failure that happens while no screen is visible. */
  showAlert(alert: { title: string; body: string }): Promise<void>;
  /** Removes the app's alerts from the notification center. */
  dismissAlerts(): Promise<void>;
}
