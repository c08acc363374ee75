import ICAL from "ical.js";
import { CalendarContentError } from "./calendarContentError";

const TEXT_PROPERTIES = ["uid", "summary", "location", "description", "tzid"];
const RAW_PROPERTIES = [
  ...["dtstart", "dtend", "duration", "status", "class", "sequence", "method", "x-microsoft-cdo-alldayevent"],
  ...["rrule", "rdate", "exrule", "exdate", "recurrence-id", "tzoffsetfrom", "tzoffsetto"],
];
const USED_PROPERTY_PATTERN = new RegExp(`^(${[...TEXT_PROPERTIES, ...RAW_PROPERTIES].join("|")})[;:]`, "i");
const VALUELESS_PARAMETER_PATTERN = /^([\w-]+);[^=:]*:/;
/** Names the components, because a description with raw line breaks can have a line such as "Begin: 6pm". */
const BOUNDARY_PATTERN = /^\s*(BEGIN|END):\s*(V[A-Z]+|X-[\w-]+|STANDARD|DAYLIGHT|AVAILABLE|PARTICIPANT)/i;
const INDENTED_EVENT_PATTERN = /\n[ \t]+BEGIN:VEVENT\n/;

// Makes ical.js unescape text and leave other values raw. Its own date decoding garbles a date without VALUE=DATE.
const DESIGN_SET = {
  ...ICAL.design.icalendar,
  value: { text: (ICAL.design.icalendar.value as Record<string, unknown>).text },
  property: Object.fromEntries(TEXT_PROPERTIES.map((name) => [name, { defaultType: "text" }])),
};

export interface IcsProperty {
  name: string;
  parameters: { tzid?: string; range?: string };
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

/** Returns undefined for a malformed line or an empty value. */
function parseProperty(line: string): IcsProperty | undefined {
  try {
    const repairedLine = line.replace(VALUELESS_PARAMETER_PATTERN, "$1:");
    const [name, parameters, type, text] = ICAL.parse.property(repairedLine, DESIGN_SET) as JcalProperty;
    // Some publishers declare VALUE=DATE and still append midnight.
    const value = (type === "date" ? text.replace(/T000000Z?/g, "") : text).trim();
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
    const parent = openComponents.at(-1);
    const [, keyword, name = ""] = BOUNDARY_PATTERN.exec(line)?.map((text) => text.toLowerCase()) ?? [];
    if (keyword === "begin") {
      const component = { name, properties: [], children: [] };
      parent?.children.push(component);
      components.push(component);
      openComponents.push(component);
    } else if (keyword === "end") {
      const openIndex = openComponents.findLastIndex((component) => component.name === name);
      if (openIndex >= 0) openComponents.splice(openIndex);
    } else if (USED_PROPERTY_PATTERN.test(line)) {
      const property = parseProperty(line);
      if (property) parent?.properties.push(property);
    }
  }

  const isCalendar = (component: IcsComponent) => component.name === "vcalendar";
  if (!components.some(isCalendar)) throw new CalendarContentError("not_a_calendar");
  if (openComponents.some(isCalendar)) throw new CalendarContentError("truncated");
  return components;
}
