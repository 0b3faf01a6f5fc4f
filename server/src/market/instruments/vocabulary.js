// What people type, against what listings say. All of it is written as `wordsOf` gives it.

/** Words that a query can do without, unless it has no others. */
export const FILLER = new Set(
  'the an and of in for with to that buy best good invest investing price ltd limited inc corp plc'.split(' '),
);

const SYNONYMS = [
  'share stock equity',
  'global international world worldwide overseas foreign intl',
  'australia australian aussie aus oz asx',
  'us usa america american',
  'china chinese',
  'japan japanese',
  'india indian',
  'asia asian',
  'europe european',
  'property reit',
  'ethical ethically esg sustainable sustainability responsible',
  'technology tech',
  'defence defense',
  'geared leveraged',
  'inverse bear',
  'miner mining resource',
  'semiconductor chip',
  'crypto cryptocurrency',
].map(group => group.split(' '));

/** The first word or two of a name, and what else it goes by: a nickname, a brand or a former name. */
const OTHER_NAMES = {
  'meta platforms': 'facebook fb instagram whatsapp',
  'block inc': 'square afterpay',
  'strategy inc': 'microstrategy',
  'snap inc': 'snapchat',
  'coca cola': 'coke',
  jpmorgan: 'jp morgan',
  'taiwan semiconductor': 'tsmc',
  'commonwealth bank': 'commbank commsec',
  woolworths: 'woolies',
  wesfarmers: 'bunnings kmart officeworks',
  mcdonalds: 'maccas',
  'anz group': 'bank',
  'macquarie group': 'bank',
  'rea group': 'realestate',
  'car group': 'carsales',
  'jb hi': 'hifi jbhifi',
  'insurance australia': 'nrma',
  'washington h': 'patts',
  'pls group': 'pilbara minerals',
  fortescue: 'metals',
  woodside: 'petroleum',
  qantas: 'quantas jetstar',
  ampol: 'caltex',
  xrp: 'ripple',
  polygon: 'matic',
  betashares: 'beta',
};

/** A word or two anywhere in a name, and the everyday way to say the same. */
const EVERYDAY_WORDS = {
  international: 'global',
  world: 'global',
  australia: 'australian aussie',
  australian: 'aussie',
  alphabet: 'google',
  google: 'alphabet',
  'artificial intelligence': 'ai',
  'real estate': 'property',
  property: 'real estate',
  'fixed interest': 'bond',
  'fixed income': 'bond',
  'health care': 'healthcare',
  healthcare: 'health care',
  cybersecurity: 'cyber security',
  'high interest': 'savings',
  'small companies': 'cap',
  'shares high': 'dividend',
};

function lookUpIn(table) {
  const others = new Map(Object.entries(table).map(([phrase, words]) => [phrase, words.split(' ')]));
  const firstWords = new Set(Object.keys(table).map(phrase => phrase.split(' ')[0]));
  return (word, next) => (firstWords.has(word) && (others.get(`${word} ${next}`) ?? others.get(word))) || [];
}
const [otherNames, everydayWords] = [OTHER_NAMES, EVERYDAY_WORDS].map(lookUpIn);

/** The words that a name goes by besides its own. */
export function otherWordsFor(words) {
  const found = [...otherNames(...words.slice(words[0] === 'the' ? 1 : 0))];
  words.forEach((word, at) => found.push(...everydayWords(word, words[at + 1])));
  return found;
}

// Shorter words are mostly tickers: VAS is not the plural of VA.
const SHORTEST_WITH_PLURAL = 4;

/** A word in the singular and the plural. Forms that are not words do no harm, since they match nothing. */
export function formsOf(word) {
  if (word.length < SHORTEST_WITH_PLURAL) return [word];
  const others = word.endsWith('s')
    ? [word.slice(0, -1), word.replace(/ies$/, 'y')]
    : [`${word}s`, word.replace(/y$/, 'ies')];
  return [...new Set([word, ...others])];
}

const SYNONYMS_BY_FORM = new Map(
  SYNONYMS.map(group => group.flatMap(formsOf)).flatMap(forms => forms.map(form => [form, forms])),
);

export const synonymsOf = word => SYNONYMS_BY_FORM.get(word) ?? [];

const CLASS_WORDS = { share: { share: 3, stock: 3, company: 3 }, etf: { fund: 4, etf: 4 }, crypto: { crypto: 4 } };

/** What an instrument's class is called, with each word's weight, so that "tesla shares" and "gold fund" match. */
export const classWordsOf = instrument => CLASS_WORDS[instrument.class];
