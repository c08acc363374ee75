import type { ScreenRegistry } from "./screenRegistry";

export type MealRouteParams = Record<never, never>;

export const mealScreens: ScreenRegistry<MealRouteParams> = {};
