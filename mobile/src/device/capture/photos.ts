import { MAX_IMAGE_SIDE_PIXELS } from "@wrenhouse/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

const JPEG_QUALITY = 0.85;

async function requestCameraAccess(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

/** Resolves to the photo's URI, or undefined if the user cancels. */
async function takePhoto(): Promise<string | undefined> {
  const { assets } = await launchCameraAsync({ mediaTypes: ["images"] });
  return assets?.[0]?.uri;
}

/** Android may destroy the app's activity while the camera is open. Resolves, once, to the photo taken then. */
async function recoverPhoto(): Promise<string | undefined> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? result.assets?.[0]?.uri : undefined;
}

/** Resolves to the URIs of up to `maxCount` photos. The system's picker needs no permission. */
async function pickPhotos(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}

/** Resolves to the URI of a smaller JPEG copy. The server cannot decode HEIC, the iPhone camera's format. */
async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = MAX_IMAGE_SIDE_PIXELS / Math.max(original.width, original.height);
  if (scale < 1) context.resize({ width: Math.round(original.width * scale) });
  const resized = await context.renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // Each holds a full bitmap, which a multiple selection cannot leave to the garbage collector.
    for (const sharedObject of [context, original, resized]) sharedObject.release();
  }
}

export const photos = { requestCameraAccess, takePhoto, recoverPhoto, pickPhotos, compressPhoto };
