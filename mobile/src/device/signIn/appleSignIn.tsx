import { MIN_TOUCH_SIZE, RADIUS, useTheme } from "@wrenhouse/ui";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import { Platform } from "react-native";

/** The system draws this button, so it always follows Apple's rules for its look and wording. */
function AppleButton({ onPress }: { onPress: () => void }) {
  const { isDark } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={RADIUS.control}
      style={{ height: MIN_TOUCH_SIZE }}
      onPress={onPress}
    />
  );
}

/** Shows the system's sign-in sheet. Resolves to null if the user cancels it. */
async function requestCredential(nonce: string) {
  try {
    const credential = await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
    return { idToken: credential.identityToken, code: credential.authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

export const appleSignIn = { isSupported: Platform.OS === "ios", Button: AppleButton, requestCredential };
