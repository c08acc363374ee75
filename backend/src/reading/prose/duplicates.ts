import { getDayOf, groupBy, isDay } from "@wrenhouse/domain";
import type { Finding } from "./passage";
import { listKeywords, measureKeywordOverlap } from "./titleOverlap";

/** Returns the start or due date of `finding`, or "" if it has none. */
export function getFindingDate({ payload }: Finding): string {
  const date = payload.start ?? payload.dueAt ?? payload.remindAt;
  return typeof date === "string" ? date : "";
}

/** Only findings of one kind on one day can be about the same thing. */
function getKindAndDay(finding: Finding, timeZone: string): string {
  const date = getFindingDate(finding);
  return `${finding.kind} ${date && getDayOf(date, timeZone)}`;
}

/** A finding with the values that it is compared by, which are too costly to compute for each pair. */
interface Mention {
  finding: Finding;
  kindAndDay: string;
  keywords: string[];
}

function toMention(finding: Finding, timeZone: string): Mention {
  return {
    finding,
    kindAndDay: getKindAndDay(finding, timeZone),
    keywords: listKeywords(String(finding.payload.title)),
  };
}

function haveSimilarTitles(left: Mention, right: Mention): boolean {
  return measureKeywordOverlap(left.keywords, right.keywords) > 0.5;
}

function isRepetition(left: Mention, right: Mention): boolean {
  if (left.kindAndDay !== right.kindAndDay) return false;
  const [leftDate, rightDate] = [getFindingDate(left.finding), getFindingDate(right.finding)];
  if (isDay(leftDate) || isDay(rightDate)) return haveSimilarTitles(left, right);
  const haveSameMembers = String(left.finding.payload.memberIds) === String(right.finding.payload.memberIds);
  return leftDate !== "" && leftDate === rightDate && (haveSameMembers || haveSimilarTitles(left, right));
}

/** Keeps the earlier mention, unless only the later one has a time. A task takes the fuller title. */
function mergeMentions(earlier: Finding, later: Finding): Finding {
  const isLaterFuller = isDay(getFindingDate(earlier)) && !isDay(getFindingDate(later));
  const [main, other] = isLaterFuller ? [later, earlier] : [earlier, later];
  if (main.kind !== "event") {
    const title = [main, other]
      .map(({ payload }) => String(payload.title))
      .sort((left, right) => right.length - left.length)[0];
    return { ...main, payload: { ...main.payload, title } };
  }
  const location = main.payload.location ?? other.payload.location;
  const memberIds = [...new Set([main.payload.memberIds ?? [], other.payload.memberIds ?? []].flat())];
  return {
    ...main,
    update: earlier.update ?? later.update,
    payload: { ...main.payload, location, memberIds },
  };
}

/** "Friday's game is cancelled. It will be played on Monday." is one change. */
function mergeReplacement(cancelled: Finding, replacement: Finding): Finding {
  const hasStatedEnd = replacement.update?.hasStatedEnd ?? false;
  return {
    ...replacement,
    rawText: [...new Set([cancelled.rawText, replacement.rawText])].join(" "),
    update: { action: "change", previousStart: cancelled.update?.previousStart, hasStatedEnd },
  };
}

/** Merges the findings that are about the same thing, keeping their order. */
export function mergeFindings(findings: Finding[], timeZone: string): Finding[] {
  const merged: Mention[] = [];
  for (const finding of findings) {
    const mention = toMention(finding, timeZone);
    const previous = merged.at(-1);
    const repeated = merged.find((earlier) => isRepetition(earlier, mention));
    if (
      previous?.finding.update?.action === "cancel" &&
      finding.update?.action === "change" &&
      haveSimilarTitles(previous, mention)
    ) {
      merged[merged.length - 1] = toMention(mergeReplacement(previous.finding, finding), timeZone);
    } else if (repeated) {
      merged[merged.indexOf(repeated)] = toMention(mergeMentions(repeated.finding, finding), timeZone);
    } else {
      merged.push(mention);
    }
  }
  return merged.map(({ finding }) => finding);
}

/**
 * A cover message mentions what its attachment gives in full, often in other words. Where each has just one event
 * or one task on a day, they are the same thing. An undated request is replaced by the attachment's dated task.
 */
export function mergeCoverMessage(
  coverFindings: Finding[],
  attachedFindings: Finding[],
  timeZone: string,
): Finding[] {
  const getKey = (finding: Finding) => getKindAndDay(finding, timeZone);
  const [coverByKey, attachedByKey] = [groupBy(coverFindings, getKey), groupBy(attachedFindings, getKey)];
  const findOnlyMatch = (finding: Finding, findingsByKey: Map<string, Finding[]>) => {
    const matches = findingsByKey.get(getKey(finding));
    return matches?.length === 1 ? matches[0] : undefined;
  };
  const unmerged = new Set(attachedFindings);
  const merged = coverFindings
    .filter(
      (finding) => getFindingDate(finding) || !attachedFindings.some(({ kind }) => kind === finding.kind),
    )
    .map((finding) => {
      const attached = findOnlyMatch(finding, coverByKey) && findOnlyMatch(finding, attachedByKey);
      if (!attached) return finding;
      unmerged.delete(attached);
      return mergeMentions(finding, attached);
    });
  return [...merged, ...unmerged];
}
