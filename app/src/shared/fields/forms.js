import { getIn, setIn } from 'formik';

/** The props that tie any kit field to a formik value. An error shows once the field was left or the form sent. */
export function fieldProps(form, name) {
  const error = getIn(form.errors, name);
  const isDue = form.submitCount > 0 || getIn(form.touched, name);
  return {
    value: getIn(form.values, name),
    onChange: value => form.setFieldValue(name, value),
    onBlur: () => form.setFieldTouched(name),
    error: isDue && typeof error === 'string' ? error : undefined,
    attempt: form.submitCount,
  };
}

/** Makes formik's `validate` from a zod schema. `prepare` first turns the form's values into the schema's input. */
export function validateWith(schema, prepare = values => values) {
  return values => {
    const issues = schema.safeParse(prepare(values)).error?.issues ?? [];
    // Backwards, so that a field's first issue is the one that stays.
    return issues.reduceRight((errors, issue) => setIn(errors, issue.path.join('.') || 'form', issue.message), {});
  };
}
