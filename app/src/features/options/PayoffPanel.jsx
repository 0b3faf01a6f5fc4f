import { formatAmount, formatMoney, formatSigned } from '@brolga/core/format';
import { parseOptionSymbol } from '@brolga/core/instruments/optionSymbol';
import { dec, sumOf } from '@brolga/core/money';
import { breakEvens, mostLost, payoffAt, payoffCurve } from '@brolga/core/options/payoff';
import { useTranslation } from 'react-i18next';
import { useQuote } from '../../hooks';
import { LineChart, Panel, Stat, StatRow, ValueRow } from '../../shared';
import { useMoney, usePositions } from '../accounts';

/** The account's shares of the underlying, and its contracts of the same expiry. Shares of unknown cost have no payoff. */
function relatedLegs(positions, { underlying, expiry }) {
  return positions.flatMap(({ symbol, qty, cost, multiplier }) => {
    const contract = parseOptionSymbol(symbol);
    const isRelated = symbol === underlying || (contract?.underlying === underlying && contract.expiry === expiry);
    return isRelated && cost !== null ? { instrument: contract ?? { symbol, multiplier }, qty, cost } : [];
  });
}

const breakEvenText = legs => breakEvens(legs).map(formatAmount).join(' / ') || null;

export function PayoffPanel({ account, instrument, order, estimate }) {
  const { t } = useTranslation('options', { keyPrefix: 'payoff' });
  const { underlying, currency } = instrument;
  const spot = useQuote(underlying, quote => quote.last);
  const held = relatedLegs(usePositions(account.id).data?.items ?? [], instrument);
  const money = useMoney();
  if (!estimate) return null;

  const isBuy = order.side === 'buy';
  const sign = isBuy ? 1 : -1;
  const own = [{ instrument, qty: dec(order.qty).times(sign), cost: dec(estimate.total).times(sign) }];
  const together = [...held, ...own];
  const left = sumOf(
    together.filter(leg => leg.instrument.symbol === instrument.symbol),
    'qty',
  );
  if (left.lt(0) || sumOf(together, 'qty').eq(0)) return null;

  const curve = payoffCurve(together, spot ?? instrument.strike);
  const series = [
    isBuy && { label: t('order'), area: true, points: curve.map(({ x }) => ({ x, y: payoffAt(own, x) })) },
    held.length > 0 && { label: t(isBuy ? 'combined' : 'afterSale', { underlying }), points: curve },
  ];
  return (
    <Panel title={t('title')} trailing={t('axis', { underlying })}>
      {isBuy && (
        <StatRow>
          <Stat label={t('breakEven')} value={breakEvenText(own)} />
          <Stat label={t('mostLost')} value={formatMoney(estimate.max_total, order.pay_currency)} />
        </StatRow>
      )}
      <LineChart
        label={t('chart', { underlying })}
        series={series.filter(Boolean)}
        markers={spot ? [{ x: Number(spot), label: t('now', { price: formatAmount(spot) }) }] : []}
        formatX={formatAmount}
        formatValue={value => formatSigned(value)}
        height={150}
      />
      {held.length > 0 && (
        <>
          <ValueRow label={t('combinedBreakEven')} value={breakEvenText(together)} />
          <ValueRow label={t('combinedMostLost')} value={money(mostLost(together), currency)} />
        </>
      )}
    </Panel>
  );
}
