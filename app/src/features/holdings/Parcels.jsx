import { formatDate } from '@brolga/core/calendar/dates';
import { formatAmount, formatQty } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { valueParcels } from '@brolga/core/tax/valueParcels';
import { useTranslation } from 'react-i18next';
import {
  Bleed,
  Change,
  EmptyState,
  ListRow,
  ListSkeleton,
  QueryView,
  Shortened,
  Stack,
  Stat,
  StatRow,
  Table,
  Text,
} from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { useMask, useMoney } from '../accounts';
import { useTradingRules } from '../instrument';
import { ParcelMethodRow } from '../reports';
import { discountText } from './discountText';
import { useParcels } from './queries';
import { useHolding } from './useHolding';

const LISTED_AT_FIRST = 20;

const costText = (t, { cost_aud: cost }) => (cost === null ? t('unknown') : formatAmount(cost));

function Gain({ amount, variant = 'body' }) {
  const mask = useMask();
  return <Text variant={variant}>{mask(<Change amount={amount} variant={variant} weight="semibold" />)}</Text>;
}

function Discount({ parcel }) {
  const { t } = useTranslation('holdings');
  return (
    <Text variant="small" tone={parcel.discount_days === 0 ? 'gain' : 'muted'} style={{ flexShrink: 1 }}>
      {discountText(t, parcel)}
    </Text>
  );
}

function ParcelRow({ parcel }) {
  const { t } = useTranslation('holdings', { keyPrefix: 'parcels' });
  const mask = useMask();
  const money = useMoney();
  const qty = dec(parcel.qty);
  return (
    <ListRow
      title={t(qty.lt(0) ? 'short' : 'bought', {
        context: parcel.cost_aud === null ? 'unknown' : undefined,
        qty: mask(formatQty(qty.abs())),
        date: formatDate(parcel.acquired_on),
      })}
      subtitle={<Discount parcel={parcel} />}
      value={<Gain amount={parcel.gain_aud} />}
      valueHint={parcel.cost_aud === null ? t('costUnknown') : t('costs', { cost: money(parcel.cost_aud, 'AUD') })}
    />
  );
}

function ParcelTable({ parcels }) {
  const { t } = useTranslation('holdings', { keyPrefix: 'parcels' });
  const mask = useMask();
  const columns = [
    {
      key: 'bought',
      align: 'left',
      strong: true,
      render: parcel => t(parcel.cost_aud === null ? 'by' : 'on', { date: formatDate(parcel.acquired_on) }),
    },
    { key: 'discount', flex: 2.2, align: 'left', render: parcel => <Discount parcel={parcel} /> },
    { key: 'qty', render: parcel => mask(formatQty(parcel.qty)) },
    { key: 'cost', render: parcel => mask(costText(t, parcel)) },
    { key: 'gain', render: parcel => <Gain amount={parcel.gain_aud} variant="label" /> },
  ].map(column => ({ align: 'right', ...column, title: t(`columns.${column.key}`) }));
  return <Table label={t('title')} columns={columns} rows={parcels} />;
}

function ValuedParcels({ account, instrument, taxpayer, parcels, realised }) {
  const { t } = useTranslation('holdings', { keyPrefix: 'parcels' });
  const isDesktop = useIsDesktop();
  const mask = useMask();
  const now = useTradingRules().data?.now ?? new Date();
  const position = useHolding(account, instrument.symbol);
  const valued = valueParcels({ account, taxpayer, parcels, position, now, expiry: instrument.expiry });
  const list = rows =>
    isDesktop ? <ParcelTable parcels={rows} /> : rows.map(parcel => <ParcelRow key={parcel.id} parcel={parcel} />);
  return (
    <Stack gap={space.sm}>
      <StatRow>
        <Stat label={t('cost')} value={mask(costText(t, valued))} />
        <Stat label={t('unrealised')} value={<Gain amount={valued.gain_aud} />} />
        <Stat label={t('realised')} value={<Gain amount={realised} />} />
      </StatRow>
      {parcels.length === 0 ? (
        <EmptyState icon="package-variant" title={t('empty')} message={t('emptyHint')} />
      ) : (
        <Shortened items={valued.parcels} first={LISTED_AT_FIRST}>
          {rows => <Bleed>{list(rows)}</Bleed>}
        </Shortened>
      )}
    </Stack>
  );
}

export function Parcels({ account, instrument }) {
  const { t } = useTranslation('holdings', { keyPrefix: 'parcels' });
  const query = useParcels(account, instrument.symbol);
  return (
    <Stack gap={space.sm}>
      <QueryView query={query} skeleton={<ListSkeleton rows={3} avatar={false} padded={false} />}>
        {({ items, taxpayer, realised_aud: realised }) => (
          <ValuedParcels
            account={account}
            instrument={instrument}
            taxpayer={taxpayer}
            parcels={items}
            realised={realised}
          />
        )}
      </QueryView>
      <Bleed>
        <ParcelMethodRow account={account} />
      </Bleed>
      <Text variant="small" tone="muted">
        {t('about')} {t(`rule.${query.data?.taxpayer?.residency.is_foreign ? 'foreign' : account.type}`)}
      </Text>
    </Stack>
  );
}
