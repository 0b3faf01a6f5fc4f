import { formatDate } from '@brolga/core/calendar/dates';
import { formatCompact, formatDecimal, formatPercent, formatQty, formatSigned } from '@brolga/core/format';
import { roundDown } from '@brolga/core/money';
import { toneOf } from '../../shared';

const asReturn = value => formatSigned(value, formatPercent);
const named = field => (value, fund, t) => t(`values.${field}.${value}`);

const FORMATS = {
  expense_ratio_pct: value => `${formatDecimal(value, 2, 4)}%`,
  net_assets: (value, fund) => `${fund.currency} ${formatCompact(value)}`,
  yield_pct: value => formatPercent(value),
  franked_pct: value => `${formatDecimal(value, 0)}%`,
  return_1y_pct: asReturn,
  return_3y_pct: asReturn,
  return_5y_pct: asReturn,
  holdings_count: value => formatQty(value),
  inception: value => formatDate(value),
  market: named('market'),
  asset_class: named('asset_class'),
  region: named('region'),
  gearing: named('gearing'),
  domicile: (value, fund, t) => t(`domiciles.${value}`, { defaultValue: value }),
  hedged: (value, fund, t) => t(value ? 'yes' : 'no'),
};

/** One of a fund's fields in words. What is not known says so, and is never a zero. */
export const fieldText = (t, fund, field) =>
  fund[field] === null ? t('notAvailable') : (FORMATS[field] ?? String)(fund[field], fund, t);

export function fieldTone(fund, field) {
  if (fund[field] === null) return 'muted';
  return FORMATS[field] === asReturn ? toneOf(fund[field]) : 'text';
}

export function sourceText(t, { source, as_of, inferred }) {
  if (inferred) return t('source.inferred');
  return as_of ? t('source.dated', { source, date: formatDate(as_of) }) : t('source.undated', { source });
}

export const shareText = value => `${formatDecimal(value, 1)}%`;

/** A floor is rounded down, so that "at least" stays true. */
export const overlapText = (t, value, isPartial) =>
  isPartial ? t('etfs:overlap.atLeast', { share: shareText(roundDown(value, 1)) }) : shareText(value);
