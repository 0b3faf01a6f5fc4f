import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner, Button, fieldProps, NumberField, readNumber, Sheet, Text } from '../../shared';
import { useRequestForm } from '../auth';

/** A form rule that reads a number as people type it, then checks it with `schema`. An empty field gives null. */
export const optionalNumber = (schema, unit) =>
  z
    .string()
    .transform((text, context) => {
      const { value, problem } = readNumber(text, unit);
      if (problem) context.addIssue(problem);
      return value;
    })
    .pipe(schema.nullable());

/** Edits one optional number, whose unit is its `prefix` or `suffix`. Mount it only while it is open. */
export function NumberSheet({ title, message, value, schema, onSave, onClose, ...field }) {
  const { t } = useTranslation('reports');
  const form = useRequestForm({
    initialValues: { number: value ?? '' },
    rules: { number: optionalNumber(schema, field.prefix ?? field.suffix) },
    send: ({ number }) => onSave(number).then(onClose),
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title={t('save')} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Text tone="muted">{message}</Text>
      <NumberField autoFocus {...field} {...fieldProps(form, 'number')} onSubmit={form.submitForm} />
      {Boolean(form.status) && <Banner tone="error" message={form.status} />}
    </Sheet>
  );
}
