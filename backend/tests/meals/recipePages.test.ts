import { readRecipePage } from "../../src/reading/recipes/readRecipePage";

const EXPECTED = {
  title: "Mac & peas",
  servings: 6,
  ingredients: ["2 cups macaroni", "1 cup peas"],
  steps: ["Boil the macaroni.", "Add the peas."],
};
const RECIPE = {
  "@type": "Recipe",
  name: EXPECTED.title,
  recipeYield: 6,
  recipeIngredient: EXPECTED.ingredients,
  recipeInstructions: EXPECTED.steps,
};
const HOW_TO_STEPS = EXPECTED.steps.map((text, index) => ({
  "@type": "HowToStep",
  "@id": `#${index}`,
  name: `Step ${index + 1}`,
  text,
}));

const wrapScript = (text) => `<script type="application/ld+json">${text}</script>`;
const toScript = (value) => wrapScript(JSON.stringify(value));
const toItems = (texts, tag = "li") => texts.map((text) => `<${tag}>${text}</${tag}>`).join("");

test.each([
  ["one JSON-LD object", toScript(RECIPE)],
  [
    "a @graph with a list of types",
    toScript({ "@graph": [{ "@type": "WebSite" }, { ...RECIPE, "@type": ["Article", "Recipe"] }] }),
  ],
  ["a page's main entity", toScript([{ "@type": "WebPage", mainEntity: RECIPE }])],
  [
    "a recipe after a broken script and a teaser",
    wrapScript("{oops") + toScript({ "@type": "Recipe", name: "Pie" }) + toScript(RECIPE),
  ],
  ["a script in a CDATA wrapper", wrapScript(`//<![CDATA[\n${JSON.stringify([RECIPE])};\n//]]>`)],
  [
    "steps in a section",
    toScript({ ...RECIPE, recipeInstructions: { "@type": "HowToSection", itemListElement: HOW_TO_STEPS } }),
  ],
  [
    "steps given by reference",
    toScript([{ ...RECIPE, recipeInstructions: [{ "@id": "#0" }, { "@id": "#1" }] }, ...HOW_TO_STEPS]),
  ],
  [
    "steps in one numbered string",
    toScript({ ...RECIPE, recipeInstructions: "1. Boil the macaroni. 2. Add the peas." }),
  ],
  [
    "markup inside strings",
    toScript({ ...RECIPE, name: "Mac &amp;amp; peas", recipeInstructions: toItems(EXPECTED.steps, "p") }),
  ],
  ["one object in a CDATA wrapper", wrapScript(`<![CDATA[${JSON.stringify(RECIPE)}]]>`)],
  ["capitalized properties", toScript(RECIPE).replaceAll('"recipe', '"Recipe')],
  [
    "metadata inside a framework's data",
    `<script type="application/json">${JSON.stringify({ props: { schema: RECIPE } })}</script>`,
  ],
  [
    "ingredients that only the visible page separates",
    `${toScript({ ...RECIPE, recipeIngredient: EXPECTED.ingredients.join(", ") })}
     <h2>Ingredients</h2><ul>${toItems(EXPECTED.ingredients)}</ul>`,
  ],
  ["a template's trailing comma and comment", toScript(RECIPE).replace('peas"]', 'peas",\n// more\n]')],
  ["prefixed properties", toScript(RECIPE).replace(/"(?=recipe|name)/gi, '"schema:')],
  [
    "metadata that a framework serialized into a string",
    `<script>push(${JSON.stringify([1, `4:{}\n5:${JSON.stringify([{ html: JSON.stringify(RECIPE) }])}`])})</script>`,
  ],
  [
    "one recipe in two scripts",
    toScript({ "@type": "Recipe", "@id": "#recipe", name: EXPECTED.title }) +
      toScript({ ...RECIPE, "@id": "#recipe", name: "" }),
  ],
  [
    "the recipe that the window's title names",
    `<title>Mac &amp; peas | A blog</title>${toScript([{ ...RECIPE, name: "Pie" }, RECIPE])}`,
  ],
  [
    "ingredients in parts",
    toScript({
      ...RECIPE,
      recipeIngredient: { 0: { amount: 2, unit: "cups", name: "macaroni" }, 2: "1 cup\n peas" },
    }),
  ],
  [
    "steps that only the visible page has",
    `${toScript({ ...RECIPE, recipeInstructions: "See our site" })}<h2>Method</h2><ol>${toItems(EXPECTED.steps)}</ol>`,
  ],
  [
    "RDFa",
    `<div typeof="schema:Recipe"><b property="schema:name">Mac &amp; peas</b><b property="schema:recipeYield">Six</b>
     <ul property="schema:recipeIngredient">${toItems(EXPECTED.ingredients)}</ul>
     <ol property="schema:recipeInstructions">${toItems(EXPECTED.steps)}</ol></div>`,
  ],
  [
    "a recipe in two parts",
    `<h1>Mac &amp; peas</h1><div><p>6<p>Servings</div><div><p>35<p>Minutes</div>
     <h2>Pasta ingredients</h2><p>2 cups macaroni<h2>Method</h2><p>Boil the macaroni.
     <h2>Topping ingredients</h2><p>1 cup peas<h2>Method</h2><p>Add the peas.`,
  ],
  [
    "an accordion with a switch of units and share links",
    `<h1>Mac &amp; peas</h1><p>Serves 6</p><h2><button>Ingredients</button></h2><ul><li><a>US</a><li><a>Metric</a></ul>
     <ul>${toItems(EXPECTED.ingredients)}</ul><ul hidden><li>200 g macaroni<li>150 g peas</ul>
     <h2><button>Method</button></h2><div hidden>${toItems(EXPECTED.steps, "p")}</div><ul><li><a>Pin it!</a></ul>`,
  ],
  ["several yields", toScript({ ...RECIPE, recipeYield: ["1 pot", "6 servings"] })],
  [
    "microdata with a nested item",
    `<div itemscope itemtype="https://schema.org/Recipe">
      <p itemprop="author" itemscope><b itemprop="name">The cook</b></p>
      <b itemprop="name">Mac &amp; peas</b><meta itemprop="recipeYield" content="6">
      <p itemprop="recipeIngredient"><b>2</b><i>cups</i> macaroni<p itemprop="recipeIngredient">1 cup peas
      <ol itemprop="recipeInstructions">${toItems(EXPECTED.steps)}</ol></div>`,
  ],
  [
    "headings and lists",
    `<nav><ul><li>Ingredients<li>5 best pies</ul></nav><h1>Mac &amp; peas</h1><p>Serves 6</p>
     <h2>Ingredients</h2><ul>${toItems(EXPECTED.ingredients)}</ul>
     <h2>Method</h2><ol>${toItems(EXPECTED.steps)}</ol><h2>More to cook</h2><ul><li>Pie</ul>`,
  ],
  [
    "paragraphs and a table",
    `<title>Mac &amp; peas | A blog</title><article><p>Servings:<p>6<p><b>You will need</b>
     <table><tr><td>2 cups<td>macaroni<tr><td>1 cup<td>peas</table>
     <p><b>Directions</b><br>Boil the macaroni.<p>Add the peas.</article><p>Thanks for reading.</p>`,
  ],
  [
    "tabs whose panels are named by their classes",
    `<h1>Mac &amp; peas</h1><label>Servings<input type="number" value="6"></label>
     <button>Ingredients</button><button>Directions</button>
     <div class="tab-ingredients">${toItems(EXPECTED.ingredients, "div")}<p class="nutrition">9 g fat</p></div>
     <p>Shop for these now!</p>
     <div id="directions">${toItems(EXPECTED.steps, "p")}</div>`,
  ],
  [
    "a blog post of plain paragraphs",
    `<title>A blog: Mac &amp; peas</title><h1>A blog</h1><h3>Mac &amp; peas</h3><p>We love this.<p>Serves 6
     <p>${EXPECTED.ingredients.join("<br>")}</p>${toItems(EXPECTED.steps, "p")}<h4>Comments</h4><p>Lovely.`,
  ],
  [
    "steps that follow the ingredients under the same heading",
    `<h1>Mac &amp; peas</h1><h2>Ingredients (serves 6)</h2>
     ${toItems([...EXPECTED.ingredients, ...EXPECTED.steps], "p")}`,
  ],
  [
    "preformatted text",
    `<h1>Mac &amp; peas</h1><pre>${["Serves 6", ...EXPECTED.ingredients, ...EXPECTED.steps].join("\n")}</pre>`,
  ],
  [
    "a layout table that is shown only on wide screens",
    `<h1>Mac &amp; peas</h1><p>Serves 6</p><table class="hidden md:block"><tr>
     <td>Ingredients<br>${EXPECTED.ingredients.join("<br>")}<td>Method<br>${EXPECTED.steps.join("<br>")}</table>`,
  ],
  [
    "a list that a subheading interrupts",
    `<h1>Mac &amp; peas</h1><p>Serves 6</p><ul><li>2 cups macaroni</ul><h4>To finish</h4><ul><li>1 cup peas</ul>
     <ol>${toItems(EXPECTED.steps)}</ol>`,
  ],
  [
    "lists with no headings",
    `<h1>Mac &amp; peas</h1><p>6 servings</p><ul>${toItems(EXPECTED.ingredients)}</ul><ol>${toItems(EXPECTED.steps)}</ol>`,
  ],
  [
    "amounts that only the visible page has",
    `${toScript({ ...RECIPE, recipeIngredient: ["macaroni", "peas"] })}
     <h2>Ingredients</h2>${toItems(["2 cups", "macaroni", "1 cup", "peas"], "div")}`,
  ],
])("reads %s", (_description, html) => {
  expect(readRecipePage(html)).toEqual(EXPECTED);
});

test("finds no recipe in a page of other lists", () => {
  expect(
    readRecipePage(`<h1>News</h1><ul>${toItems(["10 best parks", "5 rainy-day games"])}</ul>`),
  ).toBeNull();
});

test("finds no recipe in a menu of ingredients", () => {
  expect(
    readRecipePage("<ul><li><a>Ingredients</a><ul><li><a>Chicken</a><li><a>Beef</a></ul></ul>"),
  ).toBeNull();
});

test("a step that is too long to save is split between sentences", () => {
  const { steps } = readRecipePage(toScript({ ...RECIPE, recipeInstructions: "Stir well. ".repeat(400) }));
  expect(steps).toEqual([363, 37].map((count) => "Stir well. ".repeat(count).trim()));
});

test("an ingredient that ends with a period is not read as a step", () => {
  expect(readRecipePage("<p>2 cups oats.<br>1 cup milk.<p>Simmer gently.")).toMatchObject({
    ingredients: ["2 cups oats.", "1 cup milk."],
    steps: ["Simmer gently."],
  });
});
