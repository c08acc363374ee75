import { drawPage } from "../dev/pageImages";
import { startLoopbackServer } from "../dev/standIns/loopbackServer";
import { fillField, openApp, openTab, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

const PAGE =
  "<h1>Oat bars</h1><p>Serves 8<h2>Ingredients</h2><ul><li>2 cups oats</ul><h2>Steps</h2><ol><li>Bake.</ol>";
const OAT_BARS = {
  title: "Oat bars",
  servings: 8,
  ingredients: [{ name: "oats", qty: 2, unit: "cup" }],
  steps: ["Bake."],
};

test.use({ serverOptions: { settings: { FETCH_ALLOW_HOSTS: "127.0.0.1" } } });

let site;
test.beforeAll(async () => {
  site = await startLoopbackServer((request, response) =>
    response.writeHead(request.url === "/bars" ? 200 : 403).end(PAGE),
  );
});
test.afterAll(() => site.stop());

test.beforeEach(async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openTab(page, "Meals");
  await pressButton(page, "Recipes");
});

async function importPage(page, path) {
  await pressButton(page, "Add a recipe");
  await pressButton(page, /^From a web page/);
  await fillField(page, "Web address", site.url + path);
  await pressButton(page, "Get recipe");
}

test("a recipe typed as plain lines is saved with its amounts", async ({ page, parent }) => {
  await expectAccessibleScreen(page, "empty-library");
  await pressButton(page, "Add a recipe");
  await expectAccessibleScreen(page, "add-recipe");
  await pressButton(page, /^Type it in/);
  await fillField(page, "Title", "Oat bars");
  await fillField(page, "Servings", "8");
  await fillField(page, "Ingredients", "\n2 Cups oats\n\n");
  await fillField(page, "Steps", "Bake.\n");
  await expectAccessibleScreen(page, "editor");
  await pressButton(page, "Save");
  await expect.poll(() => parent.list("/recipes")).toMatchObject([OAT_BARS]);
});

test("a web page becomes a recipe after Confirm", async ({ page, parent }) => {
  await importPage(page, "/bars");
  await pressButton(page, /Show the whole recipe/);
  await expectAccessibleScreen(page, "imported");
  await pressButton(page, "Confirm");
  await expect.poll(() => parent.list("/recipes")).toMatchObject([OAT_BARS]);
});

test("when a site refuses, pasted text is read instead", async ({ page, parent }) => {
  await importPage(page, "/refused");
  await expect(page.getByText("That site wouldn't let us read the page.")).toBeVisible();
  await expectAccessibleScreen(page, "refused");
  await pressButton(page, "Paste the text instead");
  await fillField(page, "Recipe text", "Oat bars\nServes 8\n2 cups oats\nBake.");
  await expectAccessibleScreen(page, "paste");
  await pressButton(page, "Save");
  await expect
    .poll(() => parent.list("/recipes"))
    .toMatchObject([{ ...OAT_BARS, sourceUrl: `${site.url}/refused` }]);
});

test("a recipe from a photo keeps that photo on its page", async ({ page }) => {
  const lines = ["Serves 8", "2 cups oats", "3 tbsp honey", "Mix well and bake until golden."];
  const buffer = await drawPage([
    { text: "Oat Bars", x: 80, y: 130, size: 64 },
    ...lines.map((text, index) => ({ text, x: 80, y: 230 + index * 70 })),
  ]);
  await pressButton(page, "Add a recipe");
  await pressButton(page, /^From a photo/);
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose from library"),
  ]);
  await fileChooser.setFiles({ name: "card.jpg", mimeType: "image/jpeg", buffer });
  await pressButton(page, "Read photo");
  await page.getByRole("button", { name: "Confirm", exact: true }).click({ timeout: 60_000 });
  await page.getByText("Added").waitFor();

  await page.reload();
  await openTab(page, "Meals");
  await pressButton(page, "Recipes");
  await pressButton(page, /Oat Bars/);
  await expect(page.getByRole("img", { name: "Photo of Oat Bars" })).toBeVisible();
  await expectAccessibleScreen(page, "recipe-with-photo");
});

test("ideas say which notes were applied and which were not understood", async ({ page, parent }) => {
  await parent.post("/recipes", { title: "Chicken and rice", ingredients: ["1 chicken", "2 cups rice"] });
  await pressButton(page, "Add a recipe");
  await pressButton(page, /^Suggest ideas/);
  await expectAccessibleScreen(page, "ideas-form");
  await fillField(page, "Dietary notes", "no nuts, keto");
  await fillField(page, "What's in the house", "chicken, rice");
  await pressButton(page, "Suggest ideas");
  await expect(page.getByText("Left out: nuts.")).toBeVisible();
  await expect(page.getByText("We didn't understand “keto”.")).toBeVisible();
  await expectAccessibleScreen(page, "ideas");
});
