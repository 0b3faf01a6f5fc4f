import { assetClassIn, guessAssetClass, regionIn, REGIONS } from './classify.js';
import { derived, inferred } from './facts.js';
import { firstMatch } from './firstMatch.js';

// What a fund invests in, and where. What is published comes first, and a guess fills only what it leaves open.

const NO_BENCHMARK =
  /^(?:(?:benchmark|index)[ -](?:unaware|agnostic)|not? (?:applicable|available|benchmark|index)|n\/?a$|none$|nil$)/i;
// A return to beat says nothing of what is held.
const HURDLE = /cash rate|bank bill|inflation over|per annum|\+ ?\d.*%/i;

/** Categories are wide: "Global" is anywhere overseas. A guess may choose among the regions within one. */
const REGIONS_WITHIN = [
  [REGIONS.filter(region => region !== 'australia'), /global|^foreign/i],
  [['australia', 'china', 'japan', 'india', 'emerging'], /asia pacific/i],
  [['china', 'japan', 'india'], /asia/i],
  [['china', 'india'], /emerging/i],
  // ETF Database files funds of any country by size and style.
  [REGIONS, /^(?:large|mid|small) cap/i],
];

export const benchmarkFact = ({ benchmark }) => (NO_BENCHMARK.test(benchmark?.value) ? undefined : benchmark);

const indexOf = facts => (HURDLE.test(facts.benchmark?.value) ? undefined : benchmarkFact(facts)?.value);

// In "Equity - Australia Sectors", the class is the first part.
const classOfCategory = category => assetClassIn(category.split(' - ')[0]);

export function assetClassFact(name, facts) {
  const published = facts.asset_class ?? derived(facts.category, classOfCategory);
  const guessed = guessAssetClass(name, indexOf(facts));
  // Screeners file bitcoin under currencies.
  return published && !(published.value === 'currency' && guessed === 'crypto') ? published : inferred(guessed);
}

export function regionFact(name, facts) {
  if (facts.region) return facts.region;
  const published = derived(facts.category, regionIn);
  const guessed = regionIn(name) ?? regionIn(indexOf(facts));
  const isNarrower =
    guessed !== published?.value && firstMatch(REGIONS_WITHIN, facts.category?.value)?.includes(guessed);
  return published && !isNarrower ? published : inferred(guessed);
}
