import { formatDecimal, formatMoney, formatQty } from '@brolga/core/format';
import { dec, percentOf } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { Slot } from '../../navigation';
import { Banner, Panel, Section, Text, ValueRow } from '../../shared';
import { pairText, standInsText } from '../etfs';
import { formatShare, legNote } from './labels';
import { describePurchase, LegOutcome } from './LegOutcome';
import { RunSums } from './RunSums';

const MOST_OVERLAPS = 5;
const EXAMPLE_HOLDING = 10_000;

/** The orders that a run would place at today's prices, and where the money goes. */
export function RunPreview({ title, preview, carries }) {
  const { t } = useTranslation('plans');
  const isConverted = preview.legs.some(leg => dec(leg.fx_fee).gt(0));
  return (
    <>
      <Section title={title} trailing={t('preview.atTodaysPrices')} gap={0}>
        {preview.legs.map(leg => (
          <LegOutcome
            key={leg.symbol}
            leg={leg}
            currency={preview.currency}
            subtitle={
              leg.note ? legNote(t, leg.note, { carries }) : describePurchase(leg.symbol, formatQty(leg.qty), leg.price)
            }
          />
        ))}
        {isConverted && (
          <Text variant="caption" tone="muted">
            {t('preview.converted', { rate: formatDecimal(preview.fx_rate, 4) })}
          </Text>
        )}
      </Section>
      <RunSums run={preview} carries={carries} />
    </>
  );
}

export const Warnings = ({ preview }) => (
  <>
    <Slot name="legs.notices" legs={preview.legs} />
    {preview.warnings.map(({ code, symbol, message }) => (
      <Banner key={code + symbol} tone="warning" message={message} />
    ))}
  </>
);

/** What the mix costs to hold each year, and where its funds own the same things. */
export function MixFacts({ preview }) {
  const { t } = useTranslation('plans');
  const { pct, known_pct: knownPct } = preview.expense_ratio;
  const sizeOf = pair => (pair.relation === 'same_index' ? 100 : Number(pair.overlap_pct));
  const known = preview.overlaps.filter(pair => pairText(t, pair)).sort((a, b) => sizeOf(b) - sizeOf(a));
  const unknownCount = preview.overlaps.length - known.length;
  const yearly = pct !== null && {
    fee: formatMoney(percentOf(EXAMPLE_HOLDING, pct), preview.currency),
    holding: formatDecimal(EXAMPLE_HOLDING, 0),
  };
  return (
    <Panel title={t('mix.title')}>
      <ValueRow
        label={t('mix.expenseRatio')}
        hint={
          yearly &&
          (dec(knownPct).lt(100) ? t('mix.partlyKnown', { pct: formatShare(knownPct) }) : t('mix.yearly', yearly))
        }
        value={yearly ? t('mix.perYear', { pct: formatDecimal(pct, 2, 3) }) : t('mix.unknown')}
      />
      {known.slice(0, MOST_OVERLAPS).map(({ symbols: [first, second], ...pair }) => (
        <ValueRow
          key={first + second}
          label={t('mix.overlap', { first, second })}
          hint={standInsText(t, pair.lists)}
          value={pairText(t, pair)}
        />
      ))}
      {unknownCount > 0 && (
        <ValueRow label={t(known.length > 0 ? 'mix.otherOverlaps' : 'mix.anyOverlap')} value={t('mix.unknown')} />
      )}
    </Panel>
  );
}
