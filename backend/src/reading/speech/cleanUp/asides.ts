import { findDatePhrases, removeDatePhrases } from "../../dates";
import { findMemberMentions } from "../../names";
import { pattern, toAlternation, type ReadingContext } from "../../text";
import { normalizeTranscript } from "./normalizeTranscript";

const APOLOGY = pattern`\b${toAlternation("(?<!no,? )sorry, anyway, where was i")}\b`;
const PAUSE = `(?:${APOLOGY.source}|${toAlternation("okay, ok, alright, um+, uh+, erm")})`;
const LEADING_ASIDE = pattern`^(?<aside>.{1,120}?)(?<pause>(?:[ ,.!]+${PAUSE}\b)+)[ ,.]+(?!i mean|make (?:it|that))(?=\w)`;
const BYSTANDER_PHRASE = pattern`\b${toAlternation(String.raw`stop(?! by| at| for), don't(?! let| forget), quiet, shh+, honey, sweetie,
  sweetheart, buddy, guys, come here, not now, your, you (?:can|2|may), quit, (?:put \w+|get|sit)\b.* (?:down|off|away|back)`)}\b`;
const REQUEST_WORD = pattern`\b${toAlternation(`remind, reminder, add, remember, note, schedule, calendar, needs?, has,
  (?<!can |can't |may )have, tell, say, list, out of, what, when, where, points`)}\b|\d\d`;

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
    !REQUEST_WORD.test(aside) &&
    findDatePhrases(aside, context).length === 0;
  const request = transcript.slice(match[0].length);
  return isAside && namesSubject(normalizeTranscript(request), context) ? request : transcript;
}
