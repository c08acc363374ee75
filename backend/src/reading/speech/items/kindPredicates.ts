import { getReferenceDay, hasTag, pattern, tagWords, toAlternation } from "../../text";
import { namesDish, namesProduct, SPOKEN_EVENT_NOUN, TASK_VERB } from "../../vocabulary";
import { getWhen, hasDeadline, MEMBER, removeMatches, restoreText, type Clause } from "../clause";
import * as cues from "./cues";
import { extractSubject } from "./itemSubject";
import { REMARK_PHRASE } from "./remarks";

export interface ClauseFeatures {
  clause: Clause;
  /** The clause without its dates and points. */
  words: string;
  hasDate: boolean;
  hasTime: boolean;
}

/** "Sweep …" or "Sam will sweep …". */
const STARTS_WITH_TO_DO = pattern`^(?:${cues.PEOPLE},? (?:to |can |will )?)?${TASK_VERB}(?:e?s)?\b`;
const STARTS_WITH_ADD_VERB = pattern`^(?:${cues.ADD_VERB}|book|plan|arrange|organi[sz]e|fix an?)\b`;
/** "Drive Sam to", "take the dog to". */
const TRANSPORT = pattern`(?:take|drive|bring) (?:${cues.PEOPLE}|the \w+) to`;
const ATTENDANCE = pattern`\b(?:be at|attend|go to|meet|${TRANSPORT})\b`;
/** With these, a meal is an event and not a dish: "team lunch". */
const SOCIAL_MEAL_WORD = toAlternation(`with, at, out, over, coming, meet, meeting, reservations?,
  party, date, team, work, family, birthday, anniversary, club, duty, money, church, school, business, awards,
  rehearsal, hosting, going, joining, here, home, table, christmas, thanksgiving, easter`);
const SOCIAL_MEAL = pattern`\b${SOCIAL_MEAL_WORD}\b|${MEMBER}`;
const FUNCTION_WORD = toAlternation(
  "it, that, this, is, not, no, you, i, we, am, are, something, anything, nothing",
);
const EMPTY_SUBJECT = pattern`^(?:(?:${FUNCTION_WORD}|${MEMBER})\b ?)*$`;
const FACT_VERB = pattern`\b${toAlternation("is, are, expires?, comes?, closes, opens, ends")}\b(?! going| coming)`;
/** "Sam, tidy up" or "tidy your room". */
const DIRECT_ADDRESS = pattern`^${MEMBER},? (?!to\b)|\b(?:your|that|it|me|you)\b`;
const PERSONAL_LIST = pattern`(?:${MEMBER}'s|\bhis|\bher) list`;

function isRemark(clause: Clause): boolean {
  return REMARK_PHRASE.test(restoreText(clause));
}

function hasPastDay(clause: Clause): boolean {
  const { day } = getWhen(clause);
  return day !== undefined && day < getReferenceDay(clause.context);
}

function isPast({ clause }: ClauseFeatures): boolean {
  return hasTag(restoreText(clause), "PastTense") && !/\b(?:is|are|be)\b/i.test(clause.text);
}

/** "Remember we have the dentist on Friday" is a plan, while "remember bin day is Friday" is a fact. */
export function isNote(features: ClauseFeatures): boolean {
  const { clause, words, hasDate, hasTime } = features;
  if (!cues.NOTE_CUE.test(words) || /^to\b/i.test(removeMatches(words, cues.NOTE_CUE))) return false;
  if ([cues.SHOPPING_LIST_CUE, cues.TASK_LIST_CUE, cues.CALENDAR_CUE].some((cue) => cue.test(words)))
    return false;
  if (!hasDate || getWhen(clause).repeat || !getWhen(clause).day || isPast(features)) return true;
  return !hasTime && FACT_VERB.test(words);
}

function isImperative(text: string): boolean {
  if (STARTS_WITH_TO_DO.test(text)) return true;
  const [verb, next] = tagWords(text);
  const takesObject = ["Determiner", "Possessive"].some((tag) => next?.tags.has(tag));
  return (
    verb?.tags.has("Infinitive") === true &&
    takesObject &&
    !SPOKEN_EVENT_NOUN.test(text) &&
    !REMARK_PHRASE.test(text)
  );
}

