import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { RecoveryScreen } from "@/app/recovery-screen";
import type { DeviceServices } from "@/device/device-services";
import { useDevice } from "@/hooks/use-device";
import { SessionContext } from "@/hooks/use-session";
import { restorePreferences } from "@/store/preferences.store";
import { createSessionStore, type SessionStore } from "@/store/session.store";

const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

async function startApp(device: DeviceServices, store: SessionStore): Promise<void> {
  // React Query listens to browser events by default, which a phone does not have.
  onlineManager.setEventListener(device.connectivity.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });
  await Promise.all([
    loadAsync(FONT_FILES),
    restorePreferences(device.preferences),
    store.getState().restore(),
  ]);
}

/** Renders its children once fonts, preferences and the stored sign-in are loaded. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [store] = useState(() => createSessionStore(device));
  const [phase, setPhase] = useState<"starting" | "ready" | "failed">("starting");

  useEffect(() => {
    if (phase !== "starting") return;
    startApp(device, store).then(
      () => setPhase("ready"),
      (error: unknown) => {
        device.crashReporter.recordError(error);
        setPhase("failed");
      },
    );
  }, [device, store, phase]);

  useEffect(() => {
    if (phase !== "starting") device.system.hideSplashScreen();
  }, [device, phase]);

  if (phase === "starting") return null;
  if (phase === "failed") return <RecoveryScreen resetErrorBoundary={() => setPhase("starting")} />;
  return <SessionContext value={store}>{children}</SessionContext>;
}
