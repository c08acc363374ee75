import { DAY_MS, getDayOf, isDay } from "@wrenhouse/domain";
import { hasWord, splitWords } from "../text";
import { MESSAGE_WORDS } from "../vocabulary";
import type { Finding } from "./passage";

function listKeywords(title: string): string[] {
  const words = splitWords(title).filter(({ folded }) => !hasWord(MESSAGE_WORDS, folded));
  return [...new Set(words.map(({ folded }) => folded.replace(/'?s$/, "")))];
}

/** Returns the share, from 0 to 1, of the shorter title's keywords that the other title has too. */
export function measureTitleOverlap(leftTitle: string, rightTitle: string): number {
  const [left, right] = [listKeywords(leftTitle), listKeywords(rightTitle)];
  return (
    left.filter((word) => right.includes(word)).length / Math.max(1, Math.min(left.length, right.length))
  );
}

/** Returns the start or due date of `finding`, or "" if it has none. */
export function getFindingDate({ payload }: Finding): string {
  const date = payload.start ?? payload.dueAt ?? payload.remindAt;
  return typeof date === "string" ? date : "";
}

function haveSimilarTitles(left: Finding, right: Finding): boolean {
  return measureTitleOverlap(String(left.payload.title), String(right.payload.title)) > 0.5;
}

function isRepetition(left: Finding, right: Finding, timeZone: string): boolean {
  const [leftDate, rightDate] = [getFindingDate(left), getFindingDate(right)];
  const areNear = Math.abs(Date.parse(leftDate) - Date.parse(rightDate)) < 2 * DAY_MS;
  if (left.kind !== right.kind || !areNear) return false;
  if (isDay(leftDate) || isDay(rightDate)) {
    return getDayOf(leftDate, timeZone) === getDayOf(rightDate, timeZone) && haveSimilarTitles(left, right);
  }
  const haveSameMembers = String(left.payload.memberIds) === String(right.payload.memberIds);
  return leftDate === rightDate && (haveSameMembers || haveSimilarTitles(left, right));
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
  const merged: Finding[] = [];
  for (const finding of findings) {
    const previous = merged.at(-1);
    const repeated = merged.find((earlier) => isRepetition(earlier, finding, timeZone));
    if (
      previous?.update?.action === "cancel" &&
      finding.update?.action === "change" &&
      haveSimilarTitles(previous, finding)
    ) {
      merged[merged.length - 1] = mergeReplacement(previous, finding);
    } else if (repeated) {
      merged[merged.indexOf(repeated)] = mergeMentions(repeated, finding);
    } else {
      merged.push(finding);
    }
  }
  return merged;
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
  const getKey = (finding: Finding) =>
    `${finding.kind} ${getFindingDate(finding) && getDayOf(getFindingDate(finding), timeZone)}`;
  const findOnlyMatch = (finding: Finding, findings: Finding[]) => {
    const matches = findings.filter((other) => getKey(other) === getKey(finding));
    return matches.length === 1 ? matches[0] : undefined;
  };
  const unmerged = new Set(attachedFindings);
  const merged = coverFindings
    .filter(
      (finding) => getFindingDate(finding) || !attachedFindings.some(({ kind }) => kind === finding.kind),
    )
    .map((finding) => {
      const attached = findOnlyMatch(finding, coverFindings) && findOnlyMatch(finding, attachedFindings);
      if (!attached) return finding;
      unmerged.delete(attached);
      return mergeMentions(finding, attached);
    });
  return [...merged, ...unmerged];
}
