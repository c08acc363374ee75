export function createConnectionAdapters(_isBrowser: boolean) {
  return {};
}
