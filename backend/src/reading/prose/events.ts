import { buildEventPayload, listDateWarnings, resolveWhen, type When } from "../dates";
import { foldText, joinAlternatives, pattern, toAlternation, toGlobal } from "../text";
import { isCancellation, isChange, isPostponement, listOldDates, splitMovedRange } from "./changes";
import { completeTitle, listContextTitles, listLaterTitles } from "./contextTitles";
import { describesEvent } from "./eventEvidence";
import { findLocation } from "./eventLocations";
import { combineDates, completeWhen } from "./eventTimes";
import { readOwnTitle } from "./eventTitles";
import { findPassageMemberIds, type Finding, type Passage } from "./passage";

const UPDATE_PARTICIPLE = toAlternation("cancell?ed, postponed, moved, rescheduled");
/** The words of a title that announce a change or a cancellation, and do not name the event. */
const UPDATE_WORDS = joinAlternatives(
  pattern`^(?:.* )?no `, // "No [practice]"
  pattern`\b(?:is |are )?${UPDATE_PARTICIPLE}\b.*`, // "[Practice] is moved indoors"
  pattern` back$`, // "[Pushing practice] back"
);

const SUBSTITUTION_CUE = pattern`\b(?:instead of|rather than)\b`;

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
  if (oldDates.length > 0 && !when.day && !when.time) {
    // "At the park instead of school on Friday" changes only the place.
    return { when: previous, action: SUBSTITUTION_CUE.test(text) ? "change" : "cancel", previous };
  }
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
export function readEvent(
  passage: Passage,
  previousEvent: Finding | undefined,
  isEvent = describesEvent,
): Finding | undefined {
  const { statement, before, document } = passage;
  const { context } = document;
  const schedule = readSchedule(passage);
  const removeUpdateWords = (text: string) =>
    schedule.action ? text.replace(toGlobal(UPDATE_WORDS), "").trim() : text;
  const ownTitle = removeUpdateWords(readOwnTitle(statement, document));

  const continuesPrevious =
    previousEvent && (previousEvent.update ?? (ownTitle === "" && before.length === 0));
  const inheritedTitles = continuesPrevious ? [String(previousEvent.payload.title)] : [];
  // "I have to cancel Thursday. Enjoy the recital" does not cancel the recital.
  const laterTitles = schedule.action ? [] : listLaterTitles(passage);
  // Under the subject "Hockey game", "My shift is cancelled" does not cancel the game.
  const cancelsSendersOwnEvent =
    schedule.action === "cancel" && foldText(statement.text).includes(`my ${foldText(ownTitle)} `);
  const contextTitles = cancelsSendersOwnEvent
    ? []
    : [...inheritedTitles, ...listContextTitles(passage).map(removeUpdateWords), ...laterTitles];
  const title = completeTitle(ownTitle, contextTitles, document);
  const when = completeWhen(schedule.when, title, passage);
  const isReplacementDate =
    schedule.action === "change" && previousEvent?.update?.action === "cancel" && when.daySource === "date";
  const isKnownEvent = schedule.action === "cancel" || isReplacementDate;
  if (title === "" || (!isKnownEvent && !isEvent(passage, when, ownTitle))) return undefined;

  const fields = {
    title,
    when,
    location: findLocation(passage, title),
    memberIds: findPassageMemberIds(passage),
  };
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
