import { MONTH } from "../../dates/calendarDays";
import { joinAlternatives, pattern, toAlternation } from "../../text";
import { UNIT_NOUN } from "../../vocabulary";
import type { Rewrite } from "./rewrites";

const NUMBERED_NOUN = toAlternation("number, room, code, pin, flight, unit");
/** "4 oh 1 7", but not the time "4 oh 5". */
const SPELLED_DIGITS = pattern`(?<![\d:.])(?!\d oh \d(?! \d| oh))\d(?: (?:\d|oh)\b){2,}(?![:.]\d)`;
/** The "2 14" of "room 2 14". */
const DIGIT_GROUPS = pattern`(?<=\b${NUMBERED_NOUN}(?: is)? )\d\d?(?: \d\d?\b)+(?![:.-]\d)`;

/** These join the digits of a code first, so that no later rewrite takes them for a time. */
const CODE_REWRITES: Rewrite[] = [
  [SPELLED_DIGITS, (digits) => digits.replace(/oh/gi, "0").replaceAll(" ", "")],
  [DIGIT_GROUPS, (digits) => digits.replaceAll(" ", "")],
];

const INFORMAL_TIME_REWRITES: Rewrite[] = [
  [pattern`(?<=\d )([ap]) m\b`, "$1m"],
  [pattern`\bwake (me|us)(?: up)?\b`, "remind $1 in the morning to wake up"],
  [pattern`(?<=\d|noon)[ -]?ish\b`, ""],
  [pattern`\b(?:let's )?say (?=\d)|\b(?:at|around) (?:like|maybe) (?=\d)`, "at "],
];

const DURATION_REWRITES: Rewrite[] = [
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
  [pattern`\bafter (?=(?:\d+|an?) (?:minute|hour|day|week)s?\b)`, "in "],
];

/** A capturing group. */
const HOUR = "(1[0-2]|[1-9])";
const CODE_NOUN = toAlternation("code, combination, combo, number, pin, password, size");
const NOT_IN_A_CODE = pattern`(?<!\b${CODE_NOUN}\b.{0,16}|\b(?:${MONTH}|room|flight) |[\d:.$-])`;

function formatMinutesBefore(minutes: string, hour: string): string {
  return `${Number(hour) - 1 || 12}:${60 - Number(minutes)}`;
}

const CLOCK_TIME_REWRITES: Rewrite[] = [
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
  [pattern`${NOT_IN_A_CODE}\b${HOUR} oh? (\d)\b`, "$1:0$2"], // "4 oh 5"
  [pattern`${NOT_IN_A_CODE}\b${HOUR} ([1-5]\d)\b(?![ :-]\d| ${UNIT_NOUN}\b)`, "$1:$2"], // "4 30", not "2 12 packs"
];

/** These state an event's length as "for 2 hours". */
const EVENT_LENGTH_REWRITES: Rewrite[] = [
  [pattern`\b(?:block(?: off| out)?|set aside) ((?:\d+|an) (?:hours?|minutes))\b`, "schedule for $1"],
  [pattern`\ban? (\d+)[ -](hour|minute) (?=\w)`, "for $1 $2s a "],
  [pattern`\b(?:it )?(?:(?:should|will) take|takes)(?= (?:about )?(?:\d+|an) (?:hour|minute))`, "for"],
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

const CURRENT_WEEK = joinAlternatives(
  pattern`\b(?:my|our|for the|(?:the )?rest of the) (week(?:end)?)\b(?! of)`, // "the rest of the weekend"
  pattern`\bthe week ahead\b`,
);
const CURRENT_DAY = joinAlternatives(
  pattern`(?<=\b(?:is|does|about) )(?:my|our|the) day\b(?! after| before)`, // "how does my day look"
  pattern`\b(?:the )?rest of (?:the|my) day\b`,
);

const NAMED_PERIOD_REWRITES: Rewrite[] = [
  [CURRENT_WEEK, (_, unit = "week") => `this ${unit}`],
  [CURRENT_DAY, "today"],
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

/** These expect digits, and produce the written forms that the date reader knows. */
export const TIME_REWRITES: Rewrite[] = [
  ...CODE_REWRITES,
  ...INFORMAL_TIME_REWRITES,
  ...DURATION_REWRITES,
  ...CLOCK_TIME_REWRITES,
  ...EVENT_LENGTH_REWRITES,
  ...NAMED_PERIOD_REWRITES,
];
