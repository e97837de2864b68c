import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { MessageScreen } from "@/components/screens/MessageScreen";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import { ThemeProvider } from "@/theme/ThemeProvider";

/** The router's error boundary. It replaces RootLayout, so it provides its own theme. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const appearance = usePreference("appearance");

  return (
    <ThemeProvider appearance={appearance}>
      <MessageScreen
        icon="alert-circle"
        tone="warning"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{ label: "Try again", onPress: () => void retry() }}
      />
    </ThemeProvider>
  );
}
