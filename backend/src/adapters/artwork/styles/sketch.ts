// Hatched sepia crayon on cream paper. Sepia runs through browns like those of skin, where graphite would turn it gray.
import { buildRgb, computeLuma, type Color, type Rgb, type RgbImage } from "../color";
import { traceOutlines } from "../edges";
import { clamp, mix, type Plane } from "../plane";
import { blurPlane } from "../smoothing";
import { createMarginMask, createNoise, type Random } from "../textures";

const PAPER_COLOR: Color = [0.96, 0.91, 0.81];
const CRAYON_COLOR: Color = [0.13, 0.07, 0.04];
/** The crayon absorbs blue first and red last, which keeps its middle tones warm. */
const OPACITY_EXPONENTS: Rgb<number> = [1.35, 0.95, 0.75];
/** The lumas of the two colors. Between them a tone keeps its lightness. */
const PAPER_LUMA = 0.91;
const CRAYON_LUMA = 0.085;
const MARGIN_UNITS = 14;
const MARGIN_FADE_UNITS = 36;
const HATCH_SPACING_UNITS = 9;
const OUTLINE_OPACITY = 0.85;

/** Returns parallel lines at `angle` as a wave from -1 to 1. `wobble` bends them, as a hand would. */
function drawHatching(wobble: Plane, angle: number): Plane {
  const frequency = (2 * Math.PI) / (HATCH_SPACING_UNITS * wobble.unitPixels);
  const frequencyX = Math.sin(angle) * frequency;
  const frequencyY = Math.cos(angle) * frequency;
  return wobble.map((phase, index) =>
    Math.sin(wobble.getX(index) * frequencyX + wobble.getY(index) * frequencyY + phase * 2),
  );
}

/** Varies `opacity` by `texture` without changing its mean. Bare paper and solid crayon stay as they are. */
function applyTexture(opacity: number, texture: number): number {
  return clamp(opacity + texture * opacity * (1 - opacity) ** 2);
}

export function paintSketch(photo: RgbImage, random: Random): RgbImage {
  const luma = blurPlane(computeLuma(photo), 0.7);
  const outlines = traceOutlines(luma, 1.1, 0.008);
  const grain = createNoise(luma, 0.6, random);
  const wobble = createNoise(luma, 22, random);
  const marginMask = createMarginMask(wobble, MARGIN_UNITS, MARGIN_FADE_UNITS);
  const crossHatching = drawHatching(wobble, -1);
  const texture = drawHatching(wobble, 0.8).map(
    (hatching, index) => hatching * 0.6 + crossHatching.get(index) * 0.2 + grain.get(index) * 0.35,
  );

  const crayon = luma.map((value, index) => {
    const shading = clamp((PAPER_LUMA - value) / (PAPER_LUMA - CRAYON_LUMA));
    const opacity = mix(shading, 1, outlines.get(index) * OUTLINE_OPACITY);
    return applyTexture(opacity * marginMask.get(index), texture.get(index));
  });
  return buildRgb((channel) =>
    crayon.map((opacity) =>
      mix(PAPER_COLOR[channel], CRAYON_COLOR[channel], opacity ** OPACITY_EXPONENTS[channel]),
    ),
  );
}
