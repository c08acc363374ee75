import { joinAlternatives, pattern, toAlternation } from "../../text";
import { WORD_BEFORE_OBJECT } from "../../vocabulary";
import { getMemberIds, MEMBER, removeDetails, type Clause } from "../clause";
import { CHILDREN, PEOPLE, REMIND_VERB } from "./cues";

const WHOLE_FAMILY = pattern`\b(?:everyone|everybody|whole family|all of us)\b`;
const SPEAKER = pattern`\b(?:i|me)\b`;
const SPEAKER_ATTENDS = pattern`\bi (?:have|am)\b|\b(?:for|and) me\b|\bme and\b|\band i\b`;
const WORD_BEFORE_RECIPIENT = pattern`${REMIND_VERB}|let|reminder for`;
const REMINDED_PEOPLE = pattern`\b${WORD_BEFORE_RECIPIENT} (${PEOPLE})`;

const OPENING_BEFORE_ASSIGNEE = toAlternation(
  "have, make, tell, ask, can, give, assign, remind, if, to, for",
);
const DELEGATING_WORD = joinAlternatives(
  pattern`^${OPENING_BEFORE_ASSIGNEE}`,
  pattern`\b(?:need|want)`,
  pattern`^get(?= \S+ to)`, // "get Sam to"
  pattern`^put(?= \S+ down)`, // "put Sam down"
);
const ASSIGNMENT_WORD = toAlternation("chores?, tasks?, job, list");
/** The positions in which a name is the one who does a task, and not its object as in "pick up Sam". */
const ASSIGNEE_POSITIONS = [
  pattern`\b(?:assign(?:ed)?|give)\b.* to (${PEOPLE})`, // "give the dishes to Sam"
  pattern`${DELEGATING_WORD} (${PEOPLE})`, // "ask Sam"
  pattern`(${MEMBER})'s (?:\S+ ){0,2}(?:${ASSIGNMENT_WORD}|turn)\b`, // "Sam's chore list"
  pattern`(?:^|\b(?:${ASSIGNMENT_WORD}|do)[:,]? (?:for )?)(${PEOPLE})`, // "a chore for Sam"
  pattern`\b(${PEOPLE}) ${toAlternation("needs?, has, have, should, must, gets?, earns?")}\b`, // "Sam should"
  pattern`^(${MEMBER})'s (?:\S+ ){0,2}${toAlternation("homework, essay, project, report, assignment")}\b`, // "Sam's essay"
];

/** After these, "for Sam" names who benefits: "buy boots for Sam". */
const ERRAND_VERB = toAlternation("buy, get, order, book, find, schedule, make an?, call, pick up");
export const TRAILING_ASSIGNEE = joinAlternatives(
  pattern`\bfor ${PEOPLE}(?<!^${ERRAND_VERB} .*)`, // "rake the leaves for Sam"
  pattern`(?<=\S \S+(?<!\b${WORD_BEFORE_OBJECT})),? ${MEMBER}$`, // "rake the leaves, Sam"
);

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
  const assigneePhrases = [
    ...ASSIGNEE_POSITIONS.map((position) => position.exec(words)?.[1]),
    trailingMatch?.[0],
  ];
  return listPeopleWithSpeaker({ ...clause, text: assigneePhrases.find(Boolean) ?? "" }, SPEAKER);
}
