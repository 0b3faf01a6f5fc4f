import { noteSchema } from '@brolga/core/charts/layoutSchemas';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, fieldProps, Sheet, TextField, validateWith } from '../../shared';

const schema = z.object({ text: noteSchema });

export function NoteSheet({ note, onSave, onClose }) {
  const { t } = useTranslation('charts');
  const form = useFormik({
    initialValues: { text: note.text ?? '' },
    validate: validateWith(schema),
    onSubmit: values => onSave({ ...note, ...schema.parse(values) }),
  });
  return (
    <Sheet
      title={t('note.title')}
      onClose={onClose}
      footer={<Button title={t('note.save')} onPress={form.submitForm} />}
    >
      <TextField
        label={t('note.label')}
        autoFocus
        onSubmit={form.submitForm}
        {...fieldProps(form, 'text')}
        onBlur={undefined}
      />
    </Sheet>
  );
}
