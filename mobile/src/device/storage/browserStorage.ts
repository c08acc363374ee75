import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";
import type { KeyValueStorage } from "../../offline/keyValueStorage";

export function createBrowserStorage(): KeyValueStorage {
  const store = createStore("wrenhouse", "values");
  return {
    listKeys: () => keys<string>(store),
    getMany: (storageKeys) => getMany<string | undefined>(storageKeys, store),
    setMany: (entries) => setMany(entries, store),
    removeMany: (storageKeys) => delMany(storageKeys, store),
  };
}
