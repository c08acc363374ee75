import { createSpeechRecognizer } from "./speechRecognizer";
import { speechSynthesizer } from "./speechSynthesizer";

export function createVoiceAdapters(isBrowser: boolean) {
  return { speechRecognizer: createSpeechRecognizer(isBrowser), speechSynthesizer };
}
