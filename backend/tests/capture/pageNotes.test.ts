import { readPage } from "../../src/reading/page";
import { READING_CONTEXT } from "../reading/support/readingContext";
import { layOutPage, readRows } from "./support/layOutPage";

test("a label becomes a note with its codes exactly as they were recognized", () => {
  expect(readRows(["Network:     Attic-5G", "Password:    b0atHOUSe7"])).toMatchObject([
    { kind: "memory", payload: { text: "Network: Attic-5G\nPassword: b0atHOUSe7" } },
  ]);
});

test("a card whose dates ask for nothing is a note", () => {
  expect(readRows(["Zoo membership 88213", "Member since 01/14/2025"])).toMatchObject([{ kind: "memory" }]);
});

test("doubtful text is flagged", () => {
  const [note] = readPage(layOutPage(["Gate code 7741"], 0.85), "memory", READING_CONTEXT);
  expect(note.warnings).toMatchObject([{ field: "text" }]);
});

test("illegible text gives no proposal", () => {
  expect(readPage(layOutPage(["Gate code 7741"], 0.7), "memory", READING_CONTEXT)).toEqual([]);
});

test("a page that is too long for one note is flagged", () => {
  const rows = Array(100).fill("Hold the reset button until the light turns green");
  expect(readRows(rows, "memory")[0].warnings).toEqual([
    { field: "text", message: expect.stringContaining("too long") },
  ]);
});
