import { getIn, setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import type { z } from 'zod';

export type Form<Values> = {
  values: Values;
  isDirty: boolean;
  /** True when a submission has been tried and a field is still invalid. */
  hasErrors: boolean;
  setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  /** Returns the message for a path such as `loads.0.text`, once a submission has been tried. */
  getError: (path: string) => string | undefined;
  submit: () => void;
};

type FormOptions<Values, Output> = {
  initialValues: Values;
  /** Converts the field values to the value that is saved. Issue paths name the fields. */
  schema: z.ZodType<Output>;
  onSubmit: (output: Output) => void;
};

function toFormikErrors<Values>(issues: readonly z.core.$ZodIssue[]): FormikErrors<Values> {
  // In reverse order, so that the first issue of a field remains. `setIn` is untyped.
  return issues.reduceRight<FormikErrors<Values>>(
    (errors, { path, message }) => setIn(errors, path.join('.'), message) as FormikErrors<Values>,
    {},
  );
}

/** A formik form that a zod schema validates. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const formik = useFormik({
    initialValues,
    validate: (values) => toFormikErrors(schema.safeParse(values).error?.issues ?? []),
    onSubmit: (values) => onSubmit(schema.parse(values)),
  });
  return {
    values: formik.values,
    isDirty: formik.dirty,
    hasErrors: formik.submitCount > 0 && !formik.isValid,
    setValue: (name, value) => void formik.setFieldValue(name, value),
    getError: (path) => {
      const error: unknown = getIn(formik.errors, path);
      return formik.submitCount > 0 && typeof error === 'string' ? error : undefined;
    },
    submit: () => void formik.submitForm(),
  };
}

type TextFieldBinding = {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
};

/** A form whose field `Name` holds text. */
export type TextForm<Name extends string> = Pick<
  Form<Record<Name, string>>,
  'values' | 'getError'
> & {
  setValue: (name: Name, text: string) => void;
};

export function bindTextField<Name extends string>(
  form: TextForm<NoInfer<Name>>,
  name: Name,
): TextFieldBinding {
  return {
    value: form.values[name],
    onChangeText: (text) => form.setValue(name, text),
    error: form.getError(name),
  };
}
