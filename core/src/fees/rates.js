import { sydneyDate } from '../calendar/dates.js';

export const DEFAULT_RATES = {
  asx_share_pct: '0.03',
  asx_share_min: '1.00',
  us_share_pct: '0.025',
  us_share_min: '1.00',
  option_per_contract: '0.50',
  crypto_spread_pct: '0.30',
  fx_pct: '0.50',
  sec_per_million: '20.60',
  taf_per_share: '0.000195',
  taf_max: '9.79',
  taf_per_contract: '0.00329',
  orf_per_contract: '0.015',
  occ_per_contract: '0.025',
  yield_aud_pct: '3.50',
  yield_usd_pct: '3.00',
  protection_pct: '2',
  option_protection_pct: '10',
  fx_move_pct: '1',
  crypto_min: '2',
  fractional_min: '1',
  price_far_pct: '5',
  large_order: '50000',
  wide_spread_pct: '1',
  option_wide_spread_pct: '20',
  gtc_days: '90',
};

/** The dated table: the defaults, then each of `changes` ({ from, ...rates }) laid over the rates before it. */
export function buildFeeTable(changes = []) {
  const table = [{ from: '1970-01-01', ...DEFAULT_RATES }];
  for (const change of [...changes].sort((a, b) => a.from.localeCompare(b.from)))
    table.push({ ...table.at(-1), ...change });
  return table;
}

export const ratesOn = (table, date) => table.filter(rates => rates.from <= date).pop();
export const ratesAt = (table, instant) => ratesOn(table, sydneyDate(instant));
