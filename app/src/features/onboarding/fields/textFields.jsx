import { MAX_TEXT } from '@brolga/core/onboarding/draft';
import { identifierProblem, isFullyTyped } from '@brolga/core/onboarding/identifiers';
import { Icon, TextField } from '../../../shared';
import { useOpenForm } from './context';

const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)$/;

/** Names are not in dictionaries, so the keyboard is asked not to correct them. */
export function LineField({ name, ...rest }) {
  const { field, form } = useOpenForm();
  return (
    <TextField
      maxLength={MAX_TEXT}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      onSubmit={form.submitForm}
      {...field(name)}
      {...rest}
    />
  );
}

// A number pad has no slash.
const withSlashes = text =>
  ISO_DATE.test(text) ? text : text.replace(/^(\d\d)(\d)/, '$1/$2').replace(/^(\d\d?\/\d\d)(\d)/, '$1/$2');

/** Typed, since a birthday is decades away on a calendar. */
export function BirthDateField({ name, ...rest }) {
  const { t, field } = useOpenForm();
  const { value, onChange } = field(name);
  return (
    <LineField
      name={name}
      inputMode="numeric"
      placeholder={t('hints.dobFormat')}
      value={value.replace(ISO_DATE, '$3/$2/$1')}
      onChange={text => onChange(withSlashes(text))}
      {...rest}
    />
  );
}

/** An ABN, ACN or TFN, checked as its last digit is typed. */
export function IdentifierField({ name, identifier }) {
  const { t, field } = useOpenForm();
  const { value, error } = field(name);
  const problem = identifierProblem(identifier, value);
  return (
    <LineField
      name={name}
      inputMode="numeric"
      hint={t(problem ? `hints.${identifier}` : 'hints.checksOut')}
      error={isFullyTyped(identifier, value) ? problem : error}
      suffix={!problem && <Icon name="check-circle" tone="gain" />}
    />
  );
}
