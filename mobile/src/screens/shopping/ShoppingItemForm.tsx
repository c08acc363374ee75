import {
  AISLES,
  foodNameSchema,
  formatAmount,
  parseAmount,
  shoppingItemCollection,
  type FieldsOf,
} from "@wrenhouse/domain";
import { z } from "zod";
import { SingleChoiceField } from "../../components/form/ChoiceFields";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";

export type ShoppingItemFields = FieldsOf<typeof shoppingItemCollection>;

const AISLE_OPTIONS = AISLES.map((aisle) => ({ value: aisle, label: aisle }));

const itemFormSchema = z.object({
  name: foodNameSchema,
  amount: z.string().refine((text) => parseAmount(text), "Use an amount such as 3, 1½ lb or 2 cans"),
  aisle: z.string().nullable(),
});

export function ShoppingItemForm({ frame, initialValues, onSubmit }: RecordFormProps<ShoppingItemFields>) {
  const { name = "", qty = null, unit = null, aisle = null } = initialValues;
  const initialAmount = formatAmount({ qty, unit });
  const form = useSchemaForm(
    itemFormSchema,
    { name, amount: initialAmount, aisle },
    ({ amount, ...values }) => {
      // A printed amount is rounded, so it is read back only if it was edited.
      const editedAmount = amount === initialAmount ? undefined : parseAmount(amount);
      return onSubmit(
        shoppingItemCollection.fieldsSchema.parse({ ...initialValues, ...values, ...editedAmount }),
      );
    },
  );
  const { control } = form;
  return (
    <FormScreen frame={frame} form={form}>
      <TextField control={control} name="name" label="Item" autoCapitalize="none" />
      <TextField
        control={control}
        name="amount"
        label="Amount"
        placeholder="3, 1½ lb or 2 cans"
        autoCapitalize="none"
      />
      {initialValues.id !== undefined && (
        <SingleChoiceField
          control={control}
          name="aisle"
          label="Aisle"
          hint="A change is remembered for next time."
          options={AISLE_OPTIONS}
        />
      )}
    </FormScreen>
  );
}
