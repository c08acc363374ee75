import { rmSync } from "node:fs";
import { buildSync } from "esbuild";
import manifest from "./package.json";

// Finding and reading the several hundred files of these packages would be a quarter of the start-up time, and
// would block requests where a package loads on first use.
const BUNDLED_PACKAGES = [
  "compression",
  "cors",
  "express",
  "express-rate-limit",
  "ipaddr.js",
  "mailauth",
  "multer",
  "nodemailer",
  "postal-mime",
  "smtp-server",
  "socket.io",
  "undici",
  "zod",
];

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
  // V8 keeps the source text in memory. Names stay, and lines stay short, for readable stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
  // Workspace packages are TypeScript source, so they are bundled too. The rest load from node_modules.
  external: Object.keys(manifest.dependencies).filter(
    (name) => !name.startsWith("@wrenhouse/") && !BUNDLED_PACKAGES.includes(name),
  ),
});
