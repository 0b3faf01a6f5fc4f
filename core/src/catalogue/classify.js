import { firstMatch } from './firstMatch.js';

// Each list reads a fund's name or a publisher's label for it. The first rule to match wins.

const ASSET_CLASS_RULES = [
  ['alternatives', /\bvix\b|^volatility$|^alternatives?$|managed futures|market neutral|(?<!pre-)merger|hedge fund/i],
  [
    'shares',
    /miners|mining|producers|explorers|natural resources|adopters|companies|innovators|cash flow|cash cow[sz]|corporations|crypto (?:industry|economy|thematic)/i,
  ],
  ['crypto', /bitcoin|\bether(?:eum)?\b|solana|\bxrp\b|crypto|dogecoin|litecoin|chainlink|avalanche/i],
  ['cash', /\bcash\b|money market/i],
  ['property', /real estate|\bproperty\b|reits?\b/i],
  [
    'mixed',
    /multi-?asset|^mixed(?: asset)?$|allocation|balanced|conservative index|diversified (?:\w+ )?growth|high growth|target date|stocks? (?:&|and) bonds?/i,
  ],
  ['bonds', /preferred|hybrid/i],
  ['shares', /\bequit(?:y|ies)\b|\bstocks?\b|dividend|(?:australian|international|global) shares|s&p 500 high yield/i],
  [
    'bonds',
    /bonds?\b|sukuk|fixed (?:income|interest)|treasur|t-bill|\bmuni|\btips\b|inflation-protected|(?<!franking )credit|\bdebt\b|\bclo\b|\bloans?\b|floating rate|mortgage|\b[cr]?mbs\b|high yield|duration|short(?: \w+)? (?<!option )income|government|corporate|securitized/i,
  ],
  ['commodities', /commodit|\bgold\b|\bsilver\b|physical|palladium|crude|oil fund|natural gas|precious metals/i],
  ['currency', /^currency$|currencyshares|\bdollar\b/i],
  [
    'shares',
    /\bshares?\b|s&p|nasdaq|msci|ftse|russell|dow jones|(?:large|mid|small|micro|mega|all)[ -]?cap|growth|value|quality|momentum|moat|leaders|equal weight|stoxx|topix|nifty|fang\+|(?:australia|aus|global|asia|\bus) ?\d0{1,2}\b/i,
  ],
];

const REGION_RULES = [
  ['asia', /emerging (?:markets )?asia/i],
  ['emerging', /emerging|\bem\b|frontier market/i],
  ['china', /china|chinese|hong kong/i],
  ['japan', /japan|nikkei/i],
  ['india', /\bindia\b|nifty/i],
  [
    'asia',
    /\basian?\b|\bpacific\b|korea|taiwan|singapore|vietnam|indonesia|malaysia|thailand|philippines|new zealand/i,
  ],
  [
    'europe',
    /\beuro|german|france|united kingdom|\buk\b|ftse 100|switzerland|spain|italy|sweden|netherlands|poland|norway/i,
  ],
  ['emerging', /latin america|brazil|mexico|chile|argentina|africa|saudi|turkey/i],
  ['global', /australian? (?:and|&) global/i],
  ['australia', /australia|\basx\b|\baus(?:\b|\d)/i],
  ['global', /global|world|international|\bintl\b|\bint fund|\beafe\b|\bacwi\b|developed|foreign/i],
  [
    'us',
    /\bu\.?s\.?a?\b|s&p ?(?:[1456]00|1500|mid|small)|nasdaq[ -]?100|\bqqq\b|russell [123]000|dow jones industrial|select sector|\bmuni|total stock market|^(?:large|mid|small) cap \w+ equities$/i,
  ],
];

const FOCUS_RULES = [
  ['Real Estate', /real estate|\bproperty\b|reits?\b/i],
  ['Health Care', /health|biotech|pharma|medical|genomic/i],
  ['Financials', /financial|\bbank(?:s|ing)?\b|insurance|fintech/i],
  ['Industrials', /industrials|aerospace|defen[cs]e\b|transportation|industrial select/i],
  ['Materials', /materials|miners|mining|resources|lithium|rare earth/i],
  ['Energy', /energy|\boil\b|uranium|\bmlps?\b|solar/i],
  ['Information Technology', /\btech|semiconductor|software|cyber|cloud comp|robotics|artificial intelligence/i],
  ['Utilities', /utilities/i],
  ['Communication Services', /communication|\bmedia\b|telecom/i],
  ['Consumer Staples', /staples/i],
  ['Consumer Discretionary', /discretionary|\bretail\b/i],
];

