import { DAY_MS } from "@wrenhouse/domain";
import type { SyncWindow } from "./externalEvent";
import type { IcsEvent, ListedTime } from "./icsEvent";
import { alignToSeries, getInstanceKey, listExcludedKeys, listInstanceStarts } from "./recurrenceSet";
import type { StepBudget } from "./stepBudget";
import { floorToUnit, type IcsTime, type WallRange } from "./wallClock";

/** Covers the largest difference between the wall clocks of two zones. */
const ZONE_MARGIN_MS = 2 * DAY_MS;

export interface Instance {
  /** The VEVENT that supplies the details and the duration. */
  event: IcsEvent;
  start: ListedTime;
  /** Identifies the instance within its series. Absent for an event that does not repeat. */
  key?: number;
}

/** Events with one UID and one SEQUENCE are all kept, because some feeds give every event the same UID. */
function selectLatestRevisions(events: IcsEvent[]): IcsEvent[] {
  const latestSequence = events.reduce((latest, { sequence }) => Math.max(latest, sequence), -Infinity);
  return events.filter(({ sequence }) => sequence === latestSequence);
}

/** Returns the latest revision of each override by instance key, in the order of the keys. */
function indexOverrides(events: IcsEvent[], seriesStart: IcsTime | undefined): Map<number, IcsEvent> {
  const overrides = new Map<number, IcsEvent>();
  for (const event of events.toSorted((left, right) => left.sequence - right.sequence)) {
    if (event.recurrenceId)
      overrides.set(getInstanceKey(event.recurrenceId, seriesStart ?? event.start), event);
  }
  return new Map([...overrides].sort(([leftKey], [rightKey]) => leftKey - rightKey));
}

/** Returns how far `override` moves its instance. */
function getShiftMs({ start, recurrenceId = start }: IcsEvent, seriesStart: IcsTime): number {
  const originalStart = alignToSeries(recurrenceId, seriesStart);
  if (originalStart.zone === start.zone) return start.wallMs - originalStart.wallMs;
  return getInstanceKey(start, seriesStart) - getInstanceKey(originalStart, seriesStart);
}

function getExpansionRange({ duration }: IcsEvent, window: SyncWindow): WallRange {
  return {
    fromMs: Date.parse(window.from) - duration.dayCount * DAY_MS - duration.exactMs - ZONE_MARGIN_MS,
    toMs: Date.parse(window.to) + ZONE_MARGIN_MS,
  };
}

/** Some publishers name an instance by the midnight that starts its day. */
function getMidnightKey(start: IcsTime, seriesStart: IcsTime): number {
  return getInstanceKey({ ...start, wallMs: floorToUnit(start.wallMs, DAY_MS) }, seriesStart);
}

/** Outlook leaves the unchanged properties out of an override. */
function inheritProperties(override: IcsEvent, master: IcsEvent | undefined): IcsEvent {
  if (!master) return override;
  const { title, location, notes, isPrivate } = override.details;
  const inheritedDetails = {
    title: master.details.title,
    location: location || master.details.location,
    notes: notes || master.details.notes,
    isPrivate,
  };
  const hasDuration = override.duration.dayCount > 0 || override.duration.exactMs > 0;
  return {
    ...override,
    details: title === "" ? inheritedDetails : override.details,
    duration:
      hasDuration || override.start.isDate !== master.start.isDate ? override.duration : master.duration,
  };
}

function hasRecurrenceProperties({
  recurrenceId,
  rules,
  addedTimes,
  exclusionRules,
  excludedTimes,
}: IcsEvent): boolean {
  return (
    recurrenceId !== undefined ||
    [rules, addedTimes, exclusionRules, excludedTimes].some((list) => list.length > 0)
  );
}

/** Expands the VEVENTs that share one UID. The result covers `window`, and may exceed it. */
export function expandSeries(events: IcsEvent[], window: SyncWindow, budget: StepBudget): Instance[] {
  const masters = selectLatestRevisions(events.filter((event) => !event.recurrenceId));
  if (masters.length > 0 && masters.every((master) => master.isCancelled)) return [];
  if (!events.some(hasRecurrenceProperties))
    return masters.filter((event) => !event.isCancelled).map((event) => ({ event, start: event.start }));

  const overrides = indexOverrides(events, masters[0]?.start);
  const rangeOverrides = [...overrides].filter(([, override]) => override.overridesLaterInstances);
  const instances: Instance[] = [];

  for (const master of masters) {
    const range = getExpansionRange(master, window);
    const isRepeating = master.rules.length > 0 || master.addedTimes.length > 0;
    const excludedKeys = listExcludedKeys(master, range, budget);
    for (const key of excludedKeys) overrides.delete(key);
    const hasException = (key: number) => excludedKeys.has(key) || overrides.has(key);

    const starts = listInstanceStarts(master, range, budget);
    budget.consumeSteps(starts.size * rangeOverrides.length);
    for (const [key, start] of starts) {
      const midnightKey = getMidnightKey(start, master.start);
      if (hasException(key) || (hasException(midnightKey) && !starts.has(midnightKey))) continue;
      const [, rangeOverride] = rangeOverrides.findLast(([overrideKey]) => overrideKey < key) ?? [];
      if (rangeOverride) {
        const wallMs = start.wallMs + getShiftMs(rangeOverride, master.start);
        instances.push({ event: rangeOverride, start: { ...start, wallMs }, key });
      } else {
        instances.push({ event: master, start, key: isRepeating ? key : undefined });
      }
    }
  }

  // An override stands without its series too, as for a guest who was invited to one instance.
  for (const [key, override] of overrides) {
    instances.push({ event: inheritProperties(override, masters[0]), start: override.start, key });
  }
  return instances.filter(({ event }) => !event.isCancelled);
}
