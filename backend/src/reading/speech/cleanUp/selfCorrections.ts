import { findDateParts } from "../../dates";
import { findMemberMentions } from "../../names";
import {
  collapseSpaces,
  createWordSet,
  getMatchSpan,
  pattern,
  splitWords,
  toAlternation,
  toGlobal,
} from "../../text";
import type { ReadingContext, TextSpan, Word } from "../../text";
import { stripCourtesies } from "./courtesies";

/** A piece of a request that a correction can replace with another of its type. */
interface Slot extends TextSpan {
  type: "day" | "time" | "duration" | "member" | "number";
}

const MAX_CORRECTION_COUNT = 6;
const REPLACING_MARKER = toAlternation(
  "i mean, i meant, make it, make that, or rather, scratch that, no wait, wait no, no sorry, no actually, actually no",
);
const HESITATION = toAlternation(
  "no, nope, wait, sorry, actually, oops, oh, okay, ok, anyway, hold on, hang on",
);
const MARKER_WORD = `(?:${REPLACING_MARKER}|${HESITATION})`;
/** "No that's too early make it". */
const EXPLAINED_MARKER = pattern`no\b(?: [a-z']+){1,5} (?:make (?:it|that)|it is)`;
const MARKER = pattern`[ ,.—-]{1,6}(?:${EXPLAINED_MARKER}|${MARKER_WORD}(?:[ ,]+${MARKER_WORD})*)\b[ ,]*`;
const RESTATEMENT = toAlternation("it is, that is, let's do, let's say, say");
/** The words that may stand between a marker and its slot: "let's say on the". */
const SLOT_LEAD_IN = pattern`^ ?(?:${RESTATEMENT} )?(?:(?:on|at|for|by|from) )?(?:the )?$`;
const WORD = pattern`[\w']+`;
const SHORT_PHRASE = pattern`(?:${WORD} ){0,2}${WORD}`;
/** "Sorry, not ham, I mean", where "ham" repeats group `phrase`. */
const PHRASE_NEGATION = String.raw`(?:${MARKER_WORD},? ){0,3}not \k<phrase>\b,?(?: ${MARKER_WORD},?)*`;
/** "Add ham to the list, not ham, bacon". */
const NEGATED_PHRASE = pattern`\b(?<phrase>${SHORT_PHRASE})(?<following>(?: ${WORD}){0,4}?),?
  \s${PHRASE_NEGATION} (?<replacement>.*)`;
/** A replaced phrase reaches back to the nearest of these words. */
const PHRASE_BOUNDARIES =
  createWordSet(`add, put, need, buy, get, of, on, to, and, for, at, is, has, have, having, do,
  a, an, the, some, with, my, our, by, shopping, grocery, list, calendar, points, breakfast, lunch, dinner, schedule`);

function isInSlot(index: number, slots: Slot[]): boolean {
  return slots.some(({ startIndex, endIndex }) => startIndex <= index && index < endIndex);
}

function findSlots(text: string, context: ReadingContext): Slot[] {
  const dateSlots = findDateParts(text, context).flatMap(({ when, ...span }): Slot[] => {
    if (when.day ?? when.repeat) return [{ ...span, type: "day" }];
    if (when.durationMinutes) return [{ ...span, type: "duration" }];
    return when.time && !span.isAmbiguous ? [{ ...span, type: "time" }] : [];
  });
  const numberSlots = [...text.matchAll(/\b\d+\b/g)]
    .map((match): Slot => ({ ...getMatchSpan(match), type: "number" }))
    .filter(({ startIndex }) => !isInSlot(startIndex, dateSlots));
  const memberSlots = findMemberMentions(text, context.members).map((span): Slot => ({
    ...span,
    type: "member",
  }));
  return [...dateSlots, ...numberSlots, ...memberSlots].sort(
    (left, right) => left.startIndex - right.startIndex,
  );
}

