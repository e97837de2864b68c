import type { ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { MessageScreen } from "@/components/screens/MessageScreen";
import { UnsupportedSchemaVersionError } from "@/database/migrate";
import { ThemeProvider } from "@/theme/ThemeProvider";

const NEWER_VERSION_TEXT = {
  title: "Hoursprout needs an update",
  message:
    "Your records were saved by a newer version of Hoursprout. They haven't been changed. Update the app, then try again.",
};

const OPEN_FAILURE_TEXT = {
  title: "Couldn't open your records",
  message:
    "Nothing has been erased. Check that this phone has free space, restart it, then try again.\n\nDeleting the app deletes your records too. Reinstall it only if you have a backup file to restore.",
};

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  const text =
    error instanceof UnsupportedSchemaVersionError ? NEWER_VERSION_TEXT : OPEN_FAILURE_TEXT;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider appearance="system">
        <MessageScreen
          icon="alert-circle"
          tone="warning"
          {...text}
          action={{ label: "Try again", onPress: onRetry }}
        />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
