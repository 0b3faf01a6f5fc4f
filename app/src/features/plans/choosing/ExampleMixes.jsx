import { useTranslation } from 'react-i18next';
import { Badge, Donut, itemsOf, ListRow, Section, Text } from '../../../shared';
import { targetParts } from '../Allocation';
import { useExampleMixes } from '../queries';

/** Mixes for an empty plan to start from. The form works without them, so nothing shows until they have come. */
export function ExampleMixes({ onChoose }) {
  const { t } = useTranslation('plans', { keyPrefix: 'examples' });
  const mixes = itemsOf(useExampleMixes().data);
  if (mixes.length === 0) return null;
  return (
    <Section title={t('title')} trailing={<Badge title={t('general')} />} gap={0}>
      {mixes.map(({ key, legs }) => {
        const parts = targetParts({ positions: legs.map(({ symbol, pct }) => ({ symbol, target_pct: pct })) });
        return (
          <ListRow
            key={key}
            padded={false}
            chevron
            leading={<Donut parts={parts} size={36} thickness={6} />}
            title={t(`${key}.name`)}
            subtitle={`${t(`${key}.about`)}\n${parts.map(({ label, note }) => `${label}\u00a0${note}`).join(' · ')}`}
            onPress={() => onChoose(legs)}
          />
        );
      })}
      <Text variant="caption" tone="muted">
        {t('notice')}
      </Text>
    </Section>
  );
}
