import { formatMoney } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Banner, Divider, Panel, ValueRow } from '../../shared';
import { useAud } from './parts';

const PARTS_OF_GAINS = ['discountable_gains', 'later_gains', 'fund_gains'];

export function GainTotals({ account, gains, title }) {
  const { t } = useTranslation('reports', { keyPrefix: 'gains' });
  const aud = useAud();
  const row = (field, more) => <ValueRow label={t(field)} value={aud(gains[field])} {...more} />;
  const ifUnknown = !gains.is_known && { value: aud(null), hint: undefined };
  const hintOf = fields =>
    fields
      .filter(field => gains[field] > 0)
      .map(field => t(`hints.${field}`, { amount: formatMoney(gains[field], 'AUD') }))
      .join('\n');
  return (
    <>
      <Panel title={title}>
        {row('gains', { hint: hintOf(PARTS_OF_GAINS), ...ifUnknown })}
        {row('losses', ifUnknown)}
        {row('loss_brought_forward')}
        {row('discount', { label: t('discount', { name: gains.discount_name }) })}
        <Divider />
        {row('net_gain', { strong: true, hint: account.type === 'individual' && hintOf(['later_net_gain']) })}
        {row('loss_carried_forward')}
      </Panel>
      {Boolean(gains.indexation_notice) && <Banner tone="neutral" message={gains.indexation_notice} />}
    </>
  );
}
