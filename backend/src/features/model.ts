import { aiServerEndpoints } from "../routes/aiServers";
import type { Feature } from "./feature";

export const modelFeature: Feature = { routes: aiServerEndpoints };
