import { formatQty } from '@brolga/core/format';
import { groupBy } from '@brolga/core/groupBy';
import { groupSkipped } from '@brolga/core/imports/options';
import { sumIfKnown } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { Banner, Icon, InstrumentAvatar, ListRow, Stack, Text } from '../../shared';
import { useMask, useMoney } from '../accounts';
import { warningText } from './offersFrom';

const LINES_NAMED = 8;

export function FoundHolding({ offer, isChosen, onToggle }) {
  const { t } = useTranslation('tradeFiles', { keyPrefix: 'found' });
  const [mask, money] = [useMask(), useMoney()];
  const cost = sumIfKnown(offer.parcels.map(parcel => parcel.cost_aud));
  const facts = [
    t('purchases', { count: offer.parcels.filter(parcel => parcel.acquired_on).length }),
    cost ? t('cost', { cost: money(cost, 'AUD') }) : t('unknown'),
  ];
  const choice = onToggle && {
    role: 'checkbox',
    'aria-checked': isChosen,
    onPress: onToggle,
    trailing: <Icon name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'} size={22} />,
  };
  return (
    <Stack gap={2}>
      <ListRow
        padded={false}
        leading={<InstrumentAvatar symbol={offer.symbol} />}
        title={`${mask(formatQty(offer.qty))} ${offer.symbol}`}
        subtitle={!offer.isBarred && facts.join(' · ')}
        {...choice}
      />
      {offer.doubts.map(doubt => (
        <Text key={doubt} variant="small" tone="gold">
          {doubt}
        </Text>
      ))}
    </Stack>
  );
}

/** Symbols that seem all sold, but only because purchases are missing. */
export function Oversold({ preview: { items, warnings } }) {
  const mask = useMask();
  return warnings
    .filter(({ code, symbol }) => code === 'short' && !items.some(item => item.symbol === symbol))
    .map(warning => (
      <Banner key={warning.symbol} tone="warning" title={warning.symbol} message={warningText(warning, mask)} />
    ));
}

export function SkippedRows({ preview }) {
  const { t } = useTranslation('tradeFiles', { keyPrefix: 'skipped' });
  const rows = preview.skipped.filter(({ line }) => line !== null);
  if (rows.length === 0) return null;
  function inWords({ reason, lines }) {
    const named = lines.slice(0, LINES_NAMED).join(', ');
    const count = lines.length - LINES_NAMED;
    return t('lines', { count: lines.length, reason, lines: count > 0 ? t('more', { lines: named, count }) : named });
  }
  const count = preview.skipped_count - preview.files.filter(file => file.problem).length;
  return (
    <Banner tone="warning" title={t('title', { count })}>
      {[...groupBy(rows, row => row.file)].map(([file, skipped]) => (
        <Stack key={file} gap={2}>
          {preview.files.length > 1 && <Text variant="small">{file}</Text>}
          <Text variant="small" tone="muted">
            {groupSkipped(skipped).map(inWords).join('\n')}
          </Text>
        </Stack>
      ))}
    </Banner>
  );
}
