import { recipeCollection } from "@wrenhouse/domain";
import fc from "fast-check";
import { startLoopbackServer } from "../../../dev/standIns/loopbackServer";
import { readRecipePage } from "../../src/reading/recipes/readRecipePage";
import { mutateText, ODD_TEXTS } from "../support/mutatedText";
import { startTestServer } from "../support/testServer";

const SEED = 11;

const recipeArbitrary = fc.record({
  title: fc.constantFrom("Oat bars", "Crêpes", "5-minute dal"),
  servings: fc.integer({ min: 2, max: 24 }),
  ingredients: fc.shuffledSubarray(
    ["2 cups oats", "½ tsp salt", "1 (14 oz) can beans", "200 g leeks, sliced"],
    { minLength: 2 },
  ),
  steps: fc.shuffledSubarray(["Heat the oven to 180°C.", "Mix it all.", "Bake for 20 minutes."], {
    minLength: 2,
  }),
});

const wrapTexts = (texts, tag, attributes = "") =>
  texts.map((text) => `<${tag}${attributes}>${text}</${tag}>`).join("");
const toScript = (value) => `<script type="application/ld+json">${JSON.stringify(value)}</script>`;

const RENDERERS = [
  ({ title, servings, ingredients, steps }) =>
    toScript({
      "@type": "Recipe",
      name: title,
      recipeYield: `${servings} servings`,
      recipeIngredient: ingredients,
      recipeInstructions: steps.map((text) => ({ "@type": "HowToStep", text })),
    }),
  ({ title, servings, ingredients, steps }) =>
    `<div itemscope itemtype="https://schema.org/Recipe"><b itemprop="name">${title}</b><b itemprop="recipeYield">${servings}</b>` +
    wrapTexts(ingredients, "span", ' itemprop="recipeIngredient"') +
    wrapTexts(steps, "p", ' itemprop="recipeInstructions"'),
  ({ title, servings, ingredients, steps }) =>
    `<h1>${title}</h1><p>Serves ${servings}</p><h2>Ingredients</h2><ul>${wrapTexts(ingredients, "li")}</ul><h2>Method</h2><ol>${wrapTexts(steps, "li")}</ol>`,
  ({ title, servings, ingredients, steps }) =>
    `<h1>${title}</h1><dl><dt>Serves</dt><dd>${servings}</dd></dl><div class="ingredients">${wrapTexts(ingredients, "div")}</div><div id="steps">${wrapTexts(steps, "p")}</div>`,
  ({ title, servings, ingredients, steps }) =>
    `<title>${title}</title><p>${[`Serves ${servings}`, ...ingredients, ...steps].join("<br>")}</p>`,
];

const RESPELLINGS = [
  (html) =>
    html.replace(/<\/?\w+|itemprop|recipe\w*|Ingredients|Method|Serves|servings/gi, (name) =>
      name.toUpperCase(),
    ),
  (html) => html.replace(/[½°ê]/g, (character) => `&#${character.codePointAt(0)};`),
  (html) => html.replace(/(?<=\d) /g, "&nbsp;"),
  (html) => html.replaceAll(" ", "   "),
  (html) => html.replaceAll("><", ">\r\n\t<!-- slot --><"),
  (html) => `\ufeff<main><div>${html}</div></main>`,
];

const renderer = fc.constantFrom(...RENDERERS);
const damagedPage = mutateText(
  fc
    .tuple(recipeArbitrary, fc.subarray(RENDERERS, { minLength: 1, maxLength: 2 }))
    .map(([recipe, renderers]) => renderers.map((renderPage) => renderPage(recipe)).join("")),
  [
    "<",
    ">",
    '"',
    "{",
    "]",
    ",",
    "&#0;",
    "<!--",
    "<li>",
    "</div>",
    "<pre>",
    "<td><br>",
    "<div hidden>",
    "<a>",
    "<i itemscope>",
  ],
);

const propertyName = fc.constantFrom(
  "@id",
  "@type",
  "@value",
  "name",
  "text",
  "item",
  "itemListElement",
  "0",
  "__proto__",
);
const { schemaValue } = fc.letrec((tie) => ({
  schemaValue: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom(null, true, -1, 1e30, "", "Recipe", "1/0 cup", "2 cups oats", "1.", "<p>", ...ODD_TEXTS),
    fc.array(tie("schemaValue"), { maxLength: 3 }),
    fc.dictionary(propertyName, tie("schemaValue"), { maxKeys: 3 }),
  ),
}));
const mistypedPage = fc
  .record({
    name: schemaValue,
    recipeYield: schemaValue,
    recipeIngredient: schemaValue,
    recipeInstructions: schemaValue,
  })
  .map((properties) => toScript({ "@type": "Recipe", ...properties }));
const badPage = fc.oneof(damagedPage, mistypedPage);

test("a recipe reads the same in every markup, letter case, spacing and escaping", () => {
  fc.assert(
    fc.property(recipeArbitrary, renderer, fc.subarray(RESPELLINGS), (recipe, renderPage, respellings) => {
      const html = respellings.reduce((text, respell) => respell(text), renderPage(recipe));
      expect(readRecipePage(html)).toEqual({ ...recipe });
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test("a damaged or mistyped page gives no recipe, or lines that the recipe schema accepts", () => {
  fc.assert(
    fc.property(badPage, (html) => {
      const { servings, ingredients = [], steps = [] } = readRecipePage(html) ?? {};
      const fields = {
        title: "Supper",
        servings,
        ingredients: ingredients.slice(0, 20),
        steps: steps.slice(0, 20),
      };
      expect(recipeCollection.fieldsSchema.safeParse(fields).error).toBeUndefined();
    }),
    { seed: SEED, numRuns: 500 },
  );
});

describe("through HTTP", () => {
  let server;
  let site;
  let parent;
  let publishedHtml;

  beforeAll(async () => {
    site = await startLoopbackServer((_request, response) => response.end(publishedHtml));
    server = await startTestServer({ settings: { FETCH_ALLOW_HOSTS: "127.0.0.1" } });
    parent = await server.createFamily();
  });
  afterAll(() => Promise.all([site.stop(), server.stop()]));

  function importPage(html) {
    publishedHtml = html;
    return parent.send("POST", "/recipes/import", { url: site.url });
  }

  test("a damaged or mistyped page gives a draft or a refusal", () =>
    fc.assert(
      fc.asyncProperty(badPage, async (html) => {
        const { body } = await importPage(html);
        expect(body.error?.code ?? body.drafts[0].kind).toMatch(/^(no_)?recipe$/);
      }),
      { seed: SEED, numRuns: 30 },
    ));

  // A reader that took quadratic time or unbounded stack on one of these would fail in the worker.
  test.each([
    ["open elements", "", "<div>"],
    ["headings", "", "<h2>Ingredients</h2>"],
    ["digits", "<p>Serves ", "9"],
    ["open arrays", '<script>{"@type":"Recipe","name":', "["],
    ["nested recipes", "", '<b itemtype="schema:Recipe"><i itemprop="text">'],
    ["properties", '<p itemtype="schema:Recipe">', '<meta itemprop="image">'],
  ])("a recipe before 100,000 %s is imported", async (_description, opening, unit) => {
    const recipe = "<h1>Oats</h1><h2>Ingredients</h2><ul><li>2 cups oats</ul><h2>Comments</h2>";
    const { body } = await importPage(recipe + opening + unit.repeat(100_000));
    expect(body.drafts).toMatchObject([{ valid: true, payload: { ingredients: [{ name: "oats" }] } }]);
  });
});
