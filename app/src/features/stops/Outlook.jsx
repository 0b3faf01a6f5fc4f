import { formatPercent, formatPrice, formatQty } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { MOST_RESENDS } from '@brolga/core/stops/trigger';
import { describeStop } from '@brolga/core/stops/words';
import { useTranslation } from 'react-i18next';
import { Banner, Divider, formatDay, Panel, Text, toneOf, ValueRow } from '../../shared';
import { useMask, useMoney } from '../accounts';

export function WhatItDoes({ stop, instrument = stop }) {
  const mask = useMask();
  return <Text>{describeStop(stop, instrument, mask(formatQty(stop.qty)))}</Text>;
}

export function HoursRow({ market }) {
  const { t } = useTranslation('stops', { keyPrefix: 'outlook' });
  return <ValueRow label={t('when')} value={t(`hours.${market}`)} />;
}

export function GapNotice({ limit }) {
  const { t } = useTranslation('stops', { keyPrefix: limit ? 'limitGap' : 'marketGap' });
  const message = t('message', { limit: limit && formatPrice(limit), times: MOST_RESENDS });
  return <Banner icon="alert-outline" title={t('title')} message={message} />;
}

function Result({ level, estimate, cost, currency }) {
  const { t } = useTranslation('stops', { keyPrefix: 'outlook' });
  const money = useMoney();
  if (!estimate) return null;
  const gain = cost && estimate.total.minus(cost);
  return (
    <>
      <ValueRow label={t(`proceeds.${level}`)} value={money(estimate.total, currency)} />
      {gain && (
        <ValueRow
          strong
          label={t(`${gain.lt(0) ? 'loss' : 'gain'}.${level}`)}
          value={money(gain.abs(), currency)}
          tone={toneOf(gain)}
        />
      )}
    </>
  );
}

/** What a reviewed stop will do, and what that would come to against the holding's average cost. */
export function Outlook({ review, facts: { instrument, rates }, averageCost }) {
  const { t } = useTranslation('stops', { keyPrefix: 'outlook' });
  // One that would sell at once would not get its stop price.
  const { stop, atStop, atTarget } = review.refusal?.code === 'would_trigger' ? {} : review;
  const result = { currency: instrument.currency, cost: stop && averageCost && dec(averageCost).times(stop.qty) };
  return (
    <Panel role="group" aria-label={t('title')} title={t('title')} gap={6}>
      {stop ? <WhatItDoes stop={stop} instrument={instrument} /> : <Text tone="muted">{t('blank')}</Text>}
      <Divider style={{ marginVertical: 2 }} />
      <Result level="stop" estimate={atStop} {...result} />
      <Result level="target" estimate={atTarget} {...result} />
      <HoursRow market={instrument.market} />
      {stop && <ValueRow label={t('ends')} value={formatDay(stop.expires_at)} />}
      {stop && (
        <Text variant="caption" tone="muted">
          {t(instrument.class === 'crypto' ? 'afterSpread' : 'afterFees', {
            percent: formatPercent(rates.crypto_spread_pct),
          })}
        </Text>
      )}
    </Panel>
  );
}
