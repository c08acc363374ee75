import * as Speech from "expo-speech";

export const speechSynthesizer = {
  speak(text: string, language: string): void {
    // Recognition leaves the app's iOS audio session in measurement mode, in which playback is very quiet.
    Speech.speak(text, { language, useApplicationAudioSession: false });
  },
  stop(): void {
    void Speech.stop();
  },
};
