import { formatDate } from '@brolga/core/calendar/dates';
import { formatQty } from '@brolga/core/format';
import { dec, sumOf } from '@brolga/core/money';
import { estimateSale } from '@brolga/core/tax/estimateSale';
import { inAud } from '@brolga/core/valuation';
import { useTranslation } from 'react-i18next';
import { Banner, Change, Panel, Shortened, Text, toneOf, ValueRow } from '../../shared';
import { useFxRate, useMask, useMoney } from '../accounts';
import { useTradingRules } from '../instrument';
import { discountText } from './discountText';
import { useParcels } from './queries';

function Waiting({ parcels }) {
  const { t } = useTranslation('holdings');
  const money = useMoney();
  const last = parcels.reduce((latest, parcel) => (parcel.wait_days > latest.wait_days ? parcel : latest));
  const message = t('sale.wait', {
    count: parcels.length,
    relief: t(`sale.reliefs.${last.relief}`),
    days: t('days', { count: last.wait_days }),
    bought: formatDate(last.acquired_on),
    date: formatDate(last.discount_from),
    gain: money(sumOf(parcels, 'gain_aud'), 'AUD'),
  });
  return <Banner icon="calendar-clock-outline" message={message} />;
}

function UsedParcel({ parcel }) {
  const { t } = useTranslation('holdings');
  const money = useMoney();
  const mask = useMask();
  const cost =
    parcel.cost_aud === null ? t('parcels.costUnknown') : t('parcels.costs', { cost: money(parcel.cost_aud, 'AUD') });
  return (
    <ValueRow
      label={t('parcels.bought', {
        context: parcel.cost_aud === null ? 'unknown' : undefined,
        qty: mask(formatQty(parcel.qty)),
        date: formatDate(parcel.acquired_on),
      })}
      hint={parcel.gain_aud > 0 ? `${cost} · ${discountText(t, parcel, 'brief')}` : cost}
      value={mask(<Change amount={parcel.gain_aud} variant="label" />)}
    />
  );
}

function IndexedParts({ sale }) {
  const { t } = useTranslation('holdings');
  const mask = useMask();
  return ['deferred_aud', 'later_aud'].map(part => (
    <ValueRow key={part} label={t(`sale.${part}`)} value={mask(<Change amount={sale[part]} variant="label" />)} />
  ));
}

export function SaleEstimate({ account, instrument, order, estimate }) {
  const { t } = useTranslation('holdings');
  const money = useMoney();
  const { items: parcels, taxpayer } = useParcels(account, instrument.symbol).data ?? {};
  const now = useTradingRules().data?.now;
  const fxRate = useFxRate() ?? account.fx_rate;
  const proceedsAud = estimate && inAud(estimate.pay_total, order.pay_currency, fxRate);
  if (!parcels || !now || !proceedsAud || dec(order.qty).gt(sumOf(parcels, 'qty'))) return null;

  const sale = estimateSale({
    account,
    taxpayer,
    parcels,
    qty: order.qty,
    proceedsAud,
    now,
    expiry: instrument.expiry,
  });
  const nearlyEligible = sale.parcels.filter(parcel => parcel.wait_days);
  return (
    <>
      <Panel gap={6}>
        <ValueRow
          strong
          label={t(sale.gain_aud?.lt(0) ? 'sale.loss' : 'sale.gain')}
          value={sale.gain_aud ? money(sale.gain_aud.abs(), 'AUD') : t('parcels.unknown')}
          tone={toneOf(sale.gain_aud)}
        />
        {sale.gain_aud && sale.deferred_aud && <IndexedParts sale={sale} />}
        <Shortened items={sale.parcels} first={1}>
          {listed => listed.map(parcel => <UsedParcel key={parcel.parcel_id} parcel={parcel} />)}
        </Shortened>
        <Text variant="caption" tone="muted">
          {sale.parcels.some(parcel => parcel.awaited_cpi.length > 0) && `${t('sale.latestCpi')} `}
          {t('sale.notAdvice')}
        </Text>
      </Panel>
      {nearlyEligible.length > 0 && <Waiting parcels={nearlyEligible} />}
    </>
  );
}
