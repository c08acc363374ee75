import type { ScreenRegistry } from "./screenRegistry";

export type ChoreRouteParams = Record<never, never>;

export const choreScreens: ScreenRegistry<ChoreRouteParams> = {};
