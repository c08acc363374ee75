import { pattern, toAlternation, toGlobal } from "../text";
import { DATE, getMemberIds, getWhen, MEMBER, POINTS, removeDetails, type Clause } from "./clause";
import { stripCourtesies } from "./cleanUp/courtesies";
import { classifyClause } from "./items/classifyClause";
import { MEAL_NAME } from "./items/cues";
import { extractSubject } from "./items/itemSubject";
import { EDIT_VERB } from "./edits/readEdit";
import { isQuestion } from "./questions/readQuestion";
import { TASK_VERB } from "./vocabulary/activities";

/** Each candidate costs a reading of both its sides. The text after the last one stays one clause. */
const MAX_BOUNDARY_COUNT = 40;

const OPENER =
  toAlternation(String.raw`remind, set a reminder, don't forget, don't let me, add, put, schedule, remember,
  note that, make a note, new (?:chore|task), let's, (?:we|i) (?:also )?(?:need|have), we are, i am,
  (?:he|she|they|someone|somebody|the kids) (?:has|have|needs?), (?:have|tell|ask|give) ${MEMBER},
  ${MEMBER}(?: and ${MEMBER})? (?:also )?(?:has|have|needs?|gets|should|must|is|${TASK_VERB}(?:e?s)?)`);
const STARTS_WITH_OPENER = pattern`^${OPENER}\b`;
const CONJUNCTION = String.raw`(?:(?:oh )?(?:and|also|then|plus|but) )+`;
const BOUNDARY = pattern`(?<!\b(?:dr|mr|mrs|ms|st))[.,;!?] (?:${CONJUNCTION})?| ${CONJUNCTION}|(?<=${DATE}|${POINTS}|\blist|\bcalendar|\bdinner) (?=${OPENER}\b)`;
const ENDS_WITH_MEMBER = pattern`${MEMBER}$`;
const PLURAL_SUBJECT_REST = pattern`^(?:${MEMBER}|i) (?:have|need|are|both)\b`;
const NAMES_OWN_KIND = pattern`\bfor ${MEAL_NAME.source}|\blist$|\bcalendar\b`;
const LIST_HEADING = pattern`^(?:my |our |the )?(?:(?:shopping |grocery |to[ -]?do )?list|calendar|meal plan|chores|tasks)(?: ${DATE})?$`;
const PRONOUN_ONLY = pattern`^(?:it|that|this|them|out|of it)?$`;

/** Whether `clause` starts with words of its own request, such as "remind me" or "Sam has". */
export function opensRequest({ text }: Clause): boolean {
  return STARTS_WITH_OPENER.test(removeDetails(text));
}

function isCommand(clause: Clause): boolean {
  return EDIT_VERB.test(clause.text) || isQuestion(clause);
}

function isComplete(clause: Clause): boolean {
  // In "shopping list: add eggs" the name of the list is a heading and not a question.
  if (isCommand(clause)) return !LIST_HEADING.test(clause.text);
  const kind = classifyClause(clause);
  if (!kind || PRONOUN_ONLY.test(extractSubject(clause, kind))) return false;
  return kind !== "event" || Object.keys(getWhen(clause)).length > 0;
}

/** Whether both sides state a day, a time, points or a meal, of which one thing has only one. */
function repeatsDetail(left: Clause, right: Clause): boolean {
  const [leftWhen, rightWhen] = [getWhen(left), getWhen(right)];
  const hasPoints = ({ text }: Clause) => text.includes("_points");
  return Boolean(
    ((leftWhen.day ?? leftWhen.repeat) && (rightWhen.day ?? rightWhen.repeat?.weekdays.length)) ||
    (leftWhen.time && rightWhen.time) ||
    (hasPoints(left) && hasPoints(right)) ||
    (MEAL_NAME.test(left.text) && MEAL_NAME.test(right.text)),
  );
}

/** `next` is the text up to the following candidate boundary, and `rest` is all the text after this one. */
function isBoundary(left: Clause, next: Clause, rest: Clause): boolean {
  if (ENDS_WITH_MEMBER.test(left.text) && PLURAL_SUBJECT_REST.test(next.text)) return false;
  if (!isComplete(left)) return false;
  if (isQuestion(next)) return true;
  if (isCommand(left)) return opensRequest(next) || EDIT_VERB.test(next.text);

  const leftKind = classifyClause(left);
  if (
    leftKind === "memory" &&
    getMemberIds(next).length > 0 &&
    !getWhen(next).day &&
    /\bis\b/i.test(next.text)
  )
    return false;
  if (opensRequest(next)) return isComplete(next) || isComplete(rest);
  if (leftKind === "shopping" || leftKind === "memory")
    return getWhen(next).day !== undefined && isComplete(next);
  return (
    repeatsDetail(left, next) ||
    (NAMES_OWN_KIND.test(next.text) && isComplete(next) && classifyClause(next) !== leftKind)
  );
}

/** Splits several requests said in one breath. An "and" divides only where each side stands alone. */
export function splitClauses(transcript: Clause): Clause[] {
  const slice = (startIndex: number, endIndex?: number): Clause => ({
    ...transcript,
    text: stripCourtesies(transcript.text.slice(startIndex, endIndex)),
  });
  const candidates = [...transcript.text.matchAll(toGlobal(BOUNDARY))].slice(0, MAX_BOUNDARY_COUNT);
  const clauses: Clause[] = [];
  let startIndex = 0;
  for (const [index, candidate] of candidates.entries()) {
    const nextIndex = candidate.index + candidate[0].length;
    const left = slice(startIndex, candidate.index);
    if (
      isBoundary(
        left,
        slice(nextIndex, candidates[index + 1]?.index),
        slice(nextIndex, candidates[index + 4]?.index),
      )
    ) {
      clauses.push(left);
      startIndex = nextIndex;
    }
  }
  return [...clauses, slice(startIndex)];
}
