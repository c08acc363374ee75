import { addDays, createDayRange, getDayOf, isDay, moveSpanToDay, toInstant } from "@wrenhouse/domain";
import type { DraftPayload, Occurrence, Proposal } from "@wrenhouse/domain";
import type { Caller } from "../../context";
import type { Finding } from "../../reading/prose";
import { getFindingDate } from "../../reading/prose/duplicates";
import { measureTitleOverlap } from "../../reading/prose/titleOverlap";
import { listFamilyOccurrences } from "../calendar/occurrences";

/** How far from its new date a moved event is looked for, when the email does not give the old date. */
const SEARCH_RADIUS_DAYS = 21;

function findUpdatedOccurrence(caller: Caller, finding: Finding): Occurrence | undefined {
  const previousStart = finding.update?.previousStart;
  const day = getDayOf(previousStart ?? getFindingDate(finding), caller.family.timeZone);
  const isMatch = ({ title, start }: Occurrence) => {
    const overlap = measureTitleOverlap(title, String(finding.payload.title));
    return overlap > 0.5 || (overlap > 0 && start === previousStart);
  };
  const sameDayMatches = listFamilyOccurrences(caller, createDayRange(day)).filter(isMatch);
  const sameDayMatch = sameDayMatches.find(({ start }) => start === previousStart) ?? sameDayMatches[0];
  if (sameDayMatch || previousStart) return sameDayMatch;

  const range = createDayRange(addDays(day, -SEARCH_RADIUS_DAYS), 2 * SEARCH_RADIUS_DAYS + 1);
  const nearbyMatches = listFamilyOccurrences(caller, range).filter(isMatch);
  return nearbyMatches.length === 1 ? nearbyMatches[0] : undefined;
}

/** Whatever the email does not restate, such as the time or the length, is kept from `occurrence`. */
function buildNewSpan(finding: Finding, occurrence: Occurrence, timeZone: string): DraftPayload {
  const start = getFindingDate(finding);
  if (finding.update?.hasStatedEnd || (occurrence.allDay && !isDay(start))) {
    return { start, end: finding.payload.end, allDay: isDay(start) };
  }
  if (isDay(start)) return { ...moveSpanToDay(occurrence, start, timeZone), allDay: occurrence.allDay };
  const durationMs = Date.parse(occurrence.end) - Date.parse(occurrence.start);
  return { start, end: toInstant(Date.parse(start) + durationMs), allDay: false };
}

function resolveEventUpdate(caller: Caller, finding: Finding): Proposal[] {
  const { update, ...proposal } = finding;
  const occurrence = update && findUpdatedOccurrence(caller, finding);
  // An event of a connected calendar is read-only here.
  if (!occurrence || occurrence.source === "external") return update?.action === "cancel" ? [] : [proposal];

  const { id, seriesId, originalDay } = occurrence;
  const { location } = proposal.payload;
  const payload = {
    ...(originalDay && { originalDay }),
    ...(update.action === "change" && buildNewSpan(finding, occurrence, caller.family.timeZone)),
    ...(update.action === "change" && Boolean(location) && { location }),
  };
  return [{ ...proposal, action: update.action, targetId: seriesId ?? id, payload }];
}

/** Points each change or cancellation at its event. If there is none, a change is a new event and a cancellation is dropped. */
export function resolveEventUpdates(caller: Caller, findings: Finding[]): Proposal[] {
  return findings.flatMap((finding) => resolveEventUpdate(caller, finding));
}
