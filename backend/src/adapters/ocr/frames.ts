export const BLANK = "";
export const SPACE = " ";

/** The recognizer under-predicts spaces, so a low probability between two characters is enough for one. */
const MIN_SPACE_PROBABILITY = 0.05;
/** The alphabet is mostly Chinese. Full-width punctuation is kept because it is often predicted for ASCII. */
const LATIN_CHARACTER = /^[\x20-\u017f\u2010-\u2026，：；！？（）]?$/;

/** The probability of each Latin character, and of BLANK, in one horizontal slice of a line. */
export type Frame = Map<string, number>;

export interface DecodedCharacter {
  character: string;
  probability: number;
  frameIndex: number;
}

/** Returns a function that splits the recognizer's output into frames. */
export function createFrameParser(alphabet: string[]): (output: Float32Array) => Frame[] {
  const latinEntries = [...alphabet.entries()].filter(([, character]) => LATIN_CHARACTER.test(character));
  return (output) =>
    Array.from({ length: output.length / alphabet.length }, (_, frameIndex) => {
      const frame: Frame = new Map();
      for (const [index, character] of latinEntries) {
        frame.set(character, output[frameIndex * alphabet.length + index] ?? 0);
      }
      return frame;
    });
}

export function getProbability(frame: Frame, character: string): number {
  return frame.get(character) ?? 0;
}

function findLikeliestCharacter(frame: Frame) {
  const likeliest = { character: BLANK, probability: 0 };
  frame.forEach((probability, character) => {
    if (probability > likeliest.probability) Object.assign(likeliest, { character, probability });
  });
  return likeliest;
}

/** Greedy CTC decoding. Returns the characters of each space-separated token. */
export function decodeTokens(frames: Frame[]): DecodedCharacter[][] {
  const tokens: DecodedCharacter[][] = [];
  let previousCharacter = BLANK;
  let isTokenStart = true;
  frames.forEach((frame, frameIndex) => {
    const { character, probability } = findLikeliestCharacter(frame);
    if (character === BLANK || character === SPACE) {
      isTokenStart ||= getProbability(frame, SPACE) >= MIN_SPACE_PROBABILITY;
    } else if (character !== previousCharacter) {
      if (isTokenStart) tokens.push([]);
      tokens.at(-1)?.push({ character: character.normalize("NFKC"), probability, frameIndex });
      isTokenStart = false;
    }
    previousCharacter = character;
  });
  return tokens;
}
