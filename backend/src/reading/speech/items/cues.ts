// The phrases that say what kind of thing a clause asks for. They are removed before its title is read.
import { pattern, toAlternation } from "../../text";
import { DATE, MEMBER } from "../clause";

const PERSON = String.raw`(?:${MEMBER}|me|i|us|we|everyone|everybody|(?:the|both(?: the)?|all the) (?:kids|children)|the whole family|all of us)\b(?!')`;
export const PEOPLE = `${PERSON}(?:(?:,? and |, | & | (?=_))${PERSON})*`;

export const ADD_VERB =
  toAlternation(`add, put, put in, put down, set, set up, create, make, mark, mark down, enter,
  insert, include, place, stick, pop, throw, toss, chuck, write, write down, jot, jot down, note down, save, pencil,
  pencil in, log, give me, new`);
const OWNER = String.raw`(?:(?:my|the|our|a|his|her|their) |(?<=${MEMBER}'s ))`;
const INTO = String.raw`(?:\b(?:(?:is|are|gets?|goes|go|added|put|down|(?:(?:needs?|has|have) to|should|to) (?:go|be)) )*(?:on ?to|in ?to|to|on|in|for) )`;
const NEW = `(?:${ADD_VERB} |schedule |(?:get|send) (?=me |an? )|i (?:am going to |will )?(?:need|want|would like) )?(?:me )?(?:an? |another |the )?(?:(?:new|quick|repeating|recurring|calendar|${DATE}) )*`;

