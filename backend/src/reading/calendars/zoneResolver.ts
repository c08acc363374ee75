import { DAY_MS, MINUTE_MS } from "@wrenhouse/domain";
import { IANAZone } from "luxon";
import { expandRule } from "./expandRule";
import type { SyncWindow } from "./externalEvent";
import { getValue, listProperties, type IcsComponent } from "./icsDocument";
import { parseRecurrenceRule } from "./recurrenceRule";
import { createZone, getEpochMs, parseIcsTime, parseOffsetMs, type Zone } from "./wallClock";
import { findIanaName, inferIanaName } from "./zoneNames";

export interface ZoneResolver {
  /** The zone of a start that has no TZID, or one that cannot be resolved. */
  defaultZone: Zone;
  findZone: (tzid: string) => Zone | undefined;
}

interface Transition {
  epochMs: number;
  offsetBeforeMs: number;
  offsetAfterMs: number;
}

function createIanaZone(name: string): Zone {
  const zone = IANAZone.create(name);
  return createZone((epochMs) => Math.round(zone.offset(epochMs) * MINUTE_MS));
}

/** Lists the onsets of one STANDARD or DAYLIGHT component. Those of its RRULE run from 1970 to `toMs`. */
function listTransitions(observance: IcsComponent, toMs: number): Transition[] {
  const offsetAfterMs = parseOffsetMs(getValue(observance, "tzoffsetto"));
  if (offsetAfterMs === undefined) return [];
  const offsetBeforeMs = parseOffsetMs(getValue(observance, "tzoffsetfrom")) ?? offsetAfterMs;
  const zone = createZone(() => offsetBeforeMs);
  const start = parseIcsTime(getValue(observance, "dtstart"), zone);
  if (!start) return [];

  const rule = parseRecurrenceRule(getValue(observance, "rrule"), start);
  const ruleOnsets = rule ? expandRule(rule, start, { fromMs: 0, toMs }) : [];
  const listedOnsets = listProperties(observance, "rdate")
    .flatMap(({ value }) => value.split(","))
    .flatMap((text) => parseIcsTime(text, zone) ?? []);
  return [start, ...ruleOnsets, ...listedOnsets].map((onset) => ({
    epochMs: getEpochMs(onset),
    offsetBeforeMs,
    offsetAfterMs,
  }));
}

function createDefinedZone(definition: IcsComponent | undefined, window: SyncWindow): Zone | undefined {
  const transitions = (definition?.children ?? [])
    .flatMap((observance) => listTransitions(observance, Date.parse(window.to) + DAY_MS))
    .sort((left, right) => left.epochMs - right.epochMs);
  const [firstTransition] = transitions;
  if (!firstTransition) return undefined;
  return createZone(
    (epochMs) =>
      transitions.findLast((transition) => transition.epochMs <= epochMs)?.offsetAfterMs ??
      firstTransition.offsetBeforeMs,
  );
}

function createInferredZone(tzid: string, window: SyncWindow): Zone | undefined {
  const ianaName = inferIanaName(tzid, new Date(window.to).getUTCFullYear());
  if (ianaName) return createIanaZone(ianaName);
  const offsetMs = /^[+-]|UTC|GMT/i.test(tzid) ? parseOffsetMs(tzid) : undefined;
  return offsetMs === undefined ? undefined : createZone(() => offsetMs);
}

export function createZoneResolver(components: IcsComponent[], window: SyncWindow): ZoneResolver {
  const definitions = components.filter(({ name }) => name === "vtimezone");
  const zonesByTzid = new Map<string, Zone | undefined>();

  function resolveZone(tzid: string): Zone | undefined {
    // The zone database wins over a VTIMEZONE of the same name, which is often partial or out of date.
    const ianaName = findIanaName(tzid);
    if (ianaName) return createIanaZone(ianaName);
    const definition = definitions.find(
      (other) => getValue(other, "tzid").toLowerCase() === tzid.toLowerCase(),
    );
    return createDefinedZone(definition, window) ?? createInferredZone(tzid, window);
  }

  return {
    defaultZone: createIanaZone(window.timeZone),
    findZone(tzid) {
      if (!zonesByTzid.has(tzid)) zonesByTzid.set(tzid, resolveZone(tzid.trim()));
      return zonesByTzid.get(tzid);
    },
  };
}
