import { useEffect, useEffectEvent, useState } from "react";
import { showErrorToast } from "../toasts";
import { useDevice } from "../hooks/useDevice";
import { useSpeechLanguage } from "./useSpeechLanguage";

const PREFERENCE_KEY = "preferences/speaksReplies";

/** Reads each new `response` aloud while the switch, which this device remembers, is on. */
export function useSpokenReplies(response: { reply: string } | undefined) {
  const { speechSynthesizer, storage } = useDevice();
  const language = useSpeechLanguage();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    storage.getMany([PREFERENCE_KEY]).then(([value]) => setIsEnabled(value === "true"), showErrorToast);
  }, [storage]);

  const speakReply = useEffectEvent((reply: string) => {
    // Engines read a bullet as a word, and pause only at punctuation.
    if (isEnabled) speechSynthesizer.speak(reply.replace(/:?\n• /g, ". "), language);
  });
  useEffect(() => {
    if (!response) return undefined;
    speakReply(response.reply);
    return () => speechSynthesizer.stop();
  }, [response, speechSynthesizer]);

  function toggle(): Promise<void> {
    speechSynthesizer.stop();
    setIsEnabled(!isEnabled);
    return storage.setMany([[PREFERENCE_KEY, String(!isEnabled)]]);
  }

  return { isEnabled, toggle };
}
