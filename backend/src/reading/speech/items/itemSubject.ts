import { pattern } from "../../text";
import { DATE, MEMBER, removeDetails, removeMatches, type Clause } from "../clause";
import { stripCourtesies } from "../cleanUp/courtesies";
import type { SpokenKind } from "../intents";
import * as cues from "./cues";

interface Wording {
  /** Removed wherever they stand, while the dates are still in the text. */
  cues: RegExp[];
  /** Removed in order once the dates are gone. */
  frames: RegExp[];
}

const { PEOPLE } = cues;
/** "Put", "set" and "make" are also the verbs of chores: "set the table", "put the bins out". */
const LEADING_ADD_VERB = pattern`^(?:(?:i|we) (?:need|want|would like)(?: to)? (?=${cues.ADD_VERB}))?
  (?!(?:set|make|write) (?:the|his|her|their|your|dinner|lunch|bed)|(?:put|throw)\b.* (?:out|away|back)\b|new\b|make sure)${cues.ADD_VERB}\b[:,]?`;
const LEADING_LINK = pattern`^(?:(?:to|that|about|of|for|as|towards|regarding|saying|later|each|both|called|titled|named|is|please)\b ?|[:,;] ?)+`;
const LIST_OWNER = pattern`\b(?:on ?to|to|on) ${MEMBER}'s(?= (?:\S+ ){0,2}(?:list|chores|tasks|calendar|schedule))`;
export const REASON = pattern`[,;]? \b(?:because|since|cause|so (?:that|i|we|he|she|they|it)|or else|otherwise|while (?:i|you|we)|(?:if|unless) (?:not|(?:it|they) (?:is|are)(?:n't)?))\b.*`;
/** What is left of "make sure … is on the list" or "the list needs … added to it" once the list is removed. */
const PASSIVE_FRAME = pattern`^(?:(?:make sure|ensure)(?: that)?(?: i have)?|if|i (?:need|want|would like)(?! to\b)|needs(?: to (?:have|include))?|should (?:also )?(?:have|include|show)|(?:can |needs to )?be updated with|update(?: with| to include)?|i (?:need|want) to show)\b
  |(?: (?:is|are|isn't|aren't|not|already|gets?|to be|add|added|included|put|listed|(?:to|on) (?:it|there)))+$`;
const TRAILING_FILLER = pattern`(?: (?:too|also|instead|all day|sometime|at some point|later|each|repeating|recurring))+$`;

