import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/**
 * Returns a function that closes this screen unless the user has left it. Use it after an `await`, when `goBack`
 * would close whichever screen is on top by then.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