/** Moves each slot at the start of `repair` over the latest slot of its type in `original`. */
function replaceSlots(original: string, repair: string, context: ReadingContext): string | null {
  let corrected = original;
  let consumedLength = 0;
  for (const slot of findSlots(repair, context).slice(0, 3)) {
    if (!SLOT_LEAD_IN.test(repair.slice(consumedLength, slot.startIndex))) break;
    const replaced = findSlots(corrected, context).findLast(
      ({ type }) => type === slot.type || (slot.type === "number" && type === "time"),
    );
    if (!replaced) break;
    const replacement = repair.slice(slot.startIndex, slot.endIndex);
    corrected = corrected.slice(0, replaced.startIndex) + replacement + corrected.slice(replaced.endIndex);
    consumedLength = slot.endIndex;
  }
  return consumedLength > 0
    ? corrected + repair.slice(consumedLength).replace(/^ (?:does|has|instead)$/i, "")
    : null;
}

/** Replaces from the word that `repair` restarts at, or else the last phrase that is not a slot. */
function replacePhrase(original: string, repair: string, context: ReadingContext): string {
  const words = splitWords(original);
  const firstRepairWord = splitWords(repair)[0]?.folded;
  const restartWord = words.findLast(({ folded }) => folded === firstRepairWord);
  if (restartWord) return original.slice(0, restartWord.startIndex) + repair;
  const slots = findSlots(original, context);
  const isContent = ({ folded, startIndex }: Word) =>
    !PHRASE_BOUNDARIES.has(folded) && !isInSlot(startIndex, slots);
  const lastIndex = words.findLastIndex(isContent);
  const firstIndex = words.findLastIndex((word, index) => index < lastIndex && !isContent(word)) + 1;
  return (
    original.slice(0, words[firstIndex]?.startIndex) + repair + original.slice(words[lastIndex]?.endIndex)
  );
}

function applyCorrection(text: string, marker: RegExpExecArray, context: ReadingContext): string | null {
  const [original, repair] = [text.slice(0, marker.index), text.slice(marker.index + marker[0].length)];
  if (stripCourtesies(original).replace(/^no\b/i, "") === "" || repair === "") return null;
  const slotCorrection = replaceSlots(original, repair, context);
  if (slotCorrection !== null) return slotCorrection;
  if (pattern`${REPLACING_MARKER}`.test(marker[0]) && !/\b(?:to|can't|and)$/i.test(original)) {
    const addsDetail = findSlots(repair, context)[0]?.startIndex === 0;
    return addsDetail ? `${original} ${repair}` : replacePhrase(original, repair, context);
  }
  return null;
}

function removeNegatedSlots(text: string, context: ReadingContext): string {
  if (!/\bnot\b/i.test(text)) return text;
  const slots = findSlots(text, context);
  return slots.reduceRight((result, slot) => {
    const negation = /,? ?\bnot (?:on |at |for )?$/i.exec(result.slice(0, slot.startIndex));
    const isName = ({ type }: Slot) => type === "member";
    const hasAlternative = slots.some((other) => other !== slot && isName(other) === isName(slot));
    return negation && hasAlternative
      ? result.slice(0, negation.index) + result.slice(slot.endIndex)
      : result;
  }, text);
}

/** Applies "Tuesday no wait Wednesday" and "Mia not Sam". */
export function applySelfCorrections(transcript: string, context: ReadingContext): string {
  let text = transcript.replace(NEGATED_PHRASE, "$<replacement>$<following>");
  let skippedCount = 0;
  for (let attemptCount = 0; attemptCount < MAX_CORRECTION_COUNT; attemptCount++) {
    const marker = [...text.matchAll(toGlobal(MARKER))][skippedCount];
    if (!marker) break;
    const corrected = applyCorrection(text, marker, context);
    if (corrected === null) skippedCount += 1;
    else text = corrected;
  }
  return collapseSpaces(removeNegatedSlots(text, context));
}
