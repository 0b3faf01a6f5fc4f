import { symbolAfter } from '#core/instruments/renames';
import { currencyOfMarket, marketOf, MARKETS, tickerOf, toSymbol } from '#core/instruments/symbols';
import { CURRENCIES } from '#core/money';

const LONGEST_TICKER = 24;
const MARKET_NAMES = { ASX: 'on the ASX', US: 'in the US', CRYPTO: 'as a coin' };
const MARKS = { ASX: /^ASX: ?|[.:](?:AX|ASX|AU)$/i, US: /^(?:NASDAQ|NYSE): ?|[.:]US$/i, CRYPTO: /-USD$/i };

/** The symbols that a trade's ticker could mean. */
function meaningsOf({ ticker, market }) {
  const marked = MARKETS.find(each => MARKS[each].test(ticker));
  const code = marked ? ticker.replace(MARKS[marked], '') : ticker;
  const markets = (marked ?? market) ? [marked ?? market] : MARKETS;
  return markets.map(each => toSymbol(each === 'CRYPTO' ? `${code}-USD` : code, each));
}

function listedMeanings(trade, listed) {
  const symbols = meaningsOf(trade).filter(symbol => listed.has(symbol));
  // Coins are bought in either currency.
  const fits = market => market === 'CRYPTO' || currencyOfMarket(market) === trade.currency;
  return symbols.length > 1 && trade.currency ? symbols.filter(symbol => fits(marketOf(symbol))) : symbols;
}

const whereListed = symbols => symbols.map(symbol => MARKET_NAMES[marketOf(symbol)]).join(' and ');

function whyUnusable({ ticker, currency, paid, date }, symbols, symbol, today) {
  const code = ticker.slice(0, LONGEST_TICKER).toWellFormed();
  const currencies = [currency, ...(paid ?? []).map(part => part.currency)];
  if (currencies.some(each => each && !CURRENCIES.includes(each))) return 'It is not in AUD or USD';
  if (date > today) return 'Its date is in the future';
  if (symbols.length === 0) return `${code} is not listed with Brolga`;
  return symbol ? undefined : `${code} is listed ${whereListed(symbols)}, and the file does not say which`;
}

/**
 * Gives a file's trades today's symbols, and their amounts a currency. A ticker of several markets goes by the holder's
 * word or else, with a warning, by the one market of the file's other tickers.
 */
export function nameSymbols(file, options, { listed, renames, today }) {
  const meanings = file.trades.map(trade => listedMeanings(trade, listed));
  const certain = [...new Set(meanings.filter(each => each.length === 1).map(([symbol]) => marketOf(symbol)))];
  const market = options.market ?? (certain.length > 1 ? undefined : (certain[0] ?? file.likelyMarket));
  const [trades, skipped, guesses, asks] = [[], [...file.skipped], new Map(), new Set(file.asks)];

  for (const [index, trade] of file.trades.entries()) {
    const symbols = meanings[index];
    const written = symbols.length > 1 ? symbols.find(each => marketOf(each) === market) : symbols[0];
    if (symbols.length > 1) asks.add('market');
    const reason = whyUnusable(trade, symbols, written, today);
    if (reason) {
      skipped.push({ line: trade.line, reason });
      continue;
    }
    const symbol = symbolAfter(
      renames.filter(({ date }) => date > trade.date),
      written,
    );
    const guess = (code, message) => guesses.set(`${symbol} ${code}`, { symbol, code, message });
    if (symbols.length > 1 && !options.market)
      guess('market', `${tickerOf(written)} is listed ${whereListed(symbols)}. It was read as ${written}.`);

    const currency = options.currency ?? trade.currency ?? (marketOf(symbol) === 'US' ? 'USD' : 'AUD');
    if (marketOf(symbol) !== 'ASX' && !trade.currency && trade.paid?.some(part => !part.currency)) {
      asks.add('currency');
      if (!options.currency) guess('currency', `The file names no currency, so its amounts were read as ${currency}.`);
    }
    const paid = trade.paid?.map(part => ({ ...part, currency: part.currency ?? currency }));
    trades.push({ ...trade, symbol, paid });
  }
  skipped.sort((a, b) => a.line - b.line);
  return { ...file, trades, skipped, asks: [...asks], warnings: [...guesses.values()] };
}