const BRAND_THAT_MISLEADS =
  /^(?:global x|leverage shares|strategy shares|leadershares|volatility shares|u\.?s\.? global|alpha architect|pacific|american \w+)/i;
const LEFT_OUT =
  /\bex[ -](?:china|japan(?:,? australia and new zealand)?|australia|a?-?reits?|financials?|tech\w*|energy|health care)\b|property (?:&|and) casualty/gi;
const OUTSIDE_US = /\bex[ -]u\.?s\b/gi;
const subjectOf = text =>
  text?.replace(BRAND_THAT_MISLEADS, '').replace(LEFT_OUT, '').replace(OUTSIDE_US, 'international');

export const ASSET_CLASSES = [
  'shares',
  'bonds',
  'cash',
  'property',
  'mixed',
  'commodities',
  'crypto',
  'currency',
  'alternatives',
];
export const REGIONS = ['australia', 'us', 'global', 'emerging', 'asia', 'china', 'japan', 'india', 'europe'];

export const regionIn = text => firstMatch(REGION_RULES, subjectOf(text));
export const sectorFocusIn = text => firstMatch(FOCUS_RULES, subjectOf(text));
export const assetClassIn = text => firstMatch(ASSET_CLASS_RULES, subjectOf(text)) ?? (sectorFocusIn(text) && 'shares');

// Names like these are given to funds of more than one class, or to themes that cut across sectors.
const UNCLEAR_CLASS = [
  /tactical|allocation|multi-?asset|long[ /-]short|hedged equity|absolute return|managed risk|rotation strategy/i,
  /private credit|diversified credit|financial income|reit preferred|convertible equity|hybrid \d/i,
  /(?:&|\band|technology) (?:real estate|reit|treasur|cash|bitcoin)|(?:equity|gold) (?:plus|enhanced)|stacked|stkd/i,
  /blockchain|crypto index|(?:bitcoin|crypto).*(?:&|bond|equity|income)/i,
  /natural gas|platinum shares|\betns?\b/i,
];
const UNCLEAR_SECTOR = [
  /clean|renewable|\bwind\b|solar|nuclear|carbon|natural resources|(?:energy|digital) infrastructure/i,
  /fintech|bitcoin|robotics|vehicles|self-driving|consumer tech|travel|gaming|telecom/i,
];
const isAmong = (patterns, name) => patterns.some(pattern => pattern.test(name));

/** Guesses from the name of a fund or its index. They give null where such names have proved unreliable. */
export const guessAssetClass = (name, index) =>
  isAmong(UNCLEAR_CLASS, name) ? null : (assetClassIn(name) ?? assetClassIn(index));

export function guessSector(name) {
  const named = FOCUS_RULES.filter(([, pattern]) => pattern.test(subjectOf(name)));
  return named.length === 1 && !isAmong(UNCLEAR_SECTOR, name) ? named[0][0] : null;
}

/** Words for a fund's index, for matching only. US fund names call the Nasdaq-100 "QQQ". */
export const indexWordsOf = ({ name, benchmark }) =>
  // "Asia Pacific ex Japan, Australia and New Zealand" is not about Australia.
  benchmark?.replace(/\bex[ -]\w+,? \w+,? and .*/i, '') ?? (/\bQQQ\b/.test(name) ? 'Nasdaq 100' : '');

/** Whether what a fund holds is, as far as is known, shares in companies. */
export const holdsCompanies = assetClass => ['shares', 'property', null].includes(assetClass);

/** In the US a bare "Hedged" is usually an options strategy, and on the ASX it always means the currency. */
export function hedgingIn(name, market) {
  if (/unhedged/i.test(name)) return false;
  const pattern = market === 'ASX' ? /hedged|\bhdg\b/i : /(?:currency|usd|europe|japan) hedged|adrhedged/i;
  return pattern.test(name) || null;
}
