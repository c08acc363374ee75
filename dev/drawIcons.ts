// Redraws the app icons and the splash image in ui/assets from the logo's shapes: `npx tsx dev/drawIcons.ts`.
import path from "node:path";
import sharp from "sharp";
import { LOGO_BACKGROUND, LOGO_SHAPES, LOGO_SIZE } from "../ui/src/components/logoShapes";

const ICONS = [
  { fileName: "icon.png", pixelSize: 1024, margin: 0, cornerRadius: 0 },
  // Android masks all but the middle 61% of an adaptive icon.
  { fileName: "adaptive-icon.png", pixelSize: 1024, margin: 22, cornerRadius: 0 },
  { fileName: "splash-icon.png", pixelSize: 512, margin: 0, cornerRadius: 24 },
  { fileName: "favicon.png", pixelSize: 64, margin: 0, cornerRadius: 24 },
];

for (const { fileName, pixelSize, margin, cornerRadius } of ICONS) {
  const side = LOGO_SIZE + 2 * margin;
  const shapes = LOGO_SHAPES.map((shape) => `<path d="${shape.path}" fill="${shape.fill}"/>`).join("");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" rx="${cornerRadius}" fill="${LOGO_BACKGROUND}"/>
    <g transform="translate(${margin} ${margin})">${shapes}</g>
  </svg>`;
  void sharp(Buffer.from(svg))
    .png()
    .toFile(path.join(__dirname, "../ui/assets", fileName));
}
