import { joinAlternatives, pattern, toAlternation } from "../text";
import { DEFINITE_DETERMINER, TASK_VERB } from "../vocabulary";
import { DATE, getMemberIds, getPoints, getWhen, MEMBER, removeDetails, type Clause } from "./clause";
import { EDIT_VERB } from "./edits/editForms";
import { classifyClause } from "./items/classifyClause";
import { MEAL_NAME } from "./items/cues";
import { extractSubject } from "./items/itemSubject";
import { isQuestion } from "./questions/isQuestion";

const REQUEST_PHRASE = toAlternation(`remind, set a reminder, don't forget, don't let me, add, put, schedule,
  remember, note that, make a note, new chore, new task, let's, we are, i am`);
const UNNAMED_SUBJECT = toAlternation("he, she, they, someone, somebody, the kids");
const STATEMENT_VERB = toAlternation("has, have, needs?, gets, should, must, is");
export const REQUEST_OPENING = joinAlternatives(
  REQUEST_PHRASE,
  pattern`(?:we|i) (?:also )?(?:need|have)`,
  pattern`${UNNAMED_SUBJECT} (?:has|have|needs?)`, // "someone needs"
  pattern`(?:have|tell|ask|give) ${MEMBER}`, // "ask Sam"
  pattern`${MEMBER}(?: and ${MEMBER})? (?:also )?(?:${STATEMENT_VERB}|${TASK_VERB}(?:e?s)?)`, // "Sam feeds"
);
const STARTS_WITH_REQUEST = pattern`^${REQUEST_OPENING}\b`;
const ENDS_WITH_MEMBER = pattern`${MEMBER}$`;
/** What follows "Sam and" in "Sam and Mia have …". */
const PLURAL_SUBJECT_REST = pattern`^(?:${MEMBER}|i) (?:have|need|are|both)\b`;
const NAMES_OWN_KIND = pattern`\bfor ${MEAL_NAME}|\blist$|\bcalendar\b`;
const LIST_NAME = toAlternation(
  "list, shopping list, grocery list, to[ -]?do list, calendar, meal plan, chores, tasks",
);
const LIST_HEADING = pattern`^(?:${DEFINITE_DETERMINER} )?${LIST_NAME}(?: ${DATE})?$`;
/** "After practice" only says when the request after it applies. */
const TIME_ADVERBIAL = pattern`^(?:before|after|during)(?: the)? \w+$`;
const PRONOUN_ONLY = pattern`^${toAlternation("it, that, this, them, out, of it")}?$`;

/** Whether `clause` starts with words of its own request, such as "remind me" or "Sam has". */
export function opensRequest({ text }: Clause): boolean {
  return STARTS_WITH_REQUEST.test(removeDetails(text));
}

function isCommand(clause: Clause): boolean {
  return EDIT_VERB.test(clause.text) || isQuestion(clause);
}

function isComplete(clause: Clause): boolean {
  // In "shopping list: add eggs" the name of the list is a heading and not a question.
  if (isCommand(clause)) return !LIST_HEADING.test(clause.text);
  const kind = classifyClause(clause);
  if (
    !kind ||
    PRONOUN_ONLY.test(extractSubject(clause, kind)) ||
    TIME_ADVERBIAL.test(removeDetails(clause.text))
  )
    return false;
  return kind !== "event" || Object.keys(getWhen(clause)).length > 0;
}

/** Whether both sides state a day, a time, points or a meal, of which one thing has only one. */
function repeatsDetail(left: Clause, right: Clause): boolean {
  const [leftWhen, rightWhen] = [getWhen(left), getWhen(right)];
  const hasPoints = (clause: Clause) => getPoints(clause) !== undefined;
  return Boolean(
    ((leftWhen.day ?? leftWhen.repeat) && (rightWhen.day ?? rightWhen.repeat?.weekdays.length)) ||
    (leftWhen.time && rightWhen.time) ||
    (hasPoints(left) && hasPoints(right)) ||
    (MEAL_NAME.test(left.text) && MEAL_NAME.test(right.text)),
  );
}

/** "… and Mia is a size 4" adds a fact to the note before it. */
function continuesNote(next: Clause): boolean {
  return getMemberIds(next).length > 0 && !getWhen(next).day && /\bis\b/i.test(next.text);
}

/**
 * Whether a new request starts after `left`. `next` is the text up to the following candidate boundary, and
 * `lookahead` extends it over a few more.
 */
export function isBoundary(left: Clause, next: Clause, lookahead: Clause): boolean {
  if (ENDS_WITH_MEMBER.test(left.text) && PLURAL_SUBJECT_REST.test(next.text)) return false;
  if (!isComplete(left)) return false;
  if (isQuestion(next)) return true;
  if (isCommand(left)) return opensRequest(next) || EDIT_VERB.test(next.text);

  const leftKind = classifyClause(left);
  if (leftKind === "memory" && continuesNote(next)) return false;
  if (opensRequest(next)) return isComplete(next) || isComplete(lookahead);
  if (leftKind === "shopping" || leftKind === "memory")
    return getWhen(next).day !== undefined && isComplete(next);
  return (
    repeatsDetail(left, next) ||
    (NAMES_OWN_KIND.test(next.text) && isComplete(next) && classifyClause(next) !== leftKind)
  );
}
