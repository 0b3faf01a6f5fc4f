import { indexWordsOf } from '#core/catalogue/classify';
import { wordsOf } from '#market/instruments';

const MOST_SIMILAR = 5;
const LEAST_LIKENESS_ALONE = 0.4;
const WELL_KNOWN_LIKENESS = 0.35;
const FILLER = new Set([
  'etf',
  'fund',
  'trust',
  'index',
  'shares',
  'stock',
  'core',
  'the',
  'active',
  'spdr',
  'portfolio',
]);

function subjectWords(fund) {
  const brand = new Set(wordsOf(fund.issuer ?? ''));
  return new Set(wordsOf(`${fund.name} ${indexWordsOf(fund)}`).filter(word => !FILLER.has(word) && !brand.has(word)));
}

const kindOf = ({ asset_class, region, sector, gearing }) => [asset_class, region, sector, gearing ?? 'none'].join();

/** Real funds of the same kind, in either market, whose names and indexes are most alike. */
export function similarFunds(fund, funds) {
  const words = subjectWords(fund);
  const kind = kindOf(fund);
  // Having nothing known about them does not make two funds alike.
  const least = fund.asset_class && (fund.region || fund.sector) ? 0 : LEAST_LIKENESS_ALONE;
  return funds
    .filter(
      other =>
        !other.sample &&
        other.asset_class === fund.asset_class &&
        other.symbol !== fund.symbol &&
        kindOf(other) === kind,
    )
    .map(other => {
      const theirs = subjectWords(other);
      const shared = [...theirs].filter(word => words.has(word)).length;
      return { other, likeness: shared && shared / (words.size + theirs.size - shared) };
    })
    .filter(({ likeness }) => likeness >= least)
    .map(({ other, likeness }) => ({ other, rank: likeness + (other.popularity > 0 ? WELL_KNOWN_LIKENESS : 0) }))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, MOST_SIMILAR)
    .map(({ other }) => other);
}
