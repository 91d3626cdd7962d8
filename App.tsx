import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { AppProviders } from "./src/components/AppProviders";
import { AutoCheckOutProvider } from "./src/components/autoCheckOut/AutoCheckOutProvider";
import { ErrorBoundary } from "./src/components/states/ErrorBoundary";
import { useDeviceStateSync } from "./src/hooks/useDeviceStateSync";
import { useLocaleSync } from "./src/hooks/useLocaleSync";
import { usePushRegistration } from "./src/hooks/usePushRegistration";
import { useRealtimeSync } from "./src/hooks/useRealtimeSync";
import { useRevocationRetry } from "./src/hooks/useRevocationRetry";
import { type AppStore, createAppStore } from "./src/redux/createAppStore";
import { restoreAppStore } from "./src/redux/restoreAppStore";
import { RootNavigator } from "./src/routes/RootNavigator";
import type { AppServices } from "./src/services/AppServices";
import { useTheme } from "./src/theme/theme";
import { useAppFonts } from "./src/theme/useAppFonts";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [appStore] = useState(() => createAppStore(services));
  const [isRestored, setIsRestored] = useState(false);
  const isReady = useAppFonts() && isRestored;

  useEffect(() => {
    void restoreAppStore(appStore).then(() => setIsRestored(true));
  }, [appStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <AppShell appStore={appStore} /> : null;
}

/** The app on a store that has been restored. */
export function AppShell({ appStore }: { appStore: AppStore }): ReactElement {
  return (
    <AppProviders appStore={appStore}>
      <ErrorBoundary>
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  );
}

function AppContent(): ReactElement {
  const { isDark } = useTheme();
  useLocaleSync();
  useDeviceStateSync();
  useRealtimeSync();
  usePushRegistration();
  useRevocationRetry();

  return (
    <AutoCheckOutProvider>
      <StatusBar style={isDark ? "light" : "dark"} />
      <RootNavigator />
    </AutoCheckOutProvider>
  );
}
