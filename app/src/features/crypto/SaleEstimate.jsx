import { formatDate } from '@brolga/core/calendar/dates';
import { formatQty } from '@brolga/core/format';
import { dec, sumOf } from '@brolga/core/money';
import { estimateSale } from '@brolga/core/tax/estimateSale';
import { inAud } from '@brolga/core/valuation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Change, Panel, Text, TextLink, toneOf, ValueRow } from '../../shared';
import { useFxRate, useMask, useMoney } from '../accounts';
import { useTradingRules } from '../instrument';
import { useParcels } from './queries';

const FIRST_LISTED = 3;
const MORE_AT_A_TIME = 50;

function Waiting({ parcels }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'sale' });
  const money = useMoney();
  const last = parcels.reduce((latest, parcel) => (parcel.wait_days > latest.wait_days ? parcel : latest));
  const message = t('wait', {
    count: parcels.length,
    days: t('days', { count: last.wait_days }),
    bought: formatDate(last.acquired_on),
    date: formatDate(last.discount_from),
    gain: money(sumOf(parcels, 'gain_aud'), 'AUD'),
  });
  return <Banner icon="calendar-clock-outline" message={message} />;
}

export function SaleEstimate({ account, instrument, qty, proceeds }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'sale' });
  const money = useMoney();
  const mask = useMask();
  const [listed, setListed] = useState(FIRST_LISTED);
  const parcels = useParcels(account, instrument.symbol).data?.items;
  const now = useTradingRules().data?.now;
  const proceedsAud = inAud(proceeds, instrument.currency, useFxRate() ?? account.fx_rate);
  if (!parcels || !now || !proceedsAud || dec(qty).gt(sumOf(parcels, 'qty'))) return null;

  const sale = estimateSale({ account, parcels, qty, proceedsAud, now });
  const nearlyEligible = sale.parcels.filter(parcel => parcel.wait_days);
  const unlisted = sale.parcels.length - listed;
  return (
    <>
      <Panel>
        <ValueRow
          strong
          label={t(sale.gain_aud.lt(0) ? 'loss' : 'gain')}
          value={money(sale.gain_aud.abs(), 'AUD')}
          tone={toneOf(sale.gain_aud)}
        />
        {sale.parcels.slice(0, listed).map(parcel => (
          <ValueRow
            key={parcel.parcel_id}
            label={t('parcel', { qty: mask(formatQty(parcel.qty)), date: formatDate(parcel.acquired_on) })}
            hint={t(parcel.discountable ? 'costWithDiscount' : 'cost', { cost: money(parcel.cost_aud, 'AUD') })}
            value={mask(<Change amount={parcel.gain_aud} variant="label" />)}
          />
        ))}
        {unlisted > 0 && (
          <TextLink title={t('more', { count: unlisted })} onPress={() => setListed(listed + MORE_AT_A_TIME)} />
        )}
        <Text variant="caption" tone="muted">
          {t('notAdvice')}
        </Text>
      </Panel>
      {nearlyEligible.length > 0 && <Waiting parcels={nearlyEligible} />}
    </>
  );
}
