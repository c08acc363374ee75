import { formatCount } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { useEffect, type ReactNode } from "react";
import { FormProvider, useFormState, type FieldValues } from "react-hook-form";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { Button } from "../../controls/Button";
import { OnlineButton } from "../OnlineButton";
import { Screen } from "../Screen";
import { FormError } from "./FormError";
import type { SchemaForm } from "./useSchemaForm";

/** What differs between the uses of one form: adding, editing, and correcting a draft. */
interface FormFrame {
  title: string;
  submitLabel: string;
  needsConnection?: boolean;
  /** Why the form can no longer be submitted. */
  disabledReason?: string;
  headerActions?: ReactNode;
  /** The form starts from input that was typed elsewhere and is not saved yet. */
  hasUnsavedInput?: boolean;
  /** Shown above the fields. It can read them through useFormContext. */
  introduction?: ReactNode;
}

/** The props of a record's form. Draft payloads may be incomplete, so the form supplies its own defaults. */
export interface RecordFormProps<Fields> {
  frame: FormFrame;
  /** Has an `id` when an existing record is edited. */
  initialValues: Partial<Fields> & { id?: string };
  onSubmit: (fields: Fields) => Promise<unknown>;
}

interface Props<Values extends FieldValues> {
  frame: FormFrame;
  form: SchemaForm<Values>;
  children: ReactNode;
}

/** Goes back after a successful submit, and asks before leaving with unsaved input. */
export function FormScreen<Values extends FieldValues>({ frame, form, children }: Props<Values>) {
  const closeScreen = useCloseScreen();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  useDiscardConfirmation((isDirty || frame.hasUnsavedInput === true) && !isSubmitSuccessful);

  useEffect(() => {
    if (isSubmitSuccessful) closeScreen();
  }, [isSubmitSuccessful, closeScreen]);

  // The form's own submission can be the cause, and then the screen is about to close.
  const disabledReason = isSubmitting || isSubmitSuccessful ? undefined : frame.disabledReason;
  // A field's own message can be scrolled out of view, and the button would then seem to do nothing.
  const invalidFieldCount = Object.keys(errors).filter((name) => name !== "root").length;
  const SubmitButton = frame.needsConnection ? OnlineButton : Button;
  const footer = (
    <>
      <FormError control={form.control} />
      {invalidFieldCount > 0 && (
        <Text variant="caption" color="danger" align="center">
          Not saved yet. Correct {formatCount(invalidFieldCount, "field")} above.
        </Text>
      )}
      <SubmitButton
        label={frame.submitLabel}
        isDisabled={disabledReason !== undefined}
        note={disabledReason}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={frame.title} headerActions={frame.headerActions} footer={footer}>
      <FormProvider {...form}>{frame.introduction}</FormProvider>
      {children}
    </Screen>
  );
}
