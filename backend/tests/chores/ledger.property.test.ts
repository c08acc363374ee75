import { DAY_MS, generateFutureInstances } from "@wrenhouse/domain";
import fc from "fast-check";
import { setUpServer } from "../support/setUpServer";
import { TEST_TIME_ZONE } from "../support/testServer";

const server = setUpServer();

const INITIAL_STOCK = 2;
const FUTURE_INSTANCE_COUNT = 4;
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
    "advanceDay",
    "runJobs",
  ),
  isByChild: fc.boolean(),
  targetIndex: fc.nat(20),
  editAgeMs: fc.constantFrom(0, 0, 2500, DAY_MS),
  hasDueDay: fc.boolean(),
});

/** Returns `task` and the instances that an offline device would derive from it. */
function listScheduledInstances(task) {
  return [task, ...fc.stream(generateFutureInstances(task, TEST_TIME_ZONE)).take(FUTURE_INSTANCE_COUNT)];
}

async function createScenario() {
  const parent = await server.createFamily();
  const child = await server.joinFamily(parent, "child", "Sam");
  const rotatingFields = {
    title: "Bins",
    points: 3,
    repeat: "daily",
    rotation: [child.member.id, parent.member.id],
  };
  const firstInstances = await Promise.all(
    [...TASK_FIELDS, rotatingFields].map((fields) =>
      parent.post("/tasks", { ...fields, assigneeId: child.member.id }),
    ),
  );
  const tasks = firstInstances.flatMap(listScheduledInstances);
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
        body: step.hasDueDay ? { dueDay: pickTarget(tasks).dueAt ?? undefined } : undefined,
        headers,
      };
  }
}

async function runStep(scenario, step) {
  server.clock.advance(1000);
  if (step.action === "advanceDay") return server.clock.advance(DAY_MS);
  if (step.action === "runJobs") return server.runJobs();
  const request = buildRequest(scenario, step);
  if (!request) return;
  const { status, body } = await request.client.send("POST", request.path, request.body, request.headers);
  expect([200, 403, 404, 409]).toContain(status);
  scenario.sentRequests.push(request);
  if (step.action === "redeem") scenario.redemptions.push(body);
}

const sumDeltas = (entries) => entries.reduce((sum, entry) => sum + entry.delta, 0);

async function expectConsistentLedger({ parent, child }) {
  const [entries, tasks, redemptions, [reward]] = await Promise.all(
    ["/point-entries", "/tasks", "/redemptions", "/rewards"].map((path) => parent.list(path)),
  );
  const getNetPoints = ({ id }) => sumDeltas(entries.filter((entry) => entry.refId === id));
  const childEntries = entries.filter((entry) => entry.memberId === child.member.id);

  expect((await child.get("/me")).member.pointsBalance).toBe(sumDeltas(childEntries));
  for (const task of tasks) expect(getNetPoints(task)).toBe(task.status === "done" ? task.points : 0);
  for (const redemption of redemptions) {
    expect(getNetPoints(redemption)).toBe(redemption.status === "approved" ? -reward.cost : 0);
  }
  const overdrafts = childEntries.filter(
    (entry, index) => entry.reason === "redemption" && sumDeltas(childEntries.slice(0, index + 1)) < 0,
  );
  expect(overdrafts).toEqual([]);
  expect(reward.stock).toBe(INITIAL_STOCK - redemptions.filter(({ status }) => status === "approved").length);
  expect(reward.stock).toBeGreaterThanOrEqual(0);
}

/** Each stored instance has the day and assignee that a device derived for its id, and no day has two. */
async function expectScheduledInstances({ parent, tasks }) {
  const storedTasks = await parent.list("/tasks");
  for (const { id, dueAt, assigneeId } of tasks) {
    const storedTask = storedTasks.find((task) => task.id === id);
    if (storedTask) expect(storedTask).toMatchObject({ dueAt, assigneeId });
  }
  expect(new Set(storedTasks.map(({ title, dueAt }) => `${title} ${dueAt}`)).size).toBe(storedTasks.length);
}

test("points and stock add up under any order of done, undo, approve, reject, redeem, replay and passing days", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 80, size: "max" }),
    async (steps) => {
      const scenario = await createScenario();
      for (const step of steps) await runStep(scenario, step);
      await expectConsistentLedger(scenario);
      await expectScheduledInstances(scenario);
    },
  );
  await fc.assert(property, { seed: 20270104, numRuns: 30 });
}, 120_000);
