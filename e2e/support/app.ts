import path from "node:path";
import { buildSession, SESSION_KEY } from "../../mobile/src/auth/storedSession";

export const WEB_ROOTS = {
  phone: path.join(__dirname, "../../mobile/dist"),
  dashboard: path.join(__dirname, "../../dashboard/dist"),
};

/** Starts the page's clock at the server's time. It keeps running, and `page.clock` can move it. */
export function matchServerClock(page, server) {
  return page.clock.install({ time: server.clock.now() });
}

/** Opens the phone app, signed in as `client` if one is given. */
export async function openApp(page, server, client = undefined) {
  await matchServerClock(page, server);
  if (client) {
    const session = buildSession(client.token, await client.get("/me"));
    await page.goto(`${server.url}/health`);
    await page.evaluate((entry) => localStorage.setItem(...entry), [SESSION_KEY, JSON.stringify(session)]);
  }
  await page.goto(server.url);
  await page.getByRole("heading").first().waitFor();
}

export function pressButton(scope, name) {
  return scope.getByRole("button", { name, exact: typeof name === "string" }).click();
}

export function fillField(scope, name, text) {
  const options = { name, exact: true };
  return scope.getByRole("textbox", options).or(scope.getByRole("searchbox", options)).fill(text);
}

export function chooseOption(scope, name) {
  return scope.getByRole("radio", { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export async function openSettings(page) {
  await openTab(page, "More");
  await pressButton(page, /Family & Settings/);
}
