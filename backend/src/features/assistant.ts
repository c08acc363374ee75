import { assistantEndpoints } from "../routes/assistant";
import type { Feature } from "./feature";

export const assistantFeature: Feature = { routes: assistantEndpoints };
