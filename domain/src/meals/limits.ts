// Apart from the schemas, so that the recipe worker starts without loading zod.
export const MAX_SERVINGS = 500;
export const MAX_INGREDIENT_LENGTH = 500;
/** Must not exceed the limit of `longTextSchema`. */
export const MAX_STEP_LENGTH = 4000;
