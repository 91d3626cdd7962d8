import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as ReduxProvider } from "react-redux";
import { ServicesContext } from "../hooks/useServices";
import type { AppStore } from "../redux/createAppStore";
import { AppThemeProvider } from "./AppThemeProvider";
import { ToastHost } from "./ToastHost";

interface AppProvidersProps {
  appStore: AppStore;
  children: ReactNode;
}

export function AppProviders({ appStore, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ReduxProvider store={appStore.store}>
        <ServicesContext value={appStore.services}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppThemeProvider>
                {children}
                <ToastHost />
              </AppThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </ServicesContext>
      </ReduxProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
