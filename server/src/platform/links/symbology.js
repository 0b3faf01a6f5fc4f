import { optionInstrument, parseOptionSymbol } from '#core/instruments/optionSymbol';
import { FX_SYMBOL, tickerOf } from '#core/instruments/symbols';
import { fixDate, readDecimal } from '#platform/fix';

const SUFFIXES = { US: '', ASX: '.AX', CRYPTO: '-USD' };
/** The `share_class` setting for a venue that takes the B of BRK.B in SymbolSfx. */
const IN_OWN_FIELD = 'suffix';

/** Translates between Brolga's symbols and the fields by which one venue names an instrument. */
export function createSymbology({ market, symbolPattern, shareClass, aliases, optionExpiry }) {
  const [before, after] = symbolPattern.split('{ticker}');
  const theirs = new Map([[FX_SYMBOL, 'AUD/USD'], ...aliases]);
  const ours = new Map([...theirs].map(([symbol, alias]) => [alias, symbol]));

  function writeSymbol(symbol) {
    if (theirs.has(symbol)) return { Symbol: theirs.get(symbol) };
    const [root, ...classes] = tickerOf(symbol).split('.');
    if (shareClass === IN_OWN_FIELD) return { Symbol: before + root + after, SymbolSfx: classes.join('.') || null };
    return { Symbol: before + [root, ...classes].join(shareClass) + after };
  }

  function readSymbol(fields) {
    const name = fields.get('Symbol');
    if (!name || ours.has(name)) return ours.get(name);
    if (!name.startsWith(before) || !name.endsWith(after)) return undefined;
    const parts = name.slice(before.length, name.length - after.length).split(shareClass);
    const ticker = [...parts, fields.get('SymbolSfx')].filter(Boolean).join('.');
    return /^[A-Z0-9][A-Z0-9.$]{0,19}$/.test(ticker) ? ticker + SUFFIXES[market] : undefined;
  }

  /** The option Instrument that the fields describe, if they describe one. */
  function readOption(fields) {
    const strike = readDecimal(fields.get('StrikePrice'));
    if (!strike) return undefined;
    const date =
      fields.get('MaturityDate') ??
      fields.get('MaturityMonthYear') + (fields.get('MaturityDay')?.padStart(2, '0') ?? '');
    const expiry = /^(\d{4})(\d\d)(\d\d)$/.exec(date)?.slice(1).join('-');
    const right = ['put', 'call'][Number(fields.get('PutOrCall'))];
    const underlying = readSymbol(fields);
    const isWhole = underlying && right && Date.parse(expiry) && Number(strike) > 0;
    // Reading its symbol back refuses a date or strike that no symbol can spell.
    const contract = isWhole && parseOptionSymbol(optionInstrument({ underlying, expiry, right, strike }).symbol);
    return contract?.strike === strike && contract.expiry === expiry ? contract : undefined;
  }

  return {
    writeSymbol,
    readOption,
    read: fields => readOption(fields)?.symbol ?? readSymbol(fields),
    write(instrument) {
      if (instrument.class !== 'option') return writeSymbol(instrument.symbol);
      const date = fixDate(instrument.expiry);
      return {
        ...writeSymbol(instrument.underlying),
        SecurityType: 'OPT',
        ...(optionExpiry === 'date'
          ? { MaturityDate: date }
          : { MaturityMonthYear: date.slice(0, 6), MaturityDay: date.slice(6) }),
        PutOrCall: instrument.right === 'call' ? 1 : 0,
        StrikePrice: instrument.strike,
      };
    },
  };
}
