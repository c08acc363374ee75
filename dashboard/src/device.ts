import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  createAxiosTransport,
  createSocketConnector,
  type SecretStorage,
  type SocketConnector,
  type Transport,
} from "@wrenhouse/client";
import { browserSecretStorage, createNativeSecretStorage } from "@wrenhouse/client/src/platform";
import type { Clock } from "@wrenhouse/domain";
import { Platform } from "react-native";

export interface Device {
  clock: Clock;
  transport: Transport;
  connectSocket: SocketConnector;
  secretStorage: SecretStorage;
  cacheStorage: Pick<typeof AsyncStorage, "getItem" | "setItem" | "removeItem">;
}

/** Creates the real adapters for this platform. */
export function createDevice(serverUrl: string): Device {
  return {
    clock: Date,
    transport: createAxiosTransport(serverUrl),
    connectSocket: createSocketConnector(serverUrl),
    secretStorage: Platform.OS === "web" ? browserSecretStorage : createNativeSecretStorage(AsyncStorage),
    cacheStorage: AsyncStorage,
  };
}
