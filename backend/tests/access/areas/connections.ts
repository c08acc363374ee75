import { startLoopbackServer } from "../../../../dev/standIns/loopbackServer";

const feedBody = { provider: "ics_feed", url: "", displayName: "Soccer" };
let feedServer;

beforeAll(async () => {
  feedServer = await startLoopbackServer((_request, response) =>
    response.end("BEGIN:VCALENDAR\nEND:VCALENDAR"),
  );
  feedBody.url = feedServer.url;
});
afterAll(() => feedServer.stop());

export const serverOptions = { settings: { FETCH_ALLOW_HOSTS: "127.0.0.1" } };

export const access = {
  "GET /connections": "adult",
  "POST /connections": "adult",
  "PATCH /connections/:id": "adult",
  "DELETE /connections/:id": "adult",
  "POST /connections/:id/resync": "adult",
  "POST /connections/:id/reconnect": "adult",
  "GET /connections/providers": "adult",
  "POST /connections/authorizations": "adult",
};

export const bodies = { "POST /connections": feedBody, "POST /connections/:id/reconnect": feedBody };

export const records = {
  connections: async (parent) => (await parent.post("/connections", feedBody)).id,
};
