export function createChoreAdapters(_isBrowser: boolean) {
  return {};
}
