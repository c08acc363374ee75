import { proposeDrafts } from "../backend/src/services/drafts/proposeDrafts";
import { createCaller } from "../backend/src/services/scopes";
import { fillField, openApp, pressButton } from "./support/app";
import { expect, expectAccessibleScreen, test } from "./support/fixtures";

const DENTIST = {
  kind: "event",
  payload: { title: "Dentist", start: "2027-03-12T21:00:00Z" },
  rawText: "dentist Friday at 3",
};
const UNREADABLE = { kind: "event", payload: {}, rawText: "piano thing at some point" };

async function openDrafts({ page, server, parent }, proposals) {
  proposeDrafts(createCaller(server.context, parent.member), { origin: "voice", batchId: null }, proposals);
  await openApp(page, server, parent);
  await pressButton(page, /things? needs? you/);
}

test("an edited draft is saved with the edit and its origin", async ({ page, server, parent }) => {
  await openDrafts({ page, server, parent }, [DENTIST, UNREADABLE]);
  await expectAccessibleScreen(page, "needs-you");
  await pressButton(page.getByRole("group", { name: "Draft: Dentist" }), "Edit");
  await fillField(page, "Title", "Orthodontist");
  await expectAccessibleScreen(page, "draft-editor");
  await pressButton(page, "Confirm");
  await expect.poll(() => parent.list("/events")).toMatchObject([{ title: "Orthodontist", source: "voice" }]);
});

test("an unreadable draft shows its raw text, and can be saved as a task", async ({
  page,
  server,
  parent,
}) => {
  await openDrafts({ page, server, parent }, [UNREADABLE]);
  await expect(page.getByRole("group", { name: "Draft: Couldn't read this" })).toContainText(
    UNREADABLE.rawText,
  );
  await pressButton(page, "Edit");
  await page.getByRole("radio", { name: "Task" }).click();
  await pressButton(page, "Confirm");
  await expect.poll(() => parent.list("/tasks")).toMatchObject([{ title: UNREADABLE.rawText }]);
});

test("discarding a draft can be undone", async ({ page, server, parent }) => {
  await openDrafts({ page, server, parent }, [DENTIST]);
  await pressButton(page, "Discard");
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await page.getByText("Undo").click();
  await expect(page.getByRole("group", { name: "Draft: Dentist" })).toBeVisible();
});

test("confirming is disabled offline", async ({ page, context, server, parent }) => {
  await openDrafts({ page, server, parent }, [DENTIST]);
  await context.setOffline(true);
  await expect(page.getByRole("button", { name: "Confirm" })).toBeDisabled();
  await expect(page.getByText("Needs connection")).toBeVisible();
});

test("a title typed into a draft stays when it is saved as another kind", async ({
  page,
  server,
  parent,
}) => {
  await openDrafts({ page, server, parent }, [DENTIST]);
  await pressButton(page, "Edit");
  await fillField(page, "Title", "Call the orthodontist");
  await page.getByRole("radio", { name: "Task" }).click();
  await pressButton(page, "Confirm");
  await expect.poll(() => parent.list("/tasks")).toMatchObject([{ title: "Call the orthodontist" }]);
});

test("a field that the other kind lacks is still there after switching back", async ({
  page,
  server,
  parent,
}) => {
  await openDrafts({ page, server, parent }, [DENTIST]);
  await pressButton(page, "Edit");
  await fillField(page, "Location", "Main Street");
  await page.getByRole("radio", { name: "Task" }).click();
  await page.getByRole("radio", { name: "Event" }).click();
  await expect(page.getByRole("textbox", { name: "Location" })).toHaveValue("Main Street");
});

test("an open editor says so when another device confirms its draft", async ({ page, server, parent }) => {
  await openDrafts({ page, server, parent }, [DENTIST]);
  await pressButton(page, "Edit");
  const [draft] = await parent.list("/drafts");
  await parent.post(`/drafts/${draft.id}/confirm`);
  await expect(page.getByRole("button", { name: /already confirmed/ })).toBeDisabled();
});
