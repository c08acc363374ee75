export function createVoiceAdapters(_isBrowser: boolean) {
  return {};
}
