export function createCaptureAdapters(_isBrowser: boolean) {
  return {};
}
