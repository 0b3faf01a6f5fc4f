import { parseOptionSymbol } from '#core/instruments/optionSymbol';
import { createSymbology } from '../symbology.js';
import { SIDES } from './writeInstruction.js';

/**
 * Gives the function that reads what a report is about, in Brolga's terms: `{ symbol, side, account_id }`.
 * What the venue did not say is undefined, and what Brolga has no name for comes as the venue wrote it.
 */
export function createSubjectReader(config) {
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

  function accountOf(message) {
    const said = message.get(config.accountTag);
    // An omnibus account is every customer's.
    if (!said || said === config.accountPattern) return undefined;
    const fits = after !== undefined && said.startsWith(before) && said.endsWith(after);
    return fits ? said.slice(before.length, said.length - after.length).toLowerCase() : said;
  }

  return message => ({
    symbol: symbolOf(message),
    side: Object.keys(SIDES).find(side => SIDES[side] === message.get('Side')) ?? message.get('Side'),
    account_id: accountOf(message),
  });
}
