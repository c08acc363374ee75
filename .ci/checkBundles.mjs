// Exports each app's release bundles for iOS, Android and the web, and fails if one holds a dev or test file.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = ".expo/release-bundles";
const FORBIDDEN_SOURCE = /(^|\/)(dev|tests|e2e|bench|__mocks__)\//;

function listProjectSources(bundleDirectory) {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources)
    .filter((source) => !source.includes("node_modules/"));
}

for (const app of ["mobile", "dashboard"]) {
  // The Hermes compiler has no build for Linux on Arm, and neither it nor the minifier changes what is bundled.
  const flags = [
    "--platform",
    "all",
    "--source-maps",
    "--no-bytecode",
    "--no-minify",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ];
  execFileSync("npx", ["expo", "export", ...flags], { cwd: app, stdio: ["ignore", "ignore", "inherit"] });

  for (const platform of ["ios", "android", "web"]) {
    const sources = listProjectSources(path.join(app, OUTPUT_DIRECTORY, "_expo/static/js", platform));
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (sources.length === 0) throw new Error(`The ${platform} source map of ${app} lists no project file`);
    if (forbiddenSources.length > 0)
      throw new Error(`The ${platform} bundle of ${app} holds ${forbiddenSources.join(", ")}`);
    console.log(`${app} (${platform}): ${sources.length} project files, none from dev/`);
  }
}
