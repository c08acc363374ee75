import { openApp, openTab, pressButton } from "./app";

export async function openAlbum(page, server, client) {
  await openApp(page, server, client);
  await openTab(page, "More");
  await pressButton(page, /^Album/);
}

export const getTiles = (page) => page.getByRole("button", { name: /(Photo|style) by / });
export const getHeading = (page, name) => page.getByRole("heading", { name });
