import type { Meal } from "@wrenhouse/domain";
import { mergeWhens } from "../../dates";
import { capitalize, pattern } from "../../text";
import { WORD_BEFORE_OBJECT } from "../../vocabulary";
import {
  DATE,
  getReminderMinutes,
  getWhen,
  listEntities,
  MEMBER,
  removeMatches,
  restoreText,
  restoreTitle,
  type Clause,
} from "../clause";
import type { SpokenItem, SpokenKind } from "../intents";
import { MEAL_NAME, REMINDER_CUE } from "./cues";
import { extractSubject } from "./itemSubject";
import { extractLocation } from "./locations";
import { listAttendees, listRemindedPeople } from "./people";
import { readTasks } from "./readTasks";
import { splitShoppingItems } from "./shoppingItems";

type ItemFields = Partial<SpokenItem> & { title: string };

/** The cue with the dates beside it: "tomorrow remind me at 5". */
const REMINDER_REQUEST = pattern`(?:^${DATE},? )?${REMINDER_CUE}(?: ${DATE})*`;
const WHEREABOUTS = pattern`^(?:in|away|out|off|home)\b`;
/** The attendee in "dentist Sam", but not the object in "visit Sam". */
const TRAILING_NAME = pattern`(?<!\b${WORD_BEFORE_OBJECT})(?: ${MEMBER})+$`;

function toTitle(clause: Clause, text: string): string {
  return restoreTitle({ ...clause, text });
}

export function findMeal(text: string): Meal | undefined {
  const name = MEAL_NAME.exec(text)?.[0].toLowerCase();
  return name === "supper" || name === "tea" ? "dinner" : (name as Meal | undefined);
}

function readEvent(clause: Clause): ItemFields[] {
  const { location, remainder } = extractLocation(clause);
  const subject = removeMatches(extractSubject(remainder, "event"), TRAILING_NAME);
  // "In Denver" says little without the name.
  const traveler = WHEREABOUTS.test(subject) ? (pattern`${MEMBER}`.exec(clause.text)?.[0] ?? "") : "";
  const title = toTitle(clause, `${traveler} ${subject}`) || (location ?? "");
  return [{ title, location, memberIds: listAttendees(clause), reminderMinutes: getReminderMinutes(clause) }];
}

/** In "the trip is on Friday, remind me tonight", the date beside the request is when to remind. */
function readReminder(clause: Clause): ItemFields[] {
  const requestedWhen = getWhen({ ...clause, text: REMINDER_REQUEST.exec(clause.text)?.[0] ?? "" });
  const otherDay =
    requestedWhen.day && listEntities(clause).find(({ when }) => when?.day && when.day !== requestedWhen.day);
  const title = toTitle(clause, `${extractSubject(clause, "reminder")} ${otherDay ? otherDay.text : ""}`);
  const when = otherDay ? requestedWhen : mergeWhens([requestedWhen, getWhen(clause)]);
  return [{ title, when, memberIds: listRemindedPeople(clause) }];
}

const FIELD_READERS: Record<SpokenKind, (clause: Clause) => ItemFields[]> = {
  event: readEvent,
  task: readTasks,
  reminder: readReminder,
  memory: (clause) => [
    { title: capitalize(restoreText({ ...clause, text: extractSubject(clause, "memory") })) },
  ],
  meal: (clause) => [{ title: toTitle(clause, extractSubject(clause, "meal")), meal: findMeal(clause.text) }],
  shopping: (clause) =>
    splitShoppingItems(restoreText({ ...clause, text: extractSubject(clause, "shopping") })).map((title) => ({
      title,
    })),
};

/** Reads `clause` as a request for `kind`. An item's title is "" if the clause names nothing. */
export function readItems(clause: Clause, kind: SpokenKind): SpokenItem[] {
  const defaults = { kind, when: getWhen(clause), memberIds: [], rawText: restoreText(clause) };
  return FIELD_READERS[kind](clause).map((fields) => ({ ...defaults, ...fields }));
}
