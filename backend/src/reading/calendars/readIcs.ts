import {
  addDays,
  DAY_MS,
  getDayStart,
  groupBy,
  isDay,
  MAX_YEAR,
  MIN_YEAR,
  toInstant,
} from "@wrenhouse/domain";
import { assertEventCount } from "./calendarContentError";
import { expandSeries, type Instance } from "./expandSeries";
import type { ProviderEvent, SyncWindow } from "./externalEvent";
import { getValue, parseComponents, type IcsComponent } from "./icsDocument";
import { parseEvent } from "./icsEvent";
import { StepBudget } from "./stepBudget";
import { getEpochMs, type WallRange } from "./wallClock";
import { createZoneResolver } from "./zoneResolver";

/** The years that an event may have, less a margin for the offset of any zone. */
const VALID_RANGE: WallRange = { fromMs: Date.UTC(MIN_YEAR, 1), toMs: Date.UTC(MAX_YEAR, 11) };

function groupEventsByUid(components: IcsComponent[]): Iterable<IcsComponent[]> {
  const events = components.filter(({ name }) => name === "vevent");
  return groupBy(events, (event) => getValue(event, "uid") || event).values();
}

export function formatTimes({ event, start }: Instance): Pick<ProviderEvent, "start" | "end"> {
  const { dayCount, exactMs } = start.duration ?? event.duration;
  if (start.wallMs < VALID_RANGE.fromMs || start.wallMs + dayCount * DAY_MS + exactMs > VALID_RANGE.toMs)
    throw new RangeError(`Event is outside the years ${MIN_YEAR} to ${MAX_YEAR}`);
  if (start.isDate) {
    const day = toInstant(start.wallMs).slice(0, "YYYY-MM-DD".length);
    return { start: day, end: addDays(day, Math.max(1, dayCount + Math.ceil(exactMs / DAY_MS))) };
  }
  const endMs = start.zone.toEpochMs(start.wallMs + dayCount * DAY_MS) + exactMs;
  return { start: toInstant(getEpochMs(start)), end: toInstant(endMs) };
}

function convertInstance(instance: Instance): ProviderEvent {
  const { event, key } = instance;
  const externalId = key === undefined ? event.uid : `${event.uid}/${key}`;
  const { title, location, notes, isPrivate } = event.details;
  const { start, end } = formatTimes(instance);
  return { externalId, title, location, notes, isPrivate, start, end };
}

function createWindowFilter({ from, to, timeZone }: SyncWindow): (event: ProviderEvent) => boolean {
  const [windowStart, windowEnd] = [getDayStart(from, timeZone), getDayStart(to, timeZone)];
  return ({ start, end }) =>
    isDay(start) ? start < to && end > from : start < windowEnd && end >= windowStart;
}

/** Lists the occurrences that overlap `window`. An invalid event is counted in `skippedCount` and costs no other. */
export function readIcs(
  bytes: Uint8Array,
  window: SyncWindow,
): { events: ProviderEvent[]; skippedCount: number } {
  const components = parseComponents(bytes);
  const budget = new StepBudget();
  const zones = createZoneResolver(components, window, budget);
  const isInWindow = createWindowFilter(window);
  const events: ProviderEvent[] = [];
  let skippedCount = 0;

  for (const group of groupEventsByUid(components)) {
    try {
      const series = group
        .map((component) => parseEvent(component, zones))
        .filter((event) => event !== undefined);
      const occurrences = expandSeries(series, window, budget).map(convertInstance).filter(isInWindow);
      // An override does not always repeat the CLASS of its series.
      const isPrivateSeries = series.some((event) => !event.recurrenceId && event.details.isPrivate);
      for (const occurrence of occurrences)
        events.push(isPrivateSeries ? { ...occurrence, isPrivate: true } : occurrence);
      skippedCount += group.length - series.length;
    } catch (error) {
      // Thrown for a rule that exceeds the expansion limits, and for a time that cannot be represented.
      if (!(error instanceof RangeError)) throw error;
      skippedCount += 1;
    }
    assertEventCount(events.length);
  }
  return { events, skippedCount };
}
