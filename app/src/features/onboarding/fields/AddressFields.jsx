import { COUNTRIES } from '@brolga/core/onboarding/countries';
import { AUSTRALIAN_STATES } from '@brolga/core/onboarding/kinds';
import { Row, SelectField } from '../../../shared';
import { space } from '../../../theme';
import { useOpenForm } from './context';
import { LineField } from './textFields';

const COUNTRY_OPTIONS = Object.entries(COUNTRIES).map(([value, label]) => ({ value, label }));
const STATE_OPTIONS = AUSTRALIAN_STATES.map(value => ({ value, label: value }));

/** `isOwn` lets the device fill in the user's own address. */
export function AddressFields({ name = 'address', isOwn }) {
  const { t, field } = useOpenForm();
  const isAbroad = field(`${name}.country`).value !== 'AU';
  const labelOf = part => t(`address.${part}`, { context: isAbroad && 'abroad' });
  const choice = (part, options) => ({ ...field(`${name}.${part}`), label: labelOf(part), options });
  const line = (part, autoComplete) => ({
    name: `${name}.${part}`,
    label: labelOf(part),
    ...(isOwn && { autoComplete }),
  });
  return (
    <>
      <SelectField {...choice('country', COUNTRY_OPTIONS)} />
      <LineField {...line('street', 'street-address')} />
      <LineField {...line('suburb')} />
      <Row gap={space.md} align="flex-start">
        {isAbroad ? <LineField grow {...line('state')} /> : <SelectField grow {...choice('state', STATE_OPTIONS)} />}
        <LineField grow inputMode={isAbroad ? 'text' : 'numeric'} {...line('postcode', 'postal-code')} />
      </Row>
    </>
  );
}
