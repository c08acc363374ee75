import { once } from "node:events";
import { request } from "node:http";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer();

const BODY = JSON.stringify({ role: "adult" });

test.each([{ "Transfer-Encoding": "chunked" }, { "Content-Length": BODY.length }])(
  "a member who is removed while a body with %j arrives gets 401",
  async (framingHeader) => {
    const parent = await server.createFamily();
    const adult = await server.joinFamily(parent, "adult", "Alex");
    const inviteRequest = request(`${server.url}/families/invite`, {
      method: "POST",
      agent: false,
      headers: {
        Authorization: `Bearer ${adult.token}`,
        "Content-Type": "application/json",
        ...framingHeader,
        Expect: "100-continue",
      },
    });
    await once(inviteRequest, "continue");

    await parent.delete(`/members/${adult.member.id}`);
    const [response] = await once(inviteRequest.end(BODY), "response");
    expect(response.resume().statusCode).toBe(401);
  },
);
