import { pattern } from "../../text";
import { getMemberIds, MEMBER, removeDetails, type Clause } from "../clause";
import { PEOPLE } from "./cues";

const CHILDREN = pattern`\b(?:the|both) (?:kids|children)\b`;
const WHOLE_FAMILY = pattern`\b(?:everyone|everybody|whole family|all of us)\b`;
const SPEAKER = pattern`\b(?:i|me)\b`;
const SPEAKER_ATTENDS = pattern`\bi (?:have|am)\b|\b(?:for|and) me\b|\bme and\b|\band i\b`;
const REMINDED_PEOPLE = pattern`\b(?:remind|alert|notify|ping|nudge|nag|let|reminder for) (${PEOPLE})`;

/** The positions in which a name is the one who does a task, and not its object as in "pick up Sam". */
const ASSIGNEE_POSITIONS = [
  pattern`\b(?:assign(?:ed)?|give)\b.* to (${PEOPLE})`,
  pattern`(?:^(?:have|make|tell|ask|can|give|assign|remind|if|to|for)|\b(?:need|want)|^get(?= \S+ to)|^put(?= \S+ down)) (${PEOPLE})`,
  pattern`(${MEMBER})'s (?:\S+ ){0,2}(?:list|chores?|tasks?|job|turn)\b`,
  pattern`(?:^|\b(?:chores?|tasks?|job|do|list)[:,]? (?:for )?)(${PEOPLE})`,
  pattern`\b(${PEOPLE}) (?:needs?|has|have|should|must|gets?|earns?)\b`,
];
/** "Rake the leaves, Sam" or "… for Sam", unless the task is done for that member's benefit. */
export const TRAILING_ASSIGNEE = pattern`(?<!^(?:buy|get|order|book|find|schedule|make an?|call|pick up) .*)\bfor (${PEOPLE})|(?<=\S \S+(?<!\b(?:up|off|with|to|for|from|about|and))),? (${MEMBER})$`;

/** Resolves names, "the kids" and "everyone". */
export function listNamedPeople(clause: Clause): string[] {
  const { members } = clause.context;
  if (WHOLE_FAMILY.test(clause.text)) return members.map(({ id }) => id);
  const children = CHILDREN.test(clause.text) ? members.filter(({ role }) => role === "child") : [];
  return [...new Set([...getMemberIds(clause), ...children.map(({ id }) => id)])];
}

function listPeopleWithSpeaker(clause: Clause, speakerPattern: RegExp): string[] {
  const speakerIds = speakerPattern.test(clause.text) ? [clause.context.speakerId] : [];
  return [...new Set([...listNamedPeople(clause), ...speakerIds])];
}

export function listAttendees(clause: Clause): string[] {
  return listPeopleWithSpeaker(clause, SPEAKER_ATTENDS);
}

export function listRemindedPeople(clause: Clause): string[] {
  const { members, speakerId } = clause.context;
  const text = REMINDED_PEOPLE.exec(clause.text)?.[1] ?? "me";
  if (!/^us$/i.test(text)) return listPeopleWithSpeaker({ ...clause, text }, SPEAKER);
  return members.filter(({ id, role }) => role !== "child" || id === speakerId).map(({ id }) => id);
}

/** `subject` is the task's wording, as returned by `extractSubject`. */
export function listAssignees(clause: Clause, subject: string): string[] {
  const words = removeDetails(clause.text);
  const trailingMatch = TRAILING_ASSIGNEE.exec(subject);
  const namings = [...ASSIGNEE_POSITIONS.map((position) => position.exec(words)?.[1]), trailingMatch?.[0]];
  return listPeopleWithSpeaker({ ...clause, text: namings.find(Boolean) ?? "" }, SPEAKER);
}
