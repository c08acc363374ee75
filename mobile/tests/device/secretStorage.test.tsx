import AsyncStorage from "@react-native-async-storage/async-storage";
import { createNativeSecretStorage } from "@wrenhouse/client/src/platform";
import * as SecureStore from "expo-secure-store";

const secretStorage = createNativeSecretStorage(AsyncStorage);

beforeEach(() => AsyncStorage.clear());

test("a secret is kept when the app has stored nothing else", async () => {
  await secretStorage.set("session", "token");
  expect(await secretStorage.get("session")).toBe("token");
});

test("a secret that outlived an uninstall is not returned", async () => {
  await secretStorage.set("session", "token");
  await AsyncStorage.clear();
  expect(await secretStorage.get("session")).toBeNull();
});

test("a secret from a release that wrote no installation marker is kept beside its cache", async () => {
  await SecureStore.setItemAsync("session", "token");
  await AsyncStorage.setItem("member/clockOffset", "0");
  expect(await secretStorage.get("session")).toBe("token");
});