export const NOTE_CUE = pattern`^(?:${toAlternation(`remember, note, note down, note to self, memo, memori[sz]e,
  (?:make|take|add|save|create|leave|keep|new) (?:a )?(?:note|memory), save(?! the date), store this, keep in mind,
  keep track, for the record, for (?:future )?reference, for later, fyi, (?:so )?you know, don't forget(?= (?:(?!to )\\S+ ){1,5}(?:is|are) ), (?:so )?(?:i|we) don't forget,
  (?:write|jot) (?:this |that |it )?down, don't (?:let me )?forget that`)})\b(?: (?:that|this|of|for me|for later|saying)\b)*[:,]?
  |\b(?:(?:can you |please )?(?:remember|save|note|don't forget) (?:that|this)|(?:write|jot|note) (?:that|this|it) down|keep (?:that|this) in mind|make a note(?: of (?:that|it))?)$
  |${INTO}${OWNER}?(?:notes|memory)\b`;

export const REMINDER_CUE = pattern`\b(?:remind|alert|notify|ping|nudge|buzz|bug|nag) ${PEOPLE}
  |\b${NEW}(?:reminders?(?: alert| set| list)?|notification|nudge)\b(?: for ${PEOPLE})?|\b(?:${ADD_VERB}|send me) (?:an? )?(?:alarm(?! code)|alert|heads up)\b|^remind\b
  |\b(?:i (?:need|want|would like) to )?be reminded(?: of| about)?\b|\b(?:tell me|let me know)(?= (?:${DATE} )?to\b)
  |\b(?:don't|(?:i|we) (?:can't|mustn't|must not)|i don't want to) (?:let ${PEOPLE} )?(?:forget|miss)\b|\b(?:i|we) (?:keep forgetting|always forget)(?= to\b)
  |\b(?:(?:i|we) (?:need to|have to|must) )?(?:remember|note to self|make a note)(?= (?:${DATE} )?to\b)|\bmake sure (?:that )?i\b`;

export const STORE = toAlternation(
  "store, shop, shops, supermarket, grocery store, market, costco, target, walmart, aldi, tesco, trader joe's",
);
export const SHOPPING_LIST_CUE = pattern`(?:\bupdate |${INTO})?\b${OWNER}?(?:(?:shopping|grocery|groceries|food|${STORE}) (?:shopping )?(?:list|cart|order)|list (?:for|of) (?:shopping|groceries|things to buy))\b(?: with\b)?
  |${INTO}${OWNER}?(?:groceries|cart|basket)\b|${INTO}the shopping$|^groceries\b(?! ${DATE})`;
export const ANY_LIST_CUE = pattern`${INTO}?\b(?:${OWNER}|(?<=to ))list\b(?: (?:should|needs to) (?:also )?(?:have|include)| needs)?|(?<=^${ADD_VERB} .*)\bon there\b`;
export const SHORTAGE_CUE = pattern`(?:\b(?:we|i) (?:are |am |have )?|^)(?:(?:all|almost|nearly|just|totally|completely|also|getting|running|ran|run) )*(?:out of(?! town| office| the office)|low on|short on|down to (?:the|our|my) last)\b
  |\b(?:we|i) don't have any\b|^.{1,20} (?:used|finished|ate|drank) (?:(?:up |off )?(?:the last(?: of the)?|all (?:of )?the)|(?:up|off) the)\b|^(?:there is |we have )?no more\b
  |\b(?:is|are) (?:(?:almost|all|nearly) (?:gone|out|empty)|running (?:low|out))\b|^(?:there is|we have) no(?= .* left$)`;
export const NEED_CUE = pattern`^(?:(?:${PEOPLE}|he|she|they|the \w+) )?(?:(?:also|really|still|will|are going to) )*(?:needs?|could use|could do with)\b(?! (?:to|his|her|their)\b| ${PEOPLE} to\b|(?<=^the .*) \w+ing\b(?! \w+s\b))`;
export const STORE_CUE = pattern`\b(?:(?:(?:the )?next time|when|while|if) (?:\w+ ){1,3})(?:(?:at|to) (?:the )?${STORE}|shopping)\b|\b(?:at|from) (?:the )?${STORE}\b`;
export const PURCHASE_CUE = pattern`^(?:${PEOPLE} )?(?:(?:need|have) to |should )?(?:buy|get|grab|pick up|order)\b`;

export const TASK_LIST_CUE = pattern`${INTO}?\b${OWNER}?(?:(?:household|domestic|family|house) )?(?:(?:to[ -]?do|task|chore|job|honey[ -]do|errand)s? list|list of (?:\w+ )?(?:things (?:(?:that )?(?:i|we) (?:need|have) )?to (?:do|get done|accomplish|complete)|chores|tasks|to[ -]?do'?s))\b
  |${INTO}${OWNER}?(?:chores|tasks|to[ -]?do'?s?)\b
  |(?:^|\b(?=${ADD_VERB} |an? |another ))${NEW}(?:chores?|tasks?|(?:to-do|todo|to do)s?(?= |:|$)|job(?! interview| fair))\b`;
export const OBLIGATION_CUE = pattern`(?:\b(?:${PEOPLE}|somebody|someone) |^)(?:(?:really|still|also|both|each|all|will) )*(?:(?:needs?|has|have|ought|(?:is|are|am) supposed) to|should|must|(?:is|are) in charge of|(?:promised|offered|agreed) to|said s?he(?:'d|'ll| would| will)|ha(?:s|ve)n't)\b(?: really| probably| also)?|${MEMBER}'s (?:job|chore|task|turn)(?: is)?\b`;
/** "The porch needs to be swept" or "the porch needs sweeping". */
export const PASSIVE_OBLIGATION = pattern`^(.+) (?:(?:needs?|has|have) to (?:be|get) |needs? (?=\w+ing\b))(\w+(?: (?:in|out|up|off|back|away)\b)?)`;
export const DELEGATION_CUE = pattern`^(?:(?:have|make|assign) ${PEOPLE}|(?:tell|ask|get|(?:i|we) (?:need|want)) ${PEOPLE} to\b|assign\b|can ${MEMBER}\b)`;

export const CALENDAR_CUE = pattern`${INTO}?\b${OWNER}?(?:(?:family|work|shared) )?(?:calend[ae]r|diary)\b(?: (?:event|entry|with)\b)?|${INTO}${OWNER}(?:schedule|agenda|planner)\b
  |^${NEW}(?:event|entry)\b|^(?:schedule|block(?: off| out)?|pencil in|save the date)\b`;

export const MEAL_NAME = pattern`\b(?:breakfast|lunch|dinner|supper|snack|(?<=for )tea)\b`;
export const MEAL_PLAN_CUE = pattern`${INTO}?\b${OWNER}?(?:meal plan(?:ner)?|menu)\b`;
export const COOKING_CUE = pattern`^(?:let's|(?:we|i) (?:are|am|will|should|can|could)(?: going to)?) (?:just )?(?:have|having|do|doing|make|making|cook|cooking|grill|grilling|eat|eating|order|ordering|plan|thinking)\b`;

/** "…, put that on the calendar": the thing itself was named earlier in the clause. */
export const BACK_REFERENCE = pattern`[,;]? ?\b(?:(?:so|and|can you|could you|please) )*(?:${ADD_VERB}|schedule) (?:it|that|this|them|those|these|some)(?: (?:in|on|down))?(?=$| ${DATE}| for ${MEMBER})`;
