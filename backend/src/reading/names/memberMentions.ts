import {
  createWordSet,
  splitWords,
  type ReadingContext,
  type ReadingMember,
  type TextSpan,
  type Word,
} from "../text";

export interface MemberMention extends TextSpan {
  memberId: string;
  /** Whether the span ends in "'s". */
  isPossessive: boolean;
}

/** Given names that are also ordinary words. They name a member only where the grammar calls for a person. */
const AMBIGUOUS_NAMES = createWordSet(`
  amber, april, art, ash, august, autumn, basil, bear, bill, bob, brook, buck, carol, cash, chance, chase, cherry,
  chip, chuck, clay, cliff, daisy, dawn, dean, dot, drew, eve, faith, fern, frank, ginger, grace, grant, guy, hazel,
  heather, holly, honey, hope, hunter, iris, ivy, jack, jade, jan, jasmine, jean, joy, june, kit, lane, lily, mac,
  mark, mat, max, may, miles, nick, olive, page, pat, pearl, penny, pepper, poppy, rain, ray, reed, rich, river, rob,
  robin, rose, rosemary, ruby, sage, scout, skip, sky, star, sue, summer, sunny, van, violet, wade, will, winter`);
const WORDS_BEFORE_PERSON = createWordSet(
  `for, with, remind, tell, ask, give, assign, take, have, does, is, can, should, mean, not, has, did, sorry, sign,
  signed, pick, up, drop, drive, make, let, about, welcome, booked, enrolled, bring, see, send, invite`,
);
/** After one of these, "to" leads to a person: "give the dishes to Will". */
const WORDS_BEFORE_RECIPIENT = createWordSet("assign, give, goes, points");
const WORDS_AFTER_PERSON = createWordSet(`
  has, have, had, is, was, needs, need, gets, got, should, must, will, can, wants, goes, does, to, and, still,
  also, hasn't, said, promised, starts`);
/** These follow a name anywhere in a sentence. The suffix covers "missed", but not "need". */
const THIRD_PERSON_VERB = /^(?:has|needs|is|gets|got|will|can|\w+[^e]ed)$/;
const DETERMINERS = createWordSet("the, a, an, my, our, your, his, their, some, this, in, of");

function stripPossessive(word: string): string {
  return word.replace(/'s$/, "");
}

function isUsedAsName(words: Word[], index: number, isAfterMention: boolean): boolean {
  const [previous, word, next] = [words[index - 1], words[index], words[index + 1]];
  if (!word || DETERMINERS.has(previous?.folded ?? "") || /^\d/.test(next?.text ?? "")) return false;
  const isOnlyCapital =
    /^\p{Lu}\p{Ll}/u.test(word.text) &&
    /^\p{Ll}/u.test(previous?.text ?? "") &&
    !/^\p{Lu}/u.test(next?.text ?? "");
  return (
    words.length === 1 ||
    isOnlyCapital ||
    isAfterMention ||
    word.folded.endsWith("'s") ||
    WORDS_BEFORE_PERSON.has(previous?.folded ?? "") ||
    (previous?.folded === "to" &&
      words.slice(0, index).some(({ folded }) => WORDS_BEFORE_RECIPIENT.has(folded))) ||
    (WORDS_AFTER_PERSON.has(next?.folded ?? "") && !previous) ||
    THIRD_PERSON_VERB.test(next?.folded ?? "")
  );
}

/** Lists each member's full name before any first name, so that "Sam Lee" wins over another member's "Sam". */
function listNameForms(members: readonly ReadingMember[]): { memberId: string; nameWords: string[] }[] {
  const fullNames = members
    .map(({ id, displayName }) => ({
      memberId: id,
      nameWords: splitWords(displayName).map(({ folded }) => folded),
    }))
    .filter(({ nameWords }) => nameWords.length > 0)
    .sort((left, right) => right.nameWords.length - left.nameWords.length);
  return [...fullNames, ...fullNames.map((form) => ({ ...form, nameWords: form.nameWords.slice(0, 1) }))];
}

/** Finds members by full or first name, in text order, ignoring letter case and accents. */
export function findMemberMentions(text: string, members: readonly ReadingMember[]): MemberMention[] {
  const words = splitWords(text);
  const nameForms = listNameForms(members);
  const mentions: MemberMention[] = [];
  for (const [index, word] of words.entries()) {
    const previousEndIndex = mentions.at(-1)?.endIndex;
    if (word.startIndex < (previousEndIndex ?? 0)) continue;
    const form = nameForms.find(({ nameWords }) =>
      nameWords.every(
        (nameWord, offset) => stripPossessive(words[index + offset]?.folded ?? "") === nameWord,
      ),
    );
    const lastWord = form && words[index + form.nameWords.length - 1];
    if (!lastWord) continue;

    const isAmbiguous = lastWord === word && AMBIGUOUS_NAMES.has(stripPossessive(word.folded));
    const isAfterMention =
      previousEndIndex !== undefined &&
      /^\s*(?:,|&|and)\s*$/i.test(text.slice(previousEndIndex, word.startIndex));
    if (isAmbiguous && !isUsedAsName(words, index, isAfterMention)) continue;
    mentions.push({
      memberId: form.memberId,
      startIndex: word.startIndex,
      endIndex: lastWord.endIndex,
      isPossessive: lastWord.folded.endsWith("'s"),
    });
  }
  return mentions;
}

export function findMemberIds(text: string, members: readonly ReadingMember[]): string[] {
  return [...new Set(findMemberMentions(text, members).map(({ memberId }) => memberId))];
}

/** Like `findMemberIds`, for terse text with no grammar to go by: a name that opens "Jack shoe size 4" counts too. */
export function findPossibleMemberIds(text: string, members: readonly ReadingMember[]): string[] {
  const firstWord = splitWords(text)[0]?.text ?? "";
  return [...findMemberIds(firstWord, members), ...findMemberIds(text, members)];
}

/** Only children are looked for, because a letter names adults in its greeting whoever it is about. */
export function findChildIds(text: string, { members }: ReadingContext): string[] {
  return findMemberIds(
    text,
    members.filter(({ role }) => role === "child"),
  );
}
