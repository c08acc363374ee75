import { MONTH } from "../../dates/calendarDays";
import { collapseSpaces, pattern, toAlternation, toGlobal } from "../../text";
import { convertNumberWords } from "./numberWords";

type Rewrite = [regex: RegExp, replacement: string | ((match: string, ...groups: string[]) => string)];

const FILLER = toAlternation(
  "um+, uh+, uhm, erm, (?<!the )er, eh, ah, hmm+, ugh, (?<!do |so )you know, let me think, basically",
);
const INTERRUPTION = toAlternation(
  "hang on, hold on, one sec, one second, just a sec, just a second, wait a sec",
);
const RESUMPTION = toAlternation("sorry, okay, ok, right, anyway, where was i");

/** Before these, "'s" is short for "is". */
const PREDICATE_OPENING = toAlternation(
  "on, at, in, off, out, away, due, going, coming, supposed, tomorrow, today, tonight, allergic, cancell?ed, moved, now",
);

const WORDING_REWRITES: Rewrite[] = [
  [/[’‘]/, "'"],
  [pattern`(?:, )?\b${FILLER}\b(?!-),?`, " "],
  [/\s+/, " "],
  [pattern`(?:^sorry,? \w+,? )?\b${INTERRUPTION}\b.{0,60}?(?:[ ,]+${RESUMPTION}\b,?)+`, ""],
  [pattern`\b(the|to|a|an|for|and|at|on|i|we|add|remind me(?: to)?|can you)(?: \1\b)+`, "$1"],
  [pattern`\b(what|where|when|who|how|there|that)'?s\b`, "$1 is"],
  [pattern`\b(?:it's|(?<=^|no |actually )its)\b`, "it is"],
  [pattern`\bi'?m\b`, "I am"],
  [pattern`\b(we|they|you|what)'re\b`, "$1 are"],
  [pattern`\b(i|we|they)'ve\b`, "$1 have"],
  [pattern`\b(i|we)'ll\b`, "$1 will"],
  [pattern`\b(i|we)'d\b`, "$1 would"],
  [pattern`\b(?:dont|do not)\b`, "don't"],
  [pattern`\blets\b`, "let's"],
  [pattern`\b(what|where|when|who|how)'d\b`, "$1 did"],
  [pattern`(?:'s| has) (?:gotta|got to)\b`, " has to"],
  [pattern`\b(?:(?:have )?gotta|have got to)\b`, "have to"],
  [pattern`\bgonna\b`, "going to"],
  [pattern`\bwanna\b`, "want to"],
  [pattern`(?:'s| has) got\b`, " has"],
  [pattern`\bhave got\b`, "have"],
  [pattern`'s been\b`, " has been"],
  [pattern`\bboth (?=\S+ and )`, ""],
  [pattern`\bwhereabouts\b`, "where"],
  [pattern`(?<!\b(?:at|to|from) (?:\w+ )?\w+|\blet)'s (?=${PREDICATE_OPENING}\b)`, " is "],
];

const HOLIDAY_DATES = {
  "christmas eve": "December 24",
  "christmas(?: day)?": "December 25",
  "new year'?s eve": "December 31",
  "new year'?s(?: day)?": "January 1",
  "valentine'?s(?: day)?": "February 14",
  halloween: "October 31",
};
const PERIODS_BY_ROUTINE = {
  "before (?:school|work)|(?:at|after) breakfast": "in the morning",
  "(?:at|around) lunch(?: ?time)?": "at noon",
  "after (?:lunch|school)": "in the afternoon",
  "after work|(?:at|around) dinner(?: ?time)?": "in the evening",
  "after dinner|(?:at|before) bed(?: ?time)?": "at night",
};
const HOUR = "(1[0-2]|[1-9])";
const NOT_IN_A_CODE = String.raw`(?<!\b(?:code|combination|combo|number|pin|password|size)\b.{0,16}|\b(?:${MONTH}|room|flight) |[\d:.$-])`;

function formatMinutesBefore(minutes: string, hour: string): string {
  return `${Number(hour) - 1 || 12}:${60 - Number(minutes)}`;
}

