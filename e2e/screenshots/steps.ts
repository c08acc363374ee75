// A step is a function of the page, or the name of a button to press.
import { expect } from "@playwright/test";
import { drawPage } from "../../dev/pageImages";
import { chooseOption, fillField, openTab } from "../support/app";

export const selectTab = (name) => (page) => openTab(page, name);
export const selectOption = (name) => (page) => chooseOption(page, name);
export const enterText = (name, text) => (page) => fillField(page, name, text);
export const waitForText = (text) => (page) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export const waitForImages = (page) => expect(page.getByRole("progressbar")).toHaveCount(0);

export async function choosePhoto(page) {
  const buffer = await drawPage([{ text: "Spring Book Fair", y: 230, size: 72 }]);
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    runSteps(page, ["Choose from library"]),
  ]);
  await fileChooser.setFiles({ name: "flyer.jpg", mimeType: "image/jpeg", buffer });
}

export function refuseTaskWrites(page) {
  return page.route("**/tasks", async (route) => {
    const headers = { "x-server-time": String(await page.evaluate(() => Date.now())) };
    const error = { code: "forbidden", message: "Ask a grown-up to do this." };
    await route.fulfill({ status: 403, headers, json: { error } });
  });
}

export async function runSteps(page, steps) {
  for (const step of steps) {
    if (typeof step === "function") await step(page);
    else await page.getByRole("button", { name: step, exact: true }).first().click();
  }
}

/** Closes every dialog, sheet and screen above the tabs. */
export async function returnToTabs(page) {
  const closeButtons = page.getByRole("button", { name: /^(Back|Close|Cancel)$/ });
  while ((await closeButtons.count()) > 0) await closeButtons.last().click();
}
