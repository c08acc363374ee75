import sharp, { type Sharp } from "sharp";
import { openUprightImage } from "../media/imageCodec";
import type { RotatedRect } from "./geometry";

export const CHANNEL_COUNT = 3;
const MAX_SIDE_PIXELS = 2000;
const MAX_SAMPLES_PER_AXIS = 4;

/** RGB pixels, row by row. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

async function renderRaster(pipeline: Sharp): Promise<Raster> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function openRaster({ pixels, width, height }: Raster): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

export function decodeRaster(imageBytes: Uint8Array): Promise<Raster> {
  return renderRaster(openUprightImage(imageBytes, MAX_SIDE_PIXELS));
}

export function rotateRaster(raster: Raster, clockwiseDegrees: number): Promise<Raster> {
  return renderRaster(openRaster(raster).rotate(clockwiseDegrees));
}

export function resizeRaster(raster: Raster, width: number, height: number): Promise<Raster> {
  return renderRaster(openRaster(raster).resize(width, height, { fit: "fill" }));
}

/** Adds the bilinear sample at (`x`, `y`) to `channelSums`. Positions outside `raster` take its edge. */
function addSample({ pixels, width, height }: Raster, x: number, y: number, channelSums: Float32Array): void {
  const clampedX = Math.max(0, Math.min(width - 1.001, x - 0.5));
  const clampedY = Math.max(0, Math.min(height - 1.001, y - 0.5));
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const rightWeight = clampedX - column;
  const leftWeight = 1 - rightWeight;
  const bottomWeight = clampedY - row;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const topIndex = (row * width + column) * CHANNEL_COUNT + channel;
    const bottomIndex = topIndex + width * CHANNEL_COUNT;
    const top = (pixels[topIndex] ?? 0) * leftWeight + (pixels[topIndex + CHANNEL_COUNT] ?? 0) * rightWeight;
    const bottom =
      (pixels[bottomIndex] ?? 0) * leftWeight + (pixels[bottomIndex + CHANNEL_COUNT] ?? 0) * rightWeight;
    channelSums[channel] = (channelSums[channel] ?? 0) + top * (1 - bottomWeight) + bottom * bottomWeight;
  }
}

/** Resamples `rect` to a level raster of `width` by `height`, averaging several samples when it shrinks. */
export function cropRotatedRect(source: Raster, rect: RotatedRect, width: number, height: number): Raster {
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  const samplesPerAxis = Math.min(MAX_SAMPLES_PER_AXIS, Math.ceil(rect.height / height));
  const sampleCount = samplesPerAxis ** 2;
  const cosine = Math.cos(rect.angle);
  const sine = Math.sin(rect.angle);
  const channelSums = new Float32Array(CHANNEL_COUNT);

  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    channelSums.fill(0);
    for (let sample = 0; sample < sampleCount; sample++) {
      const column = (pixelIndex % width) + ((sample % samplesPerAxis) + 0.5) / samplesPerAxis;
      const row =
        Math.floor(pixelIndex / width) + (Math.floor(sample / samplesPerAxis) + 0.5) / samplesPerAxis;
      const along = (column / width - 0.5) * rect.width;
      const across = (row / height - 0.5) * rect.height;
      const x = rect.center.x + along * cosine - across * sine;
      const y = rect.center.y + along * sine + across * cosine;
      addSample(source, x, y, channelSums);
    }
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      pixels[pixelIndex * CHANNEL_COUNT + channel] = Math.round((channelSums[channel] ?? 0) / sampleCount);
    }
  }
  return { pixels, width, height };
}
