import { useHousehold } from "../hooks/useHousehold";

/** The English variants that the speech engines of both iOS and Android offer. */
const SPEECH_LANGUAGES = ["en-AU", "en-CA", "en-GB", "en-IE", "en-IN", "en-NZ", "en-SG", "en-ZA"];

/** The assistant speaks only English, so a family with any other locale gets US English. */
export function useSpeechLanguage(): string {
  const { locale } = useHousehold().family;
  return SPEECH_LANGUAGES.find((language) => locale.startsWith(language)) ?? "en-US";
}
