import { createLogger } from "../../src/adapters/logger";

function logError(error) {
  let line;
  createLogger("info", { write: (text) => (line = text) }).error({ err: error }, "Failed");
  return line;
}

test.each([
  ["message", new Error('invalid line "SUMMARY:Therapy"')],
  ["message line that looks like a stack frame", new Error("invalid text:\n    at Therapy")],
  ["other properties", Object.assign(new Error("refused"), { response: "550 Therapy" })],
  ["cause's message", new Error("failed", { cause: new Error("Therapy") })],
  ["text, if it is a string", "Therapy"],
])("the log omits an error's %s", (_description, error) => {
  expect(logError(error)).not.toContain("Therapy");
});

test("the log names an error's type, origin and cause", () => {
  const cause = Object.assign(new Error("refused"), { code: "ECONNREFUSED", syscall: "connect" });
  expect(JSON.parse(logError(new TypeError("fetch failed", { cause }))).err).toMatchObject({
    name: "TypeError",
    frames: expect.arrayContaining([expect.stringContaining("logger.test.ts")]),
    cause: { code: "ECONNREFUSED", syscall: "connect" },
  });
});
