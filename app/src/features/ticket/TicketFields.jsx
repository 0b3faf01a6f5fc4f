import { formatPrice } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec, max, stepUp } from '@brolga/core/money';
import { quotedPrice, stepPrice, tickDown, tickUp } from '@brolga/core/orders/prices';
import { tradeOf } from '@brolga/core/orders/pricing';
import { qtyStep, takesFractions } from '@brolga/core/orders/sizes';
import { useTranslation } from 'react-i18next';
import { openPath } from '../../navigation';
import { asTyped, PercentTrack, Row, SelectField, Stack, StepperField } from '../../shared';
import { space, useHasLargeText } from '../../theme';
import { sizeFor } from './readTicket';
import { SideToggle } from './SideToggle';
import { stopPathFor } from './stopInstead';

const AMOUNT_STEP = 10;

const typedPrice = price => asTyped(formatPrice(price));
const powerOfTen = exponent => dec(`1e${exponent}`);

// A coin's tick is far too fine to step by, so its buttons move the fifth significant digit.
const coinStep = (instrument, price) => tickUp(instrument, powerOfTen(dec(price).e - 4));

/** A limit at which the order could trade now, as a starting point. */
function suggestedLimit({ instrument, quote, rates }, side) {
  if (!quote) return '';
  const price = quotedPrice(tradeOf({ side }, instrument, rates), quote);
  const readable = instrument.class === 'crypto' ? price.prec(7) : price;
  return typedPrice((side === 'buy' ? tickUp : tickDown)(instrument, readable));
}

function sizeFieldOf({ instrument, quote }, sizeBy) {
  if (sizeBy === 'notional') return { name: 'notional', step: AMOUNT_STEP };
  if (instrument.class === 'crypto')
    return { name: 'coins', step: stepUp(powerOfTen(1 - dec(quote?.last ?? 10).e), qtyStep(instrument)) };
  return instrument.class === 'option'
    ? { name: 'contracts', whole: true }
    : { name: instrument.fractional === false ? 'whole' : 'qty', whole: !takesFractions(instrument) };
}

function percentUsed({ values, request, review, facts: { cash, position } }) {
  if (values.percent !== null || !review.estimate) return values.percent ?? 0;
  const [used, all] =
    request.side === 'buy'
      ? [review.estimate.pay_total, cash]
      : [review.qty, dec(position.qty).minus(position.held_qty)];
  return all.gt(0) ? used.times(100).div(all).toNumber() : 0;
}

export function TicketFields({ ticket, errors, onSubmit }) {
  const { t } = useTranslation('ticket');
  const { values, change, request, sizeBy, facts, original } = ticket;
  const { instrument, rates } = facts;
  const { side, type } = request;
  const isCoin = instrument.class === 'crypto';
  const { name: sizeName, ...sizeField } = sizeFieldOf(facts, sizeBy);
  const isStacked = useHasLargeText();
  const Pair = isStacked ? Stack : Row;

  const percent = instrument.class === 'option' ? rates.option_protection_pct : rates.protection_pct;
  const types = ['market', 'limit'].map(value => ({
    value,
    label: t(`orders:types.${value}`),
    hint: t(`typeHints.${value}`, { percent }),
  }));
  const stopPath = stopPathFor(ticket);
  if (stopPath) types.push({ value: 'stop', label: t('stopType'), hint: t('typeHints.stop') });
  const tifs = [
    { value: 'day', label: t('orders:tifs.day'), hint: t(isCoin ? 'tifHints.cryptoDay' : 'tifHints.day') },
    {
      value: 'gtc',
      label: t('orders:tifs.gtc'),
      disabled: type === 'market',
      hint: t(type === 'market' ? 'tifHints.gtcNeedsLimit' : 'tifHints.gtc', { days: rates.gtc_days }),
    },
  ];

  function chooseType(next) {
    if (next === 'stop') openPath(stopPath);
    else if (next !== type) change({ type: next, limit: suggestedLimit(facts, side) });
  }

  function stepLimit(direction) {
    const from = request.limit_price ?? facts.quote?.last ?? 0;
    const step = coinStep(instrument, from);
    change({
      limit: typedPrice(
        isCoin
          ? max(step.times(direction).plus(tickDown(instrument, from)), step)
          : stepPrice(instrument, from, direction),
      ),
    });
  }

  return (
    <Stack gap={space.sm}>
      <SideToggle
        value={side}
        disabled={Boolean(original)}
        onChange={next => next !== side && change({ side: next, limit: suggestedLimit(facts, next) })}
      />
      <Pair gap={space.sm} align="stretch">
        <SelectField
          compact
          grow={!isStacked}
          label={t('type')}
          options={types}
          value={type}
          disabled={Boolean(original)}
          onChange={chooseType}
        />
        <SelectField
          compact
          grow={!isStacked}
          label={t('tif')}
          options={tifs}
          value={request.tif}
          disabled={Boolean(original) && original.pay_currency !== original.currency}
          onChange={tif => change({ tif })}
        />
      </Pair>
      {type === 'limit' && (
        <StepperField
          label={t('limit', { currency: instrument.currency })}
          unit={instrument.currency}
          value={values.limit}
          error={errors.limit}
          onChange={limit => change({ limit })}
          onStep={stepLimit}
          onSubmit={onSubmit}
        />
      )}
      <StepperField
        {...sizeField}
        label={t(`size.${sizeName}`, { currency: instrument.currency, ticker: tickerOf(instrument.symbol) })}
        unit={ticket.sizeUnit}
        value={values.size}
        error={errors.size}
        onChange={size => change({ size })}
        onSubmit={onSubmit}
      />
      <PercentTrack
        label={t(`share.${side}`)}
        fullLabel={t(`all.${side}`)}
        tone={side === 'buy' ? 'chartUp' : 'chartDown'}
        value={percentUsed(ticket)}
        onChange={share => change({ ...sizeFor(share, ticket), percent: share })}
      />
    </Stack>
  );
}