export function isMeal({ clause, words, hasDate, hasTime }: ClauseFeatures): boolean {
  const dish = extractSubject(clause, "meal");
  if (dish === "" || STARTS_WITH_TO_DO.test(dish) || cues.NEED_CUE.test(dish)) return false;
  if (cues.MEAL_NAME.test(words))
    return (
      !/^(?:with|at)\b/i.test(dish) &&
      (namesDish(dish) || !(hasTime || SOCIAL_MEAL.test(dish) || REMARK_PHRASE.test(words)))
    );
  if (!hasDate || isRemark(clause) || hasPastDay(clause)) return false;
  if (namesDish(dish)) return cues.COOKING_CUE.test(words) || (!hasTime && dish.split(" ").length <= 3);
  // A dish that no list knows still takes no article: "we are having pierogi", but "we are having a party".
  const namesOccasion =
    hasTime ||
    SOCIAL_MEAL.test(dish) ||
    SPOKEN_EVENT_NOUN.test(dish) ||
    /\b(?:an?|the|my|our)\b/i.test(words);
  return cues.COOKING_CUE.test(words) && !namesOccasion;
}

export function isPurchase({ clause, words, hasDate }: ClauseFeatures): boolean {
  if (cues.SHORTAGE_CUE.test(words)) return true;
  if (cues.NEED_CUE.test(words)) {
    const lastWord = extractSubject(clause, "shopping").split(" ").at(-1) ?? "";
    return (
      namesProduct(words) || !(hasDate || SPOKEN_EVENT_NOUN.test(lastWord) || /^i\b.* an? /i.test(words))
    );
  }
  if (hasDate) return false;
  if (cues.PURCHASE_CUE.test(words) && /\bbuy (?!an? |.* for )/i.test(words)) return true;
  return (
    cues.STORE_CUE.test(words) ||
    (namesProduct(words) && (cues.PURCHASE_CUE.test(words) || /^add\b/i.test(words)))
  );
}

export function isAppointment({ clause, words, hasDate, hasTime }: ClauseFeatures): boolean {
  if (hasDeadline(clause)) return false;
  return (
    (hasTime && ATTENDANCE.test(words)) ||
    (hasDate && SPOKEN_EVENT_NOUN.test(words) && (STARTS_WITH_ADD_VERB.test(words) || ATTENDANCE.test(words)))
  );
}

export function isToDo({ clause, words, hasDate }: ClauseFeatures): boolean {
  // With no day, a name and an order is a parent talking to a child in the room.
  const isAddressedToMember = DIRECT_ADDRESS.test(words) && !hasDate;
  if (isAddressedToMember || REMARK_PHRASE.test(words)) return false;
  return (
    hasDeadline(clause) || cues.PASSIVE_OBLIGATION.test(words) || isImperative(words.replace(/^add /i, ""))
  );
}

/** A remark such as "I am so tired today" has a date but plans nothing. */
export function isPlan(features: ClauseFeatures): boolean {
  const { clause, words, hasDate, hasTime } = features;
  if (!hasDate || EMPTY_SUBJECT.test(words)) return false;
  const [{ day }, today] = [getWhen(clause), getReferenceDay(clause.context)];
  if (STARTS_WITH_ADD_VERB.test(words) || cues.BACK_REFERENCE.test(words)) return true;
  if (hasPastDay(clause) || (isRemark(clause) && !(hasTime && SPOKEN_EVENT_NOUN.test(words)))) return false;
  return hasTime || SPOKEN_EVENT_NOUN.test(words) || day !== today || !hasTag(restoreText(clause), "Verb");
}

/** "The list" is the shopping list, unless it is a member's or the entry is something to do. */
export function isListedToDo(clause: Clause): boolean {
  const entry = extractSubject(clause, "task");
  return (
    PERSONAL_LIST.test(clause.text) ||
    (isImperative(entry) && !/^(?:buy|get|grab)\b/i.test(entry) && !namesDish(entry))
  );
}
