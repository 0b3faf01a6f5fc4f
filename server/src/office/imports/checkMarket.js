import { marketOf } from '#core/instruments/symbols';
import { unreadableFile } from '#platform/tables';

// A listing may well bring in one US ticker that the ASX also has.
const FEWEST_NEW_LISTINGS = 5;
const READ_AS_US = 'Every ticker here is listed in both markets, and was read as the US one. The ASX’s end in .AX.';

/** Refuses a file whose tickers, which have no .AX, look like ASX codes. Gives a note if they could equally be either. */
export function checkMarket(instruments, { kind, subject, entries }, options) {
  if (options.market || kind === 'exchange rates' || kind === 'CPI') return [];
  const needsFund = kind === 'research' || kind === 'holdings';
  function isListed(symbol) {
    const instrument = instruments.get(symbol);
    return instrument?.state === 'active' && (!needsFund || instrument.class === 'etf');
  }
  const unmarked = entries.filter(({ symbol, has_market }) => !has_market && marketOf(symbol) === 'US');
  const tickers = [...new Set(unmarked.map(({ symbol }) => symbol))];
  const inUs = tickers.filter(isListed);
  const onAsx = tickers.filter(ticker => isListed(`${ticker}.AX`));

  if (subject) {
    if (onAsx.length === 0 || (inUs.length > 0 && options.symbol)) return [];
    const [us, asx] = [subject, `${subject}.AX`].map(symbol => `${symbol} (${instruments.get(symbol)?.name})`);
    throw unreadableFile(
      inUs.length > 0
        ? `Which market is this file for? Both ${us} and ${asx} are listed. Give the market, US or ASX.`
        : `${subject} is not listed in the US. If the file is for ${asx}, give that symbol or the market ASX.`,
    );
  }
  const marksAsxCodes = entries.some(({ symbol }) => marketOf(symbol) === 'ASX');
  const isTooFew = kind === 'listings' && tickers.length < FEWEST_NEW_LISTINGS;
  if (marksAsxCodes || isTooFew || tickers.length === 0) return [];
  if (Math.min(onAsx.length, inUs.length) === tickers.length) return [READ_AS_US];
  if (onAsx.length <= Math.max(inUs.length, tickers.length / 2)) return [];
  const example = onAsx.find(ticker => !isListed(ticker));
  throw unreadableFile(
    `The tickers look like ASX codes: ${example} is not listed in the US, but ${example}.AX is listed. Give the market, ASX or US.`,
  );
}
