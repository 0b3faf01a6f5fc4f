// Research files name a fund's parent company, and investors know its brand: [brand, in a name, in a file].
const BRANDS_WITH_PARENTS = [
  ['iShares (BlackRock)', /^ishares/i, /blackrock/i],
  ['State Street (SPDR)', /^state street|\bspdr\b/i, /state ?street|world gold/i],
  ['First Trust', /^(?:first trust|ft )/i, /first trust/i],
  ['ProShares', /^proshares/i, /proshare/i],
  ['Direxion', /^direxion/i, /rafferty/i],
  ['Global X', /^global x/i, /mirae/i],
  ['JPMorgan', /^jpmorgan/i, /j\.?p\.? ?morgan/i],
  ['PGIM', /^pgim/i, /prudential/i],
  ['Allianz', /^allianz/i, /allianz/i],
  ['Xtrackers', /^xtrackers/i, /dws|deutsche/i],
  ['Avantis', /^avantis/i, /american century/i],
  ['KraneShares', /^kraneshares/i, /cicc/i],
  ['FlexShares', /^flexshares/i, /northern trust/i],
  ['VictoryShares', /^victoryshares/i, /victory/i],
  ['YieldMax', /^yieldmax/i, /tidal/i],
  ['Defiance', /^defiance/i, /tidal/i],
  ['Leverage Shares', /^leverage shares/i, /themes/i],
  ['Tradr', /^tradr/i, /axs/i],
  ['T-Rex', /^t-rex/i, /tuttle/i],
  ['ALPS', /^alps/i, /ss&c/i],
  ['AllianceBernstein', /^ab /i, /alliancebernstein/i],
  ['Nuveen', /^nuveen/i, /tiaa/i],
  ['PIMCO', /^pimco/i, /allianz/i],
  ['Harbor', /^harbor/i, /orix/i],
  ['John Hancock', /^john hancock/i, /manulife/i],
  ['Dimensional', /^dimensional\b/i, /dimensional|^dfa$/i],
];

const OWN_BRANDS = `abrdn, AdvisorShares, Airlie, Alphinity, American Century, Amplify, Antipodes, Aoris, Aptus, ARK,
  Ausbil, Betashares, Bitwise, BNY Mellon, BondBloxx, Calamos, Cambria, Capital Group, Claremont, Daintree,
  DoubleLine, ETFS, Fidelity, Firetrail, Franklin, Goldman Sachs, GraniteShares, Grayscale, Hartford,
  Hejaz, Hyperion, Innovator, Intelligent Investor, Invesco, Investors Mutual, Janus Henderson, L1 Capital,
  Loftus Peak, Macquarie, Magellan, Matthews, Montaka, Munro, Nanuk, NEOS, Pacer, Perennial, Perpetual, Perth Mint,
  Principal, Quay, Resolution Capital, Roundhill, Russell Investments, Schroder, Schwab, Simplify, Sprott,
  T. Rowe Price, VanEck, Vanguard, Virtus, WisdomTree`.split(/,\s+/);

const BRANDS = [
  ...BRANDS_WITH_PARENTS,
  ...OWN_BRANDS.map(brand => [brand, new RegExp(`^${brand}\\b`, 'i'), new RegExp(brand, 'i')]),
];

/** A fund's issuer as a fact, under one name in both markets wherever its own name and its research agree. */
export function issuerFact(name, { issuer: published }) {
  const [brand, inName, inFile] = BRANDS.find(([, pattern]) => pattern.test(name)) ?? [];
  if (!brand) return published;
  if (!published) return { value: brand, inferred: true };
  return inFile.test(published.value) || inName.test(published.value) ? { ...published, value: brand } : published;
}
