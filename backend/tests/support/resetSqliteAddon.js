// The addon keeps the error class of the first test file that loads it. Resetting it for each file makes its
// errors pass `instanceof Error` in that file's sandbox.
require("better-sqlite3/build/Release/better_sqlite3.node").isInitialized = false;
