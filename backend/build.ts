import { rmSync } from "node:fs";
import { buildSync } from "esbuild";
import manifest from "./package.json";

rmSync("dist", { recursive: true, force: true });

buildSync({
  entryPoints: ["src/main.ts", "src/admin.ts", "src/**/*Worker.ts"],
  outbase: "src",
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "cjs",
  target: "node20",
  sourcemap: true,
  // Workspace packages are TypeScript source, so they are bundled; the rest load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@wrenhouse/")),
});
