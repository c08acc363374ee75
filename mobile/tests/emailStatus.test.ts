import { describeEmailStatus } from "../src/screens/inbox/emailStatus";

const PARSED_EMAIL = { status: "parsed", reason: null, draftIds: ["draft"] };

test.each([
  [[{ status: "pending" }], "1 draft to review"],
  [[{ status: "confirmed" }], "Done"],
  [[], "Drafts expired"],
])("a parsed email whose remaining drafts are %j reads %s", (drafts, expectedLabel) => {
  expect(describeEmailStatus(PARSED_EMAIL, drafts).label).toBe(expectedLabel);
});
