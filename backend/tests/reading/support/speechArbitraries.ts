import fc from "fast-check";
import { mutateText } from "../../support/mutatedText";
import { IMPOSSIBLE_DATES, pickOne, template } from "./textArbitraries";

const person = pickOne("Sam", "Zoë", "Sam and Zoë", "the kids");
const activity = pickOne("judo", "the dentist", "a piano lesson", "Nina's party", "robotics");
const chore = pickOne("feed the cat", "sweep the porch", "pay the water bill", "call Dr. Lee");
const product = pickOne("oat milk", "two pounds of rice", "mac and cheese", "eggs");
const validDay = pickOne(
  "tomorrow",
  "on Friday",
  "next Monday",
  "on April twenty first",
  "on the 3rd",
  "every Tuesday",
);
const validTime = pickOne("", "at 4", "at half past six", "from 2 to 3:30 pm", "at noon for an hour");

function createRequest(day, time) {
  return fc.oneof(
    template`${pickOne("Sam's got", "Zoë has", "We've got", "Schedule")} ${activity} ${day} ${time} ${pickOne("", "at the town hall")}`,
    template`Put ${activity} on the calendar ${day} ${time} for ${person}`,
    template`Shoes on honey, okay, ${activity} ${day}, no wait, ${day} ${time}`,
    template`${pickOne("Remind me to", "Don't let me forget to")} ${chore} ${day} ${time}`,
    template`${person} should ${chore} ${day} ${pickOne("", "for ten points")}`,
    template`${pickOne("We're out of", "Add", "We need")} ${product} and ${product}`,
    template`Let's have tacos for dinner ${day}`,
    template`Remember that Sam's locker code is ${pickOne("4417", "four oh one")}`,
  );
}

/** One or two requests that the reader understands. */
export const cleanTranscript = fc
  .array(createRequest(validDay, validTime), { minLength: 1, maxLength: 2 })
  .map((requests) => requests.join(" and also "));

const anyDay = fc.oneof(validDay, pickOne(...IMPOSSIBLE_DATES));
const anyTime = fc.oneof(validTime, pickOne(...IMPOSSIBLE_DATES));
const number = pickOne("0", "4", "23", "99999", "99999999999999999999");
const anyClause = fc.oneof(
  { weight: 4, arbitrary: createRequest(anyDay, anyTime) },
  template`${pickOne("move", "change", "give")} ${fc.oneof(activity, chore, pickOne("it"))} to ${fc.oneof(anyDay, anyTime, person)}`,
  template`push ${fc.oneof(activity, pickOne("it"))} ${pickOne("back", "up")} ${number} ${pickOne("minutes", "days", "weeks")}`,
  template`make that ${fc.oneof(number, anyDay, anyTime, pickOne("a reminder", "a task", "an event", "all day"))}`,
  template`remind me ${number} days before`,
  template`${pickOne("cancel", "cancel all", "when is", "where is")} ${activity}`,
  template`${pickOne("what's on", "am I free", "what's for dinner", "what is due", "what about")} ${anyDay} ${anyTime}`,
  pickOne("never mind", "both", "the second one", "not eggs, bread"),
);

const CUE_WORDS = [" no wait ", " and ", " not ", " to ", " may ", " will ", " points ", ", ", "?"];

/** Requests, edits and questions, with impossible dates, odd characters and repetition. */
export const anyTranscript = fc
  .oneof(
    anyClause,
    mutateText(
      fc.array(anyClause, { minLength: 1, maxLength: 3 }).map((clauses) => clauses.join(" and ")),
      CUE_WORDS,
    ),
  )
  .map((transcript) => transcript.slice(0, 2000));
