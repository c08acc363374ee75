import { drawPage, FLYER_TEXTS } from "../dev/pageImages";
import { fillField, openApp, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

const TILT_DEGREES = -2;

async function choosePhoto(page, texts, intentLabel) {
  const buffer = await drawPage(texts, TILT_DEGREES);
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose from library"),
  ]);
  await fileChooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await page.getByRole("radio", { name: intentLabel }).click();
}

const getDraftCard = (page, title) => page.getByRole("group", { name: `Draft: ${title}` });

test("acceptance 3: a photographed flyer is edited, confirmed and saved as an event from a photo", async ({
  page,
  server,
  parent,
}) => {
  await openApp(page, server, parent);
  await pressButton(page, "Capture a photo");
  await expectAccessibleScreen(page, "capture-empty");
  await choosePhoto(page, FLYER_TEXTS, "Event");
  await expectAccessibleScreen(page, "capture-chosen");
  await pressButton(page, "Read photo");

  const card = getDraftCard(page, "Spring Book Fair");
  await expect(card).toContainText(/Mar 25.*5:00.*7:30/, { timeout: 60_000 });
  await pressButton(card, "Edit");
  await fillField(page, "Title", "Book fair with Gran");
  await pressButton(page, "Confirm");

  await expect(getDraftCard(page, "Book fair with Gran")).toContainText("Added");
  expect(await parent.list("/events")).toMatchObject([
    { title: "Book fair with Gran", start: "2027-03-25T22:00:00.000Z", source: "photo" },
  ]);
});

test("all new drafts of a photo are assigned and confirmed at once", async ({ page, server, parent }) => {
  const child = await parent.post("/members", {
    displayName: "Maximiliana Featherstonehaugh",
    role: "child",
  });
  await parent.post("/events", { title: "No school", start: "2027-03-26" });
  await openApp(page, server, parent);
  await pressButton(page, "Capture a photo");
  await choosePhoto(page, [...FLYER_TEXTS, { text: "No school March 26", y: 630 }], "Auto");
  await pressButton(page, "Read photo");

  await expect(getDraftCard(page, "No school")).toContainText("Already added", { timeout: 60_000 });
  await expect(page.getByTestId("source-mark")).toHaveCount(3);
  await expectAccessibleScreen(page, "review");
  await getDraftCard(page, "No school").getByText("No school").click();
  await expect(page.getByTestId("source-mark")).toHaveCount(1);

  await page.getByRole("checkbox", { name: /Maximiliana/ }).click();
  await expect(page.getByRole("checkbox", { name: /Maximiliana/ })).toBeChecked();
  await expectAccessibleScreen(page, "review-assigned");
  await pressButton(page, "Confirm 2 new");
  await pressButton(page, "Done");
  expect(await parent.list("/events")).toMatchObject([{ title: "No school" }, { memberIds: [child.id] }]);
  expect(await parent.list("/tasks")).toMatchObject([{ dueAt: "2027-03-19", assigneeId: child.id }]);
});

test("a photo whose upload fails waits across a restart, and is read once it gets through", async ({
  page,
  server,
  parent,
}) => {
  await openApp(page, server, parent);
  await pressButton(page, "Capture a photo");
  await choosePhoto(page, [{ text: "Bike lock 2580", y: 350, size: 60 }], "Memory");
  await page.route("**/ai/photo", (route) => route.abort());
  await pressButton(page, "Read photo");
  await expect(page.getByRole("main").getByText("Needs connection")).toBeVisible();
  await expectAccessibleScreen(page, "queued");

  await page.reload();
  const queuedRow = page.getByRole("button", { name: /Photo to read/ });
  await expect(queuedRow).toBeVisible();
  await expectAccessibleScreen(page, "today-queued");
  await page.unroute("**/ai/photo");
  await expect(queuedRow).toBeHidden({ timeout: 60_000 });
  expect(await parent.list("/drafts")).toMatchObject([{ payload: { text: "Bike lock 2580" } }]);
});

test("a photo that cannot be read offers its text for typing", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await pressButton(page, "Capture a photo");
  await choosePhoto(page, [{ text: "Lantern walk", y: 350, size: 60 }], "Event");
  await pressButton(page, "Read photo");

  const card = getDraftCard(page, "Couldn't read this");
  await expect(card).toContainText("Lantern walk", { timeout: 60_000 });
  await expectAccessibleScreen(page, "review-unreadable");
  await pressButton(card, "Edit");
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Lantern walk");
});
