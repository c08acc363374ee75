import { photoEndpoints } from "../routes/photos";
import { photoRules } from "../services/album/photoRules";
import type { Feature } from "./feature";

export const albumFeature: Feature = { collections: [photoRules], routes: photoEndpoints };
