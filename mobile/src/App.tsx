import { ThemeProvider, useTheme } from "@wrenhouse/ui";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SessionProvider } from "./providers/SessionProvider";
import { BannerHost } from "./components/Banner";
import { ToastHost } from "./components/ToastHost";
import type { Device } from "./device";
import { DeviceContext } from "./hooks/useDevice";
import { SessionRouter } from "./navigation/SessionRouter";
import { useReportAppMounted } from "./notifications/mountedApp";
import { InstanceGate } from "./screens/welcome/InstanceGate";

interface Props {
  device: Device;
  /** Shown under the sign-in form. */
  welcomeFooter?: ReactNode;
}

function ThemedApp({ device, welcomeFooter }: Props) {
  const { colors } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <InstanceGate>
            <SessionProvider>
              <SessionRouter welcomeFooter={welcomeFooter} />
            </SessionProvider>
          </InstanceGate>
          <device.dialogs.Host />
          <ToastHost />
          <BannerHost />
          <StatusBar style="auto" />
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App(props: Props) {
  useReportAppMounted();
  return (
    <ThemeProvider>
      <ThemedApp {...props} />
    </ThemeProvider>
  );
}
