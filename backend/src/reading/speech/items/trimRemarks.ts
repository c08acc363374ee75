import { joinAlternatives, pattern, tagWords, toAlternation } from "../../text";
import { DATE, listEntities, MEMBER, POINTS, type Clause } from "../clause";
import { classifyClause } from "./classifyClause";
import * as cues from "./cues";
import { extractSubject } from "./itemSubject";

/** Text that holds any of these is part of the request. */
const REQUEST_PARTS = [
  pattern`${DATE}|${POINTS}`,
  cues.NOTE_CUE,
  cues.REMINDER_CUE,
  cues.SHOPPING_LIST_CUE,
  cues.TASK_LIST_CUE,
  cues.ANY_LIST_CUE,
  cues.CALENDAR_CUE,
  cues.MEAL_PLAN_CUE,
  cues.STORE_CUE,
  cues.SHORTAGE_CUE,
  cues.NEED_CUE,
  cues.OBLIGATION_CUE,
];
const STATEMENT_OPENING = joinAlternatives(
  pattern`(?:we|i|${MEMBER}) (?:needs?|has|have)`, // "Mia has"
  pattern`we are|there is`,
  pattern`${MEMBER}'s (?:\w+ ){1,3}(?:is|got|starts)`, // "Mia's swim class starts"
);
const STATEMENT_START = pattern` (?=${STATEMENT_OPENING}\b)`;
/** The "Sam and" of "Sam and Mia have …". */
const SHARED_SUBJECT = pattern`\b${cues.PEOPLE}(?: and|,)?$`;
/** In "… we need more" the pronoun refers to the lead-in, which must then stay. */
const OBJECT_PRONOUN = pattern`\b${toAlternation("it, that, them, him, some, more, one")}(?:$| back\b| ${DATE})`;

const DESTINATION = joinAlternatives(cues.SHOPPING_LIST_CUE, cues.TASK_LIST_CUE, cues.CALENDAR_CUE);
/** A request that names both its kind and its subject, so that no earlier words are needed. */
const COMPLETE_REQUEST = joinAlternatives(
  pattern`${cues.REMINDER_CUE}(?: ${DATE})? (?:to|about|that) `,
  pattern`\b(?:add|put) (?!(?:(?:it|that|them|those|some|down) )*(?:to|on|in)(?:to)? )(?=.+ ${DESTINATION})`,
);

const REMARK_SUBJECT = toAlternation("he, she, they, it, that, which, i");
const REMARK_VERB = toAlternation(
  "is, are, am, was, will, should be, can't, needs?, think, hope, keep, totally, really",
);
/** "And she is", "it'll". */
const REMARK_OPENING = pattern`(?:(?:and|but|so) )?${REMARK_SUBJECT}(?:'\w+| ${REMARK_VERB})\b`;
const MEMBER_OR_LOCATION = pattern`${MEMBER}|\b(?:at|in the)\b`;
const TRAILING_REMARK = pattern`(?<=${DATE}),? ${REMARK_OPENING}(?!.*${MEMBER_OR_LOCATION}).*`;

function hasRequestPart(text: string, endIndex = text.length): boolean {
  return REQUEST_PARTS.some((regex) => (regex.exec(text)?.index ?? endIndex) < endIndex);
}

/** A lead-in that ends in any other word, such as "if" or "that", is part of the statement after it. */
function endsSentence(text: string): boolean {
  const { tags } = tagWords(text.replace(/,? (?:and|so|but)$/i, "")).at(-1) ?? {};
  return ["Noun", "PastTense", "Adjective", "Adverb"].some((tag) => tags?.has(tag));
}

/** Drops the "be sure to" of "be sure to remind me about the fair", whatever its wording. */
function removePreamble(clause: Clause): Clause {
  const index = Math.max(0, clause.text.search(COMPLETE_REQUEST));
  const [preamble, text] = [clause.text.slice(0, index), clause.text.slice(index)];
  const isNeeded = listEntities({ ...clause, text: preamble }).length > 0 || OBJECT_PRONOUN.test(text);
  return isNeeded ? clause : { ...clause, text };
}

function removeLeadIn(clause: Clause): Clause {
  const index = clause.text.search(STATEMENT_START);
  if (index < 0) return clause;
  const leadIn = clause.text.slice(0, index);
  const statement = { ...clause, text: clause.text.slice(index + 1) };
  const isRemark =
    !hasRequestPart(clause.text, index) &&
    !SHARED_SUBJECT.test(leadIn) &&
    !OBJECT_PRONOUN.test(statement.text) &&
    endsSentence(leadIn);
  return isRemark && classifyClause(statement) ? statement : clause;
}

function removeTrailingRemark(clause: Clause): Clause {
  const remark = TRAILING_REMARK.exec(clause.text);
  if (!remark || hasRequestPart(remark[0])) return clause;
  const statement = { ...clause, text: clause.text.slice(0, remark.index) };
  const kind = classifyClause(statement);
  return kind && extractSubject(statement, kind) !== "" ? statement : clause;
}

/** Drops the narration around a request: "[the school called and] Mia has a test on Friday [she is nervous]". */
export function trimRemarks(clause: Clause): Clause {
  return removeTrailingRemark(removeLeadIn(removePreamble(clause)));
}
