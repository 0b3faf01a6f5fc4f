import { formatDate } from '@brolga/core/calendar/dates';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Button, Panel, QueryView, Text, TextLink } from '../../shared';
import { can, useMoney } from '../accounts';
import { DebitSteps } from './DebitSteps';
import { usePlanDebit } from './queries';
import { RequestBanner } from './RequestBanner';

function whyNoDebit(t, plan, account, debits) {
  if (account.state !== 'active') return t('restricted');
  if (!plan.next_run) return t('noneComing');
  const isNextRunDebited = debits.some(debit => debit.is_run_ahead && debit.run_date <= plan.next_run);
  return !isNextRunDebited && t('fromCash', { date: formatDate(plan.next_run) });
}

/** The last debit stays on show until the next falls due. */
function Progress({ plan, account, request, debits }) {
  const { t } = useTranslation('debits');
  const [first, second] = debits;
  const isOn = request.state === 'active';
  const shown = first?.status === 'scheduled' && second ? second : first;
  const notes = [
    t('from', { ending: request.bank_account.number.slice(-4) }),
    whyNoDebit(t, plan, account, debits),
    shown !== first && t('next', { date: formatDate(first.date) }),
  ];
  return (
    <>
      {isOn && (
        <Text variant="label" tone="muted">
          {notes.filter(Boolean).join(' ')}
        </Text>
      )}
      {shown && (isOn || shown.is_run_ahead || shown.status === 'sent') && <DebitSteps debit={shown} />}
    </>
  );
}

/** On a plan: where its money is on the way from the bank, or the offer of a direct debit. */
export function DebitPanel({ plan, account }) {
  const { t } = useTranslation('debits');
  const money = useMoney();
  const query = usePlanDebit(plan);
  if (!query.data) return query.isError ? <QueryView query={query}>{() => null}</QueryView> : null;

  const { creditor, request, debits } = query.data;
  const canApprove = Boolean(creditor) && can(account, 'move') && !plan.has_ended && request?.state !== 'active';
  const open = () => openPath(pathTo.planDebit(plan.id));
  if (!request && !canApprove) return null;
  return (
    <Panel title={t('title')}>
      <RequestBanner request={request} />
      {request ? (
        <Progress plan={plan} account={account} request={request} debits={debits} />
      ) : (
        <Text variant="label" tone="muted">
          {t('offer', { amount: money(plan.amount, plan.currency) })}
        </Text>
      )}
      {canApprove ? (
        <Button
          size="medium"
          variant="outline"
          icon="bank-outline"
          title={t(request ? 'renew' : 'setUp')}
          onPress={open}
        />
      ) : (
        <TextLink title={t('details')} icon="arrow-right" onPress={open} />
      )}
    </Panel>
  );
}
