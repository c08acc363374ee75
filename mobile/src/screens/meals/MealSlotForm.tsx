import { EMPTY_DISH, getDishTitle, MEALS, mealSlotCollection, recipeCollection } from "@wrenhouse/domain";
import type { Dish, FieldsOf } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { useWatch } from "react-hook-form";
import { SingleChoiceField } from "../../components/form/ChoiceFields";
import { DayOrInstantInput } from "../../components/form/DayOrInstantInput";
import { Field, useField } from "../../components/form/Field";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { Row } from "../../components/layout";
import { ListCard, ListRow } from "../../components/ListCard";
import { useToday } from "../../hooks/useNow";
import { useRecord } from "../../hooks/useRecords";
import { DishPicker } from "./DishPicker";
import { MEAL_LABELS } from "./mealLabels";

export type MealSlotFields = FieldsOf<typeof mealSlotCollection>;

const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

const filledSlotSchema = mealSlotCollection.fieldsSchema.refine(({ recipeId, note }) => recipeId ?? note, {
  path: ["note"],
  error: "Choose a recipe, or add a note",
});

export function MealSlotForm({ frame, initialValues, onSubmit }: RecordFormProps<MealSlotFields>) {
  const form = useSchemaForm(
    filledSlotSchema,
    { date: useToday(), meal: "dinner", ...EMPTY_DISH, ...initialValues },
    onSubmit,
  );
  const { control } = form;
  const date = useField<MealSlotFields, string>({ control, name: "date" });
  const note = useField<MealSlotFields, string | null>({ control, name: "note" });
  const recipe = useRecord(recipeCollection, useWatch({ control, name: "recipeId" }));
  const dishTitle = getDishTitle({ note: note.value }, recipe);

  function setDish(dish: Dish) {
    form.setValue("recipeId", dish.recipeId, { shouldDirty: true });
    note.setValue(dish.note);
  }

  return (
    <FormScreen frame={frame} form={form}>
      <Field label="Day" error={date.error}>
        <Row>
          <DayOrInstantInput label="Meal" value={date.value} onChange={date.setValue} />
        </Row>
      </Field>
      <SingleChoiceField control={control} name="meal" label="Meal" options={MEAL_OPTIONS} />
      <Field label="Dish" error={note.error}>
        {dishTitle === null ? (
          <DishPicker onPick={setDish} />
        ) : (
          <ListCard>
            <ListRow
              title={dishTitle}
              detail={recipe ? "From your recipes" : "A note"}
              trailing={
                <Text variant="smallLabel" color="accent">
                  Change
                </Text>
              }
              onPress={() => setDish(EMPTY_DISH)}
            />
          </ListCard>
        )}
      </Field>
    </FormScreen>
  );
}
