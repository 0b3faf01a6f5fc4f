import { formatDecimal, formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { MOST_RUNS, NEAR_ENOUGH_POINTS } from '@brolga/core/plans/rebalance/drift';
import { useTranslation } from 'react-i18next';
import { Change, Panel, Text, ValueRow } from '../../../shared';

/** What selling costs, in fees and in gain to be taxed. */
export function CostOfSelling({ preview, account }) {
  const { t } = useTranslation('plans', { keyPrefix: 'rebalance.selling' });
  const gain = preview.gain_aud && dec(preview.gain_aud);
  const charged = preview.sums.filter(sums => dec(sums.fees).gt(0));
  const fees = (charged.length > 0 ? charged : preview.sums.slice(0, 1)).map(sums =>
    formatMoney(sums.fees, sums.currency),
  );
  return (
    <Panel title={t('title')}>
      <ValueRow label={t('fees')} value={fees.join(' + ')} />
      <ValueRow
        label={t(gain?.lt(0) ? 'loss' : 'gain')}
        hint={t('beforeDiscount')}
        value={gain ? formatMoney(gain.abs(), 'AUD') : t('unknown')}
      />
      {preview.sales.length > 1 &&
        preview.sales.map(({ symbol, gain_aud: amount }) => (
          <ValueRow
            key={symbol}
            label={symbol}
            value={amount ? <Change amount={amount} variant="label" /> : t('unknown')}
          />
        ))}
      <Text variant="caption" tone="muted">
        {t('method', { parcels: t(`parcels.${account.parcel_method ?? 'fifo'}`) })}
      </Text>
    </Panel>
  );
}

/** How many runs would get there by buying alone. */
export function WithoutSelling({ kind, outlook: { amount, currency, runs, runs_keeping_to_targets: steered } }) {
  const { t } = useTranslation('plans', { keyPrefix: 'rebalance.without' });
  const counted = count => (count === null ? t('tooMany', { most: formatDecimal(MOST_RUNS, 0) }) : String(count));
  return (
    <Panel title={t('title')}>
      {runs !== 0 && <ValueRow label={t(kind, { amount: formatMoney(amount, currency) })} value={counted(runs)} />}
      {kind === 'plans' && steered !== runs && <ValueRow label={t('steered')} value={counted(steered)} />}
      <Text variant="caption" tone="muted">
        {t(runs === 0 ? 'there' : 'how', { points: NEAR_ENOUGH_POINTS })}
      </Text>
    </Panel>
  );
}
