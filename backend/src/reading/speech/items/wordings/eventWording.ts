import { joinAlternatives, pattern, toAlternation } from "../../../text";
import { THIRD_PERSON_PRONOUN } from "../../../vocabulary";
import { MEMBER } from "../../clause";
import { CALENDAR_CUE, NOTE_CUE, PEOPLE } from "../cues";
import { LEADING_ADD_VERB, LEADING_CONNECTORS, ONTO_MEMBERS, type Wording } from "./wording";

const DESTINATION_NOUN = toAlternation("list, chores, tasks, calendar, schedule");
/** The "on Mia's" of "on Mia's school calendar". */
const DESTINATION_OWNER = pattern`${ONTO_MEMBERS}(?= (?:\S+ ){0,2}${DESTINATION_NOUN})`;

const BOOKING_VERB = toAlternation(
  "schedule, arrange, organi[sz]e, fix(?= an? ), plan, reserve, book(?! club| fair| group), (?:keep|hold)(?: free| open| clear)?(?= for)",
);
const ARRIVAL_VERB = toAlternation("come, be here, show up, stop by, arrive");
const PLANNING_PHRASE = joinAlternatives(
  pattern`^(?:(?:i|we) (?:need|want)(?: to)? )?${BOOKING_VERB}\b`, // "we need to book"
  pattern`^(?:i|we) (?:need|want)\b`,
  pattern`^new(?= appointment| meeting)`,
  pattern`\b(?:is|are) (?:supposed|going|due) to ${ARRIVAL_VERB}\b(?: by| over| round)?`, // "is due to come by"
);

const ATTENDEE = pattern`${PEOPLE}|there|it|${THIRD_PERSON_PRONOUN}`;
const ATTENDANCE_WORD =
  toAlternation(`has, have, is, are, am, will, be, got, been, needs?, having, invited to,
  was invited to, were invited to, about to, supposed to, going to, goes to, to be at, to go to, to, down for, in for`);
/** "Mia has been invited to", "there is". */
const ATTENDANCE_STATEMENT = pattern`^${ATTENDEE}(?: (?:both|all|also))?(?: ${ATTENDANCE_WORD}\b)+`;
const ATTENDEE_PHRASE = joinAlternatives(
  pattern`\b(?:down |in )?for ${PEOPLE}`, // "for Mia"
  pattern`^${PEOPLE}[:,]?(?:$| (?!in\b|to\b))`, // "Mia, dentist", but not "Mia in Denver"
  pattern`^${MEMBER}'s(?! (?:\S+ )?(?:birthday|party))`, // "Mia's recital", but not "Mia's party"
  pattern`(?<!shut|sit|wind) down$`, // "[put] the recital down"
);
/** "Signed Mia up for". */
const ENROLLMENT = pattern`^(?:sign(?:ed)? ${PEOPLE} up )?for\b`;
const FUNCTION_WORDS = joinAlternatives(
  pattern`^${toAlternation("the, an?, my, our, his, her")}\b(?![-'])`,
  pattern`\b(?:is|are)(?= ${toAlternation("in for, coming, visiting, closed, due")})`, // "school is closed"
  pattern`\b(?:is |got |has been )?(?:scheduled|booked|happening)$`, // "… has been booked"
);

export const EVENT_WORDING: Wording = {
  cues: [DESTINATION_OWNER, CALENDAR_CUE, NOTE_CUE],
  affixes: [
    LEADING_ADD_VERB,
    PLANNING_PHRASE,
    LEADING_CONNECTORS,
    ATTENDANCE_STATEMENT,
    ATTENDEE_PHRASE,
    ENROLLMENT,
    FUNCTION_WORDS,
  ],
};
