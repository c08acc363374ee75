import * as SecureStore from "expo-secure-store";
import type { SecretStorage } from "../secretStorage";

/** Storage that the system deletes with the app, such as AsyncStorage. */
interface AppStorage {
  getAllKeys: () => Promise<readonly string[]>;
  setItem: (key: string, value: string) => Promise<void>;
}

const INSTALLATION_MARKER_KEY = "wrenhouse.installation";

// Background runs read the token while the phone is locked, which the default accessibility forbids.
// THIS_DEVICE_ONLY keeps a parent's backup from signing in the device that it is restored to.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall. While `appStorage` is empty, any secret is a previous installation's. */
export function createNativeSecretStorage(appStorage: AppStorage): SecretStorage {
  const removeSecret = (key: string) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
  return {
    async get(key) {
      const isNewInstallation = (await appStorage.getAllKeys()).length === 0;
      if (isNewInstallation) await removeSecret(key);
      return SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS);
    },
    async set(key, value) {
      await appStorage.setItem(INSTALLATION_MARKER_KEY, "true");
      await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
    },
    remove: removeSecret,
  };
}

export const browserSecretStorage: SecretStorage = {
  get: (key) => Promise.resolve(localStorage.getItem(key)),
  set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  remove: (key) => Promise.resolve(localStorage.removeItem(key)),
};
