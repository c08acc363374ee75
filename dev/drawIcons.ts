// Redraws the app icons and the splash image from the logo's shapes: `npx tsx dev/drawIcons.ts`.
import path from "node:path";
import sharp from "sharp";
import { LOGO_BACKGROUND, LOGO_SHAPES, LOGO_SIZE } from "../ui/src/components/logoShapes";

const ICONS = [
  { filePath: "ui/assets/icon.png", pixelSize: 1024, margin: 0, cornerRadius: 0 },
  // Android masks all but the middle 61% of an adaptive icon.
  { filePath: "ui/assets/adaptive-icon.png", pixelSize: 1024, margin: 22, cornerRadius: 0 },
  { filePath: "ui/assets/splash-icon.png", pixelSize: 512, margin: 0, cornerRadius: 24 },
  { filePath: "ui/assets/favicon.png", pixelSize: 64, margin: 0, cornerRadius: 24 },
  ...["mobile/public", "dashboard/public"].flatMap((directory) => [
    { filePath: `${directory}/icon-192.png`, pixelSize: 192, margin: 0, cornerRadius: 0 },
    // A launcher may mask all but the middle 80% of an installed web app's icon.
    { filePath: `${directory}/icon-512.png`, pixelSize: 512, margin: 8, cornerRadius: 0 },
  ]),
];

for (const { filePath, pixelSize, margin, cornerRadius } of ICONS) {
  const side = LOGO_SIZE + 2 * margin;
  const shapes = LOGO_SHAPES.map((shape) => `<path d="${shape.path}" fill="${shape.fill}"/>`).join("");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" rx="${cornerRadius}" fill="${LOGO_BACKGROUND}"/>
    <g transform="translate(${margin} ${margin})">${shapes}</g>
  </svg>`;
  void sharp(Buffer.from(svg))
    .png()
    .toFile(path.join(__dirname, "..", filePath));
}
