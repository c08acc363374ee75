import sharp from "sharp";

const PICTURE_WIDTH = 1200;
const PICTURE_HEIGHT = 900;

/** From lightest to darkest. */
export const SKIN_TONES = ["#F6D9C6", "#DDAE83", "#B27B52", "#7A4B30", "#45291C"] as const;

interface Person {
  /** The center of the face. */
  x: number;
  y: number;
  skin: string;
  shirt: string;
  hair?: string;
  hasLongHair?: boolean;
  scale?: number;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

export function drawSky(topColor: string, bottomColor: string): string {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset=".7" stop-color="${bottomColor}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>`;
}

export function drawSun(x: number, y: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="110" fill="${color}" opacity=".3"/><circle cx="${x}" cy="${y}" r="70" fill="${color}"/>`;
}

export function drawCloud(x: number, y: number): string {
  return `<path d="M${x} ${y}a38 38 0 0 1 22-68a58 58 0 0 1 110-14a44 44 0 0 1 46 82z" fill="#F8FBFF"/>`;
}

/** Fills the picture below a wave at height `y`. A negative `rise` mirrors the wave. */
export function drawHill(y: number, rise: number, color: string): string {
  return `<path d="M0 ${y}q300 ${-rise} 600 0t600 0V900H0z" fill="${color}"/>`;
}

export function drawPine(x: number, y: number, color: string): string {
  return `<path d="M${x - 9} ${y}v-40h18v40z" fill="#4A3426"/>
    <path d="M${x - 70} ${y - 30}l42-75h-24l36-65h-18l34-65l34 65h-18l36 65h-24l42 75z" fill="${color}"/>`;
}

export function drawPerson({
  x,
  y,
  skin,
  shirt,
  hair = "#1E1512",
  hasLongHair = false,
  scale = 1,
}: Person): string {
  const drawEye = (eyeX: number) => `<ellipse cx="${eyeX}" cy="-8" rx="12" ry="8" fill="#E9E2DA"/>
    <circle cx="${eyeX}" cy="-8" r="8.5" fill="#24160F"/><circle cx="${eyeX + 2}" cy="-10" r="2" fill="#FFF"/>
    <path d="M${eyeX - 15} -26q15-10 30 0" fill="none" stroke="${hair}" stroke-width="5" stroke-linecap="round"/>`;
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <rect x="-92" y="-112" width="184" height="${hasLongHair ? 250 : 140}" rx="84" fill="${hair}"/>
    <path d="M-112 700V200q0-88 88-94h48q88 6 88 94V700z" fill="${shirt}"/>
    <path d="M-70 230V700M70 230V700" stroke="#000" stroke-opacity=".14" stroke-width="6"/>
    <rect x="-27" y="50" width="54" height="84" rx="27" fill="${skin}"/>
    <ellipse rx="74" ry="88" fill="${skin}"/><ellipse rx="74" ry="88" fill="url(#shading)"/>
    <path d="M-78-20q-4-80 78-80t78 80q-18-40-52-46q-60 26-104 46z" fill="${hair}"/>
    ${drawEye(-29)}${drawEye(29)}
    <path d="M-11 22q11 10 22 0" fill="none" stroke="#000" stroke-opacity=".3" stroke-width="4" stroke-linecap="round"/>
    <path d="M-25 42q25 7 50 0q-8 20-25 20t-25-20z" fill="#57221F"/><path d="M-20 44q20 5 40 0l-4 7q-16 4-32 0z" fill="#F4EFE8"/>
  </g>`;
}

/** Returns a JPEG of the SVG `shapes`. */
export function renderPicture(shapes: string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}">
    <radialGradient id="shading" cx=".42" cy=".42" r=".62"><stop offset=".45" stop-opacity="0"/><stop offset="1" stop-opacity=".2"/></radialGradient>
    ${shapes.join("")}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
