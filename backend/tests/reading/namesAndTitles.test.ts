import { findMemberIds } from "../../src/reading/names";
import { cleanTitle } from "../../src/reading/text";
import { READING_CONTEXT } from "./support/readingContext";

test.each([
  ["ZOE and sam’s recital", ["zoe", "sam"]],
  ["will has squash", ["will"]],
  ["checkup for sam and may", ["sam", "may"]],
  ["will you add the recital for may 5", []],
  ["Parents may bring the same samples", []],
])("finds the members in %s", (text, expected) => {
  expect(findMemberIds(text, READING_CONTEXT.members)).toEqual(expected);
});

test.each([
  ["PTA NIGHT AT THE MUSEUM!", "PTA Night at the Museum"],
  [" - book fair is on ", "Book fair"],
  ["at , on", ""],
])("cleans the title %s", (text, expected) => {
  expect(cleanTitle(text)).toBe(expected);
});
