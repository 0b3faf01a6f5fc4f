import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent, formatQty } from '@brolga/core/format';
import { Bleed, Donut, ListRow, Section, Sheet, Stack, Table, Text } from '../../../shared';
import { space } from '../../../theme';
import { SmallPrint } from '../SmallPrint';
import { overlapText, shareText, sourceText } from '../wording';

const titleOf = (t, { symbols: [a, b] }) => t('overlap.pair', { a, b });

function describe(t, { overlap_pct, is_partial, shared_count: count }) {
  if (overlap_pct === null) return t('overlap.unknown');
  if (count === 0) return t(is_partial ? 'overlap.noneKnown' : 'overlap.noneShared');
  return t(is_partial ? 'overlap.sharedKnown' : 'overlap.shared', { count, total: formatQty(count) });
}

function SharedHoldings({ overlap, onClose }) {
  const { t } = useTranslation('etfs');
  const { symbols, shared, sources, known_pcts } = overlap;
  const columns = [
    { key: 'name', title: t('overlap.largestShared') },
    ...symbols.map((symbol, side) => ({
      key: symbol,
      title: symbol,
      width: 68,
      align: 'right',
      render: row => formatPercent(row.weights_pct[side]),
    })),
  ];
  return (
    <Sheet title={titleOf(t, overlap)} onClose={onClose}>
      <Text variant="label">{describe(t, overlap)}</Text>
      <Bleed>
        <Table label={t('overlap.largestShared')} columns={columns} rows={shared} keyOf={(row, index) => index} />
      </Bleed>
      <Stack gap={space.xs}>
        {symbols.map((symbol, side) => (
          <SmallPrint key={symbol}>
            {t('overlap.coverage', {
              symbol,
              share: shareText(known_pcts[side]),
              source: sourceText(t, sources[side]),
            })}
          </SmallPrint>
        ))}
      </Stack>
    </Sheet>
  );
}

export function Overlaps({ overlaps }) {
  const { t } = useTranslation('etfs');
  const [opened, setOpened] = useState(null);
  return (
    <Section title={t('compare.overlap')}>
      <Bleed>
        {overlaps.map(overlap => (
          <ListRow
            key={overlap.symbols.join()}
            leading={<Donut size={32} thickness={5} total={100} parts={[{ value: overlap.overlap_pct ?? 0 }]} />}
            title={titleOf(t, overlap)}
            subtitle={describe(t, overlap)}
            value={
              overlap.is_partial && overlap.shared_count === 0
                ? t('notAvailable')
                : overlapText(t, overlap.overlap_pct, overlap.is_partial)
            }
            chevron={overlap.shared_count > 0}
            onPress={overlap.shared_count > 0 ? () => setOpened(overlap) : undefined}
          />
        ))}
      </Bleed>
      <SmallPrint>
        {t('overlap.method')} {overlaps.some(overlap => overlap.is_partial) && t('overlap.partial')}
      </SmallPrint>
      {opened && <SharedHoldings overlap={opened} onClose={() => setOpened(null)} />}
    </Section>
  );
}
