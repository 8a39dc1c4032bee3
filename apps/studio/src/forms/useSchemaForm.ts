import { schemaResolver, useForm, type UseFormReturnType } from '@mantine/form';
import type { SubmitEventHandler } from 'react';
import type { z } from 'zod';

type SchemaFormOptions<Values, Output> = {
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  onSubmit: (output: Output) => void;
};

type SchemaForm<Values> = {
  form: UseFormReturnType<Values>;
  /** Calls `onSubmit` with the parsed values, or focuses the first invalid field. */
  handleSubmit: SubmitEventHandler<HTMLFormElement>;
};

export function useSchemaForm<Values extends Record<string, unknown>, Output>({
  schema,
  initialValues,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values> {
  const form = useForm<Values>({ initialValues, validate: schemaResolver(schema, { sync: true }) });
  const handleSubmit = form.onSubmit(
    (values) => onSubmit(schema.parse(values)),
    (errors) => form.getInputNode(Object.keys(errors)[0] ?? '')?.focus(),
  );
  return { form, handleSubmit };
}
