import { formatMoney } from '@brolga/core/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { goBack, Slot } from '../../navigation';
import { Button, Panel, Row, Screen, showFailure, showToast, useConfirmDestructive, ValueRow } from '../../shared';
import { can, useMoney } from '../accounts';
import { describeBankAccount, FOOTER_WIDTH, WhenLoaded } from '../cash';
import { WithSource } from '../plans';
import { dayOf } from './DebitSteps';
import { cancelRequest, usePlanDebit } from './queries';
import { RequestBanner } from './RequestBanner';
import { RequestForm, Unavailable } from './RequestForm';
import { DebitHistory, RequestWords } from './RequestParts';

export function PlanDebitScreen({ route }) {
  const { t } = useTranslation('debits');
  return (
    <WithSource kind="plans" id={route.params.id} title={t('title')}>
      {(plan, { account }) => <PlanDebit plan={plan} isAdmin={can(account, 'move')} />}
    </WithSource>
  );
}

function PlanDebit({ plan, isAdmin }) {
  const { t } = useTranslation('debits');
  const [isRenewing, setRenewing] = useState(false);
  function content(debit) {
    const canApprove = isAdmin && debit.creditor;
    if (canApprove && (isRenewing || !debit.request || debit.request.ended_at))
      return <RequestForm plan={plan} debit={debit} />;
    if (!debit.request) return <Unavailable why={isAdmin ? 'notOffered' : 'notAdmin'} />;
    const actions = <Actions plan={plan} request={debit.request} onRenew={canApprove && (() => setRenewing(true))} />;
    return <StoredRequest plan={plan} {...debit} footer={isAdmin && !debit.request.ended_at && actions} />;
  }
  return (
    <WhenLoaded title={t('title')} query={usePlanDebit(plan)}>
      {content}
    </WhenLoaded>
  );
}

function Actions({ plan, request, onRenew }) {
  const { t } = useTranslation('debits');
  const confirm = useConfirmDestructive();
  const isOffline = useIsOffline();

  async function cancel() {
    if (!(await confirm(t('cancel.ask'), t('cancel.effect'), t('cancel.confirm'), t('cancel.keep')))) return;
    await cancelRequest(plan);
    showToast(t('cancel.done'));
    goBack();
  }

  return (
    <Row style={FOOTER_WIDTH}>
      <Button
        grow
        variant="secondary"
        title={t('cancel.button')}
        disabled={isOffline}
        onPress={() => cancel().catch(showFailure)}
      />
      {onRenew && (
        <Button
          grow
          variant={request.state === 'outgrown' ? 'primary' : 'secondary'}
          title={t('current.change')}
          onPress={onRenew}
        />
      )}
    </Row>
  );
}

function StoredRequest({ plan, request, debits, footer }) {
  const { t } = useTranslation('debits');
  const amount = useMoney()(request.amount, 'AUD');
  const every = t(`plans:every.${request.frequency}`);
  return (
    <Screen title={t('title')} width="narrow" footer={footer}>
      <RequestBanner request={request} />
      <Panel>
        <ValueRow label={t('current.bank')} value={describeBankAccount(request.bank_account)} />
        <ValueRow label={t('current.limit')} value={t('current.limitValue', { amount, every })} />
        <ValueRow label={t('current.approved')} value={dayOf(request.created_at)} />
      </Panel>
      <Slot name="debit.sections" debit={{ ...request, account_id: plan.account_id }} />
      <DebitHistory debits={debits} />
      <RequestWords
        paragraphs={request.words.replace(formatMoney(request.amount, 'AUD'), () => amount).split('\n\n')}
      />
    </Screen>
  );
}
