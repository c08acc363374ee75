// `npm run dev`. With --lan, phones on the same network can connect. With --reset, the demo data starts afresh.
import { rmSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import concurrently from "concurrently";
import { DEV_PORTS } from "./ports";

const { values: flags } = parseArgs({ options: { lan: { type: "boolean" }, reset: { type: "boolean" } } });

if (flags.reset) rmSync(path.join(__dirname, "data"), { recursive: true, force: true });

function buildExpoCommand(name: "phone" | "wall") {
  return {
    name,
    command: `expo start --port ${DEV_PORTS[name]} --host ${flags.lan ? "lan" : "localhost"}`,
    cwd: path.join(__dirname, name),
    // Headless mode stops Expo from announcing the dev server to the local network.
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: flags.lan ? "0" : "1" },
  };
}

const serverCommand = {
  name: "server",
  command: `tsx watch --clear-screen=false server.ts ${flags.lan ? "--lan" : ""}`,
  cwd: __dirname,
};

concurrently([serverCommand, buildExpoCommand("phone"), buildExpoCommand("wall")], {
  killOthersOn: ["failure"],
  prefixColors: "auto",
}).result.catch(() => {
  process.exitCode = 1;
});
