import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useId } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { useRequiredContext } from "@/hooks/useRequiredContext";

import { hideToast } from "../feedback/toast";
import { OverlayStackContext } from "./OverlayHost";

const ENTERING_ANIMATION = FadeIn.duration(120);
const EXITING_ANIMATION = FadeOut.duration(120);

interface OverlayProps {
  label: string;
  hasExitAnimation?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The base of Sheet and Dialog. It is a view rather than a native Modal, so its callbacks may
 * navigate at once. Only the topmost overlay handles Android Back and is visible to screen readers.
 */
export function Overlay({
  label,
  hasExitAnimation,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useRequiredContext(OverlayStackContext, "OverlayHost");
  const isCovered = overlayIds.slice(0, -1).includes(overlayId);
  const isRouteFocused = useIsFocused();

  useEffect(() => {
    // The keyboard and the toast would both cover the overlay's buttons.
    Keyboard.dismiss();
    hideToast();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  useEffect(() => {
    if (Platform.OS !== "android" || isCovered || !isRouteFocused) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isCovered, isRouteFocused, onClose]);

  return (
    <Portal name={overlayId}>
      <Animated.View
        role="dialog"
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        entering={ENTERING_ANIMATION}
        exiting={hasExitAnimation ? EXITING_ANIMATION : undefined}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
