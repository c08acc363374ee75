import fc from "fast-check";
import { MAIL_CLIENTS } from "../../../dev/standIns/inbox/forwards";
import { anyRawEmail, cleanLetter, composeRawForward } from "./support/mailArbitraries";
import { readDrafts } from "./support/readDrafts";
import { pickOne, RETYPINGS, spelledStart, toComparable } from "./support/textArbitraries";

/** Asserts that the forward which `composeVariant` makes of a letter gives the drafts of its plain Gmail forward. */
function assertSameDrafts(composeVariant) {
  return fc.assert(
    fc.asyncProperty(cleanLetter, pickOne(...MAIL_CLIENTS), async (text, client) => {
      const expected = await readDrafts(composeRawForward({ text }));
      expect(expected).not.toEqual([]);
      expect(toComparable(await readDrafts(composeVariant(text, client)))).toBe(toComparable(expected));
    }),
    { seed: 9, numRuns: 12 },
  );
}

test("no email makes the reader throw", async () => {
  await fc.assert(
    fc.asyncProperty(anyRawEmail, async (source) => {
      await expect(readDrafts(Buffer.from(source))).resolves.toBeInstanceOf(Array);
    }),
    { seed: 9, numRuns: 120 },
  );
});

test.each(Object.entries(RETYPINGS))("a letter with %s gives the same drafts", (_name, retype) =>
  assertSameDrafts((text, client) => composeRawForward({ text: retype(text) }, client)),
);

test("a letter in HTML gives the same drafts", () =>
  assertSameDrafts((text, client) => {
    const html = `<p>${text.replaceAll("\n\n", "</p><p>").replaceAll("\n", "<br>")}</p>`;
    return composeRawForward({ html }, client);
  }));

test("a letter in Outlook's HTML gives the same drafts", () =>
  assertSameDrafts((text) => {
    const html = text.replace(/^.*$/gm, (line) => `<p class=MsoNormal>${line || "&nbsp;"}</p>`);
    return composeRawForward({ html }, "outlook");
  }));

test("a letter that is wrapped at 72 columns gives the same drafts", () =>
  assertSameDrafts((text, client) =>
    composeRawForward({ text: text.replace(/^(?=.{73})(.{1,72}) /gm, "$1\n") }, client),
  ));

test("every spelling of a date gives the same event", async () => {
  await fc.assert(
    fc.asyncProperty(spelledStart, async ({ start, text }) => {
      const raw = composeRawForward({ text: `The spring concert is on ${text}.` });
      expect(await readDrafts(raw)).toMatchObject([{ title: "Spring concert", start }]);
    }),
    { seed: 9, numRuns: 60 },
  );
});
