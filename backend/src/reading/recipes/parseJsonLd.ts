import JSON5 from "json5";

const CDATA_MARKER = /<!\[CDATA\[|\]\]>/g;
const COMMENT_LINE = /^[ \t]*\/\/.*/gm;
/** JSON5 is many times slower than JSON, and longer scripts are written by programs, not by templates. */
const MAX_JSON5_LENGTH = 100_000;

function tryParse(parseText: (text: string) => unknown, text: string): unknown {
  try {
    return parseText(text);
  } catch {
    // The page's other scripts or its markup may still hold the same data.
    return undefined;
  }
}

/**
 * Reads the outermost object or array in `script`. Tolerates what templates commonly add: a wrapper, comments,
 * trailing commas, needless escapes, and raw line breaks inside strings.
 */
export function parseJsonLd(script: string): unknown {
  const text = script
    .replace(CDATA_MARKER, "\n")
    .replace(COMMENT_LINE, "")
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, " ");
  const endIndex = Math.max(text.lastIndexOf("}"), text.lastIndexOf("]"));
  const json = text.slice(text.search(/[{[]/), endIndex + 1);
  return (
    tryParse(JSON.parse, json) ?? (json.length <= MAX_JSON5_LENGTH ? tryParse(JSON5.parse, json) : undefined)
  );
}
