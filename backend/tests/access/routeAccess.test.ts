// Each file in ./areas describes one area's routes:
//   access:   the expected access rule of every route, written independently of the route's declaration
//   records:  for each collection, a function that creates one record and returns its id
//   bodies:   a valid body for each route that needs one
//   serverOptions (optional): what startTestServer needs for the above
import { createApp } from "../../src/app";
import { FEATURES } from "../../src/features";
import { pairDashboard } from "../support/dashboards";
import { FULL_SERVER_OPTIONS, mergeAreas } from "../support/fullFamily";
import { startTestServer } from "../support/testServer";

const expectedAccess = mergeAreas((area) => area.access);
const recordFactories = mergeAreas((area) => area.records);
const validBodies = mergeAreas((area) => area.bodies);

const formatRoute = (method, routePath) => `${method.toUpperCase()} ${routePath}`;
const routes = FEATURES.flatMap((feature) => feature.routes ?? []).map((route) => ({
  ...route,
  name: formatRoute(route.method, route.path),
}));

const REFUSED_CALLERS = {
  public: [],
  dashboard: ["userWithoutFamily", "child", "parent"],
  session: ["dashboard"],
  account: ["dashboard"],
  member: ["dashboard", "userWithoutFamily"],
  adult: ["dashboard", "userWithoutFamily", "child"],
  parent: ["dashboard", "userWithoutFamily", "child", "adult"],
};

let server;
let callers;
let otherParent;
beforeAll(async () => {
  server = await startTestServer(FULL_SERVER_OPTIONS);
  const parent = await server.createFamily();
  callers = {
    parent,
    adult: await server.joinFamily(parent, "adult", "Alex"),
    child: await server.joinFamily(parent, "child", "Sam"),
    userWithoutFamily: server.signIn(),
    dashboard: await pairDashboard(parent),
  };
  otherParent = await server.createFamily({ name: "Next Door" });
});
afterAll(() => server.stop());

function callRoute(client, route, id = crypto.randomUUID(), body = validBodies[route.name]) {
  return client.send(route.method, route.path.replace(":id", id), body);
}

const createOtherFamilyRecord = (collectionName) => recordFactories[collectionName](otherParent, server);

test("every route that Express serves declares the expected access rule", () => {
  const servedNames = createApp(server.context).router.stack.flatMap(({ route }) =>
    route ? Object.keys(route.methods).map((method) => formatRoute(method, route.path)) : [],
  );
  const declaredAccess = servedNames.map((name) => [
    name,
    routes.find((route) => route.name === name)?.access ?? "none",
  ]);
  expect(Object.fromEntries(declaredAccess)).toEqual(expectedAccess);
});

describe.each(routes.filter((route) => route.access !== "public"))("$name", (route) => {
  test("is a 401 without a token", async () => {
    expect((await callRoute(server.anonymous, route)).status).toBe(401);
  });

  for (const callerName of REFUSED_CALLERS[route.access]) {
    test(`is a 403 for ${callerName}`, async () => {
      expect((await callRoute(callers[callerName], route)).status).toBe(403);
    });
  }

  if (route.path.includes(":id")) {
    test("is a 404 for another family's id", async () => {
      const id = await createOtherFamilyRecord(route.path.split("/")[1]);
      expect((await callRoute(callers.parent, route, id)).status).toBe(404);
    });
  }
});

describe.each(FEATURES.flatMap((feature) => feature.collections ?? []))(
  "$collection.name",
  ({ collection, references = [] }) => {
    test("a pull holds nothing of another family", async () => {
      const id = await createOtherFamilyRecord(collection.name);
      expect(JSON.stringify(await otherParent.get(`/${collection.name}`))).toContain(id);
      expect(JSON.stringify(await callers.parent.get(`/${collection.name}`))).not.toContain(id);
    });

    const createRoute = routes.find((route) => route.name === `POST /${collection.name}`);
    const writableFields = collection.fieldsSchema.safeParse(validBodies[createRoute?.name]).data ?? {};
    for (const { field, target } of references.filter((reference) => reference.field in writableFields)) {
      test(`a create is refused when ${field} holds another family's id`, async () => {
        const id = await createOtherFamilyRecord(target.name);
        const body = {
          ...validBodies[createRoute.name],
          [field]: Array.isArray(writableFields[field]) ? [id] : id,
        };
        expect((await callRoute(callers.parent, createRoute, undefined, body)).status).toBe(404);
      });
    }
  },
);

test("a create that reuses the id of another family's record is refused", async () => {
  const id = await createOtherFamilyRecord("reminders");
  expect((await callers.parent.send("POST", "/reminders", { id, title: "Mine" })).status).toBe(404);
});

test("an invite for another family's profile is refused", async () => {
  const memberId = await createOtherFamilyRecord("members");
  expect((await callers.parent.send("POST", "/families/invite", { memberId })).status).toBe(404);
});

test("a draft confirmed with another family's member is refused", async () => {
  const draftId = await recordFactories.drafts(callers.parent, server);
  const payload = { memberIds: [otherParent.member.id] };
  expect((await callers.parent.send("POST", `/drafts/${draftId}/confirm`, { payload })).status).toBe(404);
});
