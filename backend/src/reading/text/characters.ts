import { collapseSpaces } from "./spans";

const windows1252Decoder = new TextDecoder("windows-1252");

/**
 * Node 20 decodes windows-1252 as Latin-1 unless `stream` is set, which turns dashes and quotes into C1
 * controls.
 */
function decodeC1Control(character: string): string {
  return windows1252Decoder.decode(Uint8Array.of(character.charCodeAt(0)), { stream: true });
}

/** Removes invisible padding, and replaces typographic spaces and quotes with their ASCII forms. */
export function cleanCharacters(text: string): string {
  return text
    .replace(/[\x80-\x9f]/g, decodeC1Control)
    .replace(/\p{Default_Ignorable_Code_Point}/gu, "")
    .replace(/\p{Zs}/gu, " ")
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"');
}

export function cleanLine(text: string): string {
  return collapseSpaces(cleanCharacters(text));
}
