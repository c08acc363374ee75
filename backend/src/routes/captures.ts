import { captureRules } from "../services/capture/captureRules";
import { definePullRoute } from "./collectionRoutes";

export const captureEndpoints = [definePullRoute(captureRules)];
