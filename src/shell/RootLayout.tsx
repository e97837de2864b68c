import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ToastHost } from "@/components/feedback/ToastHost";
import { OverlayHost } from "@/components/overlays/OverlayHost";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import { ThemeProvider, useTheme } from "@/theme/ThemeProvider";

const MODAL_ROUTE_NAMES = [
  "logs/new",
  "logs/day",
  "logs/[logId]",
  "students/new",
  "students/[studentId]/edit",
  "subjects/new",
  "subjects/[subjectId]",
  "school-years/new",
  "school-years/promotion",
  "school-years/[schoolYearId]/day-off",
  "school-years/[schoolYearId]/edit",
  "school-years/[schoolYearId]/goals",
];

/**
 * Modals are pushed rather than presented. An iOS presentation lies outside the root view: it covers
 * the toast, turns the routes above it into page sheets, and a drag in it does not cancel a press.
 */
const MODAL_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 300,
  gestureEnabled: false,
} as const;

export function RootLayout(): ReactElement {
  const appearance = usePreference("appearance");

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider appearance={appearance}>
          <RootStack />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactElement {
  const { colors } = useTheme();

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
    >
      <Stack.Screen name="(tabs)" />
      {MODAL_ROUTE_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
      ))}
    </Stack>
  );
}
