import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { InvitationGate } from "@/app/invitation/invitation-gate";
import { RootNavigator } from "@/app/navigation/root-navigator";
import { RecoveryScreen } from "@/app/recovery-screen";
import { SessionProvider } from "@/app/session-provider";
import { ThemeProvider } from "@/app/theme-provider";
import { ToastHost } from "@/components/ui/toast-host";
import type { DeviceServices } from "@/device/device-services";
import { DeviceContext } from "@/hooks/use-device";

export function App({ device }: { device: DeviceServices }) {
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <SessionProvider>
                <ErrorBoundary
                  FallbackComponent={RecoveryScreen}
                  onError={(error) => device.crashReporter.recordError(error)}
                >
                  <InvitationGate>
                    <RootNavigator />
                  </InvitationGate>
                </ErrorBoundary>
              </SessionProvider>
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
