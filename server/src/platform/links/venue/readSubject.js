import { parseOptionSymbol } from '#core/instruments/optionSymbol';
import { createSymbology } from '../symbology.js';
import { accountIn, SIDES } from './writeInstruction.js';

/**
 * Gives the function that reads what a report is about, in Brolga's terms: `{ symbol, side, account_id }`.
 * What the venue did not say is undefined, and what Brolga has no name for comes as the venue wrote it.
 * So is an omnibus account or a venue's own account number: undefined if it is the order's, and otherwise as written.
 */
export function createSubjectReader(config, store) {
  const symbology = createSymbology(config);
  const [before, after] = config.accountPattern.split('{account}');

  function symbolOf(message) {
    const name = message.get('Symbol');
    if (!name || name === '[N/A]') return undefined;
    const contract = parseOptionSymbol(name.replaceAll(' ', '')) ?? symbology.readOption(message);
    if (contract) return contract.symbol;
    const strike = message.get('StrikePrice');
    return Number(strike) ? `${name} at ${strike}` : (symbology.read(message) ?? name);
  }

  async function accountOf(message, orderId) {
    const said = message.get(config.accountTag);
    // An omnibus account is every customer's.
    if (!said || said === config.accountPattern) return undefined;
    if (config.hasAccountNumbers) {
      // What counts is the number that the order went out under, whatever is stored by now.
      const sent = accountIn((await store.originals([orderId])).get(orderId), config);
      return said.toLowerCase() === sent?.toLowerCase() ? undefined : said;
    }
    const fits = after !== undefined && said.startsWith(before) && said.endsWith(after);
    return fits ? said.slice(before.length, said.length - after.length).toLowerCase() : said;
  }

  return async (message, orderId) => ({
    symbol: symbolOf(message),
    side: Object.keys(SIDES).find(side => SIDES[side] === message.get('Side')) ?? message.get('Side'),
    account_id: await accountOf(message, orderId),
  });
}
