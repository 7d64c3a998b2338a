import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Makes VoiceOver read each new `text`. `aria-live` does that on Android only. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (!text || Platform.OS !== "ios") return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
