export interface KeyValueStorage {
  listKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<(string | undefined)[]>;
  setMany: (entries: [key: string, value: string][]) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

/** Returns the part of `storage` whose keys start with `name`, addressed without that prefix. */
export function createNamespace(storage: KeyValueStorage, name: string): KeyValueStorage {
  const prefix = `${name}/`;
  return {
    listKeys: async () =>
      (await storage.listKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getMany: (keys) => storage.getMany(keys.map((key) => prefix + key)),
    setMany: (entries) => storage.setMany(entries.map(([key, value]) => [prefix + key, value])),
    removeMany: (keys) => storage.removeMany(keys.map((key) => prefix + key)),
  };
}

export async function readAllJson<T>(storage: KeyValueStorage): Promise<Map<string, T>> {
  const keys = await storage.listKeys();
  const values = await storage.getMany(keys);
  const parsedValues = new Map<string, T>();
  keys.forEach((key, index) => {
    const value = values[index];
    if (value !== undefined) parsedValues.set(key, JSON.parse(value) as T);
  });
  return parsedValues;
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany(await storage.listKeys());
}
