import { refusalOf } from '@brolga/core/refusal';
import { getIn, setIn, useFormik } from 'formik';
import { useRef } from 'react';
import { v4 as randomId } from 'uuid';
import { readNumber, validateWith } from '../../shared';

/**
 * A formik form that is checked by the server's own rules.
 *
 *   numbers(values)  the unit of each field that holds a typed number, by its path
 *   prepare(values)  turns the values, with those numbers read, into the input of `schema`
 *   check(request)   may throw a Refusal, which shows beside the field that it names
 *   send(request, id)  `id` is new each time, for `sendMoneyRequest`; a failure's message becomes `status`
 *
 * `request` is the checked input, or undefined while there is an error.
 */
export function useMoneyForm({
  initialValues,
  schema,
  numbers = values => ({ amount: values.currency }),
  prepare = values => values,
  check,
  send,
}) {
  // Formik's own state would still be stale on the second of two quick taps.
  const isUnderWay = useRef(false);

  function read(values) {
    const typed = Object.entries(numbers(values)).map(([path, unit]) => ({
      path,
      ...readNumber(getIn(values, path), unit),
    }));
    const input = prepare(typed.reduce((all, { path, value }) => setIn(all, path, value ?? undefined), values));
    const problems = typed.filter(({ problem }) => problem);
    const errors = problems.reduce((all, { path, problem }) => setIn(all, path, problem), validateWith(schema)(input));
    if (Object.keys(errors).length > 0) return { errors };
    const request = schema.parse(input);
    const refusal = refusalOf(() => check?.(request));
    return refusal ? { errors: { [refusal.details.field ?? 'amount']: refusal.message } } : { errors, request };
  }

  const form = useFormik({
    initialValues,
    validate: values => read(values).errors,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      await send(read(values).request, randomId()).catch(error => setStatus(error.message));
    },
  });

  async function submitForm() {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    await form.submitForm().finally(() => (isUnderWay.current = false));
  }

  return { ...form, request: read(form.values).request, submitForm };
}
