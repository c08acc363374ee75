import { fillField, openApp, openTab, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

async function openMemory(page) {
  await openTab(page, "More");
  await pressButton(page, /^Memory/);
}

test("a note's tags are tidied however they are typed", async ({ page, server, parent }) => {
  await openApp(page, server, parent);
  await openMemory(page);
  await expectAccessibleScreen(page, "memory-empty");
  await pressButton(page, "Add note");
  await fillField(page, "Note", "Locker code 4417");
  await fillField(page, "Tags", " School,, #Sam; school ");
  await expectAccessibleScreen(page, "note-form");
  await pressButton(page, "Save");
  await expect
    .poll(() => parent.list("/notes"))
    .toMatchObject([{ text: "Locker code 4417", tags: ["school", "sam"] }]);
});

test("the search box narrows notes by tag", async ({ page, server, parent }) => {
  await parent.post("/notes", { text: "Locker code 4417", tags: ["school"] });
  await parent.post("/notes", {
    text: "The shut-off valve is behind the dryer",
    tags: ["house", "plumbing"],
  });
  await openApp(page, server, parent);
  await openMemory(page);
  await expectAccessibleScreen(page, "memory");
  await fillField(page, "Search notes", "SCHOOL");
  await expect(page.getByRole("button", { name: /Locker|valve/ })).toHaveText([/Locker code 4417/]);
});

test("one search finds every kind of record while offline", async ({ page, context, server, parent }) => {
  await parent.post("/events", { title: "Pizza night", start: "2027-02-06T00:00:00Z", rrule: "FREQ=WEEKLY" });
  await parent.post("/tasks", { title: "Clean the pizza stone" });
  await parent.post("/notes", { text: "Pizza place: 555-0100" });
  await parent.post("/recipes", { title: "Pizza dough", ingredients: ["500 g flour"] });
  await openApp(page, server, parent);
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);

  await pressButton(page, "Search");
  await fillField(page, "Search", "pizza");
  await expect(page.getByRole("button", { name: /pizza/i })).toHaveText([
    /Pizza night.*Fri, Mar 12/,
    /stone/,
    /555-0100/,
    /dough/,
  ]);
  await expectAccessibleScreen(page, "search");
});
