import { pattern, toAlternation } from "../../text";

const OPENING =
  toAlternation(String.raw`ok, okay, alright, all right, right, so, well, oh, oh no, oh yeah, oops, yeah,
  yes, hey, hi, hello, good morning, wrenhouse, assistant, and, also, then, plus, but, now, just, like, actually, sorry,
  anyway, listen, look(?! up| at| for| into), wait, shoot, quick, quickly, real quick, please, kindly, maybe,
  (?:can|could|would|will) you(?: be able to)?, (?:can|could) we, (?:would|do) you mind, are you able to,
  (?:is it|would it be) (?:possible|okay|ok) (?:for you )?to, what else(?= oh|,), i (?:need|want|would like) (?:for )?you to, i (?:want|would like) to,
  (?:(?:can|could|may) i|let's|let me)(?= (?:add|put|set|schedule|give|get an?|have an? reminder|see|hear)\b), go ahead and, help me(?! out),
  do me a favou?r and, i forgot(?! what| when| where| the \w+ (?:code|password)), (?:i )?(?:almost|nearly|totally|completely) forgot, i just (?:found out|heard|reali[sz]ed),
  (?:(?:the )?\w+ (?:just )?(?:called|rang|emailed|texted) (?:and )?(?:they |she |he )?(?:have )?(?:said|says|to say))(?: that)?,
  i just remembered, before i forget, by the way, heads up, i think, i guess, looks like, apparently, turns out,
  (?:\d|a few|a couple(?: of)?) (?:quick )?things, one more thing, another thing, last thing, quick question, let's see`);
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
