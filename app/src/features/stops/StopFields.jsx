import { formatQty } from '@brolga/core/format';
import { dec, max, percentOf } from '@brolga/core/money';
import { tickAt, tickDown } from '@brolga/core/orders/prices';
import { qtyStep, sizeDown, takesFractions } from '@brolga/core/orders/sizes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, Chips, Segmented, Stack, StepperField } from '../../shared';
import { space } from '../../theme';
import { useMask } from '../accounts';
import { typedPrice } from './useStopForm';

const DISTANCES_PCT = ['2', '5', '10', '15'];
const LIMIT_PCT = 98;
const TARGET_PCT = 110;

// A coin's tick is far too fine to step by, so prices move by their fifth significant digit at least.
const priceStep = (instrument, price) => max(tickAt(instrument, price), `1e${dec(price).e - 4}`);

/** `pct` of a price, as a person would type it. */
const shareOf = (instrument, price, pct) =>
  price ? typedPrice(tickDown(instrument, percentOf(price, pct).prec(5))) : '';

export function StopFields({ form: { values, change, terms, facts, review, free }, errors, onSubmit }) {
  const { t } = useTranslation('stops', { keyPrefix: 'form' });
  const mask = useMask();
  const { instrument, quote } = facts;
  const { currency } = instrument;
  const isFixed = values.kind === 'fixed';
  // The chosen distance stays marked while the price moves on.
  const [picked, setPicked] = useState({});

  function pickDistance(pct) {
    if (!isFixed) return change({ trail_pct: pct });
    const price = shareOf(instrument, quote?.last, 100 - pct);
    setPicked({ [price]: pct });
    change({ stop_price: price });
  }

  const field = name => ({
    label: t(name, { currency }),
    value: values[name],
    error: errors[name],
    onChange: value => change({ [name]: value }),
    onSubmit,
  });

  function priceField(name) {
    const from = terms[name] > 0 ? terms[name] : (quote?.last ?? 1);
    const step = priceStep(instrument, from);
    const stepped = direction => tickDown(instrument, max(step.times(direction).plus(from), step));
    return { ...field(name), unit: currency, onStep: direction => change({ [name]: typedPrice(stepped(direction)) }) };
  }

  return (
    <Stack gap={space.sm}>
      <Segmented
        label={t('kind')}
        options={['fixed', 'trailing'].map(value => ({ value, label: t(value) }))}
        value={values.kind}
        onChange={kind => change({ kind })}
      />
      <Stack gap={0}>
        {isFixed ? (
          <StepperField key="fixed" {...priceField('stop_price')} />
        ) : (
          <StepperField key="trailing" {...field('trail_pct')} unit="%" step="0.5" />
        )}
        <Chips
          wrap
          outlined
          label={t('distance')}
          options={DISTANCES_PCT.map(value => ({ value, label: `−${value}%` }))}
          value={isFixed ? picked[values.stop_price] : values.trail_pct}
          onChange={pickDistance}
        />
      </Stack>
      <StepperField
        {...field('qty')}
        whole={!takesFractions(instrument)}
        step={instrument.class === 'crypto' ? max(sizeDown(instrument, `1e${free.e - 1}`), qtyStep(instrument)) : 1}
        hint={t('free', { qty: mask(formatQty(free)) })}
      />
      <Stack gap={0}>
        <Checkbox
          label={t('hasLimit')}
          value={values.hasLimit}
          onChange={hasLimit =>
            change({ hasLimit, limit_price: shareOf(instrument, review.stop?.stop_price, LIMIT_PCT) })
          }
        />
        {values.hasLimit && <StepperField {...priceField('limit_price')} />}
        <Checkbox
          label={t('hasTarget')}
          value={values.hasTarget}
          onChange={hasTarget => change({ hasTarget, target_price: shareOf(instrument, quote?.last, TARGET_PCT) })}
        />
        {values.hasTarget && <StepperField {...priceField('target_price')} />}
      </Stack>
    </Stack>
  );
}
