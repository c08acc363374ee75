import fc from "fast-check";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();

const INITIAL_STOCK = 2;
const TASK_FIELDS = [
  { title: "Dishes", points: 7 },
  { title: "Tidy up", points: 10, requiresApproval: true, repeat: "daily" },
];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    "complete",
    "reopen",
    "approve",
    "reject",
    "redeem",
    "approveRedemption",
    "decline",
    "replay",
  ),
  isByChild: fc.boolean(),
  targetIndex: fc.nat(20),
  editAgeMs: fc.constantFrom(0, 0, 2500),
});

async function createScenario() {
  const parent = await server.createFamily();
  const child = await server.joinFamily(parent, "child", "Sam");
  const tasks = await Promise.all(
    TASK_FIELDS.map((fields) => parent.post("/tasks", { ...fields, assigneeId: child.member.id })),
  );
  const reward = await parent.post("/rewards", { name: "Sticker", cost: 5, stock: INITIAL_STOCK });
  const redemptions = [await child.post("/redemptions", { rewardId: reward.id })];
  return { parent, child, tasks, reward, redemptions, sentRequests: [] };
}

function buildRequest({ parent, child, tasks, reward, redemptions, sentRequests }, step) {
  const pickTarget = (items) => items[step.targetIndex % items.length];
  const headers = {
    "idempotency-key": `step ${sentRequests.length}`,
    "x-edited-at": new Date(server.clock.now() - step.editAgeMs).toISOString(),
  };
  switch (step.action) {
    case "replay":
      return pickTarget(sentRequests);
    case "redeem":
      return { client: child, path: "/redemptions", body: { rewardId: reward.id }, headers };
    case "approveRedemption":
      return { client: parent, path: `/redemptions/${pickTarget(redemptions).id}/approve` };
    case "decline":
      return { client: parent, path: `/redemptions/${pickTarget(redemptions).id}/decline` };
    case "approve":
    case "reject":
      return { client: parent, path: `/tasks/${pickTarget(tasks).id}/${step.action}` };
    default:
      return {
        client: step.isByChild ? child : parent,
        path: `/tasks/${pickTarget(tasks).id}/${step.action}`,
        headers,
      };
  }
}

async function runStep(scenario, step) {
  server.clock.advance(1000);
  const request = buildRequest(scenario, step);
  if (!request) return;
  const { status, body } = await request.client.send("POST", request.path, request.body, request.headers);
  expect([200, 403, 409]).toContain(status);
  scenario.sentRequests.push(request);
  if (step.action === "redeem") scenario.redemptions.push(body);
}

const sumDeltas = (entries) => entries.reduce((sum, entry) => sum + entry.delta, 0);

async function expectConsistentLedger({ parent, child }) {
  const [entries, tasks, redemptions, [reward]] = await Promise.all(
    ["/point-entries", "/tasks", "/redemptions", "/rewards"].map((path) => parent.list(path)),
  );
  const getNetPoints = ({ id }) => sumDeltas(entries.filter((entry) => entry.refId === id));

  expect((await child.get("/me")).member.pointsBalance).toBe(sumDeltas(entries));
  for (const task of tasks) expect(getNetPoints(task)).toBe(task.status === "done" ? task.points : 0);
  for (const redemption of redemptions) {
    expect(getNetPoints(redemption)).toBe(redemption.status === "approved" ? -reward.cost : 0);
  }
  const overdrafts = entries.filter(
    (entry, index) => entry.reason === "redemption" && sumDeltas(entries.slice(0, index + 1)) < 0,
  );
  expect(overdrafts).toEqual([]);
  expect(reward.stock).toBe(INITIAL_STOCK - redemptions.filter(({ status }) => status === "approved").length);
  expect(reward.stock).toBeGreaterThanOrEqual(0);
}

test("points and stock add up under any order of done, undo, approve, reject, redeem and replay", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 80, size: "max" }),
    async (steps) => {
      const scenario = await createScenario();
      for (const step of steps) await runStep(scenario, step);
      await expectConsistentLedger(scenario);
    },
  );
  await fc.assert(property, { seed: 20270104, numRuns: 30 });
}, 120_000);
