import { once } from "node:events";
import { request } from "node:http";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();

test("a member who is removed while a request's body arrives gets 401", async () => {
  const parent = await server.createFamily();
  const adult = await server.joinFamily(parent, "adult", "Alex");
  const inviteRequest = request(`${server.url}/families/invite`, {
    method: "POST",
    agent: false,
    headers: {
      Authorization: `Bearer ${adult.token}`,
      "Content-Type": "application/json",
      Expect: "100-continue",
    },
  });
  await once(inviteRequest, "continue");

  await parent.delete(`/members/${adult.member.id}`);
  const [response] = await once(inviteRequest.end(JSON.stringify({ role: "adult" })), "response");
  expect(response.resume().statusCode).toBe(401);
});
