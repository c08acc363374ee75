import {
  drawCloud,
  drawHill,
  drawPerson,
  drawPine,
  drawSky,
  drawSun,
  renderPicture,
  repeatShape,
  SKIN_TONES,
} from "./shapes";

const BRIGHT_COLORS = ["#2F8F83", "#E2574C", "#3F6FD1", "#F2B33D", "#8B5FC7"];
const getBrightColor = (index: number) => BRIGHT_COLORS[index % BRIGHT_COLORS.length] ?? "";

/** The faces of the "friends" scene, one in each skin tone. */
export const FRIENDS = SKIN_TONES.map((skin, index) => ({
  x: 180 + index * 210,
  y: index % 2 === 0 ? 500 : 430,
  skin,
  shirt: getBrightColor(index),
  hair: index === 0 ? "#B5722F" : undefined,
  hasLongHair: index % 3 === 0,
}));

const SCENES = {
  friends: [
    drawSky("#5FA8E8", "#D5ECFA"),
    drawCloud(130, 200),
    drawCloud(820, 170),
    drawHill(470, 170, "#8CC474"),
    drawPine(1110, 560, "#2F6E4C"),
    drawHill(620, -110, "#5FA559"),
    ...FRIENDS.map(drawPerson),
  ],
  birthday: [
    drawSky("#BFE3DD", "#E4F3EC"),
    repeatShape(10, (index) => `<path d="M${index * 120} 50h116l-58 110z" fill="${getBrightColor(index)}"/>`),
    drawPerson({ x: 400, y: 400, skin: SKIN_TONES[3], shirt: "#E2578F", hasLongHair: true, scale: 1.2 }),
    drawPerson({ x: 820, y: 370, skin: SKIN_TONES[2], shirt: "#E8833A", scale: 1.25 }),
    `<rect y="760" width="1200" height="140" fill="#6C8FD6"/><ellipse cx="600" cy="810" rx="220" ry="34" fill="#FFF"/>
    <rect x="440" y="660" width="320" height="150" rx="24" fill="#F7C9D4"/><rect x="440" y="650" width="320" height="56" rx="24" fill="#FFF8F0"/>`,
    repeatShape(
      7,
      (
        index,
      ) => `<rect x="${475 + index * 40}" y="596" width="11" height="60" fill="${getBrightColor(index)}"/>
      <ellipse cx="${480 + index * 40}" cy="578" rx="9" ry="16" fill="#FFD23F"/>`,
    ),
  ],
  sailing: [
    drawSky("#6D6FC4", "#FFC48A"),
    drawSun(420, 520, "#FFF1B8"),
    drawHill(570, 6, "#3F78AE"),
    `<path d="M760 230V620H560zM782 300V620H920z" fill="#FFF8EE"/><path d="M540 640H940l-70 80H610z" fill="#C8453C"/>`,
    drawHill(710, -30, "#2F6199"),
    drawHill(810, 40, "#244D80"),
  ],
  camping: [
    drawSky("#141B47", "#4A4F9B"),
    repeatShape(
      60,
      (index) =>
        `<circle cx="${(index * 397) % 1200}" cy="${(index ** 2 * 53) % 480}" r="${2 + (index % 3)}" fill="#FFF6D6"/>`,
    ),
    drawSun(880, 190, "#F4F1DE"),
    drawHill(610, 130, "#26365F"),
    repeatShape(7, (index) => drawPine(60 + index * 180, 720 - (index % 2) * 40, "#15403F")),
    drawHill(730, -40, "#1B4A40"),
    `<path d="M340 810L600 470L860 810z" fill="#F29B38"/><path d="M510 810L600 580L690 810z" fill="#FFE9A8"/>`,
  ],
  kite: [
    drawSky("#3E9BE0", "#CDEBFA"),
    drawCloud(180, 220),
    drawCloud(930, 470),
    drawHill(680, -140, "#9ACD6B"),
    drawHill(790, 80, "#68AE55"),
    `<path d="M790 370Q700 640 480 780" fill="none" stroke="#FFF" stroke-width="4"/>
    <path d="M860 80l90 150l-160 140l-40-200z" fill="#E2574C"/><path d="M860 80l-70 290l-40-200l200 60z" fill="#F9CB40"/>`,
    drawPerson({ x: 400, y: 570, skin: SKIN_TONES[2], shirt: "#E8833A" }),
  ],
  mountains: [
    drawSky("#79B8E8", "#EAF4F7"),
    drawSun(960, 170, "#FFF3C4"),
    `<path d="M-60 640L400 170L700 500L860 330L1260 640z" fill="#6B7FA8"/>
    <path d="M400 170l120 132l-70-20l-46 56l-50-54l-76 10zM860 330l96 74l-70-6l-34 32l-52-36z" fill="#FFF"/>`,
    drawHill(630, 8, "#58B0C4"),
    drawHill(820, 110, "#4C9461"),
    repeatShape(3, (index) => drawPine(130 + index * 130, 800 + (index % 2) * 50, "#235C45")),
  ],
  sunflowers: [
    drawSky("#58B4D8", "#E3F5F2"),
    drawHill(720, 70, "#7DBB5E"),
    repeatShape(
      5,
      (index) => `<g transform="translate(${140 + index * 230} ${index % 2 === 0 ? 330 : 500})">
      <path d="M0 0V600M0 260q70-90 110-50q-30 70-110 50" fill="#3E8948" stroke="#3E8948" stroke-width="14"/>
      ${repeatShape(15, (petal) => `<ellipse cy="-88" rx="20" ry="46" fill="#F9C22E" transform="rotate(${petal * 24})"/>`)}
      <circle r="54" fill="#5B3A1E"/></g>`,
    ),
  ],
};

export type SceneName = keyof typeof SCENES;

export function drawScene(name: SceneName): Promise<Buffer> {
  return renderPicture(SCENES[name]);
}
