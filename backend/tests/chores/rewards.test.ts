import { setUpChores } from "./setUpChores";

const home = setUpChores();

const addReward = (fields = {}) => home.parent.post("/rewards", { name: "Ice cream", cost: 20, ...fields });
const givePoints = (delta) =>
  home.parent.send("POST", "/point-entries", { memberId: home.sam.member.id, delta, note: "Bonus" });
const requestReward = (reward) => home.sam.post("/redemptions", { rewardId: reward.id });
const sendDecision = ({ id }, decision) => home.parent.send("POST", `/redemptions/${id}/${decision}`);

test("approving twice takes the cost and one of the stock once", async () => {
  await givePoints(50);
  const redemption = await requestReward(await addReward({ stock: 2 }));
  await sendDecision(redemption, "approve");
  const { body } = await sendDecision(redemption, "approve");
  expect(body).toMatchObject({ status: "approved", decidedBy: home.parent.member.id });
  expect(await home.getBalance()).toBe(30);
  expect(await home.parent.list("/rewards")).toMatchObject([{ stock: 1 }]);
});

test("approval is refused when the child is short of points", async () => {
  await givePoints(5);
  const { status, body } = await sendDecision(await requestReward(await addReward()), "approve");
  expect([status, body.error.message]).toEqual([409, expect.stringContaining("not enough points")]);
  expect(await home.getBalance()).toBe(5);
});

test("approval is refused when the stock is 0", async () => {
  await givePoints(50);
  const { status, body } = await sendDecision(await requestReward(await addReward({ stock: 0 })), "approve");
  expect([status, body.error.code]).toEqual([409, "out_of_stock"]);
  expect(await home.getBalance()).toBe(50);
});

test("a declined request cannot be approved", async () => {
  await givePoints(50);
  const redemption = await requestReward(await addReward());
  await sendDecision(redemption, "decline");
  expect((await sendDecision(redemption, "approve")).status).toBe(409);
});

test("an inactive reward cannot be requested", async () => {
  const { id } = await addReward({ active: false });
  expect((await home.sam.send("POST", "/redemptions", { rewardId: id })).status).toBe(409);
});

test("only an adult can request a reward for another member", async () => {
  const body = { rewardId: (await addReward()).id, memberId: home.sam.member.id };
  expect((await home.mia.send("POST", "/redemptions", body)).status).toBe(403);
  expect(await home.parent.post("/redemptions", body)).toMatchObject(body);
});

test("another family's reward cannot be requested", async () => {
  const neighbor = await home.server.createFamily();
  expect((await neighbor.send("POST", "/redemptions", { rewardId: (await addReward()).id })).status).toBe(
    404,
  );
});

test("another family's member cannot be given points", async () => {
  const neighbor = await home.server.createFamily();
  expect(
    (await neighbor.send("POST", "/point-entries", { memberId: home.sam.member.id, delta: 5 })).status,
  ).toBe(404);
});

test("the ledger still names a reward after it is deleted", async () => {
  await givePoints(20);
  const reward = await addReward();
  await sendDecision(await requestReward(reward), "approve");
  await home.parent.delete(`/rewards/${reward.id}`);
  expect((await home.sam.list("/point-entries")).at(-1)).toMatchObject({ delta: -20, note: "Ice cream" });
});

test.each([0, 1.5, 100_001])("an adjustment of %s is refused", async (delta) => {
  expect((await givePoints(delta)).body.error.fields).toHaveProperty("delta");
});
