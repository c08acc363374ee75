import fc from "fast-check";

/** Controls, invisible and combining characters, a lone surrogate, other scripts' digits, and special keys. */
export const ODD_TEXTS = [
  ...["\0", "\t", "\r", "\u00a0", "\u200b", "\u2028", "\u202e", "\ufeff", "\u0301", "\ud83d"],
  ...["İ", "ß", "ﬁ", "٣", "９", "⅞", "²", "👩‍👩‍👧", "$&", "\\", "__proto__", "constructor"],
];

/** Returns an arbitrary for `textArbitrary` with a few spans deleted, repeated or replaced by one of `tokens`. */
export function mutateText(textArbitrary, tokens) {
  const mutation = fc.record({
    position: fc.noBias(fc.nat(9999)),
    length: fc.nat(12),
    repeatCount: fc.constantFrom(0, 0, 1, 2, 40),
    insertion: fc.constantFrom("", ...ODD_TEXTS, ...tokens),
  });
  return fc.tuple(textArbitrary, fc.array(mutation, { maxLength: 4 })).map(([original, mutations]) =>
    mutations.reduce((text, { position, length, repeatCount, insertion }) => {
      const startIndex = Math.floor((text.length * position) / 10_000);
      const span = text.slice(startIndex, startIndex + length);
      return (
        text.slice(0, startIndex) + span.repeat(repeatCount) + insertion + text.slice(startIndex + length)
      );
    }, original),
  );
}
