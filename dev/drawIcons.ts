// Redraws the app icons and the splash image from the logo's shapes: `npx tsx dev/drawIcons.ts`.
import path from "node:path";
import sharp from "sharp";
import { LOGO_BACKGROUND, LOGO_SHAPES, LOGO_SIZE } from "../ui/src/components/logoShapes";

/** Android masks all but the middle 61% of an adaptive icon. */
const ADAPTIVE_MARGIN = 22;
const SILHOUETTE_PARTS = ["house", "wren"];

function drawShapes(shapes: typeof LOGO_SHAPES): string {
  return shapes.map((shape) => `<path d="${shape.path}" fill="${shape.fill}"/>`).join("");
}

/** `content` uses the logo's coordinates, and `margin` extends them on each side. */
function drawSquare(pixelSize: number, margin: number, content: string): string {
  const side = LOGO_SIZE + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${-margin} ${-margin} ${side} ${side}">${content}</svg>`;
}

function drawIcon(pixelSize: number, { margin = 0, cornerRadius = 0 } = {}): string {
  const background = `<rect x="${-margin}" y="${-margin}" width="100%" height="100%" rx="${cornerRadius}" fill="${LOGO_BACKGROUND}"/>`;
  return drawSquare(pixelSize, margin, background + drawShapes(LOGO_SHAPES));
}

/** Android reads only the alpha channel of a notification icon or a themed icon. */
function drawSilhouette(pixelSize: number, margin: number): string {
  const maskShapes = LOGO_SHAPES.map((shape) => ({
    ...shape,
    fill: SILHOUETTE_PARTS.includes(shape.part) ? "white" : "black",
  }));
  const content = `<mask id="logo">${drawShapes(maskShapes)}</mask>
    <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white" mask="url(#logo)"/>`;
  return drawSquare(pixelSize, margin, content);
}

/** Android TV's launcher shows no label, so the banner holds the name. */
function drawTvBanner(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 320 180">
    <rect width="320" height="180" fill="${LOGO_BACKGROUND}"/>
    <g transform="translate(110 16)">${drawShapes(LOGO_SHAPES)}</g>
    <text x="160" y="142" text-anchor="middle" font-family="sans-serif" font-weight="bold" font-size="28" fill="white">Wrenhouse</text>
  </svg>`;
}

const IMAGES = [
  { filePath: "ui/assets/icon.png", svg: drawIcon(1024) },
  { filePath: "ui/assets/adaptive-icon.png", svg: drawIcon(1024, { margin: ADAPTIVE_MARGIN }) },
  { filePath: "ui/assets/monochrome-icon.png", svg: drawSilhouette(1024, ADAPTIVE_MARGIN) },
  // The logo's own margin is cropped, because the icon is only 24 dp wide.
  { filePath: "ui/assets/notification-icon.png", svg: drawSilhouette(96, -12) },
  { filePath: "ui/assets/splash-icon.png", svg: drawIcon(512, { cornerRadius: 24 }) },
  { filePath: "ui/assets/favicon.png", svg: drawIcon(64, { cornerRadius: 24 }) },
  { filePath: "ui/assets/tv-banner.png", svg: drawTvBanner() },
  ...["mobile/public", "dashboard/public"].flatMap((directory) => [
    { filePath: `${directory}/icon-192.png`, svg: drawIcon(192) },
    // A launcher may mask all but the middle 80% of an installed web app's icon.
    { filePath: `${directory}/icon-512.png`, svg: drawIcon(512, { margin: 8 }) },
  ]),
];

for (const { filePath, svg } of IMAGES) {
  void sharp(Buffer.from(svg))
    .png()
    .toFile(path.join(__dirname, "..", filePath));
}
