// Adds serviceWorker.js to an exported browser build: `tsx buildServiceWorker.ts BUILD_DIRECTORY`.
import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { buildSync } from "esbuild";
import type { Release } from "./serviceWorker";

const WORKER_FILE_NAME = "serviceWorker.js";

function describeRelease(buildDirectory: string): Release {
  const filePaths = readdirSync(buildDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name !== WORKER_FILE_NAME)
    .map((entry) => path.relative(buildDirectory, path.join(entry.parentPath, entry.name)))
    .sort();
  const contentHash = createHash("sha256");
  for (const filePath of filePaths) contentHash.update(readFileSync(path.join(buildDirectory, filePath)));
  // "./" is the address at which browsers ask for index.html.
  return { version: contentHash.digest("hex"), filePaths: ["./", ...filePaths] };
}

const [buildDirectory] = process.argv.slice(2);
if (!buildDirectory) throw new Error("Expected the build directory as the first argument");

buildSync({
  entryPoints: [path.join(__dirname, "serviceWorker.ts")],
  outfile: path.join(buildDirectory, WORKER_FILE_NAME),
  format: "iife",
  target: "es2018",
  define: { RELEASE: JSON.stringify(describeRelease(buildDirectory)) },
});
