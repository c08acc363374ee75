import { countAiActions } from "../support/usage";
import { setUpModel } from "./support/setUpModel";

const MODEL_LABEL = "Suggested by the AI server";
const STARTER_LABEL = "From the starter cookbook";
const BARLEY_BAKE = { title: "Barley bake", servings: 4, ingredients: ["2 cups barley"], steps: ["Bake."] };

const fixture = setUpModel();

async function requestIdeaLabels(recipes, request = {}) {
  fixture.model.queueReply({ recipes });
  return (await fixture.parent.post("/recipes/ideas", request)).drafts.map(({ rawText }) => rawText);
}

test("the model's ideas are labelled, and starter recipes fill the rest", async () => {
  expect(await requestIdeaLabels([BARLEY_BAKE])).toEqual([MODEL_LABEL, ...Array(4).fill(STARTER_LABEL)]);
});

test("an idea with an excluded food is left out", async () => {
  const recipe = { ...BARLEY_BAKE, ingredients: ["2 cups barley", "3 tbsp pesto"] };
  expect(await requestIdeaLabels([recipe], { dietaryNotes: "no nuts" })).not.toContain(MODEL_LABEL);
});

test("an idea that was already shown is left out", async () => {
  expect(await requestIdeaLabels([BARLEY_BAKE], { excludedTitles: ["Barley Bake"] })).not.toContain(
    MODEL_LABEL,
  );
});

test("a client that goes away ends the model's call, with no draft and no charge", async () => {
  const { server, parent, model } = fixture;
  const { received, closed } = model.holdNextRequest();
  const controller = new AbortController();
  const response = fetch(`${server.url}/recipes/ideas`, {
    method: "POST",
    headers: { authorization: `Bearer ${parent.token}` },
    signal: controller.signal,
  });
  await received;
  controller.abort();
  await Promise.allSettled([response, closed]);
  expect(await parent.list("/drafts")).toEqual([]);
  expect(await countAiActions(parent)).toBe(0);
});
