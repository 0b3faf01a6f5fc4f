import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS, formatDate } from '@brolga/core/calendar/dates';
import { formatPercent, formatQty } from '@brolga/core/format';
import { Bleed, Donut, ListRow, Section, Sheet, Stack, Table, Text } from '../../../shared';
import { space, useHasLargeText } from '../../../theme';
import { listText, pairText, standInsText } from '../overlapWording';
import { SmallPrint } from '../SmallPrint';
import { shareText } from '../wording';

const YEAR_MS = 366 * DAY_MS;
// The figure sits beside the title, which leaves the whole width for the dates.
const AT_LINE_END = { marginLeft: 'auto', flexShrink: 0 };

const titleOf = (t, { symbols: [a, b] }) => t('overlap.pair', { a, b });

const drawnShare = ({ relation, is_partial, overlap_pct }) =>
  is_partial && relation === 'same_index' ? 100 : (overlap_pct ?? 0);

function describe(t, { overlap_pct, is_partial, relation, known_pcts, shared_count: count }) {
  if (relation && (is_partial || relation === 'same_index')) return t(`overlap.${relation}`);
  if (overlap_pct === null) return t('overlap.unknown');
  if (count === 0) return t(is_partial ? 'overlap.noneKnown' : 'overlap.noneShared');
  const [a, b] = known_pcts.map(shareText);
  return t(is_partial ? 'overlap.sharedKnown' : 'overlap.shared', { a, b, count, total: formatQty(count) });
}

const areFarApart = ({ relation, sources: [a, b] }) =>
  !relation && a?.as_of && b?.as_of && Math.abs(Date.parse(a.as_of) - Date.parse(b.as_of)) > YEAR_MS;

function datesOf(t, { symbols, sources }) {
  const dateOf = (source, symbol) => {
    if (!source) return t('overlap.noList', { symbol });
    return source.as_of
      ? t('overlap.dated', { symbol, date: formatDate(source.as_of) })
      : t('overlap.undated', { symbol });
  };
  return sources.map((source, side) => dateOf(source, symbols[side])).join(', ');
}

function SharedHoldings({ overlap, onClose }) {
  const hasLargeText = useHasLargeText();
  const { t } = useTranslation('etfs');
  const { symbols, shared, lists, known_pcts } = overlap;
  const columns = [
    {
      key: 'name',
      title: t('overlap.largestShared'),
      render: row => (row.is_rest ? t('overlap.restOf', { fund: row.symbol ?? row.name }) : row.name),
    },
    ...symbols.map((symbol, side) => ({
      key: symbol,
      title: symbol,
      width: hasLargeText ? 88 : 68,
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
          <SmallPrint key={symbol}>{t('overlap.coverage', { symbol, share: shareText(known_pcts[side]) })}</SmallPrint>
        ))}
        {lists.map(list => (
          <SmallPrint key={list.symbol}>{listText(t, list)}</SmallPrint>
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
            leading={<Donut size={32} thickness={5} total={100} parts={[{ value: drawnShare(overlap) }]} />}
            title={titleOf(t, overlap)}
            subtitle={[
              describe(t, overlap),
              datesOf(t, overlap),
              areFarApart(overlap) && t('overlap.farApart'),
              standInsText(t, overlap.lists),
            ]
              .filter(Boolean)
              .join('\n')}
            badge={
              <Text weight="semibold" numeric style={AT_LINE_END}>
                {pairText(t, overlap) ?? t('notAvailable')}
              </Text>
            }
            chevron={overlap.shared_count > 0}
            onPress={overlap.shared_count > 0 ? () => setOpened(overlap) : undefined}
          />
        ))}
      </Bleed>
      <SmallPrint>
        {t('overlap.method')}{' '}
        {overlaps.some(overlap => overlap.is_partial && !overlap.relation && overlap.shared_count > 0) &&
          t('overlap.floors')}
      </SmallPrint>
      {opened && <SharedHoldings overlap={opened} onClose={() => setOpened(null)} />}
    </Section>
  );
}
