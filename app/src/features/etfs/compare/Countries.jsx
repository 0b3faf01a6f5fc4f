import { useTranslation } from 'react-i18next';
import { totalWeight } from '@brolga/core/catalogue/holdings';
import { AllocationBar, Section, seriesColor, Stack, Text } from '../../../shared';
import { space, useTheme } from '../../../theme';
import { usedSourceText } from '../overlapWording';
import { SmallPrint } from '../SmallPrint';
import { shareText } from '../wording';

const COUNTRIES_SHOWN = 3;

export function Countries({ countries }) {
  const { t } = useTranslation('etfs');
  const { colors } = useTheme();
  const known = countries.filter(({ parts }) => parts.length > 0);
  const unknown = countries.filter(each => !known.includes(each)).map(each => each.symbol);
  // A country keeps its colour from one fund to the next.
  const names = [...new Set(known.flatMap(({ parts }) => parts.slice(0, COUNTRIES_SHOWN).map(part => part.name)))];

  function barOf(parts) {
    const slice = (label, value, color) => ({ label, value: String(value), note: shareText(value), color });
    const others = totalWeight(parts.slice(COUNTRIES_SHOWN));
    return [
      ...parts
        .slice(0, COUNTRIES_SHOWN)
        .map(({ name, weight_pct }) => slice(name, weight_pct, seriesColor(colors, names.indexOf(name)))),
      ...(others.gt(0) ? [slice(t('lookThrough.other_countries'), others, colors.muted)] : []),
    ];
  }
  return (
    <Section title={t('lookThrough.countries')} gap={space.md}>
      {known.map(({ symbol, parts, source }) => (
        <Stack key={symbol} role="group" aria-label={t('compare.countriesOf', { symbol })} gap={space.xs}>
          <Text variant="label" weight="semibold">
            {symbol}
          </Text>
          <AllocationBar parts={barOf(parts)} total={100} />
          {source && <SmallPrint>{usedSourceText(t, source)}</SmallPrint>}
        </Stack>
      ))}
      {unknown.length > 0 && (
        <SmallPrint variant="small">{t('compare.unknown', { fields: unknown.join(', ') })}</SmallPrint>
      )}
    </Section>
  );
}
