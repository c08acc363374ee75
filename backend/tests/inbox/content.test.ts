import { deflateSync } from "node:zlib";
import sharp from "sharp";
import { startTestServer } from "../support/testServer";
import {
  composeTestForward,
  createInboxOptions,
  PARTY_INVITATION,
  sendAndWait,
  waitForSettledInbox,
} from "./support";

// One server for the whole file, so that each worker starts only once.
let server;
let parent;
beforeAll(async () => {
  server = await startTestServer(await createInboxOptions());
});
afterAll(() => server.stop());
beforeEach(async () => {
  parent = await server.createFamily();
});

const FLYER_LINES = ["Harvest Festival", "Saturday, April 10", "2:00 pm - 4:00 pm"];
const FLYER_DRAFT = { payload: { title: "Harvest Festival", start: "2027-04-10T19:00:00.000Z" } };
const PARTY_DRAFT = { payload: { title: "Arjun's bowling party" } };

function buildPdf(pageCommands, imageDictionary = "", imageBytes = "") {
  const formatStream = (dictionary, data) =>
    `<< ${dictionary} /Length ${data.length} >>\nstream\n${data}\nendstream`;
  const resources =
    "<< /Font << /F << /Subtype /Type1 /BaseFont /Helvetica >> >> /XObject << /Scan 5 0 R >> >>";
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 900 600] /Contents 4 0 R /Resources ${resources} >>`,
    formatStream("", pageCommands),
    formatStream(imageDictionary, imageBytes),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join("");
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`, "latin1");
}

