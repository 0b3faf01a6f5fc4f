import { formatQty } from '@brolga/core/format';
import { dec, sum } from '@brolga/core/money';
import { useState } from 'react';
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
  Stack,
  Text,
} from '../../shared';
import { space, useHasLargeText } from '../../theme';

// The button keeps its full target without making the heading taller.
const IN_HEADING = { margin: -space.md };
// Trade files can give hundreds, and every field is drawn again at each keystroke.
const PAGE = 20;

function ParcelFields({ form, index, ownedBy, onRemove }) {
  const { t } = useTranslation('moves', { keyPrefix: 'parcels' });
  const field = name => fieldProps(form, `parcels.${index}.${name}`);
  const isStacked = useHasLargeText();
  const Fields = isStacked ? Stack : Row;
  const number = index + 1;
  const remove = <IconButton icon="close" label={t('remove', { number })} onPress={onRemove} style={IN_HEADING} />;
  return (
    <Panel role="group" aria-label={t('numbered', { number })} title={t('numbered', { number })} trailing={remove}>
      <DateField label={t('date')} max={ownedBy} {...field('acquired_on')} />
      <Fields align={isStacked ? 'stretch' : 'flex-start'} gap={space.sm}>
        <NumberField grow={!isStacked} label={t('qty')} {...field('qty')} />
        <NumberField grow={!isStacked} label={t('cost')} {...field('cost_aud')} />
      </Fields>
    </Panel>
  );
}

/** The parcels of a `useHoldingForm`. */
export function ParcelsEditor({ form, ownedBy }) {
  const { t } = useTranslation('moves', { keyPrefix: 'parcels' });
  const { value: parcels, onChange, error, attempt } = fieldProps(form, 'parcels');
  const [wantedPage, setPage] = useState(0);
  const lastPage = Math.max(0, Math.ceil(parcels.length / PAGE) - 1);
  const page = Math.min(wantedPage, lastPage);
  const [first, end] = [page * PAGE, Math.min(parcels.length, (page + 1) * PAGE)];
  const [submits, setSubmits] = useState(form.submitCount);
  if (submits !== form.submitCount && !form.isSubmitting) {
    setSubmits(form.submitCount);
    if (Array.isArray(form.errors.parcels)) setPage(Math.floor(form.errors.parcels.findIndex(Boolean) / PAGE));
  }
  const unitsIn = ({ qty }) => readNumber(qty).value ?? 0;
  const rest = dec(unitsIn(form.values)).minus(sum(parcels.map(unitsIn)));
  function add() {
    onChange([...parcels, { acquired_on: '', qty: rest.gt(0) ? rest.toFixed() : '', cost_aud: '' }]);
    setPage(Math.floor(parcels.length / PAGE));
  }
  return (
    <Section title={t('title')} gap={space.md}>
      <Text variant="label" tone="muted">
        {t('about')}
      </Text>
      {parcels.slice(first, end).map((parcel, index) => (
        <ParcelFields
          key={first + index}
          form={form}
          index={first + index}
          ownedBy={ownedBy}
          onRemove={() => onChange(parcels.filter(other => other !== parcel))}
        />
      ))}
      {lastPage > 0 && (
        <Row justify="space-between">
          <IconButton
            icon="chevron-left"
            label={t('earlier')}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <Text variant="label">{t('range', { first: first + 1, end, total: parcels.length })}</Text>
          <IconButton
            icon="chevron-right"
            label={t('later')}
            disabled={page === lastPage}
            onPress={() => setPage(page + 1)}
          />
        </Row>
      )}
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
