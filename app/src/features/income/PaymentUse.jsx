import { formatDecimal } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { pathTo } from '../../navigation';
import { Divider, formatMoment, TextLink, ValueRow } from '../../shared';
import { useMoney } from '../accounts';

/** What became of a payment that was to be invested. Its rows add up to the payment after tax. */
export function PaymentUse({ payment: { use, currency }, onOpen }) {
  const { t } = useTranslation('income', { keyPrefix: 'use' });
  const money = useMoney();
  const { state, mode, reason, conversion } = use;
  const hint = reason ? t(`reasons.${reason}`) : use.due_at && t('from', { when: formatMoment(use.due_at) });
  return (
    <>
      <Divider />
      {Number(use.already_invested) > 0 && (
        <ValueRow label={t('already')} hint={t('alreadyHint')} value={money(use.already_invested, currency)} />
      )}
      {Number(use.amount) > 0 && (
        <ValueRow
          label={t(use.is_carried ? 'carried' : [`${state}.${mode}`, 'kept'])}
          hint={hint}
          value={money(use.amount, currency)}
        />
      )}
      {conversion && (
        <ValueRow
          label={t('converted', conversion)}
          hint={t('convertedHint', {
            rate: formatDecimal(conversion.fx_rate, 4),
            fee: money(conversion.fee, currency),
          })}
          value={money(conversion.amount, conversion.currency)}
        />
      )}
      {Boolean(use.run_id) && (
        <TextLink title={t('openRun')} icon="arrow-right" onPress={() => onOpen(pathTo.run(use.run_id))} />
      )}
      {state === 'waiting' && mode === 'plan' && (
        <TextLink title={t('openPlan')} icon="arrow-right" onPress={() => onOpen(pathTo.plan(use.plan_id))} />
      )}
    </>
  );
}
