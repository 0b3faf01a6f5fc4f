import { formatDate, makeDate } from '../calendar/dates.js';
import { dec } from '../money.js';

const OCC_SYMBOL = /^([A-Z][A-Z0-9.]{0,6})(\d\d)(\d\d)(\d\d)([CP])(\d{8})$/;
const SHARES_PER_CONTRACT = 100;

/** The Instrument for an option contract, under a symbol such as AAPL270319C00200000. */
export function optionInstrument({ underlying, expiry, right, strike }) {
  const thousandths = dec(strike).times(1000).toFixed(0).padStart(8, '0');
  return {
    symbol: `${underlying}${expiry.slice(2).replace(/-/g, '')}${right === 'call' ? 'C' : 'P'}${thousandths}`,
    market: 'US',
    class: 'option',
    name: `${underlying} ${formatDate(expiry)} ${dec(strike).toFixed()} ${right === 'call' ? 'Call' : 'Put'}`,
    currency: 'USD',
    underlying,
    expiry,
    strike: dec(strike).toFixed(),
    right,
    multiplier: SHARES_PER_CONTRACT,
  };
}

/** The Instrument that an option's symbol spells out, or undefined for any other symbol. */
export function parseOptionSymbol(symbol) {
  const match = OCC_SYMBOL.exec(symbol);
  if (!match) return undefined;
  const [, underlying, year, month, day, right, thousandths] = match;
  const expiry = `20${year}-${month}-${day}`;
  if (makeDate(...expiry.split('-').map(Number)) !== expiry) return undefined;
  return optionInstrument({
    underlying,
    expiry,
    right: right === 'C' ? 'call' : 'put',
    strike: dec(thousandths).div(1000),
  });
}
