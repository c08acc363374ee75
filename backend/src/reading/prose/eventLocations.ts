import { MAX_TITLE_LENGTH } from "@wrenhouse/domain";
import { capitalize, foldText, pattern } from "../text";
import { namesEvent, STARTS_WITH_TASK_VERB } from "../vocabulary";
import { hasEventNoun, isPlaceLine, listNounPhrases, listPlaces } from "./nounPhrases";
import { listDetailStatements, type Passage } from "./passage";
import { findDayClause, hasDay, isFragment, type Statement } from "./statements";
import { joinTokens } from "./tokens";
import { isCapitalized } from "./wordRoles";

const BARE_HOME = /^(?:house|place)\b/i;
/** Group 1 is set unless the home is the sender's. */
const HOME_OWNER = /\b(?:my|our|(your|his|her|their)) (?:house|place)\b/i;
const VENUE_CUE = pattern`\b(?:it|we|address|come|meet)\b`;

function readOwnLocation({ tokens, fields }: Statement): string {
  const places = listPlaces(listNounPhrases(tokens));
  return fields.location ?? places.map(({ text }) => text).join(", ");
}

function describesArrangement(statement: Statement): boolean {
  const { text, tokens } = statement;
  return (
    isFragment(statement) || hasEventNoun(tokens) || tokens.some(({ date }) => date) || VENUE_CUE.test(text)
  );
}

/** On a card, a name on a line of its own under the date is the venue, unless it is the signature. */
function isVenueName({ tokens, text, rawText }: Statement, { document }: Passage): boolean {
  const isName = tokens.every(
    (token) => token.role === "content" && isCapitalized(token) && !token.endsPhrase,
  );
  const isSignature =
    foldText(document.senderName).includes(foldText(text)) ||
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

/** A noun phrase leaves out the "our" of "at our place". */
function restoreHomeOwner(location: string, { statement, document: { text, senderName } }: Passage): string {
  const match = HOME_OWNER.exec(statement.text) ?? HOME_OWNER.exec(text);
  const owner = match?.[1] ?? (senderName && `${senderName}'s`);
  return owner && BARE_HOME.test(location) ? `${owner} ${location}` : location;
}

export function findLocation(passage: Passage, title: string): string | null {
  const { statement, before, document } = passage;
  const details = listDetailStatements(passage);
  const isAboutOtherDay = ({ paragraphIndex }: Statement) =>
    paragraphIndex !== statement.paragraphIndex &&
    document.statements.some((other) => other.paragraphIndex === paragraphIndex && other.tokens.some(hasDay));
  const introduction = before.slice(0, 2).filter((each) => !isFragment(each) && !isAboutOtherDay(each));
  // A personal message digresses, and names places that are not the event's.
  const isOnTopic = (each: Statement) => !document.isPersonal || describesArrangement(each);
  const undatedTokens = statement.tokens.filter(({ date }) => !date);
  const candidates = [
    readOwnLocation({ ...statement, tokens: findDayClause(statement) }),
    readOwnLocation(statement),
    ...[...details, ...before.slice(0, 1)].map(({ fields }) => fields.location),
    ...details
      .filter(isOnTopic)
      .map((each) => (isPlaceLine(each.tokens) ? each.text : readOwnLocation(each))),
    ...introduction.filter(isOnTopic).map(readOwnLocation),
    ...(isFragment(statement) ? details.filter((each) => isVenueName(each, passage)) : []).map(
      ({ text }) => text,
    ),
    isPlaceLine(undatedTokens) ? joinTokens(undatedTokens) : "",
  ];
  const location = candidates.find((candidate) => candidate && foldText(candidate) !== foldText(title));
  return location ? capitalize(restoreHomeOwner(location, passage).slice(0, MAX_TITLE_LENGTH)) : null;
}
