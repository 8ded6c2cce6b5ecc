import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Tells VoiceOver of a message that appears. Android and the web have live regions for that. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
