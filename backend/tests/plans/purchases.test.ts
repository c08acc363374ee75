import { DAY_MS } from "@wrenhouse/domain";
import { setBasePlan } from "../../src/services/plans/subscriptions";
import { setUpServer } from "../support/setUpServer";

const verifyProof = jest.fn();
const server = setUpServer({ adapters: { purchaseVerifier: { verifyProof } } });
let parent;
beforeEach(async () => {
  parent = await server.createFamily();
  verifyProof.mockImplementation(async () => ({
    transactionId: "subscription",
    paidUntilMs: server.clock.now() + 30 * DAY_MS,
  }));
});

const sendProof = (client = parent) => client.send("POST", "/purchases", { proof: "receipt" });
const getPlan = async () => (await parent.get("/me")).family.plan;

async function endPaidPeriod() {
  server.clock.advance(31 * DAY_MS);
  await server.runJobs();
}

test("a verified proof makes the family premium", async () => {
  await sendProof();
  expect(await getPlan()).toBe("premium");
});

test("a proof that the store rejects changes nothing", async () => {
  verifyProof.mockResolvedValue(null);
  expect([(await sendProof()).status, await getPlan()]).toEqual([409, "free"]);
});

test("one subscription belongs to one family", async () => {
  await sendProof();
  expect((await sendProof(await server.createFamily())).body.error.code).toBe("purchase_in_use");
});

test("a renewed subscription keeps the plan", async () => {
  await sendProof();
  await endPaidPeriod();
  expect(await getPlan()).toBe("premium");
});

test("the plan stays while the store cannot be reached", async () => {
  await sendProof();
  verifyProof.mockRejectedValue(new Error("store unavailable"));
  await endPaidPeriod();
  expect(await getPlan()).toBe("premium");
});

test.each(["free", "premium"])("a lapsed subscription returns to the base plan, %s", async (basePlan) => {
  setBasePlan(server.context, parent.family.id, basePlan);
  await sendProof();
  verifyProof.mockResolvedValue(null);
  await endPaidPeriod();
  expect(await getPlan()).toBe(basePlan);
});
