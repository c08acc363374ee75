import { startModelServer } from "../backend/tests/model/support/modelServer";
import { decideAiConsent } from "../backend/tests/support/aiConsent";
import { openApp, openTab, pressButton } from "./support/app";
import { test as base, expect, expectAccessibleScreen } from "./support/fixtures";

let model;
const test = base.extend({
  serverOptions: async ({ serverOptions }, provide) => {
    model = await startModelServer();
    await provide({ ...serverOptions, settings: model.settings });
    await model.stop();
  },
});

test("a parent allows the AI server from Today, and turns it off again", async ({ page, server, parent }) => {
  const getConsent = async () => (await parent.list("/families"))[0].aiConsent;
  await openApp(page, server, parent);
  await expect(page.getByText("An AI server is available")).toBeVisible();
  await expectAccessibleScreen(page, "today-notice");
  await pressButton(page, /^An AI server is available/);
  await expect(page.getByText(new URL(model.url).host)).toBeVisible();
  await expectAccessibleScreen(page, "consent-pending");

  await pressButton(page, "Allow for our family");
  await expect(page.getByText("Dana allowed it on March 10")).toBeVisible();
  expect(await getConsent()).toMatchObject({ isGranted: true });
  await expectAccessibleScreen(page, "consent-granted");

  await pressButton(page, "Turn off");
  await expect.poll(getConsent).toMatchObject({ isGranted: false });
});

test("a slow request for meal ideas can be cancelled and made again", async ({ page, server, parent }) => {
  await decideAiConsent(parent);
  await openApp(page, server, parent);
  await openTab(page, "Meals");
  await pressButton(page, "Recipes");
  await pressButton(page, "Add a recipe");
  await pressButton(page, /^Suggest ideas/);
  const { received, closed } = model.holdNextRequest();
  await pressButton(page, "Suggest ideas");
  await received;
  await expectAccessibleScreen(page, "ideas-waiting");
  await pressButton(page, "Cancel");
  await closed;

  model.queueReply({
    recipes: [{ title: "Barley bake", servings: 4, ingredients: ["2 cups barley"], steps: ["Bake."] }],
  });
  await pressButton(page, "Suggest ideas");
  await expect(page.getByText("Suggested by the AI server").filter({ visible: true })).toBeVisible();
  await expectAccessibleScreen(page, "ideas-from-model");
});
