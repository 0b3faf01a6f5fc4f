import { formatQty } from '@brolga/core/format';
import { dec, roundDown } from '@brolga/core/money';
import { checkMovable, MOST_HOLDINGS, MOVABLE_CLASSES } from '@brolga/core/moves/requests';
import { Refusal } from '@brolga/core/refusal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuardedClose } from '../../hooks';
import { LazyBoundary } from '../../navigation';
import {
  Banner,
  Button,
  FieldFrame,
  fieldProps,
  Icon,
  IconButton,
  NumberField,
  QueryView,
  Sheet,
  Stack,
  Text,
} from '../../shared';
import { useMask, usePositions } from '../accounts';
import { InstrumentPicker, useToday } from '../instrument';
import { TradeFiles } from '../tradeFiles';
import { HoldingRow } from './labels';
import { ParcelsEditor } from './ParcelsEditor';
import { useHoldingForm } from './useHoldingForm';

/** A holding that is to leave has the units that are `free`. One that is to arrive has parcels instead. */
function HoldingSheet({ holding, onSave, onClose }) {
  const { t } = useTranslation('moves', { keyPrefix: 'holding' });
  const today = useToday();
  const { free } = holding;
  const form = useHoldingForm({
    holding,
    ownedBy: today,
    check({ qty }) {
      checkMovable(holding, qty);
      if (free && dec(qty).gt(free))
        throw new Refusal('insufficient_position', t('tooMany', { qty: formatQty(free) }), { field: 'qty' });
    },
    send({ qty, parcels }) {
      onSave({ ...holding, qty, parcels: free ? undefined : parcels, doubts: undefined });
      onClose();
    },
  });
  const close = useGuardedClose(form.dirty, onClose);
  return (
    <Sheet
      title={holding.symbol}
      width={520}
      onClose={close}
      footer={<Button title={t('save')} onPress={form.submitForm} />}
    >
      <NumberField whole label={t('qty')} hint={holding.name} {...fieldProps(form, 'qty')} onSubmit={form.submitForm} />
      {holding.doubts?.length > 0 && <Banner tone="warning" message={holding.doubts.join(' ')} />}
      {!free && <ParcelsEditor form={form} ownedBy={today} />}
    </Sheet>
  );
}

function AnyInstrument({ listed, onPick }) {
  const { t } = useTranslation('moves', { keyPrefix: 'holding' });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      {listed.length < MOST_HOLDINGS && (
        <Button title={t('add')} icon="plus" variant="outline" size="medium" onPress={() => setIsPicking(true)} />
      )}
      <InstrumentPicker
        visible={isPicking}
        title={t('add')}
        classes={MOVABLE_CLASSES}
        exclude={listed}
        onPick={onPick}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

function movableIn({ items }) {
  return items
    .filter(position => MOVABLE_CLASSES.includes(position.class))
    .map(position => {
      const free = roundDown(dec(position.qty).minus(position.held_qty), 0).toFixed();
      return { ...position, free, qty: free };
    })
    .filter(({ free }) => dec(free).gt(0));
}

function HeldInstruments({ account, listed, onPick, onPickAll }) {
  const { t } = useTranslation('moves', { keyPrefix: 'holding' });
  const mask = useMask();
  return (
    <QueryView
      query={usePositions(account.id)}
      isEmpty={positions => movableIn(positions).length === 0}
      empty={<Text>{t('none')}</Text>}
    >
      {positions => {
        const others = movableIn(positions).filter(({ symbol }) => !listed.includes(symbol));
        return (
          <Stack gap={0}>
            {others.map(holding => (
              <HoldingRow
                key={holding.symbol}
                holding={holding}
                subtitle={t('free', { qty: mask(formatQty(holding.free)) })}
                trailing={<Icon name="plus" />}
                onPress={() => onPick(holding)}
              />
            ))}
            {others.length > 1 && (
              <Button title={t('addAll')} variant="outline" size="medium" onPress={() => onPickAll(others)} />
            )}
          </Stack>
        );
      }}
    </QueryView>
  );
}

export function HoldingsStep({ account, form }) {
  const { t } = useTranslation('moves', { keyPrefix: 'holding' });
  const [editing, setEditing] = useState(null);
  const { value: holdings, onChange, error, attempt } = fieldProps(form, 'holdings');
  const listed = holdings.map(({ symbol }) => symbol);
  const Choices = form.values.direction === 'in' ? AnyInstrument : HeldInstruments;
  const save = saved =>
    onChange(
      listed.includes(saved.symbol)
        ? holdings.map(holding => (holding.symbol === saved.symbol ? saved : holding))
        : [...holdings, saved],
    );
  return (
    <>
      {holdings.length > 0 && (
        <Stack gap={0}>
          {holdings.map(holding => (
            <HoldingRow
              key={holding.symbol}
              holding={holding}
              onPress={() => setEditing(holding)}
              action={
                <IconButton
                  icon="close"
                  label={t('remove', { symbol: holding.symbol })}
                  onPress={() => onChange(holdings.filter(other => other !== holding))}
                />
              }
            />
          ))}
        </Stack>
      )}
      <Choices
        account={account}
        listed={listed}
        onPick={setEditing}
        onPickAll={others => onChange([...holdings, ...others])}
      />
      <FieldFrame error={error} attempt={attempt} />
      {form.values.direction === 'in' && (
        <LazyBoundary>
          <TradeFiles accountId={account.id} holdings={holdings} onChange={onChange} />
        </LazyBoundary>
      )}
      {editing && <HoldingSheet holding={editing} onSave={save} onClose={() => setEditing(null)} />}
    </>
  );
}
