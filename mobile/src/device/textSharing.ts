import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

interface TextSharing {
  copyText: (text: string) => Promise<void>;
  /** Absent in browsers that have no share sheet. */
  shareText?: (text: string) => Promise<void>;
}

async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error("The clipboard rejected the write");
}

async function shareText(text: string): Promise<void> {
  try {
    await Share.share({ message: text });
  } catch (error) {
    // A browser reports a dismissed share sheet as an AbortError.
    if ((error as Error).name !== "AbortError") throw error;
  }
}

export function createTextSharing(isBrowser: boolean): TextSharing {
  return isBrowser && !("share" in navigator) ? { copyText } : { copyText, shareText };
}
