import { DateTime } from "luxon";
import { readEmail } from "../../src/reading/mail/readEmail";
import { unpackEmail } from "../../src/reading/mail/unpackEmail";
import { READING_CONTEXT } from "./support/readingContext";

const composeMessage = (body, type = "text/plain", subject = "Fwd: News") =>
  `From: Dana <dana@example.com>\nSubject: ${subject}\nContent-Type: ${type}\n\n${body}`;

const composeMultipart = (...parts) =>
  composeMessage(
    `${parts.map((part) => `--part\n${part}\n`).join("")}--part--`,
    "multipart/mixed; boundary=part",
  );

async function readFindings(message, encoding = "utf8") {
  const content = { ...(await unpackEmail(Buffer.from(message, encoding))), pages: [] };
  return readEmail({ content, context: READING_CONTEXT });
}

/** Formats each finding as "title @ local start". */
async function summarizeEmail(message, encoding) {
  return (await readFindings(message, encoding)).map(({ payload }) => {
    const date = payload.start ?? payload.dueAt ?? payload.remindAt;
    return `${payload.title} @ ${DateTime.fromISO(date, { zone: READING_CONTEXT.timeZone }).toFormat("MM-dd HH:mm")}`;
  });
}

describe("a relative date counts from when the original was sent", () => {
  const [FROM, SUBJECT] = ["From: Ines Roy <ines@example.org>", "Subject: News"];
  const BODY = "The puppet show is tomorrow at 2 pm.";
  const GMAIL_FORWARD = `---------- Forwarded message ---------\n${FROM}\nDate: Thu, Mar 4, 2027 at 9:15 PM\n${SUBJECT}\n\n${BODY}`;

  test.each([
    ["Gmail", GMAIL_FORWARD],
    [
      "Apple Mail",
      `> Begin forwarded message:\n>\n> ${FROM}\n> ${SUBJECT}\n> Date: March 4, 2027 at 9:15:02 PM CST\n>\n> ${BODY}`,
    ],
    ["Outlook", `________________\n${FROM}\nSent: Thursday, March 4, 2027 9:15 PM\n${SUBJECT}\n\n${BODY}`],
    [
      "Yahoo",
      `----- Forwarded Message ----- ${FROM}Sent: Thursday, March 4, 2027, 09:15:02 PM CST${SUBJECT}\n ${BODY}`,
    ],
    [
      "Thunderbird",
      `-------- Forwarded Message --------\n${SUBJECT}\nDate: \tThu, 4 Mar 2027 21:15:02 -0600\n${FROM}\n\n${BODY}`,
    ],
    [
      "a double forward",
      `From: Will <will@example.com>\nDate: March 9, 2027\nSubject: Fwd: News\n\nLook!\n\n${GMAIL_FORWARD}`,
    ],
  ])("%s", async (_name, body) => {
    expect(await summarizeEmail(composeMessage(body))).toEqual(["Puppet show @ 03-05 14:00"]);
  });

  test("an attached forward", async () => {
    const attached = `Content-Type: message/rfc822\n\n${FROM}\nDate: Thu, 4 Mar 2027 21:15:02 -0600\n${SUBJECT}\n\n${BODY}`;
    expect(await summarizeEmail(composeMultipart(attached))).toEqual(["Puppet show @ 03-05 14:00"]);
  });
});

describe("the forwarder's note", () => {
  const composeForward = (note) =>
    composeMessage(
      `${note}\n\nFrom: Club <club@example.org>\nSubject: News\n\nThe judo tournament is on April 10.`,
    );

  test("names who the events are for", async () => {
    const [{ payload }] = await readFindings(composeForward("this is for zoe\n\nDana"));
    expect(payload.memberIds).toEqual(["zoe"]);
  });

  test("can ask for a reminder relative to the event", async () => {
    const summaries = await summarizeEmail(composeForward("Remind me to wash the kit 2 days before"));
    expect(summaries).toContain("Wash the kit @ 04-08 00:00");
  });
});

describe("replies", () => {
  const QUOTE = "On Mar 8, 2027, Dana wrote:\n> Shall we do the picnic on March 20 at noon?";

  test("a date in the reply replaces the one that it quotes", async () => {
    const message = composeMessage(
      `Let's have the picnic on March 27 at noon.\n\n${QUOTE}`,
      "text/plain",
      "Re: Hi",
    );
    expect(await summarizeEmail(message)).toEqual(["Picnic @ 03-27 12:00"]);
  });

  test("a reply with only a new time keeps the day and title that it quotes", async () => {
    const message = composeMessage(`Make it 1 pm instead.\n\n${QUOTE}`, "text/plain", "Re: Hi");
    expect(await summarizeEmail(message)).toEqual(["Picnic @ 03-20 13:00"]);
  });

  test("a reply with no date accepts the one that it quotes", async () => {
    expect(await summarizeEmail(composeMessage(`Lovely!\n\n${QUOTE}`, "text/plain", "Re: Hi"))).toEqual([
      "Picnic @ 03-20 12:00",
    ]);
  });
});

