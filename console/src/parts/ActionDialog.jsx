import { useFormik } from 'formik';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Checkbox,
  DateField,
  Dialog,
  fieldProps,
  NumberField,
  RadioGroup,
  readNumber,
  SelectField,
  showToast,
  Text,
  TextField,
  useConfirm,
  validateWith,
} from '../kit';
import { useSingleMutation } from './useSingleMutation';

const CONTROLS = {
  text: TextField,
  number: NumberField,
  date: DateField,
  select: SelectField,
  radio: RadioGroup,
  checkbox: Checkbox,
};

const read = ({ name, type, unit }, values) =>
  type === 'number' ? readNumber(values[name], unit?.(values)) : { value: values[name].trim?.() ?? values[name] };

const DECLINED = Symbol('declined');

const OpenActionContext = createContext(null);

/**
 * Asks for `fields`, then calls `run(values)` without the ones left empty, and shows the `message` that it gives.
 * A field is `{ name, label, type, value, optional, when(values), unit(values) }` and any props of its control.
 * For what cannot be undone, `readBack(values)` says what will happen, perhaps after asking the server, and the reviewer confirms it.
 */
export function ActionDialog({
  title,
  message,
  fields = [],
  schema,
  confirmTitle = title,
  destructive,
  readBack,
  done,
  run,
  onDone,
  onClose,
}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const shownFor = values => fields.filter(field => field.when?.(values) ?? true);
  const isBlank = value => String(value).trim() === '';
  const filled = values =>
    Object.fromEntries(
      shownFor(values).flatMap(field => (isBlank(values[field.name]) ? [] : [[field.name, read(field, values).value]])),
    );

  const action = useSingleMutation({
    async mutationFn(values) {
      const question = readBack && { title: t('isThisRight'), message: await readBack(values) };
      return question && !(await confirm(question)) ? DECLINED : run(values);
    },
    onSuccess(result) {
      if (result === DECLINED) return;
      if (done ?? result?.message) showToast(done ?? result.message);
      onClose();
      onDone?.(result);
    },
  });
  const form = useFormik({
    initialValues: Object.fromEntries(
      fields.map(({ name, type, value }) => [name, value ?? (type === 'checkbox' ? false : '')]),
    ),
    validate(values) {
      const problemOf = field =>
        isBlank(values[field.name]) ? !field.optional && t('required') : read(field, values).problem;
      const faulty = shownFor(values).filter(problemOf);
      return {
        ...Object.fromEntries(faulty.map(field => [field.name, problemOf(field)])),
        ...(schema && validateWith(schema, filled)(values)),
      };
    },
    async onSubmit(values) {
      action.mutate(filled(values));
    },
  });

  const shown = shownFor(form.values);
  const faultyField = shown.find(({ name }) => name === action.error?.details?.field)?.name;
  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {action.isError && !faultyField && <Banner tone="error" message={action.error.message} />}
          <Button
            title={confirmTitle}
            variant={destructive ? 'sell' : 'primary'}
            loading={action.isPending}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {Boolean(message) && <Text tone="muted">{message}</Text>}
      {shown.map(({ name, type = 'text', value, optional, when, unit, ...control }) => {
        const Control = CONTROLS[type];
        const refusal = name === faultyField && { error: action.error.message.replace(`${name}:`, control.label) };
        return <Control key={name} {...control} {...fieldProps(form, name)} {...refusal} />;
      })}
    </Dialog>
  );
}

/** Holds the open dialog outside any table, whose rows are reused for other records as the list refreshes. */
export function ActionHost({ children }) {
  const [action, setAction] = useState(null);
  return (
    <OpenActionContext value={setAction}>
      {children}
      {action && <ActionDialog {...action} onClose={() => setAction(null)} />}
    </OpenActionContext>
  );
}

/** A button that opens an ActionDialog with the rest of its props, under its own `title` unless given a `heading`. */
export function ActionButton({ title, heading = title, size = 'medium', variant, icon, grow, disabled, ...action }) {
  const openAction = useContext(OpenActionContext);
  const button = { title, size, variant, icon, grow, disabled };
  return <Button {...button} onPress={() => openAction({ title: heading, ...action })} />;
}

export const RowAction = props => <ActionButton size="small" variant="outline" {...props} />;
