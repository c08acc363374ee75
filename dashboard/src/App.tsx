import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { DARK_PALETTE, ThemeProvider } from "@wrenhouse/ui";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ScaledCanvas } from "./components/ScaledCanvas";
import type { Device } from "./device";
import { useWakeLock } from "./hooks/useWakeLock";
import { useWallState } from "./hooks/useWallState";
import { PairingScreen } from "./screens/PairingScreen";
import { WallScreen } from "./screens/wall/WallScreen";

function CurrentScreen({ device }: { device: Device }) {
  const { state, isCurrent, hasFailed } = useWallState(device);
  if (state?.status === "paired") return <WallScreen state={state} clock={device.clock} isLive={isCurrent} />;
  // A code that cannot be checked with the server may have expired, so it is not shown.
  if (hasFailed) return <PairingScreen code={null} />;
  return state && <PairingScreen code={state.code} />;
}

export function App({ device }: { device: Device }) {
  // The requests' own failures decide whether the screen is offline, and polling is their retry.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { networkMode: "always", retry: false, gcTime: Infinity } },
      }),
  );
  useWakeLock();
  return (
    <SafeAreaProvider style={{ backgroundColor: DARK_PALETTE.page, overflow: "hidden" }}>
      <ThemeProvider scheme="dark">
        <QueryClientProvider client={queryClient}>
          <ScaledCanvas>
            <CurrentScreen device={device} />
          </ScaledCanvas>
        </QueryClientProvider>
      </ThemeProvider>
      <StatusBar hidden />
    </SafeAreaProvider>
  );
}
