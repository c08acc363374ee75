import { findDateCandidates, includePrepositions, mergeWhens, type When } from "../dates";
import { findMemberMentions } from "../names";
import {
  cleanTitle,
  collapseSpaces,
  getMatchSpan,
  joinAlternatives,
  pattern,
  toGlobal,
  type ReadingContext,
  type TextSpan,
} from "../text";
import { findReminderOffsets } from "./timeAmounts";

interface Entity {
  /** What the placeholder stands for. */
  text: string;
  when?: When;
  memberId?: string;
  points?: number;
  reminderMinutes?: number;
}

/**
 * Part of a transcript in which each date, member and points value is one placeholder word, such as
 * "dentist _date0 for _member1". Patterns can then describe a sentence's shape without knowing those forms.
 */
export interface Clause {
  text: string;
  entities: ReadonlyMap<string, Entity>;
  context: ReadingContext;
}

export const DATE = String.raw`_date\d{1,4}`;
export const MEMBER = String.raw`_member\d{1,4}`;
export const POINTS = String.raw`_points\d{1,4}`;

const PLACEHOLDER = /_(?:date|member|points)\d+/g;
const POSSESSIVE_DATE = pattern`(${DATE})'s\b`;
const DETAIL = pattern`${DATE}|${POINTS}`;

const POINTS_PREFIX = joinAlternatives(
  pattern`(?:and )?(?:it is |that is |make it )?worth `, // "and make it worth"
  pattern`(?<=\w )(?:and )?that is `,
  pattern`for `,
);
/** "Each time", but not the "each" of "each Monday". */
const POINTS_SUFFIX = pattern` each(?: time)?(?! \w*day| week| night| morning)| apiece`;
/** "Worth 5 points each". Group 1 is the number. */
const POINTS_PHRASE = pattern`\b${POINTS_PREFIX}?(\d+)[ -](?:points?|pts|stars?)\b${POINTS_SUFFIX}?`;

export function annotateTranscript(transcript: string, context: ReadingContext): Clause {
  const entities = new Map<string, Entity>();
  let text = transcript;

  function insertPlaceholders(type: string, found: (TextSpan & Partial<Entity>)[]): void {
    for (const { startIndex, endIndex, ...values } of found.toReversed()) {
      const placeholder = `_${type}${entities.size}`;
      entities.set(placeholder, { text: text.slice(startIndex, endIndex), ...values });
      text = text.slice(0, startIndex) + placeholder + text.slice(endIndex);
    }
  }

  insertPlaceholders("date", findReminderOffsets(text));
  const pointsMatches = [...text.matchAll(toGlobal(POINTS_PHRASE))];
  insertPlaceholders(
    "points",
    pointsMatches.map((match) => ({ ...getMatchSpan(match), points: Number(match[1]) })),
  );
  insertPlaceholders(
    "date",
    findDateCandidates(text, context)
      .filter(({ isAmbiguous, when }) => !isAmbiguous || when.repeat || when.endTime)
      .map((phrase) => ({ ...includePrepositions(text, phrase), when: phrase.when })),
  );
  insertPlaceholders(
    "member",
    findMemberMentions(text, context.members).map(({ memberId, startIndex, endIndex, isPossessive }) => ({
      memberId,
      startIndex,
      endIndex: isPossessive ? endIndex - "'s".length : endIndex,
      text: context.members.find(({ id }) => id === memberId)?.displayName ?? "",
    })),
  );
  // In "today's schedule" the possessive belongs to the date.
  return { text: text.replace(toGlobal(POSSESSIVE_DATE), "$1"), entities, context };
}

export function listEntities({ text, entities }: Clause): Entity[] {
  return (text.match(PLACEHOLDER) ?? []).flatMap((placeholder) => entities.get(placeholder) ?? []);
}

export function getWhen(clause: Clause): When {
  const entities = listEntities(clause);
  const repeats = entities.some(({ when }) => when?.repeat);
  // In "every Monday until June 7" the date ends the repeat instead of starting it.
  return mergeWhens(
    entities.flatMap(({ when, text }) =>
      repeats && when?.day && /^(?:until|till)\b/i.test(text) ? { lastDay: when.day } : (when ?? []),
    ),
  );
}

export function getMemberIds(clause: Clause): string[] {
  return [...new Set(listEntities(clause).flatMap(({ memberId }) => memberId ?? []))];
}

export function getPoints(clause: Clause): number | undefined {
  return listEntities(clause).findLast(({ points }) => points !== undefined)?.points;
}

export function getReminderMinutes(clause: Clause): number | undefined {
  return listEntities(clause).find(({ reminderMinutes }) => reminderMinutes)?.reminderMinutes;
}

export function hasDeadline(clause: Clause): boolean {
  return listEntities(clause).some(
    ({ when, text }) => when && /\b(?:by|before|due|no later than)\b/i.test(text),
  );
}

export function restoreText({ text, entities }: Clause): string {
  return text.replace(PLACEHOLDER, (placeholder) => entities.get(placeholder)?.text ?? placeholder);
}

export function restoreTitle(clause: Clause): string {
  return cleanTitle(restoreText(clause)).replace(/\bi\b/g, "I");
}

export function removeMatches(text: string, ...regexes: RegExp[]): string {
  return regexes.reduce((result, regex) => collapseSpaces(result.replace(toGlobal(regex), " ")), text);
}

/** Removes the date and points placeholders. */
export function removeDetails(text: string): string {
  return removeMatches(text, DETAIL);
}
