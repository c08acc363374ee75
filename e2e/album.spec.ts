import { addPhoto, fillAlbum, fillDisk } from "../backend/tests/support/album";
import { drawScene } from "../dev/pictures/scenes";
import { UNDO_WINDOW_MS } from "../mobile/src/offline/recordWriter";
import { getHeading, getTiles, openAlbum } from "./support/album";
import { pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

async function choosePhotos(page, buffers) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Add photos"),
  ]);
  await fileChooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}

const drawScenes = (...names) => Promise.all(names.map(drawScene));

async function swipeLeft(page) {
  await page.mouse.move(320, 360);
  await page.mouse.down();
  await page.mouse.move(40, 360, { steps: 8 });
  await page.mouse.up();
}

test("several photos are uploaded at once, and appear on another member's phone", async ({
  page,
  secondPage,
  server,
  parent,
}) => {
  await openAlbum(secondPage, server, await server.joinFamily(parent, "adult", "Alex"));
  await openAlbum(page, server, parent);
  await expect(page.getByText("No photos yet")).toBeVisible();
  await expectAccessibleScreen(page, "album-empty");

  await choosePhotos(page, await drawScenes("kite", "sailing", "camping", "birthday"));
  await expect(getTiles(secondPage)).toHaveCount(4);
  await expect(getHeading(page, "March 2027")).toBeVisible();
  await expectAccessibleScreen(page, "album");
});

test("failed uploads stay queued across a restart, and each arrives once", async ({
  page,
  server,
  parent,
}) => {
  await openAlbum(page, server, parent);
  await page.route("**/photos", (route) => route.abort());
  await choosePhotos(page, await drawScenes("kite", "sailing"));
  const queueCard = page.getByRole("group", { name: /to add$/ });
  await expect(queueCard).toContainText(/2 photos.*Needs connection/);
  await expectAccessibleScreen(page, "album-queued");

  await openAlbum(page, server, parent);
  await expect(queueCard).toContainText("2 photos");
  await page.unroute("**/photos");
  await expect(queueCard).toBeHidden({ timeout: 60_000 });
  expect(await parent.list("/photos")).toHaveLength(2);
});

test("a file that cannot be opened is reported, and the others are still added", async ({
  page,
  server,
  parent,
}) => {
  await openAlbum(page, server, parent);
  await choosePhotos(page, [Buffer.from("not a picture"), await drawScene("kite")]);
  await expect(page.getByRole("alert")).toContainText("1 photo couldn't be opened");
  await expect(getTiles(page)).toHaveCount(1);
});

test("a full disk is explained, and the photo can be sent again", async ({ page, server, parent }) => {
  const freeDisk = fillDisk(server);
  await openAlbum(page, server, parent);
  await choosePhotos(page, await drawScenes("kite"));
  await expect(page.getByRole("group", { name: "1 photo not added" })).toContainText("out of storage space");
  await expectAccessibleScreen(page, "album-refused");

  freeDisk();
  await pressButton(page, "Try again");
  await expect(getTiles(page)).toHaveCount(1);
});

test("an upload to a full album opens the upgrade sheet", async ({ page, server, parent }) => {
  fillAlbum(server, await addPhoto(parent));
  await openAlbum(page, server, parent);
  await choosePhotos(page, await drawScenes("kite"));
  await expect(page.getByRole("dialog")).toContainText("Your album is full");
});

test("a child is offered Delete only for their own photo", async ({ page, server, parent }) => {
  const child = await server.joinFamily(parent, "child", "Maximiliana Featherstonehaugh");
  await addPhoto(parent);
  await addPhoto(child, await drawScene("sunflowers"));
  await openAlbum(page, server, child);
  await getTiles(page).first().click();
  await expect(page.getByRole("button", { name: "Delete" })).toBeVisible();
  await expectAccessibleScreen(page, "viewer");
  await pressButton(page, "Next photo");
  await expect(page.getByRole("button", { name: "Delete" })).toBeHidden();
});

test.describe("the viewer", () => {
  test.beforeEach(async ({ page, server, parent }) => {
    for (const imageBytes of await drawScenes("kite", "sailing")) await addPhoto(parent, imageBytes);
    await openAlbum(page, server, parent);
    await getTiles(page).first().click();
    await page.getByRole("img", { name: "Photo by Dana" }).waitFor();
    // The zoomable view measures its centre a few frames after it appears, and gestures depend on that.
    await page.evaluate(async () => {
      for (let frameIndex = 0; frameIndex < 10; frameIndex++) await new Promise(requestAnimationFrame);
    });
  });

  test("shows the next photo after a swipe", async ({ page }) => {
    await swipeLeft(page);
    await expect(getHeading(page, "2 of 2")).toBeVisible();
  });

  test("zooms on a double tap, and a drag then stays within the photo", async ({ page }) => {
    const getImageBox = () => page.getByRole("img", { name: "Photo by Dana" }).boundingBox();
    await page.mouse.dblclick(180, 360);
    await expect.poll(getImageBox).toMatchObject({ x: -360, width: 1080 });
    await swipeLeft(page);
    await expect.poll(async () => (await getImageBox()).x).toBeLessThan(-400);
    await expect(getHeading(page, "1 of 2")).toBeVisible();
  });

  test("saves the photo as a file", async ({ page }) => {
    const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Save or share")]);
    expect(download.suggestedFilename()).toBe("wrenhouse-photo-2027-03-10.jpg");
  });

  test("deletes the photo, and shows the next one", async ({ page, parent }) => {
    const [olderPhoto] = await parent.list("/photos");
    await pressButton(page, "Delete");
    await expect(getHeading(page, "1 of 1")).toBeVisible();
    await page.clock.fastForward(UNDO_WINDOW_MS);
    await expect.poll(() => parent.list("/photos")).toEqual([olderPhoto]);
  });
});
