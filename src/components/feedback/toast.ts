import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const VISIBILITY_MILLISECONDS = 3000;
const EXTENDED_VISIBILITY_MILLISECONDS = 7000;

export interface ToastOptions {
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

export function showToast(message: string, { action, isError }: ToastOptions = {}): void {
  let hasActionRun = false;

  // The button stays pressable during the exit animation.
  function runActionOnce(): void {
    if (hasActionRun) return;
    hasActionRun = true;
    hideToast();
    action?.onPress();
  }

  const options: ToastOptions = {
    isError,
    action: action && { label: action.label, onPress: runActionOnce },
  };
  Toast.show({
    type: "pill",
    text1: message,
    props: options,
    visibilityTime: action || isError ? EXTENDED_VISIBILITY_MILLISECONDS : VISIBILITY_MILLISECONDS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
