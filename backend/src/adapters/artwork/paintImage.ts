import type { ArtworkStyle } from "@wrenhouse/domain";
import sharp from "sharp";
import { buildRgb, type RgbImage } from "./color";
import { Plane } from "./plane";
import { paintComic } from "./styles/comic";
import { paintOil } from "./styles/oil";
import { paintSketch } from "./styles/sketch";
import { paintWatercolor } from "./styles/watercolor";
import { createRandom, type Random } from "./textures";

const CHANNEL_COUNT = 3;
const JPEG_QUALITY = 92;

const PAINTERS: Record<ArtworkStyle, (photo: RgbImage, random: Random) => RgbImage> = {
  oil: paintOil,
  watercolor: paintWatercolor,
  sketch: paintSketch,
  comic: paintComic,
};

async function decodeRgbImage(imageBytes: Uint8Array, sidePixels: number): Promise<RgbImage> {
  const { data, info } = await sharp(imageBytes)
    .resize(sidePixels, sidePixels, { fit: "inside" })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const template = new Plane(info.width, info.height);
  return buildRgb((channel) =>
    template.map((_value, index) => (data[index * CHANNEL_COUNT + channel] ?? 0) / 255),
  );
}

function encodeRgbImage(image: RgbImage): Promise<Buffer> {
  const { width, height } = image[0];
  const pixels = new Uint8ClampedArray(width * height * CHANNEL_COUNT);
  image.forEach((plane, channel) => {
    for (let index = 0; index < width * height; index++)
      pixels[index * CHANNEL_COUNT + channel] = plane.get(index) * 255;
  });
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Repaints a JPEG from the media store in `style`. Returns a JPEG whose longest side is `sidePixels`. */
export async function paintImage(input: {
  imageBytes: Uint8Array;
  style: ArtworkStyle;
  sidePixels: number;
}): Promise<Uint8Array> {
  const photo = await decodeRgbImage(input.imageBytes, input.sidePixels);
  return encodeRgbImage(PAINTERS[input.style](photo, createRandom()));
}
