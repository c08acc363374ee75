import { readMultistatus } from "../../src/reading/calendars/readMultistatus";
import { WINDOW } from "./icsSupport";
import { buildCalendar, buildEvent } from "./support";

const PICNIC = buildCalendar(buildEvent("UID:picnic", "SUMMARY:Fish & chips", "DTSTART:20270402"));

const buildResponse = (href, data, status = "200 OK") => `<D:response><D:href>${href}</D:href><D:propstat>
  <D:prop><calendar-data xmlns="urn:ietf:params:xml:ns:caldav">${data}</calendar-data></D:prop>
  <D:status>HTTP/1.1 ${status}</D:status></D:propstat></D:response>`;
const buildMultistatus = (...responses) =>
  `<D:multistatus xmlns:D="DAV:">${responses.join("")}</D:multistatus>`;
const readXml = (xml) => readMultistatus(Buffer.from(xml), WINDOW);

const PICNIC_RESPONSE = buildResponse("/home/picnic.ics", `<![CDATA[${PICNIC}]]>`);
const MISSING_RESPONSE = buildResponse("/home/other.ics", "", "404 Not Found");

test.each([
  ["CDATA", PICNIC_RESPONSE],
  ["entities", buildResponse("/home/picnic.ics", PICNIC.replace("&", "&amp;").replaceAll("\r", "&#13;"))],
])("calendar data written with %s is read", (_description, response) => {
  expect(readXml(buildMultistatus(response)).events).toMatchObject([{ title: "Fish & chips" }]);
});

test("an object without data is skipped and counted", () => {
  expect(readXml(buildMultistatus(PICNIC_RESPONSE, MISSING_RESPONSE))).toMatchObject({
    events: [{}],
    skippedCount: 1,
  });
});

test.each([
  ["nothing", '<multistatus xmlns="DAV:" />'],
  ["only the calendar itself", buildMultistatus(buildResponse("/home/", "", "404 Not Found"))],
])("a response that lists %s is an empty calendar", (_description, xml) => {
  expect(readXml(xml)).toEqual({ events: [], skippedCount: 0 });
});

test.each([
  ["a web page", "<html><body>Please log in</body></html>", "not a calendar"],
  ["a response without any data", buildMultistatus(MISSING_RESPONSE), "not a calendar"],
  [
    "a response without its end",
    buildMultistatus(PICNIC_RESPONSE).replace("</D:multistatus>", ""),
    "cut off",
  ],
  [
    "a response that the server limited",
    buildMultistatus(PICNIC_RESPONSE, buildResponse("/home/", "", "507 Insufficient Storage")),
    "cut off",
  ],
])("%s is refused", (_description, xml, expectedMessage) => {
  expect(() => readXml(xml)).toThrow(expectedMessage);
});
