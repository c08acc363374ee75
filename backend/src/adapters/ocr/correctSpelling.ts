import { BLANK, getProbability, SPACE, type Frame } from "./frames";
import type { LexiconNode } from "./lexicon";

const BEAM_WIDTH = 32;
/** A most common word wins if the recognizer found it at least e^-5 times as likely as its first reading. */
const LEXICON_WEIGHT = 5;

/** A spelling so far, with the probability of the frame sequences that end in a blank and in its last letter. */
interface Hypothesis {
  prefix: string;
  node: LexiconNode | undefined;
  blankProbability: number;
  letterProbability: number;
}

function getTotalProbability(hypothesis: Hypothesis): number {
  return hypothesis.blankProbability + hypothesis.letterProbability;
}

function getLetterProbability(frame: Frame, letter: string): number {
  return getProbability(frame, letter) + getProbability(frame, letter.toUpperCase());
}

function listNextLetters({ prefix, node }: Hypothesis, firstReading: string): Set<string> {
  const letters = new Set(node?.children.keys());
  const firstReadingLetter = firstReading.startsWith(prefix) ? firstReading[prefix.length] : undefined;
  return firstReadingLetter ? letters.add(firstReadingLetter) : letters;
}

/** One step of CTC prefix beam search, limited to prefixes of lexicon words and of `firstReading`. */
function advanceBeam(beam: Hypothesis[], frame: Frame, firstReading: string): Hypothesis[] {
  const nextBeam = new Map<string, Hypothesis>();
  function getHypothesis(prefix: string, node: LexiconNode | undefined): Hypothesis {
    const hypothesis = nextBeam.get(prefix) ?? { prefix, node, blankProbability: 0, letterProbability: 0 };
    nextBeam.set(prefix, hypothesis);
    return hypothesis;
  }

  for (const hypothesis of beam) {
    const { prefix, node, blankProbability, letterProbability } = hypothesis;
    const lastLetter = prefix.at(-1);
    const total = getTotalProbability(hypothesis);
    const unchanged = getHypothesis(prefix, node);
    unchanged.blankProbability += total * (getProbability(frame, BLANK) + getProbability(frame, SPACE));
    if (lastLetter)
      unchanged.letterProbability += letterProbability * getLetterProbability(frame, lastLetter);

    for (const letter of listNextLetters(hypothesis, firstReading)) {
      // A doubled letter needs a blank between its two occurrences.
      const startProbability = letter === lastLetter ? blankProbability : total;
      const extended = getHypothesis(prefix + letter, node?.children.get(letter));
      extended.letterProbability += startProbability * getLetterProbability(frame, letter);
    }
  }
  return [...nextBeam.values()]
    .sort((left, right) => getTotalProbability(right) - getTotalProbability(left))
    .slice(0, BEAM_WIDTH);
}

function scoreHypothesis(hypothesis: Hypothesis): number {
  return Math.log(getTotalProbability(hypothesis)) + LEXICON_WEIGHT * (hypothesis.node?.prior ?? 0);
}

function copyLetterCase(original: string, word: string): string {
  if (original.toLowerCase() === word) return original;
  if (original === original.toUpperCase()) return word.toUpperCase();
  return /^[A-Z]/.test(original) ? word.charAt(0).toUpperCase() + word.slice(1) : word;
}

/** Replaces `word` with a lexicon word only if its `frames` make that word nearly as likely. */
export function correctSpelling(word: string, frames: Frame[], lexicon: LexiconNode): string {
  let beam: Hypothesis[] = [{ prefix: "", node: lexicon, blankProbability: 1, letterProbability: 0 }];
  for (const frame of frames) beam = advanceBeam(beam, frame, word.toLowerCase());
  const [best] = beam.sort((left, right) => scoreHypothesis(right) - scoreHypothesis(left));
  return best?.prefix ? copyLetterCase(word, best.prefix) : word;
}