const WORDINGS: Record<SpokenKind, Wording> = {
  memory: { cues: [cues.NOTE_CUE], frames: [pattern`^(?:add|put)\b(?: that\b)?`] },
  reminder: {
    cues: [cues.REMINDER_CUE, cues.CALENDAR_CUE, pattern`\bwhen it is(?= ${DATE})`],
    frames: [
      pattern`^(?:add|remember|note to self|put(?= .* (?:on|in|to) (?:my|the)$)|(?:set|create|make|send me|give me)(?: up)?(?: an?)?(?= (?:to|for|about)\b|$))\b`,
      LEADING_LINK,
      pattern`^(?:(?:there|it) is|(?:i|we) (?:have|need)(?: to)?)\b`,
      pattern`^(?:the|an?|my|our)\b(?!-)|\b(?:about|of) (?:it|this)$|\bthat$`,
    ],
  },
  task: {
    cues: [cues.TASK_LIST_CUE, cues.ANY_LIST_CUE, cues.REMINDER_CUE, cues.NOTE_CUE],
    frames: [
      pattern`^(?:give ${PEOPLE}|put ${PEOPLE} down|give(?= .* to ${PEOPLE}$))|\b(?:on ?to|to|on) ${MEMBER}'s$|^(?:(?:add )?to )?${MEMBER}'s(?= add| ?:)`,
      cues.DELEGATION_CUE,
      LEADING_ADD_VERB,
      pattern`^(?:it is )?(?:${cues.OBLIGATION_CUE.source})`,
      pattern`^(?:for |to )?${PEOPLE}[:,]?(?: (?:can|will|both|each))?(?: (?:gets?|earns?|have)(?= (?:if|when|for)\b))?`,
      pattern`^(?:if|when|once) (?:he|she|they|${PEOPLE})|(?:\band )?\b(?:(?:he|she|they) (?:gets?|earns?|can have)|give (?:him|her|them))$`,
      pattern`(?:\band )?\b(?:(?:assign(?:ed)?|give)(?: it| that)? to|that is for) ${PEOPLE}`,
      LEADING_LINK,
      pattern`^(?:the|an?)\b(?!-)`,
    ],
  },
  event: {
    cues: [LIST_OWNER, cues.CALENDAR_CUE, cues.NOTE_CUE],
    frames: [
      LEADING_ADD_VERB,
      pattern`^(?:(?:i|we) (?:need|want)(?: to)? )?(?:schedule|arrange|plan|reserve|book(?! club| fair| group))\b|^(?:i|we) (?:need|want)\b|^new(?= appointment| meeting)|\b(?:is|are) (?:supposed|going|due) to (?:come|be here|show up|stop by|arrive)\b(?: by| over| round)?`,
      LEADING_LINK,
      pattern`^(?:${PEOPLE}|there|it|he|she|they)(?: (?:both|all|also))?(?: (?:has|have|is|are|am|will|be|got|been|needs?|having|(?:was |were )?invited to|about to|supposed to|going to|goes to|to be at|to go to|to|down for|in for)\b)+`,
      pattern`\b(?:down |in )?for ${PEOPLE}|^${PEOPLE}[:,]?(?:$| (?!in\b|to\b))|^${MEMBER}'s(?! (?:\S+ )?(?:birthday|party))|(?<!shut|sit|wind) down$`,
      pattern`^(?:sign(?:ed)? ${PEOPLE} up )?for\b`,
      pattern`^(?:the|an?|my|our|his|her)\b(?![-'])|\b(?:is|are)(?= in for| coming| visiting| closed| due)|\b(?:is |got |has been )?(?:scheduled|booked|happening)$`,
    ],
  },
  shopping: {
    cues: [
      cues.SHOPPING_LIST_CUE,
      cues.ANY_LIST_CUE,
      pattern`\b(?:we are|i am) (?:all |almost )?out(?: of (?:it|them))?$`,
      cues.STORE_CUE,
    ],
    frames: [
      cues.SHORTAGE_CUE,
      cues.REMINDER_CUE,
      LEADING_LINK,

      LEADING_ADD_VERB,
      pattern`^(?:an? )?(?:new )?items?\b:?`,
      cues.PURCHASE_CUE,
      cues.NEED_CUE,
      pattern`\b(?:we|i) (?:also )?need\b| (?:left|(?:so |really )?badly|soon|asap)$| for (?:${MEMBER}|the|my|our|dinner|lunch|breakfast|school)\b.*`,
    ],
  },
  meal: {
    cues: [
      cues.MEAL_PLAN_CUE,
      pattern`(?:\b(?:down )?(?:for|as) |\bdown (?=${DATE}))?${cues.MEAL_NAME.source}(?! (?:\w+ )?for ${cues.MEAL_NAME.source})|\bdown(?= ${DATE})`,
    ],
    frames: [
      pattern`^(?:it )?(?:is going to be|will be|is)\b|^[:,]`,
      cues.COOKING_CUE,
      pattern`^(?:${cues.ADD_VERB}|plan(?: on)?|schedule|change|switch|cook|do|have|having|making|how about|(?:i|we) want)\b(?: an?\b)?`,
    ],
  },
};

/** Returns what `clause` is about, without the words that request it. Members remain placeholders. */
export function extractSubject({ text }: Clause, kind: SpokenKind): string {
  const wording = WORDINGS[kind];
  const withoutCues = removeMatches(text, ...wording.cues);
  // A note keeps its dates and reasons.
  if (kind === "memory") return removeMatches(withoutCues, ...wording.frames);
  const words = stripCourtesies(removeDetails(removeMatches(withoutCues, cues.BACK_REFERENCE, REASON)));
  const passiveFrames = withoutCues !== text && kind !== "reminder" ? [PASSIVE_FRAME] : [];
  return removeMatches(words, ...passiveFrames, ...wording.frames, TRAILING_FILLER);
}
