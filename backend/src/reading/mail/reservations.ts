import { addDays, isDay, toInstant } from "@wrenhouse/domain";
import { DateTime } from "luxon";
import type { Finding } from "../prose";
import { parseJsonLd } from "../recipes/parseJsonLd";
import { cleanTitle, type ReadingContext } from "../text";

// Where schema.org's events and its kinds of reservation keep each value, as paths in order of preference.
const TITLE_PATHS = ["reservationFor.name", "name", "reservationFor.airline.name", "provider.name"];
const START_PATHS = [
  ...["startTime", "startDate", "checkinTime", "checkinDate", "pickupTime"],
  ...["reservationFor.startDate", "reservationFor.departureTime"],
];
const END_PATHS = [
  ...["endTime", "endDate", "checkoutTime", "checkoutDate", "dropoffTime"],
  ...["reservationFor.endDate", "reservationFor.arrivalTime"],
];
const LOCATION_PATHS = [
  ...["reservationFor.location.name", "location.name", "location", "pickupLocation.name"],
  ...["reservationFor.departureAirport.name", "reservationFor.departureStation.name"],
];
const DESTINATION_PATHS = [
  "arrivalAirport.name",
  "arrivalAirport.iataCode",
  "arrivalStation.name",
  "arrivalBusStop.name",
].map((path) => `reservationFor.${path}`);
const ADDRESS_PATHS = ["reservationFor.location", "location", "reservationFor"].flatMap((path) => [
  `${path}.address.streetAddress`,
  `${path}.address`,
]);

/** luxon also accepts a lone year, a week date or a time, none of which dates a booking. */
const ISO_CALENDAR_DATE = /^2\d{3}-\d\d-\d\d/;

const TITLE_PREFIXES: Partial<Record<string, string>> = {
  FoodEstablishmentReservation: "Reservation at",
  LodgingReservation: "Stay at",
  FlightReservation: "Flight",
  TrainReservation: "Train",
  BusReservation: "Bus",
  RentalCarReservation: "Rental car",
};

function findString(item: unknown, paths: string[]): string | undefined {
  const getProperty = (parent: unknown, key: string) =>
    (parent as Record<string, unknown> | null | undefined)?.[key];
  return paths
    .map((path) => path.split(".").reduce(getProperty, item))
    .find((value) => typeof value === "string");
}

function parseDate(text: string | undefined, { timeZone }: ReadingContext): string | undefined {
  const dateTime = DateTime.fromISO(text ?? "", { zone: timeZone });
  if (!text || !ISO_CALENDAR_DATE.test(text) || !dateTime.isValid) return undefined;
  return isDay(text) ? text : toInstant(dateTime.toMillis());
}

function parseItems(script: string): unknown[] {
  const json = parseJsonLd(script) as { "@graph"?: unknown } | undefined;
  return [json?.["@graph"] ?? json].flat();
}

function readItem(item: unknown, context: ReadingContext): Finding[] {
  const type = findString(item, ["@type"]) ?? "";
  const start = parseDate(findString(item, START_PATHS), context);
  if (!start || !/(Reservation|Event)$/.test(type)) return [];

  const name = findString(item, TITLE_PATHS);
  const destination = findString(item, DESTINATION_PATHS);
  const title = cleanTitle([TITLE_PREFIXES[type], destination ? `to ${destination}` : name].join(" "));
  const statedEnd = parseDate(findString(item, END_PATHS), context);
  const end = statedEnd && isDay(statedEnd) ? addDays(statedEnd, 1) : statedEnd;
  const address = findString(item, ADDRESS_PATHS);
  const location = [findString(item, LOCATION_PATHS) ?? (address && name), address]
    .filter(Boolean)
    .join(", ");
  const isCancelled = /Cancelled$/.test(findString(item, ["reservationStatus", "eventStatus"]) ?? "");
  return [
    {
      kind: "event",
      payload: { title, start, end, location: location || null },
      rawText: `Booking details: ${title}`,
      ...(isCancelled && { update: { action: "cancel", previousStart: start, hasStatedEnd: false } }),
    },
  ];
}

/** Reads the schema.org markup that booking services embed in their confirmations. */
export function readReservations(jsonLdScripts: string[], context: ReadingContext): Finding[] {
  return jsonLdScripts.flatMap(parseItems).flatMap((item) => readItem(item, context));
}
