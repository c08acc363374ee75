import { DAY_MS, groupBy, MINUTE_MS } from "@wrenhouse/domain";
import { IANAZone } from "luxon";
import { expandRule } from "./expandRule";
import type { SyncWindow } from "./externalEvent";
import { getValue, listProperties, type IcsComponent } from "./icsDocument";
import { parseRecurrenceRule } from "./recurrenceRule";
import { StepBudget } from "./stepBudget";
import { createZone, getEpochMs, parseIcsTime, parseOffsetMs, type Zone } from "./wallClock";
import { findIanaName, inferIanaName } from "./zoneNames";

/** Looking a name up in the zone database takes about as long as this many steps of a rule. */
const STEPS_PER_ZONE = 1000;
/** No real zone has had as many, and each conversion searches them. */
const MAX_TRANSITION_COUNT = 1000;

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
function listTransitions(observance: IcsComponent, toMs: number, budget: StepBudget): Transition[] {
  const offsetAfterMs = parseOffsetMs(getValue(observance, "tzoffsetto"));
  if (offsetAfterMs === undefined) return [];
  const offsetBeforeMs = parseOffsetMs(getValue(observance, "tzoffsetfrom")) ?? offsetAfterMs;
  const zone = createZone(() => offsetBeforeMs);
  const start = parseIcsTime(getValue(observance, "dtstart"), zone);
  if (!start) return [];

  const rule = parseRecurrenceRule(getValue(observance, "rrule"), start);
  const ruleOnsets = rule?.frequency === "YEARLY" ? expandRule(rule, start, { fromMs: 0, toMs }, budget) : [];
  const listedOnsets = listProperties(observance, "rdate")
    .flatMap(({ value }) => value.split(","))
    .flatMap((text) => parseIcsTime(text, zone) ?? []);
  return [start, ...ruleOnsets, ...listedOnsets].map((onset) => ({
    epochMs: getEpochMs(onset),
    offsetBeforeMs,
    offsetAfterMs,
  }));
}

function createDefinedZone(
  definition: IcsComponent | undefined,
  window: SyncWindow,
  budget: StepBudget,
): Zone | undefined {
  const transitions = (definition?.children ?? [])
    .flatMap((observance) => listTransitions(observance, Date.parse(window.to) + DAY_MS, budget))
    .sort((left, right) => left.epochMs - right.epochMs)
    .slice(-MAX_TRANSITION_COUNT);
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

/** A TZID property and the parameters that refer to it often differ in letter case, quotes and escapes. */
function getTzidKey(tzid: string): string {
  return tzid.replace(/["\\]/g, "").toLowerCase();
}

export function createZoneResolver(
  components: IcsComponent[],
  window: SyncWindow,
  budget = new StepBudget(),
): ZoneResolver {
  const definitions = groupBy(
    components.filter(({ name }) => name === "vtimezone"),
    (definition) => getTzidKey(getValue(definition, "tzid")),
  );
  const zonesByTzid = new Map<string, Zone | undefined>();

  function resolveZone(tzid: string): Zone | undefined {
    budget.consumeSteps(STEPS_PER_ZONE);
    const definition = definitions.get(getTzidKey(tzid))?.[0];
    // The zone database wins over a VTIMEZONE of the same name, which is often partial or out of date.
    const ianaName =
      findIanaName(tzid) ?? (definition && findIanaName(getValue(definition, "x-lic-location")));
    if (ianaName) return createIanaZone(ianaName);
    return createDefinedZone(definition, window, budget) ?? createInferredZone(tzid, window);
  }

  return {
    defaultZone: createIanaZone(window.timeZone),
    findZone(tzid) {
      if (!zonesByTzid.has(tzid)) zonesByTzid.set(tzid, resolveZone(tzid.trim()));
      return zonesByTzid.get(tzid);
    },
  };
}
