import { setUpServer } from "../support/setUpServer";

describe.each([
  ["0", 429],
  ["1", 401],
])("with TRUST_PROXY_HOPS=%s", (hopCount, expectedStatus) => {
  const server = setUpServer({ settings: { TRUST_PROXY_HOPS: hopCount } });

  const guessCode = (forwardedFor) =>
    server.anonymous.send(
      "POST",
      "/auth/code/verify",
      { email: "dana@example.com", code: "1" },
      { "x-forwarded-for": forwardedFor },
    );

  test(`a second forwarded address gets ${expectedStatus} after the first reaches its limit`, async () => {
    for (let attempt = 0; attempt < 30; attempt++) await guessCode("127.0.0.2");
    expect((await guessCode("127.0.0.3")).status).toBe(expectedStatus);
  });
});
