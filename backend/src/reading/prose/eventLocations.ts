import { MAX_TITLE_LENGTH } from "@wrenhouse/domain";
import { capitalize } from "../text";
import { namesEvent, STARTS_WITH_TASK_VERB } from "../vocabulary";
import { isPlaceLine, listNounPhrases, listPlaces } from "./nounPhrases";
import { listDetailStatements, type Passage } from "./passage";
import { hasDay, isFragment, type Statement } from "./statements";
import { joinTokens } from "./tokens";
import { isCapitalized } from "./wordRoles";

/** What is left of "at our place". */
const SENDERS_HOME = /^(?:house|place)\b/;

function readOwnLocation({ tokens, fields }: Statement): string {
  const places = listPlaces(listNounPhrases(tokens));
  return fields.location ?? places.map(({ text }) => text).join(", ");
}

/** On a card, a name on a line of its own under the date is the venue, unless it is the signature. */
function isVenueName({ tokens, text, rawText }: Statement, { document }: Passage): boolean {
  const isName = tokens.every(
    (token) => token.role === "content" && isCapitalized(token) && !token.endsPhrase,
  );
  const isSignature =
    document.senderName.includes(text) ||
    tokens.some(({ tags }) => tags.has("LastName") || tags.has("Honorific"));
  return (
    isName &&
    tokens.length > 1 &&
    !isSignature &&
    !namesEvent(rawText) &&
    !STARTS_WITH_TASK_VERB.test(text) &&
    !tokens[0]?.tags.has("Verb")
  );
}

export function findLocation(passage: Passage): string | null {
  const { statement, before, document } = passage;
  const details = listDetailStatements(passage);
  const isAboutOtherDay = ({ paragraphIndex }: Statement) =>
    paragraphIndex !== statement.paragraphIndex &&
    document.statements.some((other) => other.paragraphIndex === paragraphIndex && other.tokens.some(hasDay));
  const introduction = before.slice(0, 2).filter((each) => !isFragment(each) && !isAboutOtherDay(each));
  const undatedTokens = statement.tokens.filter(({ date }) => !date);
  const candidates = [
    readOwnLocation(statement),
    ...[...details, ...before.slice(0, 1)].map(({ fields }) => fields.location),
    ...details.map((each) => (isPlaceLine(each.tokens) ? each.text : readOwnLocation(each))),
    ...introduction.map(readOwnLocation),
    ...(isFragment(statement) ? details.filter((each) => isVenueName(each, passage)) : []).map(
      ({ text }) => text,
    ),
    isPlaceLine(undatedTokens) ? joinTokens(undatedTokens) : "",
  ];
  const location = candidates.find(Boolean);
  const owner = document.senderName && SENDERS_HOME.test(location ?? "") ? `${document.senderName}'s ` : "";
  return location ? capitalize(`${owner}${location}`.slice(0, MAX_TITLE_LENGTH)) : null;
}
