import { formatPrice } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { findHalt } from '@brolga/core/orders/checks';
import { reviewOrder } from '@brolga/core/orders/review';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useFeedStatus, useQuote } from '../../hooks';
import { asTyped, readNumber } from '../../shared';
import { useFxRate } from '../accounts';
import { unfilled, useShowTypedPrice } from '../orders';
import { blankValues, readTicket, withChanges } from './readTicket';
import { ticketKept } from './slice';

const valuesOf = (order, proposedLimit) => ({
  ...blankValues(order, order.side),
  type: order.type,
  tif: order.tif,
  sizeBy: 'qty',
  size: unfilled(order).toFixed(),
  limit: asTyped(formatPrice(readNumber(proposedLimit ?? '').value ?? order.limit_price)),
  payCurrency: order.pay_currency,
});

/** What was last typed, if that was for this account, instrument and side. */
function startingValues({ kept }, accountId, instrument, side) {
  const isSameTicket =
    kept?.accountId === accountId &&
    kept.symbol === instrument.symbol &&
    (side ?? kept.values.side) === kept.values.side;
  return isSameTicket ? { ...kept.values, percent: null } : blankValues(instrument, side ?? 'buy');
}

/** The cash in each currency and the units that the order may use. What an `original` holds passes to its replacement. */
function meansOf({ cash, items }, symbol, original) {
  const freedCash = currency => (original?.pay_currency === currency ? original.cash.held : 0);
  const { qty = '0', held_qty: held = '0' } = items.find(position => position.symbol === symbol) ?? {};
  return {
    available: Object.fromEntries(cash.map(row => [row.currency, dec(row.available).plus(freedCash(row.currency))])),
    position: { qty, held_qty: dec(held).minus(original?.side === 'sell' ? unfilled(original) : 0) },
  };
}

/** The ticket's form, priced and judged at each keystroke and tick by the function that the server uses. */
export function useTicket({ account, instrument, holdings, rules, side, onSideChange, original, proposedLimit }) {
  const { t } = useTranslation('ticket');
  const store = useStore();
  const { symbol } = instrument;

  const [initialValues] = useState(() =>
    original
      ? valuesOf(original, proposedLimit)
      : startingValues(store.getState().ticket, account.id, instrument, side),
  );
  const { values, setValues, dirty } = useFormik({ initialValues });

  useEffect(() => {
    if (!side) return;
    const starting = startingValues(store.getState().ticket, account.id, instrument, side);
    setValues(current => (current.side === side ? current : starting));
  }, [side, account.id, instrument, setValues, store]);

  const fxRate = useFxRate() ?? rules.fxRate;
  const { available, position } = meansOf(holdings, symbol, original);
  const read = readTicket(values, { instrument, available, fxRate }, t);
  useShowTypedPrice(symbol, read.request.limit_price);

  function change(changes) {
    // The currency on show stays from the first touch, whatever cash arrives afterwards.
    const payCurrency = read.canConvert ? read.request.pay_currency : values.payCurrency;
    const next = withChanges({ ...values, payCurrency }, changes, instrument);
    setValues(next);
    if (changes.side) onSideChange(changes.side);
    if (!original) store.dispatch(ticketKept({ accountId: account.id, symbol, values: next }));
  }

  const facts = {
    account,
    instrument,
    position,
    fxRate,
    quote: useQuote(symbol),
    isFeedSilent: useFeedStatus(instrument.market) === 'delayed',
    now: rules.now,
    rates: rules.rates,
    session: rules.calendar.sessionFor(instrument, rules.now),
    halt: findHalt(rules.halts, instrument),
    cash: available[read.request.pay_currency],
  };
  return {
    ...read,
    values,
    isDirty: dirty,
    change,
    available,
    facts,
    original,
    review: reviewOrder(read.request, facts),
  };
}
