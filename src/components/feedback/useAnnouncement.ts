import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads message to screen reader users on mount and whenever it changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
