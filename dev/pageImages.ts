import { IMAGE_FIELD_NAME } from "@wrenhouse/domain";
import sharp from "sharp";

const PAGE_WIDTH = 900;
const PAGE_HEIGHT = 700;

export interface PageText {
  text: string;
  /** The left edge. Text without one is centered. */
  x?: number;
  /** The baseline. */
  y: number;
  size?: number;
  isCrossedOut?: boolean;
  /** Drawn before the text, which must have an `x`. */
  checkbox?: "empty" | "checked";
}

function drawCheckbox({ checkbox, x = 0, y }: PageText): string {
  const checkMark = checkbox === "checked" ? "m4 -14 l7 9 l22 -28" : "";
  return checkbox
    ? `<path d="M${x - 44} ${y} h26 v-26 h-26 z ${checkMark}" fill="none" stroke="#2B2118" stroke-width="3"/>`
    : "";
}

function drawText({ text, x, y, size = 34, isCrossedOut = false }: PageText): string {
  const position = x === undefined ? `x="${PAGE_WIDTH / 2}" text-anchor="middle"` : `x="${x}"`;
  const decoration = isCrossedOut ? "line-through" : "none";
  return `<text ${position} y="${y}" font-size="${size}" text-decoration="${decoration}">${text}</text>`;
}

/** Returns a JPEG of `texts` on a sheet of paper, turned clockwise by `degrees` on a table. */
export function drawPage(texts: PageText[], degrees = 0): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}">
    <rect width="100%" height="100%" fill="#FFF3CF"/>
    <g font-family="sans-serif" fill="#2B2118">${texts.map((text) => drawCheckbox(text) + drawText(text)).join("")}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).rotate(degrees, { background: "#8A7660" }).jpeg().toBuffer();
}

export const FLYER_TEXTS: PageText[] = [
  { text: "Oakwood Elementary PTA", y: 110 },
  { text: "Spring Book Fair", y: 230, size: 76 },
  { text: "Thursday, March 25, 5 to 7:30 pm", y: 330 },
  { text: "in the school library", y: 410 },
  { text: "Order forms due March 19", y: 560 },
];

export function buildImageForm(imageBytes: Uint8Array, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(IMAGE_FIELD_NAME, new Blob([new Uint8Array(imageBytes)]), "photo.jpg");
  return form;
}
