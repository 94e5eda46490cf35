import { PortalProvider } from "@gorhom/portal";
import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { ConfirmationProvider } from "../src/components/overlays/ConfirmationProvider";
import { ToastHost } from "../src/components/overlays/ToastHost";
import { useLeaveRideOnUnmount } from "../src/features/live-ride/hooks/useLeaveRideOnUnmount";
import { FailureScreen } from "../src/navigation/FailureScreen";
import { RootNavigator } from "../src/navigation/RootNavigator";
import { SheetHost } from "../src/navigation/SheetHost";
import { SessionProvider } from "../src/services/SessionProvider";
import { useServices } from "../src/services/useServices";
import { ThemeRoot } from "../src/theme/ThemeRoot";
import { useAppFonts } from "../src/theme/useAppFonts";

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  const { session } = useServices();
  const sessionStatus = useStore(session.store, (state) => state.status);
  const isReady = useAppFonts() && sessionStatus !== "loading";
  useLeaveRideOnUnmount();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (sessionStatus === "unreadable")
    return <FailureScreen onRetry={() => session.restoreSession()} />;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeRoot>
          <SessionProvider>
            <PortalProvider shouldAddRootHost={false}>
              <ConfirmationProvider>
                <RootNavigator />
                <SheetHost />
              </ConfirmationProvider>
            </PortalProvider>
          </SessionProvider>
          <ToastHost />
        </ThemeRoot>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
