import { smoothStep, type Plane } from "./plane";
import { blurPlane } from "./smoothing";

/** Gives areas without edges a diagonal direction. */
const DIAGONAL_BIAS = 4e-6;
/** Keeps sensor noise in deep shadows from counting as contrast. */
const SHADOW_LUMA = 0.12;

/** Returns the direction of the nearby edges at each pixel, in radians, from the structure tensor. */
export function computeEdgeAngles(luma: Plane, sigmaUnits: number): Plane {
  const smoothLuma = blurPlane(luma, 1);
  const computeGradient = (x: number, y: number) =>
    luma.map((_value, index) => smoothLuma.getNeighbor(index, x, y) - smoothLuma.getNeighbor(index, -x, -y));
  const gradientX = computeGradient(1, 0);
  const gradientY = computeGradient(0, 1);
  // Angles are averaged doubled, so that opposite gradients agree.
  const cosines = blurPlane(
    gradientX.map((value, index) => value ** 2 - gradientY.get(index) ** 2),
    sigmaUnits,
  );
  const sines = blurPlane(
    gradientX.map((value, index) => 2 * value * gradientY.get(index)),
    sigmaUnits,
  );
  return sines.map((sine, index) => (Math.atan2(sine + DIAGONAL_BIAS, cosines.get(index)) + Math.PI) / 2);
}

/**
 * Returns the opacity of lines along the dark side of each edge, from a difference of Gaussians. It compares
 * logarithms, so that the features of a dark face get the same lines as those of a light one.
 */
export function traceOutlines(luma: Plane, widthUnits: number, minContrast: number): Plane {
  const logLuma = luma.map((value) => Math.log(value + SHADOW_LUMA));
  const surround = blurPlane(logLuma, widthUnits * 1.8);
  return blurPlane(logLuma, widthUnits).map((center, index) =>
    smoothStep(minContrast, minContrast * 3, surround.get(index) - center),
  );
}
