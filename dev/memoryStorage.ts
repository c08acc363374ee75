/** A device's key-value storage in memory, for running the sync engine in tests and benchmarks. */
export function createMemoryStorage(values = new Map<string, string>()) {
  return {
    values,
    listKeys: () => Promise.resolve([...values.keys()]),
    getMany: (keys: string[]) => Promise.resolve(keys.map((key) => values.get(key))),
    setMany: (entries: [key: string, value: string][]) => {
      for (const [key, value] of entries) values.set(key, value);
      return Promise.resolve();
    },
    removeMany: (keys: string[]) => {
      for (const key of keys) values.delete(key);
      return Promise.resolve();
    },
  };
}
