import { useFormik } from 'formik';
import { z } from 'zod';
import { validateWith } from '../../shared';

/** A form whose `rules` are a zod schema per field. If `send` fails, its message becomes the form's `status`. */
export function useRequestForm({ initialValues, rules, send }) {
  const schema = z.object(rules);
  const form = useFormik({
    initialValues,
    validate: validateWith(schema),
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      await send(schema.parse(values)).catch(error => setStatus(error.message));
    },
  });
  // The Enter key still works while the button is busy.
  return { ...form, submitForm: () => !form.isSubmitting && form.submitForm() };
}
