import { pattern, tagWords } from "../../text";
import { STARTS_WITH_TASK_VERB, TASK_VERB } from "../../vocabulary";
import { getPoints, getWhen, removeMatches, restoreTitle, type Clause } from "../clause";
import type { SpokenItem } from "../intents";
import { PASSIVE_OBLIGATION, PEOPLE } from "./cues";
import { extractSubject, REASON } from "./itemSubject";
import { listAssignees, TRAILING_ASSIGNEE } from "./people";

const ASSIGNED_TO = pattern`\bto ${PEOPLE}$`;
/** "…and return the router" is a second task, but "…and ask about it" is not. */
const NEXT_LIST_ENTRY = pattern`(?<=\S \S+)(?:,? and|,) (?=${TASK_VERB} (?!it\b|them\b|him\b))`;

/** Turns "sweeps the porch", "sweeping the porch" and "porch needs to be swept" into "sweep the porch". */
function toImperative(subject: string): string {
  const [firstWord = "", ...rest] = subject.replace(PASSIVE_OBLIGATION, "$2 the $1").split(" ");
  if (rest.length === 0 || STARTS_WITH_TASK_VERB.test(subject)) return subject;
  const imperative = [tagWords(`she ${firstWord} the`)[1]?.root, ...rest].join(" ");
  return STARTS_WITH_TASK_VERB.test(imperative) ? imperative : subject;
}

/** A task has one assignee, so several names give one task each. So do several entries for a list. */
export function readTasks(clause: Clause): Pick<SpokenItem, "title" | "points" | "memberIds">[] {
  const subject = extractSubject(clause, "task");
  const assigneePatterns = /^(?:assign|give)\b/i.test(clause.text)
    ? [ASSIGNED_TO, TRAILING_ASSIGNEE]
    : [TRAILING_ASSIGNEE];
  const wording = removeMatches(subject, ...assigneePatterns);
  const entries = /\blist\b/i.test(clause.text) ? wording.split(NEXT_LIST_ENTRY) : [wording];
  // A task has no length of its own, so "read for 20 minutes" keeps it in the title.
  const { durationMinutes } = getWhen(clause);
  const duration = durationMinutes ? ` for ${durationMinutes} minutes` : "";
  const assigneeIds = listAssignees({ ...clause, text: removeMatches(clause.text, REASON) }, subject);
  const memberIdLists = assigneeIds.length === 0 ? [[]] : assigneeIds.map((id) => [id]);
  return entries.flatMap((entry) => {
    const title = restoreTitle({ ...clause, text: toImperative(entry) + duration });
    return memberIdLists.map((memberIds) => ({ title, points: getPoints(clause), memberIds }));
  });
}