function drawFlyer() {
  const texts = FLYER_LINES.map(
    (line, index) =>
      `<text x="60" y="${160 + index * 130}" font-family="sans-serif" font-size="${index ? 50 : 84}">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600">${texts.join("")}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: "white" });
}

function packBits(greyPixels, width) {
  const bytesPerRow = Math.ceil(width / 8);
  const bytes = Buffer.alloc(bytesPerRow * (greyPixels.length / width));
  for (const [index, grey] of greyPixels.entries()) {
    const [row, column] = [Math.floor(index / width), index % width];
    if (grey > 127) bytes[row * bytesPerRow + Math.floor(column / 8)] |= 0x80 >> (column % 8);
  }
  return bytes;
}

function sendAttachment(content, text = "See attached.") {
  const attachments = [{ filename: "file", contentType: "application/octet-stream", content }];
  return sendAndWait(server, parent, {
    ...composeTestForward({ subject: "Flyer", text }),
    attachments,
  });
}

const forwardText = (text, sentAt) =>
  sendAndWait(server, parent, composeTestForward({ subject: "Update", text }, "", sentAt));

describe("attachments labelled application/octet-stream", () => {
  const flyerPdf = buildPdf(
    FLYER_LINES.map(
      (line, index) => `BT /F ${index ? 20 : 40} Tf 60 ${500 - index * 50} Td (${line}) Tj ET`,
    ).join("\n"),
  );

  test("a PDF with a text layer is read", async () => {
    expect((await sendAttachment(flyerPdf)).drafts).toMatchObject([FLYER_DRAFT]);
  });

  test("a message that mentions its flyer's day in other words gives no second draft", async () => {
    expect((await sendAttachment(flyerPdf, "Our fair is on April 10.")).drafts).toMatchObject([FLYER_DRAFT]);
  });

  test("a scanned PDF is read", async () => {
    const pixels = deflateSync(await drawFlyer().raw().toBuffer()).toString("latin1");
    const dictionary =
      "/Subtype /Image /Width 900 /Height 600 /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /FlateDecode";
    const pdf = buildPdf("900 0 0 600 0 0 cm /Scan Do", dictionary, pixels);
    expect((await sendAttachment(pdf)).drafts).toMatchObject([FLYER_DRAFT]);
  });

  test.each([
    ["a 1-bit image", "/ColorSpace /DeviceGray"],
    ["a stencil mask", "/ImageMask true"],
  ])("a black-and-white scan that is stored as %s is read", async (_description, colorEntry) => {
    const bits = deflateSync(packBits(await drawFlyer().greyscale().raw().toBuffer(), 900));
    const dictionary = `/Subtype /Image /Width 900 /Height 600 ${colorEntry} /BitsPerComponent 1 /Filter /FlateDecode`;
    const pdf = buildPdf("900 0 0 600 0 0 cm /Scan Do", dictionary, bits.toString("latin1"));
    expect((await sendAttachment(pdf)).drafts).toMatchObject([FLYER_DRAFT]);
  });

  test("an image is read", async () => {
    expect((await sendAttachment(await drawFlyer().jpeg().toBuffer())).drafts).toMatchObject([FLYER_DRAFT]);
  });
});

describe("parts that cannot be read", () => {
  const damagedPdf = { filename: "menu.pdf", content: "%PDF-1.7 and nothing else" };

  test("an attachment over 10 MB is ignored, with a notice", async () => {
    const attachments = [{ filename: "scan.pdf", content: Buffer.alloc(10 * 1024 ** 2 + 1) }];
    expect(await sendAndWait(server, parent, { attachments })).toMatchObject({
      notices: ["“scan.pdf” is over 10 MB, so it was ignored."],
      drafts: [PARTY_DRAFT],
    });
  });

  test("a PDF page with over 1,000 lines gives a notice", async () => {
    const commands = Array.from(
      { length: 1001 },
      (_, index) => `BT /F 4 Tf ${20 + 40 * (index % 20)} ${580 - 10 * Math.floor(index / 20)} Td (-) Tj ET`,
    );
    expect((await sendAttachment(buildPdf(commands.join("\n")))).notices).toEqual([
      "“file” has a very full page, which was read only in part.",
    ]);
  });

  test("a damaged PDF gives a notice, and the text is still read", async () => {
    expect(await sendAndWait(server, parent, { attachments: [damagedPdf] })).toMatchObject({
      notices: [expect.stringContaining("“menu.pdf” couldn't be opened")],
      drafts: [PARTY_DRAFT],
    });
  });

  test("Retry does not repeat the drafts of the first attempt", async () => {
    const { id, draftIds } = await sendAndWait(server, parent, { attachments: [damagedPdf] });
    expect(await parent.post(`/inbox/${id}/retry`)).toMatchObject({ status: "received" });
    expect(await waitForSettledInbox(parent)).toMatchObject([{ status: "parsed", draftIds }]);
  });

  test("a part nested 5,000 levels deep gives a notice, and the text after it is still read", async () => {
    const levels = Array.from(
      { length: 5000 },
      (_, level) => `Content-Type: multipart/mixed; boundary="b${level}."\n\n--b${level}.\n`,
    );
    const raw = `From: ${parent.email}\n${levels.join("")}\ndeep\n--b0.\n\n${PARTY_INVITATION.text}\n--b0.--\n`;
    expect(await sendAndWait(server, parent, { raw })).toMatchObject({
      notices: ["Part of this email is nested too deeply to read."],
      drafts: [PARTY_DRAFT],
    });
  });

  test("a multipart message with no parts fails as malformed", async () => {
    const raw = `From: ${parent.email}\nContent-Type: multipart/mixed; boundary=a\n\n--b\nText\n`;
    expect(await sendAndWait(server, parent, { raw })).toMatchObject({
      status: "failed",
      reason: "malformed",
    });
  });
});

describe("comparison with the calendar", () => {
  const listStarts = async () =>
    (await parent.get("/events/occurrences?from=2027-03-15&to=2027-03-31")).items.map(({ start }) => start);
  const createPractice = (fields) =>
    parent.post("/events", {
      title: "Swim practice",
      start: "2027-03-16T22:00:00Z",
      end: "2027-03-16T23:30:00Z",
      ...fields,
    });

  test("a moved event gives a change that keeps its length", async () => {
    const { id } = await createPractice();
    const { drafts } = await forwardText("Swim practice on March 16 has moved to March 18 at 4 pm.");
    expect(drafts).toMatchObject([
      {
        action: "change",
        targetId: id,
        payload: { start: "2027-03-18T21:00:00.000Z", end: "2027-03-18T22:30:00.000Z" },
      },
    ]);
  });

  test("a change that gives only a new day keeps the event's time", async () => {
    await createPractice();
    const { drafts } = await forwardText("Swim practice has been rescheduled for March 19.");
    await parent.post(`/drafts/${drafts[0].id}/confirm`);
    expect(await listStarts()).toEqual(["2027-03-19T22:00:00.000Z"]);
  });

  test("a cancellation removes only that occurrence of a series", async () => {
    await createPractice({ rrule: "FREQ=WEEKLY" });
    const { drafts } = await forwardText("There will be no swim practice on March 23.");
    await parent.post(`/drafts/${drafts[0].id}/confirm`);
    expect(await listStarts()).toEqual(["2027-03-16T22:00:00.000Z", "2027-03-30T22:00:00.000Z"]);
  });

  test("a cancellation of some other event gives no draft", async () => {
    await createPractice();
    expect((await forwardText("Choir practice on March 16 is cancelled.")).drafts).toEqual([]);
  });

  test("a date that passed before the forward is flagged, not moved to next year", async () => {
    const { drafts } = await forwardText("The chess tournament is on March 6.", "2027-02-20T15:00:00Z");
    expect(drafts).toMatchObject([
      { payload: { start: "2027-03-06" }, warnings: [{ message: "This date has already passed" }] },
    ]);
  });
});
