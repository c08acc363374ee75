import { correctSpelling } from "./correctSpelling";
import { createFrameParser, decodeTokens, type DecodedCharacter, type Frame } from "./frames";
import type { RotatedRect } from "./geometry";
import { buildLexicon, joinSplitWords } from "./lexicon";
import type { OcrNetworks } from "./networks";
import { cropRotatedRect, type Raster } from "./raster";
import { hasStrikeThrough } from "./strikeThrough";

const INPUT_HEIGHT_PIXELS = 48;
const MIN_INPUT_WIDTH_PIXELS = 16;
const MAX_INPUT_WIDTH_PIXELS = 2400;
const FRAME_WIDTH_PIXELS = 8;
const PADDING_FRAME_COUNT = 2;
/** Wider letters get more frames each, which keeps doubled letters and spaces. */
const HORIZONTAL_STRETCH = 1.15;
const NORMALIZATION = { means: [0.5, 0.5, 0.5], deviations: [0.5, 0.5, 0.5] };
/** No lexicon word can outscore a reading whose every letter is this likely. */
const CERTAIN_PROBABILITY = 0.995;
const PLAIN_WORD = /^[A-Za-z]{2,}(?=[.,:;!?]?$)/;
/** Any other single character may be a misread checkbox. */
const WORD_OR_NUMBER = /[\p{L}\d]{2}|^[2-9A]$/iu;

export interface RecognizedLine {
  text: string;
  confidence: number;
  isCrossedOut: boolean;
  /** Where the first character is, as a fraction of the line's width. */
  firstCharacterFraction: number;
  /** The same for the first word, which is further right if a checkbox was read as a character. */
  textStartFraction: number;
}

/** `knownNames` are lower case, and are never changed by spelling correction. */
type LineRecognizer = (page: Raster, rect: RotatedRect, knownNames: string[]) => Promise<RecognizedLine>;

/** Prefers a reading that is both confident and complete, since dropping hard characters raises confidence. */
export function scoreReading({ confidence, text }: RecognizedLine): number {
  return confidence ** 2 * text.length;
}

function cropLine(page: Raster, rect: RotatedRect): Raster {
  const naturalWidth = Math.round((INPUT_HEIGHT_PIXELS * HORIZONTAL_STRETCH * rect.width) / rect.height);
  const width = Math.min(MAX_INPUT_WIDTH_PIXELS, Math.max(MIN_INPUT_WIDTH_PIXELS, naturalWidth));
  return cropRotatedRect(page, rect, width, INPUT_HEIGHT_PIXELS);
}

function getTokenText(token: DecodedCharacter[]): string {
  return token.map(({ character }) => character).join("");
}

function getMeanProbability(characters: DecodedCharacter[]): number {
  return characters.reduce((sum, { probability }) => sum + probability, 0) / Math.max(1, characters.length);
}

/** Returns the frames of the token at `index`, with the gaps around it, in which a lost letter may be. */
function sliceTokenFrames(frames: Frame[], tokens: DecodedCharacter[][], index: number): Frame[] {
  const ownIndexes = tokens[index]?.map(({ frameIndex }) => frameIndex) ?? [];
  const previousCharacter = tokens[index - 1]?.at(-1);
  const nextCharacter = tokens[index + 1]?.[0];
  // The frame next to a neighboring character can still hold that character.
  const firstIndex = Math.min(previousCharacter ? previousCharacter.frameIndex + 2 : 0, ...ownIndexes);
  const lastIndex = Math.max(nextCharacter ? nextCharacter.frameIndex - 2 : frames.length, ...ownIndexes);
  return frames.slice(firstIndex, lastIndex + 1);
}

function isLikelyName(word: string, tokenIndex: number, knownNames: string[]): boolean {
  return knownNames.includes(word.toLowerCase()) || (tokenIndex > 0 && /^[A-Z][a-z]/.test(word));
}

export function createLineRecognizer({ recognizer, alphabet }: OcrNetworks): LineRecognizer {
  const parseFrames = createFrameParser(alphabet);
  const lexicon = buildLexicon();

  return async (page, rect, knownNames) => {
    const raster = cropLine(page, rect);
    const paddedWidth =
      (Math.ceil(raster.width / FRAME_WIDTH_PIXELS) + PADDING_FRAME_COUNT) * FRAME_WIDTH_PIXELS;
    const frames = parseFrames(await recognizer({ raster, normalization: NORMALIZATION, paddedWidth }));
    const tokens = decodeTokens(frames);

    const words = tokens.map((token, index) => {
      const text = getTokenText(token);
      if (token.every(({ probability }) => probability >= CERTAIN_PROBABILITY)) return text;
      return text.replace(PLAIN_WORD, (word) =>
        isLikelyName(word, index, knownNames)
          ? word
          : correctSpelling(word, sliceTokenFrames(frames, tokens, index), lexicon),
      );
    });
    const getFraction = ([character]: DecodedCharacter[] = []) =>
      ((character?.frameIndex ?? 0) * FRAME_WIDTH_PIXELS) / raster.width;
    const firstWord = tokens.find((token) => WORD_OR_NUMBER.test(getTokenText(token)));
    return {
      text: joinSplitWords(lexicon, words).join(" "),
      confidence: getMeanProbability(tokens.flat()),
      isCrossedOut: hasStrikeThrough(raster),
      firstCharacterFraction: getFraction(tokens[0]),
      textStartFraction: getFraction(firstWord),
    };
  };
}
