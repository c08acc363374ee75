import { useRef, useState } from "react";
import { showErrorToast } from "../toasts";

/** May return a promise. The control then ignores presses until it settles, and shows a toast if it rejects. */
export type PressHandler = () => unknown;

export function useAsyncPress(onPress: PressHandler | undefined) {
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let through a second tap that lands before the next render.
  const isBusyRef = useRef(false);

  function markBusy(value: boolean) {
    isBusyRef.current = value;
    setIsBusy(value);
  }

  function handlePress() {
    if (isBusyRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    markBusy(true);
    void result.catch(showErrorToast).finally(() => markBusy(false));
  }

  return { isBusy, handlePress };
}
