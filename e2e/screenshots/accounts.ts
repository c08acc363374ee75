// The servers run in Playwright's main process. Its workers learn of them through the environment.
import { RestClient } from "../../dev/restClient";

/** `accounts` maps a name to `[server, client]`. */
export function saveAccounts(accounts) {
  const entries = Object.entries(accounts).map(([name, [server, client]]) => [
    name,
    { url: server.url, clockOffsetMs: server.clock.now() - Date.now(), token: client.token },
  ]);
  process.env.SCREENSHOT_ACCOUNTS = JSON.stringify(Object.fromEntries(entries));
}

export function loadAccount(name) {
  const { url, clockOffsetMs, token } = JSON.parse(process.env.SCREENSHOT_ACCOUNTS)[name];
  return {
    server: { url, clock: { now: () => Date.now() + clockOffsetMs } },
    client: new RestClient(url, token),
  };
}
