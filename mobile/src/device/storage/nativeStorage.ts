import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "../../offline/keyValueStorage";

// AsyncStorage throws when multiSet or multiRemove is given an empty list.
export const nativeStorage: KeyValueStorage = {
  listKeys: async () => [...(await AsyncStorage.getAllKeys())],
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? undefined),
  setMany: (entries) => (entries.length > 0 ? AsyncStorage.multiSet(entries) : Promise.resolve()),
  removeMany: (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : Promise.resolve()),
};
