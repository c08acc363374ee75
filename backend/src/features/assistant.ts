import { assistantEndpoints } from "../routes/assistant";
import { warmUpEndpoints } from "../routes/warmUp";
import type { Feature } from "./feature";

export const assistantFeature: Feature = { routes: [...assistantEndpoints, ...warmUpEndpoints] };
