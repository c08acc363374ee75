import type { ScreenRegistry } from "./screenRegistry";

export type CaptureRouteParams = Record<never, never>;

export const captureScreens: ScreenRegistry<CaptureRouteParams> = {};
