import { findDatePhrases, removeDatePhrases } from "../../dates";
import { findMemberMentions } from "../../names";
import { joinAlternatives, pattern, toAlternation, type ReadingContext } from "../../text";
import { normalizeTranscript } from "./normalizeTranscript";

const APOLOGY = pattern`\b${toAlternation("(?<!no,? )sorry, anyway, where was i")}\b`;
const PAUSE = pattern`${APOLOGY}|${toAlternation("okay, ok, alright, um+, uh+, erm")}`;
const CORRECTION_OPENING = toAlternation("i mean, make it, make that");
/** The text up to and including the first pause, unless a correction follows. */
const LEADING_ASIDE = pattern`^(?<aside>.{1,120}?)(?<pause>(?:[ ,.!]+${PAUSE}\b)+)[ ,.]+(?!${CORRECTION_OPENING})(?=\w)`;

const ENDEARMENT = toAlternation("honey, sweetie, sweetheart, buddy, guys");
const SECOND_PERSON = toAlternation("your, you can, you may");
const COMMAND_TO_CHILD = joinAlternatives(
  toAlternation("stop(?! by| at| for), don't(?! let| forget), quiet, shh+, come here, not now, quit"),
  pattern`(?:put \w+|get|sit)\b.* (?:down|off|away|back)`, // "put that down"
);
const BYSTANDER_PHRASE = pattern`\b(?:${ENDEARMENT}|${SECOND_PERSON}|${COMMAND_TO_CHILD})\b`;

const REQUEST_WORD = toAlternation(`remind, reminder, add, remember, note, schedule, calendar, needs?, has,
  (?<!can |can't |may )have, tell, say, list, out of, what, when, where, points`);
const REQUEST_INDICATOR = pattern`\b${REQUEST_WORD}\b|\d\d`;

function namesSubject(text: string, context: ReadingContext): boolean {
  return /\w/.test(removeDatePhrases(text, findDatePhrases(text, context)));
}

/** Drops what was said to someone else before the request: "shoes on, honey, okay, dentist on Friday". */
export function removeLeadingAside(transcript: string, context: ReadingContext): string {
  const match = LEADING_ASIDE.exec(transcript);
  if (!match) return transcript;
  const aside = normalizeTranscript(match.groups?.aside ?? "");
  // In "haircut for Sam, sorry, Mia" the apology starts a correction.
  const endsInName = findMemberMentions(aside, context.members).at(-1)?.endIndex === aside.length;
  const isAside =
    ((APOLOGY.test(match.groups?.pause ?? "") && !endsInName) || BYSTANDER_PHRASE.test(aside)) &&
    !REQUEST_INDICATOR.test(aside) &&
    findDatePhrases(aside, context).length === 0;
  const request = transcript.slice(match[0].length);
  return isAside && namesSubject(normalizeTranscript(request), context) ? request : transcript;
}
