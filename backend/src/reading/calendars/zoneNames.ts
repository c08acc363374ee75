import { MINUTE_MS } from "@wrenhouse/domain";
import { IANAZone } from "luxon";
import { WINDOWS_TO_IANA_MAP } from "windows-iana";
import { parseOffsetMs } from "./wallClock";

// Publishers write these for local time all year. Intl reads "EST" as a fixed offset and "BST" as Bangladesh.
const ABBREVIATIONS_BY_ZONE = {
  UTC: ["utc", "gmt", "z"],
  "America/New_York": ["et", "est", "edt"],
  "America/Chicago": ["ct", "cst", "cdt"],
  "America/Denver": ["mt", "mst", "mdt"],
  "America/Los_Angeles": ["pt", "pst", "pdt"],
  "Europe/London": ["bst"],
  "Europe/Berlin": ["cet", "cest"],
  "Europe/Athens": ["eet", "eest"],
  "Australia/Sydney": ["aest", "aedt"],
  "Pacific/Auckland": ["nzst", "nzdt"],
};

// The display names, normalized, that contain neither a city nor the zone's Windows name.
const ZONES_BY_REGION = new Map([
  ["coordinateduniversal", "UTC"],
  ["alaska", "America/Anchorage"],
  ["arizona", "America/Phoenix"],
  ["bajacalifornia", "America/Tijuana"],
  ["hawaii", "Pacific/Honolulu"],
  ["indiana(east)", "America/Indiana/Indianapolis"],
  ["saskatchewan", "America/Regina"],
]);

const OFFSET_PREFIX_PATTERN = /^\((UTC|GMT)[^)]*\)/i;
const GENERIC_WORD_PATTERN = /\((US (&|and) )?Canada\)|standard|daylight|summer|time/gi;
/** Outlook numbers the variants of a zone that one file uses: "Eastern Standard Time 1". */
const VARIANT_NUMBER_PATTERN = /(?<=time) \d$/i;
const MAX_IANA_SEGMENTS = 3;

/** "Eastern Standard Time" and "(UTC-05:00) Eastern Time (US & Canada)" both become "eastern". */
function normalizeName(name: string): string {
  return name
    .replace(OFFSET_PREFIX_PATTERN, "")
    .replace(VARIANT_NUMBER_PATTERN, "")
    .replace(GENERIC_WORD_PATTERN, "")
    .replace(/[\s._]/g, "")
    .toLowerCase();
}

// In CLDR's table, territory "001" marks the default zone of a Windows name.
const ZONES_BY_WINDOWS_NAME = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === "001").map(({ windowsName, iana }) => [
    normalizeName(windowsName),
    iana[0],
  ]),
);

const ZONES_BY_CITY = new Map(
  Intl.supportedValuesOf("timeZone").map((zone) => [normalizeName(zone.split("/").at(-1) ?? zone), zone]),
);

/** Finds an Area/Location name, also behind a vendor's prefix such as "/example.org/2027/". */
export function findIanaName(tzid: string): string | undefined {
  const segments = tzid.split("/");
  return [MAX_IANA_SEGMENTS, MAX_IANA_SEGMENTS - 1]
    .map((segmentCount) => segments.slice(-segmentCount).join("/").replaceAll(" ", "_"))
    .find((name) => name.includes("/") && IANAZone.isValidZone(name));
}

function findByAbbreviation(tzid: string): string | undefined {
  const abbreviation = tzid.split("/").at(-1)?.toLowerCase() ?? "";
  return Object.entries(ABBREVIATIONS_BY_ZONE).find(([, names]) => names.includes(abbreviation))?.[0];
}

function getStandardOffsetMs(zoneName: string, year: number): number {
  const zone = IANAZone.create(zoneName);
  return Math.min(zone.offset(Date.UTC(year, 0)), zone.offset(Date.UTC(year, 6))) * MINUTE_MS;
}

/** Outlook's display names list cities. Their stated offset tells apart cities that share a name. */
function findByCity(tzid: string, year: number): string | undefined {
  const statedOffsetMs = parseOffsetMs(tzid);
  return normalizeName(tzid)
    .split(/[,;:/()-]/)
    .flatMap((city) => ZONES_BY_CITY.get(city) ?? [])
    .find((zone) => statedOffsetMs === undefined || getStandardOffsetMs(zone, year) === statedOffsetMs);
}

/** Finds the IANA zone that an abbreviation, a Windows name or a display name stands for in `year`. */
export function inferIanaName(tzid: string, year: number): string | undefined {
  return (
    findByAbbreviation(tzid) ??
    findIanaName(tzid.replace("-", "/")) ??
    ZONES_BY_WINDOWS_NAME.get(normalizeName(tzid)) ??
    ZONES_BY_REGION.get(normalizeName(tzid)) ??
    findByCity(tzid, year) ??
    (IANAZone.isValidZone(tzid) ? tzid : undefined)
  );
}
