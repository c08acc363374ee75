import type { Proposal } from "@wrenhouse/domain";
import { findChildIds, findPossibleMemberIds } from "../names";
import type { ReadingContext } from "../text";
import { isDated, isFragment, type Statement } from "./statements";

/** What is known about a text from outside it. */
export interface ProseSource {
  /** An email's subject, or a letter's heading. */
  topic?: string;
  senderName?: string;
  /** Who the text is about, where it does not say so itself. */
  memberIds?: string[];
}

/** A dated statement with the undated ones around it, which can supply its title, time and place. */
export interface Passage {
  statement: Statement;
  /** Back to the previous dated statement, nearest first. */
  before: Statement[];
  /** Up to the next dated statement or heading. */
  after: Statement[];
  document: ProseDocument;
}

export interface ProseDocument extends Required<ProseSource> {
  text: string;
  /** Whether one person writes to the family, as opposed to an organization. */
  isPersonal: boolean;
  /** The children that `text` names anywhere. */
  childIds: string[];
  statements: Statement[];
  context: ReadingContext;
}

/** A proposal, which may describe a change to an event that the calendar already has. */
export interface Finding extends Proposal {
  update?: {
    action: "change" | "cancel";
    /** The day or instant that the event had before, if the text gives it. */
    previousStart: string | undefined;
    hasStatedEnd: boolean;
  };
}

/** The subject of a personal message with a single date names what that date is for. */
export function isAboutTopic({ isPersonal, statements }: ProseDocument): boolean {
  return isPersonal && statements.filter(isDated).length <= 1;
}

export function findPassageMemberIds({ statement, before, document }: Passage): string[] {
  const { context } = document;
  const nearbyStatements = before.filter(
    ({ paragraphIndex }) => paragraphIndex >= statement.paragraphIndex - 1,
  );
  const children = context.members.filter(({ role }) => role === "child");
  const listLabelledIds = ({ fields }: Statement) => [
    ...new Set(findPossibleMemberIds(fields.people ?? "", children)),
  ];
  const candidates = [
    listLabelledIds(statement),
    findChildIds(`${statement.fields.title ?? ""} ${statement.text}`, context),
    document.memberIds,
    ...nearbyStatements.map(listLabelledIds),
    ...nearbyStatements.map(({ rawText }) => findChildIds(rawText, context)),
  ];
  return candidates.find((ids) => ids.length > 0) ?? document.childIds;
}

/**
 * Returns how many paragraphs away from its date a detail can be. A line with a label of its own is about
 * something else.
 */
function getMaxDistance(statement: Statement): number {
  if (statement.tokens.slice(0, 3).some(({ separator }) => separator.includes(":"))) return 0;
  return isFragment(statement) ? 2 : 1;
}

/** Lists the undated statements that still describe the same event. */
export function listDetailStatements({ statement, before, after }: Passage): Statement[] {
  const getDistance = ({ paragraphIndex }: Statement) => Math.abs(paragraphIndex - statement.paragraphIndex);
  const isRecord = ({ fields }: Statement) => Object.keys(fields).length > 0;
  return [
    ...after.filter((each) => getDistance(each) <= getMaxDistance(each) || isRecord(each)),
    ...before.filter((each) => getDistance(each) === 0 && isFragment(each) && each.isHeading),
  ];
}
