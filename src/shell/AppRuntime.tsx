import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect } from "react";

import { DatabaseProvider } from "@/database/DatabaseProvider";
import { TodayProvider } from "@/hooks/TodayProvider";
import { PreferencesContext } from "@/modules/preferences/hooks/usePreferences";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/ServicesContext";
import { FONTS } from "@/theme/fonts";

import { StartupErrorScreen } from "./StartupErrorScreen";
import { useStartup } from "./useStartup";

interface AppRuntimeProps {
  services: Services;
  children: ReactNode;
}

/** Keeps the splash screen up until fonts and stored data are ready, then provides them. */
export function AppRuntime({ services, children }: AppRuntimeProps): ReactElement | null {
  const { startup, retryStartup } = useStartup(services);
  // After a font error the app continues with the system font.
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoading = startup.status === "pending" || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.status === "error")
    return <StartupErrorScreen error={startup.error} onRetry={retryStartup} />;

  return (
    <ServicesContext value={services}>
      <PreferencesContext value={startup.preferencesStore}>
        <DatabaseProvider database={startup.database}>
          <TodayProvider>{children}</TodayProvider>
        </DatabaseProvider>
      </PreferencesContext>
    </ServicesContext>
  );
}
