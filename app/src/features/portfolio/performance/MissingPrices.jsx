import { tickerOf } from '@brolga/core/instruments/symbols';
import { Banner } from '../../../shared';
import { usePerformanceWords } from './figures';

/** Says why a gain is not known. */
export function MissingPrices({ symbols }) {
  const t = usePerformanceWords();
  if (symbols.length === 0) return null;
  return (
    <Banner title={t('missing.title', { symbols: symbols.map(tickerOf).join(', ') })} message={t('missing.message')} />
  );
}
