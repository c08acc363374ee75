const LOCK_NAME = "wrenhouse";
const UNSAVED_INPUT_LOCK_NAME = "wrenhouse.unsavedInput";

/** Lets one running copy of the app own the outbox and the cache. */
interface InstanceLock {
  /** Takes the lock from any other holder. `onLost` runs if another instance takes it in turn. */
  acquire: (onLost: () => void) => Promise<void>;
  /** Until the returned function is called, the user is asked before this instance is closed or replaced. */
  protectUnsavedInput: () => () => void;
  /** Resolves to whether any instance is protecting unsaved input. */
  hasUnsavedInput: () => Promise<boolean>;
}

/** `acquire` and `hasUnsavedInput` reject on plain HTTP, where browsers offer no locks. */
export const browserInstanceLock: InstanceLock = {
  acquire: (onLost) =>
    new Promise((resolveAcquired) => {
      const holdUntilStolen = () => {
        resolveAcquired();
        return new Promise<never>(() => {});
      };
      navigator.locks.request(LOCK_NAME, { steal: true }, holdUntilStolen).catch(onLost);
    }),

  protectUnsavedInput() {
    const controller = new AbortController();
    const { signal } = controller;
    const abortPromise = new Promise((resolve) => signal.addEventListener("abort", resolve));
    void navigator.locks.request(UNSAVED_INPUT_LOCK_NAME, { mode: "shared" }, () => abortPromise);
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
    return () => controller.abort();
  },

  async hasUnsavedInput() {
    const { held = [] } = await navigator.locks.query();
    return held.some(({ name }) => name === UNSAVED_INPUT_LOCK_NAME);
  },
};

/** A phone runs one instance of the app, and ends it without asking. */
export const nativeInstanceLock: InstanceLock = {
  acquire: () => Promise.resolve(),
  protectUnsavedInput: () => () => {},
  hasUnsavedInput: () => Promise.resolve(false),
};

/** Never granted, so a sign-in popup stays on the splash view and its opener keeps running until it closes the popup. */
export const popupInstanceLock: InstanceLock = {
  ...nativeInstanceLock,
  acquire: () => new Promise(() => {}),
};
