import type { ScreenRegistry } from "./screenRegistry";

export type ConnectionRouteParams = Record<never, never>;

export const connectionScreens: ScreenRegistry<ConnectionRouteParams> = {};
