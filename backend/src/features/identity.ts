import { identityEndpoints } from "../routes/identity";
import { oauthCallbackEndpoint } from "../routes/oauthCallback";
import type { Feature } from "./feature";

export const identityFeature: Feature = { routes: [...identityEndpoints, oauthCallbackEndpoint] };