/** These expect digits, and produce the written forms that the date reader knows. */
const TIME_REWRITES: Rewrite[] = [
  [
    pattern`(?<![\d:.])(?!\d oh \d(?! \d| oh))\d(?: (?:\d|oh)\b){2,}(?![:.]\d)`,
    (digits) => digits.replace(/oh/gi, "0").replaceAll(" ", ""),
  ],
  [
    pattern`(?<=\b(?:number|room|code|pin|flight|unit)(?: is)? )\d\d?(?: \d\d?\b)+(?![:.-]\d)`,
    (digits) => digits.replaceAll(" ", ""),
  ],
  [pattern`(?<=\d )([ap]) m\b`, "$1m"],
  [pattern`\bwake (me|us)(?: up)?\b`, "remind $1 in the morning to wake up"],
  [pattern`(?<=\d|noon)[ -]?ish\b`, ""],
  [pattern`\b(?:let's )?say (?=\d)|\b(?:at|around) (?:like|maybe) (?=\d)`, "at "],
  [pattern`\ba couple (?:of )?(?=minutes|hours|days|weeks)`, "2 "],
  [pattern`(?<!once )\ba fortnight\b`, "2 weeks"],
  [
    pattern`\b(an|\d+) (?:hours? and a half|and a half hours)\b`,
    (_, hours) => `${(Number(hours) || 1) * 60 + 30} minutes`,
  ],
  [
    pattern`\b(an|\d+) hours? (?:and )?(\d+) min(?:ute)?s\b`,
    (_, hours, minutes) => `${(Number(hours) || 1) * 60 + Number(minutes)} minutes`,
  ],
  [pattern`\b(?:half an|a half) hour\b`, "30 minutes"],
  [pattern`\b(?:a )?quarter of an hour\b`, "15 minutes"],
  [pattern`\bhalf (?:past )?${HOUR}\b`, "$1:30"],
  [pattern`\b(?:a )?quarter (?:past|after) ${HOUR}\b`, "$1:15"],
  [pattern`\b(?:a )?quarter (?:to|till?|of) ${HOUR}\b`, (_, hour) => formatMinutesBefore("15", hour)],
  [
    pattern`\b(5|10|20|25) (?:minutes )?(?:past|after) ${HOUR}\b`,
    (_, minutes, hour) => `${hour}:${minutes.padStart(2, "0")}`,
  ],
  // Without "at", "10 to 2" is a range.
  [
    pattern`(?<=\bat )(5|10|20|25) (?:minutes )?to ${HOUR}\b(?![: ]\d)`,
    (_, minutes, hour) => formatMinutesBefore(minutes, hour),
  ],
  [pattern`${NOT_IN_A_CODE}\b${HOUR} oh? (\d)\b`, "$1:0$2"],
  [
    pattern`${NOT_IN_A_CODE}\b${HOUR} ([1-5]\d)\b(?![ :-]\d| (?:points|stars|minutes?|ounces?|oz|packs?|inch|percent|pounds?)\b)`,
    "$1:$2",
  ],
  [pattern`\b(?:block(?: off| out)?|set aside) ((?:\d+|an) (?:hours?|minutes))\b`, "schedule for $1"],
  [pattern`\ban? (\d+)[ -](hour|minute) (?=\w)`, "for $1 $2s a "],
  [
    pattern`\b(?:my|our|for the|(?:the )?rest of the) (week(?:end)?)\b(?! of)|\bthe week ahead\b`,
    (_, unit = "week") => `this ${unit}`,
  ],
  [
    pattern`(?<=\b(?:is|does|about) )(?:my|our|the) day\b(?! after| before)|\b(?:the )?rest of (?:the|my) day\b`,
    "today",
  ],
  ...Object.entries(HOLIDAY_DATES).map(([name, date]): Rewrite => [
    pattern`(?<=\b(?:on|by|before|until) )${name}\b`,
    date,
  ]),
  ...Object.entries(PERIODS_BY_ROUTINE).map(([routine, period]): Rewrite => [
    pattern`(?<=\bremind \S+ (?:\S+ ){0,2})(?:${routine})(?= to | about | that )`,
    period,
  ]),
  [pattern`\bfirst thing (tomorrow|\w+day)(?: morning)?`, "$1 morning"],
];

function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    (result, [regex, replacement]) =>
      typeof replacement === "string"
        ? result.replace(toGlobal(regex), replacement)
        : result.replace(toGlobal(regex), replacement),
    text,
  );
}

/** Removes fillers, expands contractions, and writes spoken numbers and times in digits. Letter case is kept. */
export function normalizeTranscript(transcript: string): string {
  const worded = collapseSpaces(applyRewrites(transcript, WORDING_REWRITES));
  return collapseSpaces(applyRewrites(convertNumberWords(worded), TIME_REWRITES));
}
