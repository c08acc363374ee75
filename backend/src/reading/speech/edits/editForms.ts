// The sentence forms of an edit. Group `target` describes the record, and group `value` its new values.
import { pattern, toAlternation } from "../../text";
import { DEFINITE_DETERMINER, SPOKEN_EVENT_NOUN } from "../../vocabulary";
import { TIME_AMOUNT } from "../timeAmounts";

const MOVE_VERB = toAlternation(
  "move, reschedule, push, change, shift, bump, postpone, switch, delay, bring, reassign, update",
);
const CANCEL_VERB = toAlternation(
  "cancel, delete, remove, erase, call off, skip, scrap, get rid of, discard, undo",
);
export const EDIT_VERB = pattern`^(?:${MOVE_VERB}|${CANCEL_VERB}|rename)\b`;

const PASSIVE_AUXILIARY = toAlternation("is, was, got, has been");
/** "Off the shopping list". */
const OFF_LIST = pattern`off (?:of )?${DEFINITE_DETERMINER} (?:\S+ ){0,2}(?:list|calendar|schedule)`;
/** Group `suffix` continues `target`: the "on Friday" of "piano is off on Friday". */
export const CANCEL_FORMS = [
  pattern`^${CANCEL_VERB}\b ?(?<target>.*)`, // "cancel piano"
  pattern`^clear (?<target>.*\b(?:calendar|schedule)\b.*)`, // "clear my calendar"
  pattern`^take (?<target>.+ ${OFF_LIST}.*)`, // "take rice off the list"
  pattern`^(?<target>.+ )${PASSIVE_AUXILIARY} (?:cancell?ed|called off)(?<suffix>.*)`, // "piano got cancelled"
  pattern`^(?<target>.*${SPOKEN_EVENT_NOUN} )is off(?<suffix>.*)`, // "piano is off"
];

const RENAME_LATEST = pattern`(?:call|name) (?:it|that)|change the (?:name|title) to`;
/** "Rename piano to recital" or "call it recital". */
export const RENAME_FORM = pattern`^(?:rename (?<target>.+?) (?:to|as)|${RENAME_LATEST}) (?<value>.+)`;

const MOVE_PARTICIPLE = toAlternation("moved, changed, rescheduled, pushed, postponed");
/** "Has been pushed back to". */
const REPORTED_MOVE = pattern`(?:(?:${PASSIVE_AUXILIARY}|has) )?${MOVE_PARTICIPLE}(?: back)? (?:to|until|for)`;
/** These match the spoken words, since "from Monday to Friday" is here two days and not a range. */
export const MOVE_FORMS = [
  pattern`^${MOVE_VERB} (?<target>.+?) (?<value>${TIME_AMOUNT})$`, // "push piano back an hour"
  pattern`^(?:${MOVE_VERB}|give|assign) (?<target>.+?)(?: back| forward)? (?:to|until|till) (?<value>.+)`, // "move piano to 4"
  pattern`^${MOVE_VERB} (?<target>.+) (?:to|until|till|for) (?<value>.+)`, // "move the trip to Ohio to May"
  pattern`^(?<target>.+?) (?:${REPORTED_MOVE}|is now) (?<value>.+)`, // "piano got moved to 4"
  pattern`^(?<target>.+?) is (?<value>.+) (?:now|instead)$`, // "piano is at 4 now"
  pattern`^make (?<target>the .*${SPOKEN_EVENT_NOUN}) (?<value>\d.*)`, // "make the lesson 4"
];

const CORRECTION_MARKERS = pattern`(?:${toAlternation("no, nope, wait, sorry, actually")}\b[, ]*)*`;
/** "Make that", "I meant". */
const EXPLICIT_AMENDMENT = pattern`(?:let's )?make (?:it|that|this|them)|i (?:meant|mean|said)`;
const LINKING_VERB = toAlternation("is, was, should be, starts, will be");
/** "It should be", "let's say". */
const IMPLICIT_AMENDMENT = pattern`(?:it|that|this)(?: one)? ${LINKING_VERB}(?: actually)?|let's (?:do|say)`;
/** The words before an amendment's new values. Each of them is optional. */
export const AMENDMENT_OPENING = pattern`^${CORRECTION_MARKERS}(?:(?<explicit>${EXPLICIT_AMENDMENT})|${IMPLICIT_AMENDMENT})?\b ?`;
