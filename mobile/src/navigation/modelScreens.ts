import type { ScreenRegistry } from "./screenRegistry";

export type ModelRouteParams = Record<never, never>;

export const modelScreens: ScreenRegistry<ModelRouteParams> = {};
