import { unescape as decodePercentEscapes } from "node:querystring";
import ICAL from "ical.js";
import { CalendarContentError } from "./calendarContentError";

const TEXT_PROPERTIES = ["uid", "summary", "location", "description", "tzid"];
const RAW_PROPERTIES = [
  ...["dtstart", "dtend", "duration", "status", "class", "sequence", "method", "x-microsoft-cdo-alldayevent"],
  ...["rrule", "rdate", "exrule", "exdate", "recurrence-id", "tzoffsetfrom", "tzoffsetto", "x-lic-location"],
];
const COMPONENT_NAMES = [
  ...["vcalendar", "vevent", "vtodo", "vjournal", "vfreebusy", "vtimezone", "standard", "daylight", "valarm"],
  ...["vavailability", "available", "participant", "vlocation", "vresource", "vvenue", "x-"],
];
const USED_PROPERTY_PATTERN = new RegExp(
  `^(?:${[...TEXT_PROPERTIES, ...RAW_PROPERTIES].join("|")}) *[;:]`,
  "i",
);
/** Names the components, because a description with raw line breaks can have a line such as "Begin: 6pm". */
const BOUNDARY_PATTERN = new RegExp(String.raw`^\s*(begin|end) *: *(${COMPONENT_NAMES.join("|")})`, "i");
/** A space or a parameter without a value, before the property's own value. */
const IRREGULAR_PREFIX_PATTERN = /^[^:" ]*(?: |;[^=:;]*[;:])/;
/** ical.js takes quadratic time in the number of parameters. Longer text would not be stored anyway. */
const MAX_LINE_LENGTH = 100_000;
/** No publisher folds the line that begins an event, so the whitespace after it is indentation. */
const INDENTED_EVENT_PATTERN = /BEGIN:VEVENT *\n[ \t]+\w/i;

// Makes ical.js unescape text and leave other values raw. Its own date decoding garbles a date without VALUE=DATE.
const DESIGN_SET = {
  ...ICAL.design.icalendar,
  value: { text: (ICAL.design.icalendar.value as Record<string, unknown>).text },
  property: Object.fromEntries(TEXT_PROPERTIES.map((name) => [name, { defaultType: "text" }])),
};

export interface IcsProperty {
  name: string;
  parameters: { tzid?: string; range?: string; encoding?: string };
  value: string;
}

export interface IcsComponent {
  name: string;
  properties: IcsProperty[];
  children: IcsComponent[];
}

type JcalProperty = [name: string, parameters: IcsProperty["parameters"], type: string, value: string];

export function findProperty(component: IcsComponent, name: string): IcsProperty | undefined {
  return component.properties.find((property) => property.name === name);
}

export function listProperties(component: IcsComponent, name: string): IcsProperty[] {
  return component.properties.filter((property) => property.name === name);
}

export function getValue(component: IcsComponent, name: string): string {
  return findProperty(component, name)?.value ?? "";
}

/** The encoding of vCalendar 1.0, which home-made exports still use. */
function decodeQuotedPrintable(text: string): string {
  return text.replace(/(?:=[\dA-F]{2})+/gi, (escapes) => decodePercentEscapes(escapes.replaceAll("=", "%")));
}

function decodeValue([, { encoding }, type, text]: JcalProperty): string {
  if (encoding?.toUpperCase() === "QUOTED-PRINTABLE") return decodeQuotedPrintable(text);
  // Some publishers declare VALUE=DATE and still append midnight.
  return type === "date" ? text.replace(/T00:?00:?00Z?/gi, "") : text;
}

/** Trims the name and the parameters of `line`, and drops a parameter without a value. */
function repairPrefix(line: string): string {
  if (!IRREGULAR_PREFIX_PATTERN.test(line)) return line;
  return line.replace(/^[^:"]*/, (prefix) => {
    const [name, ...parameters] = prefix.split(";").map((part) => part.trim());
    return [name, ...parameters.filter((parameter) => parameter.includes("="))].join(";");
  });
}

/** Returns undefined for a malformed line or an empty value. */
function parseProperty(line: string): IcsProperty | undefined {
  try {
    const property = ICAL.parse.property(
      repairPrefix(line.slice(0, MAX_LINE_LENGTH)),
      DESIGN_SET,
    ) as JcalProperty;
    const [name, parameters] = property;
    const value = decodeValue(property).trim();
    return value === "" ? undefined : { name, parameters, value };
  } catch {
    return undefined;
  }
}

/** Unfolds before decoding, because a fold may split a multi-byte character (RFC 5545, section 3.1). */
function unfoldLines(bytes: Uint8Array): string[] {
  const text = Buffer.from(bytes)
    .toString("latin1")
    .replace(/[\r\n]+/g, "\n");
  // Unfolding the output of an indented template would join all of its events into one line.
  const unfolded = INDENTED_EVENT_PATTERN.test(text)
    ? text.replace(/\n[ \t]+/g, "\n")
    : text.replace(/\n[ \t]/g, "");
  return new TextDecoder().decode(Buffer.from(unfolded, "latin1")).split("\n");
}

/**
 * Returns every component of one or more complete VCALENDARs, at any depth. It parses line by line, because
 * ICAL.parse rejects a whole document for one malformed line.
 */
export function parseComponents(bytes: Uint8Array): IcsComponent[] {
  const components: IcsComponent[] = [];
  const openComponents: IcsComponent[] = [];

  for (const line of unfoldLines(bytes)) {
    if (USED_PROPERTY_PATTERN.test(line)) {
      const property = parseProperty(line);
      if (property) openComponents.at(-1)?.properties.push(property);
      continue;
    }
    const [, keyword, statedName] = BOUNDARY_PATTERN.exec(line) ?? [];
    if (!keyword || !statedName) continue;
    const name = statedName.toLowerCase();
    // No component contains one of its own kind, so a BEGIN also closes one whose END is missing.
    const openIndex = openComponents.findIndex((component) => component.name === name);
    if (openIndex >= 0) openComponents.length = openIndex;
    if (keyword.toLowerCase() === "begin") {
      const component = { name, properties: [], children: [] };
      openComponents.at(-1)?.children.push(component);
      components.push(component);
      openComponents.push(component);
    }
  }

  const isCalendar = (component: IcsComponent) => component.name === "vcalendar";
  if (!components.some(isCalendar)) throw new CalendarContentError("not_a_calendar");
  if (openComponents.some(isCalendar)) throw new CalendarContentError("truncated");
  return components;
}
