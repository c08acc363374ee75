import { zodResolver } from "@hookform/resolvers/zod";
import { describeError, ResponseError } from "@wrenhouse/client";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Validates, then calls `onSubmit`. A failure is shown beside its field, or else in `errors.root`. */
  submit: () => Promise<void>;
}

/** A form that is validated by the same schema as the server's route. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: NoInfer<Values>,
  onSubmit: (values: NoInfer<Values>) => Promise<unknown>,
): SchemaForm<Values> {
  const form = useForm<Values>({
    // Every schema here accepts its own output, so the form can hold output values throughout.
    resolver: zodResolver(schema as z.ZodType<Values, Values>),
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const invalidFields = error instanceof ResponseError ? Object.keys(error.fields ?? {}) : [];
      const field = invalidFields.find((name) => name in values) as FieldPath<Values> | undefined;
      form.setError(field ?? "root", { message: describeError(error) });
    }
  });

  return { ...form, submit: () => submit() };
}
