const STORAGE_FULL_CODE_PATTERN = /^(SQLITE_FULL|ENOSPC)$/;
const STORAGE_UNAVAILABLE_CODE_PATTERN = /^(SQLITE_(BUSY|IOERR|READONLY)\w*|EROFS|EIO)$/;

/** Returns undefined for an error that the disk did not cause. */
export function classifyStorageFault(error: unknown): "full" | "unavailable" | undefined {
  const { code = "" } = Object(error) as { code?: string };
  if (STORAGE_FULL_CODE_PATTERN.test(code)) return "full";
  return STORAGE_UNAVAILABLE_CODE_PATTERN.test(code) ? "unavailable" : undefined;
}

/** For a write that is a side effect of a read, since reads must keep working on a full or read-only disk. */
export function skipOnStorageFault(write: () => unknown): void {
  try {
    write();
  } catch (error) {
    if (!classifyStorageFault(error)) throw error;
  }
}
