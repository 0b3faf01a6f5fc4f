import { formatPrice } from '@brolga/core/format';
import { dec, max } from '@brolga/core/money';
import { findHalt } from '@brolga/core/orders/checks';
import { reviewStop } from '@brolga/core/stops/review';
import { stopSession } from '@brolga/core/stops/trigger';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useFeedStatus, useLeaveGuard, useQuote } from '../../hooks';
import { asTyped, readNumber } from '../../shared';
import { store } from '../../store';
import { isPaper, useFxRate } from '../accounts';
import { orderPlaced, useShowTypedPrice } from '../orders';
import { showSaved } from '../requests';
import { askingFor } from './actions';
import { createStop, editStop } from './queries';

const USUAL_TRAIL_PCT = '5';

export const typedPrice = price => asTyped(formatPrice(price));

/** `given` may come from a link, so what is not a number is left blank. */
function valuesOf(given, free) {
  const ifNumber = value => /^\d+(\.\d+)?$/.test(value) && value;
  const priceOf = field => (ifNumber(given[field]) ? typedPrice(given[field]) : '');
  return {
    kind: given.trail_pct ? 'trailing' : 'fixed',
    hasLimit: Boolean(given.limit_price),
    hasTarget: Boolean(given.target_price),
    qty: ifNumber(given.qty) || free.toFixed(),
    trail_pct: given.trail_pct ?? USUAL_TRAIL_PCT,
    stop_price: priceOf('stop_price'),
    limit_price: priceOf('limit_price'),
    target_price: priceOf('target_price'),
  };
}

/** The `terms` in the fields on show, the `problems` in reading them, and the first that is `missing`. */
function readValues(values, { currency }) {
  const fields = [
    values.kind === 'fixed' ? ['stop_price', currency] : ['trail_pct', '%'],
    ['qty'],
    values.hasLimit && ['limit_price', currency],
    values.hasTarget && ['target_price', currency],
  ]
    .filter(Boolean)
    .map(([name, unit]) => ({ name, ...readNumber(values[name], unit) }));
  const byName = part => Object.fromEntries(fields.map(field => [field.name, field[part]]));
  return {
    terms: byName('value'),
    problems: byName('problem'),
    missing: fields.find(({ value }) => !(value > 0))?.name,
  };
}

/** A stop's form, judged at each keystroke and tick by the function that the server uses. With `original` it changes that stop. */
export function useStopForm({ account, instrument, position, rules, original, suggested }) {
  const { symbol } = instrument;
  const others = dec(position.held_qty).minus(original?.held_qty ?? 0);
  const free = max(dec(position.qty).minus(others), 0);
  const [initialValues] = useState(() => valuesOf(original ?? suggested, free));
  const { values, setValues, dirty } = useFormik({ initialValues });
  const allowLeaving = useLeaveGuard(dirty);
  const [progress, setProgress] = useState({});
  // State would still be stale on the second of two quick taps.
  const isUnderWay = useRef(false);

  const facts = {
    account,
    instrument,
    position: { qty: position.qty, held_qty: others },
    high: original?.high_price,
    quote: useQuote(symbol),
    fxRate: useFxRate() ?? rules.fxRate,
    isFeedSilent: useFeedStatus(instrument.market) === 'delayed',
    now: rules.now,
    rates: rules.rates,
    session: stopSession(rules.calendar, instrument, rules.now),
    halt: findHalt(rules.halts, instrument),
  };
  const read = readValues(values, instrument);
  const review = reviewStop(read.terms, facts);
  useShowTypedPrice(symbol, review.stop?.stop_price);

  function change(changes) {
    setValues({ ...values, ...changes });
    if (progress.error) setProgress({});
  }

  async function save() {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setProgress({ isBusy: true });
    const words = askingFor(original ? 'change' : 'new', review.stop, { instrument, isPaper: isPaper(account) });
    try {
      const saved = await (original
        ? editStop(original, read.terms, words)
        : createStop(account.id, { symbol, ...read.terms }, words));
      if (saved) {
        allowLeaving();
        showSaved('stops', saved);
        // The sale that it took the place of must not wait on the ticket, one tap from selling.
        if (!original) store.dispatch(orderPlaced());
      }
      setProgress({});
    } catch (error) {
      setProgress({ error });
    } finally {
      isUnderWay.current = false;
    }
  }

  return { ...read, ...progress, values, change, save, facts, review, free };
}
