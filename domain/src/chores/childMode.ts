import { z } from "zod";
import { isAdult, type Member } from "../family";
import { idSchema } from "../records";

export const PIN_DIGIT_COUNT = 4;
const PIN_MESSAGE = `Enter ${PIN_DIGIT_COUNT} digits`;

const pinDigitsSchema = z
  .string(PIN_MESSAGE)
  .overwrite((text) => text.replace(/\s/g, ""))
  .regex(/^\d*$/, PIN_MESSAGE)
  .length(PIN_DIGIT_COUNT, PIN_MESSAGE);

export const pinEntrySchema = z.object({ pin: pinDigitsSchema });

/** `pin` is the adult's own. `childPin` is required if the child has one. */
export const handOverSchema = z.object({
  memberId: idSchema,
  pin: pinDigitsSchema,
  childPin: pinDigitsSchema.optional(),
});
export type HandOver = z.output<typeof handOverSchema>;

export function canManagePin(actor: Member, owner: Member): boolean {
  return isAdult(actor) && (owner.id === actor.id || !isAdult(owner));
}
