import fc from "fast-check";
import { MAIL_CLIENTS } from "../../../dev/standIns/inbox/forwards";
import { composeRawForward } from "./support/mailArbitraries";
import { readDrafts } from "./support/readDrafts";
import { pickOne, RETYPINGS, template, toComparable } from "./support/textArbitraries";

const eventName = pickOne("Chess club", "Kit swap", "Roller disco", "Lantern walk");
const venue = pickOne("Skateworld", "Marta's", "Casa Bonita", "Oak Hall", "Bayside Imaging");
const street = pickOne("12 Harbor Rd", "410 Mill Dr", "7 Birch St");
const day = pickOne("April 9", "Sat 4/10", "Saturday, May 1");
const time = pickOne("6 pm", "10:30am", "2-4pm");
const child = pickOne("Sam", "Zoë");

/** Layouts in which a capital is the usual sign of a name. */
const LAYOUTS = {
  "a sentence with a venue": template`${eventName} is on ${day}, ${time} at ${venue}. Can ${child} come?`,
  "a sentence with an address": template`${eventName} is on ${day} at ${venue}, ${street}. Snacks are provided.`,
  "a sentence with a town": template`We have a tournament in ${pickOne("Peoria", "Glenview")} on ${day}.`,
  "a list": template`${day} - ${eventName}, ${time} at ${venue}\nMay 20 - ${child}'s recital`,
  "a card": template`${eventName}\n${day}\n${time}\n${street}`,
  "an aligned table": template`Date    Time    Opponent  Field\n${day}  ${time}  Owls  ${venue}`,
};

describe.each(["upper case", "lower case"])("in %s", (letterCase) => {
  test.each(Object.entries(LAYOUTS))("a forward of %s gives the same drafts", (_name, layout) =>
    fc.assert(
      fc.asyncProperty(layout, eventName, pickOne(...MAIL_CLIENTS), async (text, subject, client) => {
        const raw = composeRawForward({ subject, text }, client);
        const expected = await readDrafts(raw);
        const actual = await readDrafts(Buffer.from(RETYPINGS[letterCase](raw.toString())));
        expect(expected).not.toEqual([]);
        expect(toComparable(actual)).toBe(toComparable(expected));
      }),
      { seed: 9, numRuns: 15 },
    ),
  );
});
