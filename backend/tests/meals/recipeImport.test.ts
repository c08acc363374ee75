import { startLoopbackServer } from "../../../dev/standIns/loopbackServer";
import { startTestServer } from "../support/testServer";
import { countAiActions } from "../support/usage";

const PAGE = "<h1>Crêpes</h1><h2>Ingredients</h2><ul><li>1½ cups milk</ul><h2>Steps</h2><ol><li>Whisk.</ol>";
const RESPONSES = {
  "/crepes": [200, Buffer.from(PAGE, "latin1")],
  "/refused": [403, "No robots"],
  "/news": [200, "<h1>News</h1>"],
  "/oversized": [200, Buffer.alloc(8 * 1024 * 1024 + 1, " ")],
};

let site;
let server;
let parent;
beforeAll(async () => {
  site = await startLoopbackServer((request, response) => {
    const [status, body] = RESPONSES[request.url] ?? [404, ""];
    response.writeHead(status, { "content-type": "text/html; charset=ISO-8859-1" }).end(body);
  });
  server = await startTestServer({ settings: { FETCH_ALLOW_HOSTS: "127.0.0.1" } });
  parent = await server.createFamily();
});
afterAll(() => Promise.all([site.stop(), server.stop()]));

const importPage = (url) => parent.send("POST", "/recipes/import", { url });

test("a page becomes a draft, and confirming saves it with its address", async () => {
  const url = `${site.url}/crepes`;
  const [draft] = (await importPage(`Try this! ${url} `)).body.drafts;
  await parent.post(`/drafts/${draft.id}/confirm`, {});
  expect(await parent.list("/recipes")).toMatchObject([
    {
      title: "Crêpes",
      origin: "url",
      sourceUrl: url,
      steps: ["Whisk."],
      ingredients: [{ text: "1½ cups milk", name: "milk", qty: 1.5, unit: "cup" }],
    },
  ]);
});

test("servings that the page does not give are flagged", async () => {
  expect((await importPage(`${site.url}/crepes`)).body.drafts[0].warnings).toMatchObject([
    { field: "servings" },
  ]);
});

test("an import is no AI action", async () => {
  await importPage(`${site.url}/crepes`);
  expect(await countAiActions(parent)).toBe(0);
});

test.each([
  ["/refused", "site_refused"],
  ["/missing", "page_not_found"],
  ["/news", "no_recipe"],
  ["/oversized", "too_large"],
])("importing %s fails with %s", async (path, code) => {
  expect(await importPage(site.url + path)).toMatchObject({ status: 422, body: { error: { code } } });
});

test("a private host name that is not allowed is refused", async () => {
  const { body } = await importPage(`${site.url.replace("127.0.0.1", "localhost")}/crepes`);
  expect(body.error.code).toBe("private_address");
});

test("text that holds no address is a 400", async () => {
  expect((await importPage("pancakes please")).status).toBe(400);
});
