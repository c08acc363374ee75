import { pattern, toAlternation } from "../../text";
import { QUESTION_WORD } from "../../vocabulary";
import { FACT_NOUN } from "../items/cues/noteCues";

const GREETINGS = "hey, hi, hello, good morning, wrenhouse, assistant";
const DISCOURSE_MARKERS = `ok, okay, alright, all right, right, so, well, oh, oh no, oh yeah, oops, yeah, yes, and,
  also, then, plus, but, now, just, like, actually, sorry, anyway, listen, look(?! up| at| for| into), wait, shoot,
  quick, quickly, real quick, maybe, what else(?= oh|,), let's see`;
const REQUEST_VERB = toAlternation("add, put, set, schedule, give, get an?, have an? reminder, see, hear");
const POLITE_REQUESTS = String.raw`please, kindly, go ahead and, help me(?! out), do me a favou?r and, are you able to,
  (?:can|could|would|will) you(?: be able to)?, (?:can|could) we, (?:would|do) you mind,
  (?:is it|would it be) (?:possible|okay|ok) (?:for you )?to,
  i (?:need|want|would like) (?:for )?you to, i (?:want|would like) to,
  (?:(?:can|could|may) i|let's|let me)(?= ${REQUEST_VERB}\b)`;
/** After "I forgot", these words ask for a note: "the garage code". */
const FORGOTTEN_FACT = String.raw`(?:the|my|our|\S+'s) (?:\S+ ){0,3}${FACT_NOUN}[.!?]?$`;
const RECOLLECTIONS = String.raw`i just remembered, before i forget, i just (?:found out|heard|reali[sz]ed),
  i forgot(?! ${QUESTION_WORD}\b| ${FORGOTTEN_FACT}), (?:i )?(?:almost|nearly|totally|completely) forgot`;
const CONTACTED = String.raw`(?:the )?\w+ (?:just )?(?:called|rang|emailed|texted)`;
/** "The school called and they said that". */
const REPORTED_SPEECH = `${CONTACTED} (?:and )?(?:they |she |he )?(?:have )?(?:said|says|to say)(?: that)?, (?:the )?\\w+ just called`;
const HEDGES = "i think, i guess, looks like, apparently, turns out";
const ANNOUNCEMENTS = String.raw`by the way, heads up, one more thing, another thing, last thing, quick question,
  (?:\d|a few|a couple(?: of)?) (?:quick )?things`;

const OPENING = toAlternation(
  GREETINGS,
  DISCOURSE_MARKERS,
  POLITE_REQUESTS,
  RECOLLECTIONS,
  REPORTED_SPEECH,
  HEDGES,
  ANNOUNCEMENTS,
);
const CLOSING =
  toAlternation(`please, thanks, thank you, cheers, okay, ok, alright, for me please, as well, again,
  will you, would you, can you, could you, if you can, i think, i guess, or so, or something, real quick`);

const LEADING_COURTESIES = pattern`^(?:[\s,.!:;]|${OPENING}\b(?!['-]))+`;
const TRAILING_COURTESY = pattern`(?:[\s,.!?;]|\b${CLOSING})$`;
const LONGEST_CLOSING_LENGTH = 20;

/** Removes the greetings, politeness and punctuation around a request. */
export function stripCourtesies(text: string): string {
  let request = text.replace(LEADING_COURTESIES, "");
  for (;;) {
    const closing = TRAILING_COURTESY.exec(request.slice(-LONGEST_CLOSING_LENGTH));
    if (!closing) return request;
    request = request.slice(0, -closing[0].length);
  }
}
