import { fillField, openApp, openTab, pressButton } from "./support/app";
import { expect, test } from "./support/fixtures";

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };
const SPLIT_VIEW = { width: 375, height: 820 };

async function measureDistanceFromCenter(locator, viewport) {
  const { x, y, width, height } = await locator.boundingBox();
  return Math.hypot(x + (width - viewport.width) / 2, y + (height - viewport.height) / 2);
}

test.use({ viewport: LANDSCAPE });

test("a sheet stays centered when the tablet rotates", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await pressButton(page, "Open the assistant");
  const dialog = page.getByRole("dialog", { name: "Assistant" });
  await expect.poll(() => measureDistanceFromCenter(dialog, LANDSCAPE)).toBeLessThan(2);

  await page.setViewportSize(PORTRAIT);
  await expect.poll(() => measureDistanceFromCenter(dialog, PORTRAIT)).toBeLessThan(2);
});

test("a form keeps its text when the window narrows to a phone's width", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await pressButton(page, "Add task");
  await fillField(page, "Title", "Book the dentist");
  await page.setViewportSize(SPLIT_VIEW);
  await pressButton(page, "Save");

  await expect.poll(() => parent.list("/tasks")).toMatchObject([{ title: "Book the dentist" }]);
});

test("an approval beside the task list updates the child's balance", async ({ page, server, parent }) => {
  const mia = await server.joinFamily(parent, "child", "Mia");
  const fields = { title: "Feed the dog", assigneeId: mia.member.id, points: 10, requiresApproval: true };
  const task = await parent.post("/tasks", fields);
  await mia.post(`/tasks/${task.id}/complete`);
  await openApp(page, server, parent);
  await openTab(page, "Tasks");
  await pressButton(page, "Approve Feed the dog");

  await expect(page.getByRole("button", { name: /^Mia 10 points/ })).toBeVisible();
});

test("a tile under More opens its screen", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openTab(page, "More");
  await pressButton(page, /^Memory/);

  await expect(page.getByRole("heading", { name: "Memory", exact: true })).toBeVisible();
});

test("Escape cancels the question about a sheet's typed text", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await pressButton(page, "Open the assistant");
  await fillField(page, "Message", "dentist Friday");
  await pressButton(page, "Close");
  const question = page.getByRole("dialog", { name: "Discard your changes?" });
  await question.waitFor();
  await page.keyboard.press("Escape");

  await expect(question).toBeHidden();
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("dentist Friday");
});

test("a list scrolls with the pointer beside its centered column", async ({ page, server, parent }) => {
  for (let number = 10; number < 30; number++) await parent.post("/recipes", { title: `Soup ${number}` });
  await openApp(page, server, parent);
  await openTab(page, "Meals");
  await pressButton(page, "Recipes");
  await expect(page.getByText("Soup 10")).toBeInViewport();
  await page.mouse.move(50, LANDSCAPE.height / 2);
  await page.mouse.wheel(0, LANDSCAPE.height);

  await expect(page.getByText("Soup 10")).not.toBeInViewport();
});
