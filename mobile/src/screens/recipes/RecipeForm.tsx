import {
  DEFAULT_SERVINGS,
  parseRecipeText,
  recipeCollection,
  type Ingredient,
  type RecipeFields,
} from "@wrenhouse/domain";
import { useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Field } from "../../components/form/Field";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { IntegerField, TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { TextBox } from "../../components/TextBox";

/** A line that was typed stays a string until the schema reads it. */
type RecipeFormValues = Omit<RecipeFields, "ingredients"> & { ingredients: (Ingredient | string)[] };

const BLANK_RECIPE: RecipeFormValues = {
  title: "",
  servings: DEFAULT_SERVINGS,
  ingredients: [],
  steps: [],
  sourceUrl: null,
  origin: "manual",
};

interface LinesFieldProps {
  control: Control<RecipeFormValues>;
  name: "ingredients" | "steps";
  label: string;
  hint: string;
  placeholder: string;
}

const getLineText = (line: Ingredient | string) => (typeof line === "string" ? line : line.text);

function LinesField({ control, name, label, hint, placeholder }: LinesFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const lines: (Ingredient | string)[] = field.value;
  // An error in a single line has no message at the level of the list.
  const error = fieldState.invalid
    ? (fieldState.error?.message ?? "One line is too long. Split it up")
    : undefined;
  // Unchanged lines keep the amounts that they were saved with.
  const setText = (text: string) =>
    field.onChange(
      text.split("\n").map((lineText) => lines.find((line) => getLineText(line) === lineText) ?? lineText),
    );

  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox
        label={label}
        placeholder={placeholder}
        multiline
        autoCapitalize={name === "steps" ? "sentences" : "none"}
        value={lines.map(getLineText).join("\n")}
        onChangeText={setText}
        isInvalid={fieldState.invalid}
        style={styles.lines}
      />
    </Field>
  );
}

export function RecipeForm({
  frame,
  initialValues,
  onSubmit,
  hasPasteBox,
}: RecordFormProps<RecipeFields> & { hasPasteBox?: boolean }) {
  const { fieldsSchema } = recipeCollection;
  const form = useSchemaForm<RecipeFormValues>(
    fieldsSchema,
    { ...BLANK_RECIPE, ...initialValues },
    (values) => onSubmit(fieldsSchema.parse(values)),
  );
  const { control } = form;

  function fillFromText(text: string) {
    const { servings = DEFAULT_SERVINGS, ...recipe } = parseRecipeText(text);
    form.reset({ ...form.getValues(), ...recipe, servings }, { keepDefaultValues: true });
  }

  return (
    <FormScreen frame={frame} form={form}>
      {hasPasteBox && (
        <Field label="Recipe text" hint="It is sorted into the fields below. Check them, then save.">
          <TextBox
            label="Recipe text"
            placeholder="Paste the whole recipe here"
            multiline
            autoFocus
            onChangeText={fillFromText}
            style={styles.pasteBox}
          />
        </Field>
      )}
      <TextField
        control={control}
        name="title"
        label="Title"
        autoFocus={!initialValues.title && !hasPasteBox}
      />
      <IntegerField control={control} name="servings" label="Servings" />
      <LinesField
        control={control}
        name="ingredients"
        label="Ingredients"
        hint="One to a line, written any way you like."
        placeholder={"1½ cups flour\n2 eggs\n1 (14 oz) can tomatoes"}
      />
      <LinesField
        control={control}
        name="steps"
        label="Steps"
        hint="Start each step on a new line."
        placeholder="Heat the oven to 400°F."
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ lines: { minHeight: 184 }, pasteBox: { maxHeight: 160 } });
