import { formatAmount, formatDecimal, formatMoney } from '@brolga/core/format';
import { dec, max } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../../navigation';
import { Divider, InstrumentAvatar, ListRow, Panel, Section, Text, ValueRow } from '../../../shared';

// A `rebalance` here may be a preview, which has no `mask`, as it is about to be approved.

/** Its sales, then its buys, each under `describe(trade)`. */
export function Trades({ rebalance, describe, trailing, mask = String }) {
  const { t } = useTranslation('plans', { keyPrefix: 'rebalance' });
  const { conversion } = rebalance;
  const sides = ['sales', 'buys'].filter(side => rebalance[side].length > 0);
  return sides.map(side => (
    <Section key={side} title={t(side)} trailing={trailing} gap={0}>
      {rebalance[side].map(trade => (
        <ListRow
          key={trade.symbol}
          padded={false}
          leading={<InstrumentAvatar symbol={trade.symbol} />}
          title={trade.symbol}
          subtitle={describe(trade)}
          value={dec(trade.cost).gt(0) ? mask(formatMoney(trade.cost, trade.currency)) : undefined}
          valueHint={dec(trade.fees).gt(0) ? t('fees', { fees: mask(formatAmount(trade.fees)) }) : undefined}
          onPress={trade.order ? () => openPath(pathTo.order(trade.order.id)) : undefined}
        />
      ))}
      {side === 'buys' && conversion && (
        <Text variant="caption" tone="muted">
          {t('converted', {
            from: mask(formatMoney(conversion.amount, conversion.currency)),
            to: mask(formatMoney(conversion.to_amount, conversion.to_currency)),
            rate: formatDecimal(conversion.fx_rate, 4),
          })}
        </Text>
      )}
    </Section>
  ));
}

function CurrencySums({ sums, mask }) {
  const { t } = useTranslation('plans');
  const money = amount => mask(formatMoney(amount, sums.currency));
  const [converted, isShort] = [dec(sums.converted), dec(sums.returned).lt(0)];
  const origins = [
    dec(sums.sold).gt(0) && `${t('rebalance.sums.sold')} ${money(sums.sold)}`,
    converted.gt(0) && `${t('rebalance.sums.convertedIn')} ${money(converted)}`,
  ];
  return (
    <Panel title={t('rebalance.sums.title', sums)}>
      <ValueRow label={t('sums.spent')} value={money(sums.spent)} />
      {converted.lt(0) && <ValueRow label={t('rebalance.sums.convertedOut')} value={money(converted.abs())} />}
      <ValueRow
        label={t('sums.fees')}
        hint={dec(sums.fx_fee).gt(0) && t('sums.fx_fee', { amount: money(sums.fx_fee) })}
        value={money(sums.fees)}
      />
      {dec(sums.held).gt(0) && <ValueRow label={t('rebalance.sums.held')} value={money(sums.held)} />}
      <ValueRow
        label={t(isShort ? 'rebalance.sums.taken' : 'sums.leftOver')}
        hint={isShort && t('rebalance.sums.takenHint')}
        value={money(sums.returned)}
      />
      <Divider />
      <ValueRow
        strong
        label={t(converted.gt(0) ? 'sums.amount' : 'rebalance.sums.sold')}
        hint={converted.gt(0) && origins.filter(Boolean).join(' · ')}
        value={money(max(converted, 0).plus(sums.sold))}
      />
    </Panel>
  );
}

/** Where every cent goes, starting in the currency that is converted. In each currency, the rows add up to what came in. */
export const RebalanceSums = ({ rebalance, mask = String }) =>
  rebalance.sums
    .filter(sums => Number(sums.sold) > 0 || Number(sums.converted) > 0 || Number(sums.returned) < 0)
    .sort((a, b) => dec(a.converted).cmp(b.converted))
    .map(sums => <CurrencySums key={sums.currency} sums={sums} mask={mask} />);
