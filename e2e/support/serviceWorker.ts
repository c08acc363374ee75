import type { Page } from "@playwright/test";

/** Resolves once the page's release is stored and its worker is active. */
export function waitForServiceWorker(page: Page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
