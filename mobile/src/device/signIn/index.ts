import { maybeCompleteAuthSession } from "expo-web-browser";
import { nativeInstanceLock, type InstanceLock } from "../instanceLock";
import { appleSignIn } from "./appleSignIn";
import { createOAuthBrowser } from "./oauthBrowser";

/** Never granted, so a sign-in popup stays on the splash view and its opener keeps running until it closes the popup. */
const popupInstanceLock: InstanceLock = { ...nativeInstanceLock, acquire: () => new Promise(() => {}) };

/** Hands the result of a sign-in to the window that opened this one, and returns whether there was one. */
function completeSignInPopup(): boolean {
  // An abandoned sign-in leaves its marker in localStorage, where it would also match an ordinary page load.
  const hasResult = new URLSearchParams(window.location.search).has("state");
  return hasResult && maybeCompleteAuthSession().type === "success";
}

export function createSignInAdapters(isBrowser: boolean) {
  const isSignInPopup = isBrowser && completeSignInPopup();
  return {
    appleSignIn,
    oauthBrowser: createOAuthBrowser(isBrowser),
    ...(isSignInPopup && { instanceLock: popupInstanceLock }),
  };
}
