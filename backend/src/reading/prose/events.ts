import { buildEventPayload, listDateWarnings, resolveWhen, type When } from "../dates";
import { containsWord, getReferenceDay, pattern, toAlternation } from "../text";
import { BILL_NOUN, isSpecificEventNoun, namesEvent, PAYMENT_NOUNS } from "../vocabulary";
import { isCancellation, isChange, isPostponement, listOldDates, splitMovedRange } from "./changes";
import { completeTitle, listContextTitles } from "./contextTitles";
import { findLocation } from "./eventLocations";
import { combineDates, completeWhen } from "./eventTimes";
import { readOwnTitle } from "./eventTitles";
import { hasEventNoun } from "./nounPhrases";
import { findPassageMemberIds, type Finding, type Passage } from "./passage";
import { isFragment } from "./statements";
import { getPrecedingWords } from "./tokens";

/** "If your child is going, come on May 3" limits who attends, and not whether the event happens. */
const LEADING_CONDITION = String.raw`^(?:if(?! you[^,\d]*,)|unless|in case)\b`;
const BYE_WEEK = String.raw`\bbye\b|, off$`;
const REFUSAL = toAlternation("can't, cannot, doesn't work, won't work, unavailable");
const NOT_AN_EVENT = pattern`${LEADING_CONDITION}|${BYE_WEEK}|\b${REFUSAL}\b(?! wait)`;
const INVITATION_PHRASE = toAlternation(`
  join us, save the date, mark your calendars?, see you, (?:it|this) (?:is|will), it's, date is`);
const INVITATION_CUE = pattern`\b${INVITATION_PHRASE}\b`;
const LIMIT_PREPOSITION = pattern`^(?:until|through|thru|after|since)$`;
const PROPER_NAME = /^\p{Lu}\S* \p{Lu}/u;
const CANCELLATION_WORDS =
  /^(?:.* )?no |\b(?:is |are )?(?:cancell?ed|postponed|moved|rescheduled)\b.*| back$/gi;

/** A date alone does not make an event: the vaguer the date, the more the statement itself must say. */
function describesEvent({ statement, before, document }: Passage, when: When, ownTitle: string): boolean {
  const isToday = when.day === getReferenceDay(document.context);
  const isNamedEvent = ownTitle !== "" && (hasEventNoun(statement.tokens) || /school|closed/i.test(ownTitle));
  if (NOT_AN_EVENT.test(statement.text) || NOT_AN_EVENT.test(ownTitle)) return false;
  if (!isNamedEvent && !when.endTime && containsWord(statement.text, PAYMENT_NOUNS)) return false;
  if (!when.day || when.daySource === "period") return when.repeat !== undefined && when.time !== undefined;
  if (isToday) return when.time !== undefined && (isNamedEvent || when.daySource === "relative");
  if (when.time) return true;
  if (BILL_NOUN.test(document.topic) && !statement.tokens.some(({ word }) => isSpecificEventNoun(word)))
    return false;
  if (
    statement.tokens.some(
      (token) => token.date && LIMIT_PREPOSITION.test(getPrecedingWords(statement.tokens, token, 1)),
    ) &&
    !when.lastDay
  )
    return false;
  if (isNamedEvent || PROPER_NAME.test(ownTitle)) return true;
  const hasEventHeading = before[0]?.isHeading === true && namesEvent(before[0].text);
  return (
    when.daySource === "date" &&
    (ownTitle !== "" || isFragment(statement) || INVITATION_CUE.test(statement.text) || hasEventHeading)
  );
}

/** Separates what a statement says about an event's new date from what it says about the old one. */
function readSchedule({ statement, document }: Passage): {
  when: When;
  action?: "change" | "cancel";
  previous?: When;
} {
  const { text } = statement;
  const tokens = splitMovedRange(statement.tokens, document.context);
  const oldDates = isChange(text) ? listOldDates(tokens) : [];
  const when = combineDates([{ tokens }], (token) => !oldDates.includes(token));
  const previous = combineDates([{ tokens }], (token) => oldDates.includes(token));
  if (oldDates.length > 0 && !when.day && !when.time) return { when: previous, action: "cancel", previous };
  if (oldDates.length > 0) {
    const unchanged = when.day
      ? previous.time && { time: previous.time }
      : { day: previous.day, daySource: previous.daySource };
    return { when: { ...unchanged, ...when }, action: "change", previous };
  }
  if (isCancellation(text) || isPostponement(text)) return { when, action: "cancel", previous: when };
  return { when, action: isChange(text) ? "change" : undefined };
}

/**
 * `previousEvent` is the event read just before this one; "It will now be on Friday" takes its title from
 * there.
 */
export function readEvent(passage: Passage, previousEvent: Finding | undefined): Finding | undefined {
  const { statement, before, document } = passage;
  const { context } = document;
  const schedule = readSchedule(passage);
  const removeUpdateWords = (text: string) =>
    schedule.action ? text.replace(CANCELLATION_WORDS, "").trim() : text;
  const ownTitle = removeUpdateWords(readOwnTitle(statement, document));

  const continuesPrevious =
    previousEvent && (previousEvent.update ?? (ownTitle === "" && before.length === 0));
  const inheritedTitles = continuesPrevious ? [String(previousEvent.payload.title)] : [];
  const title = completeTitle(
    ownTitle,
    [...inheritedTitles, ...listContextTitles(passage).map(removeUpdateWords)],
    document,
  );
  const when = completeWhen(schedule.when, title, passage);
  const isReplacementDate =
    schedule.action === "change" && previousEvent?.update?.action === "cancel" && when.daySource === "date";
  const isKnownEvent = schedule.action === "cancel" || isReplacementDate;
  if (title === "" || (!isKnownEvent && !describesEvent(passage, when, ownTitle))) return undefined;

  const fields = { title, when, location: findLocation(passage), memberIds: findPassageMemberIds(passage) };
  return {
    kind: "event",
    payload: buildEventPayload(fields, context),
    rawText: statement.rawText,
    sourceBoxes: statement.sourceBoxes,
    warnings: listDateWarnings(when, "start", context),
    update: schedule.action && {
      action: schedule.action,
      previousStart: schedule.previous?.day && resolveWhen(schedule.previous, context)?.start,
      hasStatedEnd: (when.endTime ?? when.lastDay) !== undefined,
    },
  };
}
