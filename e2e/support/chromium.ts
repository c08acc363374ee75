import { existsSync } from "node:fs";
import path from "node:path";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const APPLICATION_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const pathCandidates = PATH.split(path.delimiter).flatMap((directory) =>
    COMMAND_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...pathCandidates, ...APPLICATION_PATHS]).find(
    existsSync,
  );
  if (executablePath) return executablePath;
  console.error("Chromium was not found: install it, or set CHROMIUM_PATH to its executable.");
  process.exit(1);
}

export const CHROMIUM_LAUNCH_OPTIONS = { executablePath: findChromium() };
