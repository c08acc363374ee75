import { addPhoto } from "../backend/tests/support/album";
import { drawScene } from "../dev/pictures/scenes";
import { getHeading, getTiles, openAlbum } from "./support/album";
import { openApp, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

const PAINT_TIMEOUT = { timeout: 60_000 };

const waitForPreviews = (page) => expect(page.getByAltText(/preview$/)).toHaveCount(4, PAINT_TIMEOUT);

async function openStylePicker(page, server, client) {
  await openAlbum(page, server, client);
  await getTiles(page).click();
  await pressButton(page, "Create artwork");
  await waitForPreviews(page);
}

test("on the free plan, creating artwork opens the upgrade sheet", async ({ page, server, parent }) => {
  await addPhoto(parent);
  await openStylePicker(page, server, parent);
  await pressButton(page, "Create artwork");
  await expect(page.getByRole("dialog")).toContainText("Artwork is part of Premium");
});

test.describe("on premium", () => {
  test.use({ serverOptions: { settings: { DEFAULT_PLAN: "premium" } } });

  test("a style is picked by its preview, and the kept artwork leads back to its photo", async ({
    page,
    server,
    parent,
  }) => {
    await addPhoto(parent, await drawScene("friends"));
    await openStylePicker(page, server, parent);
    await page.getByRole("radio", { name: "Watercolor" }).click();
    await expectAccessibleScreen(page, "artwork-styles");

    const heldRequest = new Promise((resolve) => page.route("**/ai/artwork", resolve));
    await pressButton(page, "Create artwork");
    await expect(page.getByRole("progressbar", { name: "Artwork" })).toBeVisible();
    await expectAccessibleScreen(page, "artwork-progress");
    await (await heldRequest).continue();

    await expect(page.getByAltText("Your artwork")).toBeVisible(PAINT_TIMEOUT);
    await expectAccessibleScreen(page, "artwork-review");
    await pressButton(page, "Keep");
    await pressButton(page, /^Watercolor style by Dana/);
    await expectAccessibleScreen(page, "artwork-viewer");
    await pressButton(page, "See the original");
    await expect(getHeading(page, "2 of 2")).toBeVisible();
  });

  test("discarding an artwork returns to the styles, with one fewer left", async ({
    page,
    server,
    parent,
  }) => {
    await addPhoto(parent);
    await openStylePicker(page, server, parent);
    await pressButton(page, "Create artwork");
    await pressButton(page, "Discard");
    await waitForPreviews(page);
    await expect(page.getByText("49 of 50 artworks left this month")).toBeVisible();
    expect(await parent.list("/photos")).toHaveLength(1);
  });

  test("an undecided artwork waits in Needs you", async ({ page, server, parent }) => {
    const photo = await addPhoto(parent, await drawScene("mountains"));
    await parent.post("/ai/artwork", { photoId: photo.id, style: "sketch" });
    await openApp(page, server, parent);
    await pressButton(page, /needs you/);
    await expect(page.getByAltText("Your artwork")).toBeVisible();
    await expectAccessibleScreen(page, "artwork-draft");
    await pressButton(page, "Confirm");
    await expect
      .poll(() => parent.list("/photos"))
      .toMatchObject([{ id: photo.id }, { parentPhotoId: photo.id }]);
  });
});