describe("HTML", () => {
  test("a data table inside a layout table gives an event for each row", async () => {
    const rows = ["<th>Date<th>Time<th>Event", "<td>May 1<td>9 am<td>Heats", "<td>May 2<td>3 pm<td>Finals"];
    const html = `<table><tr><td>Menu<td><table>${rows.map((row) => `<tr>${row}</tr>`).join("")}</table></table>`;
    expect(await summarizeEmail(composeMessage(html, "text/html"))).toEqual([
      "Heats @ 05-01 09:00",
      "Finals @ 05-02 15:00",
    ]);
  });

  test("a section's heading names the event under it", async () => {
    const html =
      "<h2>Plant Sale</h2><p>Pickup is on May 6 at 3 pm.</p><h2>Music</h2><p>The concert is on May 7.</p>";
    expect(await summarizeEmail(composeMessage(html, "text/html"))).toEqual([
      "Plant Sale: Pickup @ 05-06 15:00",
      "Concert @ 05-07 00:00",
    ]);
  });

  test("hidden and struck-through text is not read", async () => {
    const html = '<div style="display: none">Gala on May 1</div><p>Quiz night is on <s>May 6</s> May 7.</p>';
    expect(await summarizeEmail(composeMessage(html, "text/html"))).toEqual(["Quiz night @ 05-07 00:00"]);
  });

  test("a schema.org reservation gives its event", async () => {
    const reservation = {
      "@type": "EventReservation",
      reservationFor: { name: "Circus", startDate: "2027-04-03T19:00:00-04:00" },
    };
    const html = `<script type="application/ld+json">${JSON.stringify(reservation)}</script><p>Thank you.</p>`;
    expect(await summarizeEmail(composeMessage(html, "text/html"))).toEqual(["Circus @ 04-03 18:00"]);
  });
});

describe("calendar invitations", () => {
  const composeInvitation = (method, extraLine = "") =>
    composeMultipart(
      "\nYour check-up is on April 6 at 3 pm.",
      `Content-Type: application/octet-stream\n\nBEGIN:VCALENDAR\nMETHOD:${method}\nBEGIN:VEVENT\nUID:1\nSUMMARY:Hearing test\nDTSTART:20270406T150000Z\n${extraLine}\nEND:VEVENT\nEND:VCALENDAR`,
    );

  test("an invitation replaces what the text says about its day", async () => {
    expect(await summarizeEmail(composeInvitation("REQUEST"))).toEqual(["Hearing test @ 04-06 10:00"]);
  });

  test("a repeating invitation is one event", async () => {
    expect(await readFindings(composeInvitation("REQUEST", "RRULE:FREQ=WEEKLY"))).toMatchObject([
      { payload: { rrule: "FREQ=WEEKLY" } },
    ]);
  });

  test("a repeat as Google Calendar writes it ends on the family's own day", async () => {
    const rrule = "RRULE:FREQ=WEEKLY;WKST=SU;UNTIL=20270525T045959Z;BYDAY=TU";
    expect(await readFindings(composeInvitation("REQUEST", rrule))).toMatchObject([
      { payload: { rrule: "FREQ=WEEKLY;UNTIL=20270524;BYDAY=TU" } },
    ]);
  });

  test("an invitation is for the child that its email names", async () => {
    const message = composeInvitation("REQUEST").replace("Your check-up", "Sam's check-up");
    expect(await readFindings(message)).toMatchObject([{ payload: { memberIds: ["sam"] } }]);
  });

  test.each([
    ["is truncated", "END:VCALENDAR"],
    ["has no date", "DTSTART:20270406T150000Z"],
  ])("an invitation that %s gives a notice", async (_description, removedLine) => {
    const { notices } = await unpackEmail(Buffer.from(composeInvitation("REQUEST").replace(removedLine, "")));
    expect(notices).toEqual(["An attachment is a damaged invitation, so it wasn't read."]);
  });

  test("a cancelled invitation is a cancellation", async () => {
    expect(await readFindings(composeInvitation("CANCEL"))).toMatchObject([{ update: { action: "cancel" } }]);
  });
});

test("a HEIC picture gives a notice that names the formats that are read", async () => {
  const message = composeMultipart("Content-Type: image/heic\n\n\0\0\0\x18ftypheic");
  expect((await unpackEmail(Buffer.from(message))).notices).toEqual([expect.stringContaining("JPEG, PNG")]);
});

test("a note keeps the event that precedes its instruction", async () => {
  const note = "Recital is May 3 at 4 pm. Remind me to buy flowers on May 2 at 9 am.";
  const message = composeMessage(`${note}\n\nFrom: Ines <ines@example.org>\nSubject: News\n\nHello.`);
  expect(await summarizeEmail(message)).toEqual(["Buy flowers @ 05-02 09:00", "Recital @ 05-03 16:00"]);
});

test("the instructions after the tenth are kept as unread text", async () => {
  const body = `${"Remind me to buy milk\n\n".repeat(10)}Remind me to call the vet`;
  expect((await readFindings(composeMessage(body, "text/plain", "List"))).at(-1)).toMatchObject({
    payload: { title: "" },
    rawText: "Remind me to call the vet",
  });
});

test("an email with only a subject is read", async () => {
  expect(await summarizeEmail(composeMessage("", "text/plain", "Vet May 3 at 4"))).toEqual([
    "Vet @ 05-03 16:00",
  ]);
});

test("the days of a list take the month above them", async () => {
  expect(await summarizeEmail(composeMessage("April\n6 - Book swap\n\nMay\n4 - Sports day"))).toEqual([
    "Book swap @ 04-06 00:00",
    "Sports day @ 05-04 00:00",
  ]);
});

test("windows-1252 punctuation is decoded", async () => {
  const message = composeMessage("Ida\x92s recital is on May 3.", "text/plain; charset=windows-1252");
  expect(await summarizeEmail(message, "latin1")).toEqual(["Ida's recital @ 05-03 00:00"]);
});

test("a date that is wrapped over two lines is read whole", async () => {
  const body = "We are very pleased to be able to tell you that the art show is on April\n22 at 5 pm.";
  expect(await summarizeEmail(composeMessage(body))).toEqual(["Art show @ 04-22 17:00"]);
});

test("an email with over 1,500 lines gives a notice", async () => {
  const { notices } = await unpackEmail(Buffer.from(composeMessage("Hello\n".repeat(1501))));
  expect(notices).toEqual(["This email is very long, so only its first part was read."]);
});
