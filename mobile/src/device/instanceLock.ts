const LOCK_NAME = "wrenhouse";

/** Lets one running copy of the app own the outbox and the cache. */
export interface InstanceLock {
  /** Takes the lock from any other holder. `onLost` runs if another instance takes it in turn. */
  acquire: (onLost: () => void) => Promise<void>;
}

export const browserInstanceLock: InstanceLock = {
  acquire: (onLost) =>
    new Promise((resolveAcquired) => {
      const holdUntilStolen = () => {
        resolveAcquired();
        return new Promise<never>(() => {});
      };
      navigator.locks.request(LOCK_NAME, { steal: true }, holdUntilStolen).catch(onLost);
    }),
};

/** A phone runs one instance of the app. */
export const nativeInstanceLock: InstanceLock = { acquire: () => Promise.resolve() };
