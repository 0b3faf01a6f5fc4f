import { formatQty } from '@brolga/core/format';
import { dec, sum } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateField,
  FieldFrame,
  fieldProps,
  IconButton,
  NumberField,
  Panel,
  readNumber,
  Row,
  Section,
  Text,
} from '../../shared';
import { space } from '../../theme';

// The button keeps its full target without making the heading taller.
const IN_HEADING = { margin: -space.md };

function ParcelFields({ form, index, ownedBy, onRemove }) {
  const { t } = useTranslation('moves', { keyPrefix: 'parcels' });
  const field = name => fieldProps(form, `parcels.${index}.${name}`);
  const number = index + 1;
  const remove = <IconButton icon="close" label={t('remove', { number })} onPress={onRemove} style={IN_HEADING} />;
  return (
    <Panel role="group" aria-label={t('numbered', { number })} title={t('numbered', { number })} trailing={remove}>
      <DateField label={t('date')} max={ownedBy} {...field('acquired_on')} />
      <Row align="flex-start">
        <NumberField grow label={t('qty')} {...field('qty')} />
        <NumberField grow label={t('cost')} {...field('cost_aud')} />
      </Row>
    </Panel>
  );
}

/** The parcels of a `useHoldingForm`. */
export function ParcelsEditor({ form, ownedBy }) {
  const { t } = useTranslation('moves', { keyPrefix: 'parcels' });
  const { value: parcels, onChange, error, attempt } = fieldProps(form, 'parcels');
  const unitsIn = ({ qty }) => readNumber(qty).value ?? 0;
  const rest = dec(unitsIn(form.values)).minus(sum(parcels.map(unitsIn)));
  const add = () => onChange([...parcels, { acquired_on: '', qty: rest.gt(0) ? rest.toFixed() : '', cost_aud: '' }]);
  return (
    <Section title={t('title')} gap={space.md}>
      <Text variant="label" tone="muted">
        {t('about')}
      </Text>
      {parcels.map((parcel, index) => (
        <ParcelFields
          key={index}
          form={form}
          index={index}
          ownedBy={ownedBy}
          onRemove={() => onChange(parcels.filter(other => other !== parcel))}
        />
      ))}
      <FieldFrame error={error} attempt={attempt} />
      {rest.gt(0) && (
        <Text variant="small" tone="gold">
          {t('rest', { qty: formatQty(rest) })}
        </Text>
      )}
      <Button title={t('add')} icon="plus" variant="outline" size="medium" onPress={add} />
    </Section>
  );
}
