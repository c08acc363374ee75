/** A range of UTF-16 indexes in a string; `endIndex` is exclusive. */
export interface TextSpan {
  startIndex: number;
  endIndex: number;
}

export function getMatchSpan(match: RegExpExecArray): TextSpan {
  return { startIndex: match.index, endIndex: match.index + match[0].length };
}

/** Overwrites each span with `fillCharacter`, so that the indexes of the remaining text stay valid. */
export function maskSpans(text: string, spans: readonly TextSpan[], fillCharacter = " "): string {
  return spans.reduce(
    (masked, { startIndex, endIndex }) =>
      masked.slice(0, startIndex) + fillCharacter.repeat(endIndex - startIndex) + masked.slice(endIndex),
    text,
  );
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

export function removeSpans(text: string, spans: readonly TextSpan[]): string {
  return collapseSpaces(maskSpans(text, spans));
}
