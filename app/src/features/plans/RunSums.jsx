import { formatMoney } from '@brolga/core/format';
import { dec, sumOf } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { Divider, Panel, ValueRow } from '../../shared';

/** Where every cent of a run, or of its preview, goes. The rows add up to the amount. */
export function RunSums({ run, carries, mask = String }) {
  const { t } = useTranslation('plans');
  const money = amount => mask(formatMoney(amount, run.currency));
  const partOf = figure => sumOf(run.legs, figure);
  const feeParts = ['brokerage', 'fx_fee']
    .filter(fee => partOf(fee).gt(0))
    .map(fee => t(`sums.${fee}`, { amount: money(partOf(fee)) }));
  const carry = dec(run.carry_change).lt(0) ? 'carryUsed' : 'carried';
  return (
    <Panel title={t('sums.title')}>
      <ValueRow label={t('sums.spent')} value={money(run.spent)} />
      <ValueRow label={t('sums.fees')} hint={feeParts.join(' · ')} value={money(run.fees)} />
      {!dec(run.in_open_orders).eq(0) && <ValueRow label={t('sums.open')} value={money(run.in_open_orders)} />}
      {carries && (
        <ValueRow
          label={t(`sums.${carry}`, { context: run.trigger })}
          hint={!dec(run.carry_change).eq(0) && t(`sums.${carry}Hint`)}
          value={money(run.carry_change)}
        />
      )}
      <ValueRow
        label={t(carries ? 'sums.returned' : 'sums.leftOver')}
        hint={partOf('dropped').gt(0) && t('sums.dropped', { amount: money(partOf('dropped')) })}
        value={money(run.returned)}
      />
      <Divider />
      <ValueRow
        strong
        label={t('sums.amount')}
        hint={Boolean(run.plan_id) && Number(run.income) > 0 && t('sums.income', { amount: money(run.income) })}
        value={money(run.amount)}
      />
    </Panel>
  );
}
