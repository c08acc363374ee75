import fc from "fast-check";
import { DateTime } from "luxon";
import { composeForward, MAIL_CLIENTS } from "../../../../dev/standIns/inbox/forwards";
import { mutateText } from "../../support/mutatedText";
import { IMPOSSIBLE_DATES, pickOne, template } from "./textArbitraries";

const SENT_AT = DateTime.fromISO("2027-03-09T14:30", { zone: "America/Chicago" });

const eventName = pickOne("spring concert", "chess tournament", "family picnic", "swim gala");
const validDay = pickOne("Friday", "April 9", "Saturday, May 1", "4/20", "the 24th");
const validTime = pickOne("at 6 pm", "from 2 to 4 pm", "at 10:30");

function createParagraph(day, time) {
  return fc.oneof(
    template`Our ${eventName} will be held on ${day} ${time} in the gym.`,
    template`We're looking forward to Zoë's ${eventName} on ${day}. It starts ${time}.`,
    template`The ${eventName} has moved from March 16 to ${day}.`,
    template`The ${eventName} on ${day} is canceled.`,
    template`Please ${pickOne("return the consent form", "pay the $12 fee", "RSVP")} by ${day}.`,
    template`Don't forget that health forms are due ${day}.`,
    template`What: ${eventName}\nWhen: ${day} ${time}\nWhere: Oak Hall`,
    template`- ${day}: ${eventName}\n- May 20: Sam's recital`,
    template`Drama club meets on Mondays ${time}. The first session is ${day}.`,
  );
}

/** The text of a letter that the reader understands. */
export const cleanLetter = fc
  .array(createParagraph(validDay, validTime), { minLength: 1, maxLength: 3 })
  .map((paragraphs) => ["Dear families,", ...paragraphs].join("\n\n"));

/** Returns the bytes of a forward of `body`, which holds `text` or `html`. */
export function composeRawForward(body, client = "gmail", note = "") {
  const original = { from: "Oak School <office@example.org>", subject: "News", ...body };
  const { subject, text, html } = composeForward(original, SENT_AT, note, client);
  const contentType = `text/${html ? "html" : "plain"}; charset=utf-8`;
  return Buffer.from(`Subject: ${subject}\nContent-Type: ${contentType}\n\n${html ?? text}`);
}

const anyDay = fc.oneof(validDay, pickOne(...IMPOSSIBLE_DATES));
const anyTime = fc.oneof(validTime, pickOne(...IMPOSSIBLE_DATES));
const isoDate = pickOne(
  "2027-04-03T19:00:00-04:00",
  "2027-04-03",
  "2027-02-30",
  "9999-12-31",
  "+275760-09-13",
  "2027",
  "2027-W14-6",
  "10:00:00.0",
);
const icsDate = pickOne("20270406T150000Z", "20270406", "20270230T250000", "00000000", "99991231T235959Z");
const LAYOUT_TOKENS = [
  "\n",
  "\n\n",
  "\n> ",
  " | ",
  "(",
  "\nWhen:\n",
  "\nApril\n5 - ",
  "<td>",
  "</table>",
  "\nOn May 1, 2027, A wrote:\n",
];

const anyText = fc
  .array(createParagraph(anyDay, anyTime), { minLength: 1, maxLength: 3 })
  .map((paragraphs) => paragraphs.join("\n\n"));
const anyHtml = template`<h1>${eventName}</h1><p>${anyText}</p>
  <table><tr><th>Date<th>Time<th>Opponent<tr><td>${anyDay}<td>${anyTime}<td>Owls</table>
  <script type="application/ld+json">{"@type":"Event","name":"Circus","startDate":"${isoDate}","endDate":"${isoDate}"}</script>`;
const anyForward = fc
  .tuple(
    fc.oneof(
      fc.record({ text: mutateText(anyText, LAYOUT_TOKENS) }),
      fc.record({ html: mutateText(anyHtml, LAYOUT_TOKENS) }),
    ),
    pickOne(...MAIL_CLIENTS),
    pickOne("", "This is for Sam", "Remind me to buy a card two weeks before"),
  )
  .map((parts) => composeRawForward(...parts).toString());
const anyInvitation = template`Content-Type: text/calendar\n\nBEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:1\nSUMMARY:Checkup
DTSTART:${icsDate}\nDTEND:${icsDate}\nRRULE:${pickOne("FREQ=WEEKLY", "FREQ=SECONDLY", "COUNT=0")}\nEND:VEVENT\nEND:VCALENDAR`;
const anyMultipart = template`Subject: Fwd: News\nDate: ${pickOne("Tue, 9 Mar 2027 14:30:00 -0600", "1 Jan 0001 00:00", "never")}
Content-Type: multipart/mixed; boundary=part\n\n--part\n${anyInvitation}\n--part\nContent-Type: message/rfc822\n\n${anyForward}\n--part--`;

/** The source of an email, with impossible dates, odd characters, repetition and damaged MIME. */
export const anyRawEmail = fc.oneof(
  anyForward,
  mutateText(anyMultipart, ["\n--part\n", "\n\n", "=?utf-8?B?"]),
);
