import { formatDecimal, formatMoney, formatPercent, formatPrice, formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Divider, formatMoment, Panel, useKit, ValueRow } from '../../shared';
import { likely } from './readTicket';

/** The itemised estimate. `priced` is the ticket's own review, or the server's draft once there is one. */
export function CostPanel({ request, priced, facts: { account, instrument, rates, session } }) {
  const { t } = useTranslation('ticket', { keyPrefix: 'costs' });
  const { isOnHold } = useKit();
  const { side, pay_currency: payCurrency } = request;
  const estimate = likely(priced.estimate);
  const isConverted = payCurrency !== instrument.currency;
  const isFree = ['etf', 'crypto'].includes(instrument.class);
  const figure = (name, currency = instrument.currency) => (estimate ? formatMoney(estimate[name], currency) : null);
  const factors = estimate && [
    formatQty(estimate.qty ?? priced.qty),
    instrument.multiplier > 1 && instrument.multiplier,
    formatPrice(estimate.price),
  ];
  const lowestPrice =
    estimate && `${instrument.currency} ${formatPrice(request.limit_price ?? priced.protection_price)}`;

  return (
    <Panel role="group" aria-label={t('label')} gap={6}>
      <ValueRow label={t(`cost.${side}`)} hint={factors?.filter(Boolean).join(' × ')} value={figure('cost')} />
      {instrument.class === 'crypto' && (
        <ValueRow label={t('spread', { percent: formatPercent(rates.crypto_spread_pct) })} value={figure('spread')} />
      )}
      <ValueRow
        label={t('brokerage')}
        value={isFree ? formatMoney(0, instrument.currency) : figure('brokerage')}
        tone={isFree ? 'gain' : 'text'}
      />
      <ValueRow
        label={t(isConverted ? 'fxFeeAt' : 'fxFee', { percent: formatPercent(rates.fx_pct) })}
        value={figure('fx_fee')}
      />
      <ValueRow label={t('regulatory')} value={figure('fees')} />
      <Divider style={{ marginVertical: 2 }} />
      <ValueRow
        strong
        label={t(`total.${side}`)}
        value={figure('total')}
        hint={isConverted && estimate && t('rate', { rate: formatDecimal(estimate.fx_rate, 4) })}
        valueHint={isConverted && estimate && `≈ ${figure('pay_total', payCurrency)}`}
      />
      {side === 'buy' ? (
        <ValueRow label={t('most')} value={figure('max_total', payCurrency)} />
      ) : (
        <ValueRow label={t('lowest')} value={lowestPrice} />
      )}
      <ValueRow
        label={t('when')}
        hint={
          !session.isOpen && t(instrument.class === 'etf' && instrument.overnight === false ? 'notOvernight' : 'closed')
        }
        tone={session.isOpen ? 'text' : 'gold'}
        value={
          session.isOpen
            ? t(isOnHold && account?.type !== 'paper' ? 'onHold' : 'now', { time: formatMoment(priced.expires_at) })
            : t('opens', { time: formatMoment(priced.release_at) })
        }
        valueHint={!session.isOpen && t('until', { time: formatMoment(priced.expires_at) })}
      />
    </Panel>
  );
}
