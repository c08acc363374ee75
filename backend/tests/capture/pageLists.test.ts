import { readPayloads, readRows } from "./support/layOutPage";

const readTitles = (rows) => readPayloads(rows, "tasks").map(({ title }) => title);
const readAssignments = (rows) =>
  readPayloads(rows, "tasks").map(({ title, assigneeId }) => [title, assigneeId]);

test.each([
  ["dashes", ["To do", "- oil the hinge", "- sort the mail"]],
  ["checkboxes read as letters", ["O oil the hinge", "0 sort the mail"]],
  ["numbers", ["Before Sunday lunch:", "1. oil the hinge", "2) sort the mail"]],
])("a list with %s gives its items without markers or title", (_description, rows) => {
  expect(readTitles(rows)).toEqual(["Oil the hinge", "Sort the mail"]);
});

test("a wrapped item is one task", () => {
  expect(readTitles(["take the old paint to the", "  recycling depot", "wash the car"])).toEqual([
    "Take the old paint to the recycling depot",
    "Wash the car",
  ]);
});

test.each([
  ["before each item", ["Sam: sweep the porch", "Zoe - fold towels"]],
  ["after each item", ["sweep the porch (Sam)", "fold towels (Zoe)"]],
  ["over each section", ["Sam's jobs", "sweep the porch", "Zoe's jobs", "fold towels"]],
  ["over each column", ["SAM                  ZOE", "sweep the porch      fold towels"]],
  [
    "in a column of their own",
    ["Chore                Who", "sweep the porch      Sam", "fold towels          Zoe"],
  ],
])("names %s assign the tasks", (_description, rows) => {
  expect(readAssignments(rows)).toEqual([
    ["Sweep the porch", "sam"],
    ["Fold towels", "zoe"],
  ]);
});

test("a name inside an item assigns nothing", () => {
  expect(readAssignments(["measure Sam for skates"])).toEqual([["Measure Sam for skates", undefined]]);
});

test("an item's deadline becomes its due day", () => {
  expect(readPayloads(["renew passports by April 2"], "tasks")).toMatchObject([
    { title: "Renew passports", dueAt: "2027-04-02" },
  ]);
});

test("a list of groceries gives shopping items with amounts", () => {
  expect(readRows(["2 Ib apples", "yogurt, rice"])).toMatchObject([
    { kind: "shopping", payload: { name: "apples", qty: 2, unit: "pound" } },
    { kind: "shopping", payload: { name: "yogurt" } },
    { kind: "shopping", payload: { name: "rice" } },
  ]);
});

test("a screenshot's status bar, buttons and timestamp are no items", () => {
  const rows = [
    "8:12                  LTE",
    "< Notes               Done",
    "March 9, 2027 at 8:11 PM",
    "oil the hinge",
  ];
  expect(readPayloads(rows, "tasks")).toMatchObject([{ title: "Oil the hinge", dueAt: null }]);
});
