import { firstMatch } from './firstMatch.js';

// A published benchmark may only be a yardstick: active, geared and screened funds name one that they do not hold.

const SPELLINGS = [
  [/standard (?:&|and) poor['’]?s|s&p/g, 'sp '],
  [/\bu\.s\.?/g, 'us '],
  [/\bqqq\b/g, 'nasdaq 100'],
  [/\b(mid|small|large)[ -]+cap/g, '$1cap'],
  [/\bequal weighted/g, 'equal weight'],
  [/\b100%|\ba\$|\$a\b|\bseries (?:1|i)\b|\bstate street\b|\baustralian dollars\b|\btotal return\b/g, ' '],
  [/\b(?:with )?(?:net |gross )?dividends reinvested/g, ' '],
];
const setOf = text => new Set(text.split(/\s+/));
const SAYS_NOTHING = setOf(`index etf fund trust the to in into and of stock aud usd currency hedged unhedged
  net tr nr accumulation`);
const SAYS_ONLY_WHERE = setOf(`shares share equity equities securities companies core portfolio spdr market markets
  australia australian international global world us bond bonds fixed interest property physical bullion`);
const NOT_AN_INDEX = /unaware|not applicable|composite index(?: - etf)?$|per annum|%(?! hedged)|outperform|cash rate/i;
const BOND_COMPOSITE = /bond composite/i;
// US research names no index, so a fund counts only if its whole name is one of these.
const WELL_KNOWN =
  /^(?:sp (?:100|500|midcap 400|smallcap 600|asx \d+)|nasdaq 100|russell [123]000)(?: growth| value| equal weight)?$/;

function wordsIn(text) {
  const spelled = SPELLINGS.reduce((so, [pattern, words]) => so.replace(pattern, words), text.toLowerCase());
  return (spelled.match(/[a-z]+|\d+/g) ?? []).filter(word => !SAYS_NOTHING.has(word));
}

/**
 * A key for the index that a fund plainly holds, hedged or not, or null. Any word of its name that the index does not
 * explain, such as "Active", "ESG" or "Quality", may mean that it holds something else.
 */
export function trackedIndex({ name, issuer, benchmark, hedged, leveraged, sample }) {
  if (leveraged || sample) return null;
  const brand = new Set(wordsIn(issuer ?? ''));
  const own = wordsIn(name).filter(word => !brand.has(word));
  if (!benchmark) {
    const named = own.filter(word => !['core', 'portfolio', 'spdr'].includes(word)).join(' ');
    const isHedgedByOptions = !hedged && /hedged/i.test(name);
    return WELL_KNOWN.test(named) && !isHedgedByOptions ? named : null;
  }
  if (NOT_AN_INDEX.test(benchmark) && !BOND_COMPOSITE.test(benchmark)) return null;
  const index = wordsIn(benchmark);
  const isExplained = word => SAYS_ONLY_WHERE.has(word) || index.includes(word) || index.includes(word.slice(0, -1));
  return (own.every(isExplained) && index.join(' ')) || null;
}

export const isHedged = ({ hedged, benchmark }) => Boolean(hedged) || /\bhedged/i.test(benchmark ?? '');

export const followSameIndex = (a, b) => trackedIndex(a) !== null && trackedIndex(a) === trackedIndex(b);

// Rival indexes that weight the same market's companies by size, and differ only among the smallest.
const BROAD_MARKETS = [
  ['Australian shares', /^(?:sp asx|solactive australia|ftse australia) [23]00$/],
  ['developed shares', /^(?:msci world ex australia|solactive gbs developed markets ex australia large midcap)$/],
];

/** The whole market that a fund's index covers, if rival indexes cover it too. */
export const broadMarketOf = fund => firstMatch(BROAD_MARKETS, trackedIndex(fund));
