import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAxiosTransport, createSocketConnector } from "@wrenhouse/client";
import { browserSecretStorage, createNativeSecretStorage } from "@wrenhouse/client/src/platform";
import type { Clock } from "@wrenhouse/domain";
import { getRandomBytes } from "expo-crypto";
import type { ComponentType } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { v4 as formatRandomUuid } from "uuid";
import type { Billing } from "./billing";
import { createCaptureAdapters } from "./capture";
import { BrowserDateTimeInput } from "./dateTimeInput/BrowserDateTimeInput";
import { NativeDateTimeInput } from "./dateTimeInput/NativeDateTimeInput";
import { createBrowserDialogs } from "./dialogs/browserDialogs";
import { createNativeDialogs } from "./dialogs/dialogs";
import { createDownloadAdapters } from "./downloads";
import { createHaptics } from "./haptics";
import { browserInstanceLock, nativeInstanceLock, popupInstanceLock } from "./instanceLock";
import { createLifecycle } from "./lifecycle";
import { createBrowserNotifications } from "./notifications/browserNotifications";
import { createNativeNotifications } from "./notifications/nativeNotifications";
import { getDeviceRegionalSettings } from "./regionalSettings";
import { appleSignIn } from "./signIn/appleSignIn";
import { completeSignInPopup, createOAuthBrowser } from "./signIn/oauthBrowser";
import { createBrowserStorage } from "./storage/browserStorage";
import { nativeStorage } from "./storage/nativeStorage";
import { createTextSharing } from "./textSharing";
import { createSpeechRecognizer } from "./voice/speechRecognizer";
import { speechSynthesizer } from "./voice/speechSynthesizer";

/**
 * `isBrowser` is a parameter so that Metro cannot fold it. Folding leaves the other platform's imports unused, and
 * inline requires load an unused import at start.
 */
function createAdapters(serverUrl: string, isBrowser: boolean) {
  const isSignInPopup = isBrowser && completeSignInPopup();
  const appInstanceLock = isBrowser ? browserInstanceLock : nativeInstanceLock;
  const clock: Clock = Date;
  // The sheet's own input, which keeps the sheet above the keyboard, throws on blur in a browser.
  const SheetTextInput: ComponentType<TextInputProps> = isBrowser ? TextInput : BottomSheetTextInput;
  return {
    serverUrl,
    wallUrl: `${serverUrl}/dashboard`,
    clock,
    // Built from random bytes, because randomUUID is missing in a browser on plain HTTP.
    createId: (): string => formatRandomUuid({ random: getRandomBytes(16) }),
    getRegionalSettings: getDeviceRegionalSettings,
    transport: createAxiosTransport(serverUrl),
    connectSocket: createSocketConnector(serverUrl),
    lifecycle: createLifecycle(serverUrl, isBrowser),
    storage: isBrowser ? createBrowserStorage() : nativeStorage,
    secretStorage: isBrowser ? browserSecretStorage : createNativeSecretStorage(AsyncStorage),
    instanceLock: isSignInPopup ? popupInstanceLock : appInstanceLock,
    dialogs: isBrowser ? createBrowserDialogs() : createNativeDialogs(),
    notifications: isBrowser ? createBrowserNotifications(clock) : createNativeNotifications(clock),
    textSharing: createTextSharing(isBrowser),
    DateTimeInput: isBrowser ? BrowserDateTimeInput : NativeDateTimeInput,
    SheetTextInput,
    speechRecognizer: createSpeechRecognizer(isBrowser),
    speechSynthesizer,
    haptics: createHaptics(isBrowser),
    appleSignIn,
    oauthBrowser: createOAuthBrowser(isBrowser),
    ...createCaptureAdapters(isBrowser),
    ...createDownloadAdapters(isBrowser),
  };
}

/** Creates the real adapters for this platform. The dev entry and the tests spread their stand-ins over them. */
export function createDevice(serverUrl: string) {
  return createAdapters(serverUrl, Platform.OS === "web");
}

export type Device = ReturnType<typeof createDevice> & { billing?: Billing };
