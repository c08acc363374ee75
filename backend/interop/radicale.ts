import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { reservePort } from "../../dev/reservePort";

function waitUntilReady(serverProcess) {
  let log = "";
  return new Promise((resolve, reject) => {
    serverProcess.stderr.on("data", (chunk) => {
      log += chunk;
      if (log.includes("Radicale server ready")) resolve();
    });
    serverProcess.once("error", (cause) =>
      reject(new Error("Cannot run `radicale`; install it first", { cause })),
    );
    serverProcess.once("exit", (code) => reject(new Error(`radicale exited with code ${code}: ${log}`)));
  });
}

/** Starts the system's Radicale on loopback, with empty storage and no users. */
export async function startRadicale() {
  const directory = mkdtempSync(path.join(tmpdir(), "wrenhouse-radicale-"));
  const usersPath = path.join(directory, "users");
  const configPath = path.join(directory, "config");
  const address = `127.0.0.1:${await reservePort()}`;
  writeFileSync(usersPath, "");
  writeFileSync(
    configPath,
    `[server]
hosts = ${address}
[auth]
type = htpasswd
htpasswd_filename = ${usersPath}
htpasswd_encryption = plain
delay = 0
[rights]
type = owner_only
[storage]
filesystem_folder = ${path.join(directory, "collections")}
[logging]
level = info
`,
  );
  const serverProcess = spawn("radicale", ["--config", configPath], { stdio: ["ignore", "ignore", "pipe"] });
  await waitUntilReady(serverProcess);

  return {
    url: `http://${address}`,
    /** Replaces the server's only user. */
    setUser: (username, password) => writeFileSync(usersPath, `${username}:${password}\n`),
    async stop() {
      serverProcess.kill();
      await once(serverProcess, "exit");
      rmSync(directory, { recursive: true });
    },
  };
}
