import { LONGEST_MESSAGE } from '@brolga/core/support';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Columns,
  Conversation,
  formatFullMoment,
  Panel,
  QueryView,
  Row,
  showToast,
  Text,
  TextField,
} from '../../kit';
import { ActionButton, api, Facts, OpenButton, Page, useData, useOpen, useSingleMutation } from '../../parts';
import { inWords } from '../../parts/fields';

function Answer({ supportCase: { id, status, messages } }) {
  const { t } = useTranslation('support');
  const [message, setMessage] = useState('');
  const post = (action, body) => api.post(`/console/support-cases/${id}/${action}`, { ...body, seen: messages.length });
  const answering = useSingleMutation({
    mutationFn: () => post('messages', { message }),
    onSuccess() {
      setMessage('');
      showToast(t('answer.sent'));
    },
  });
  return (
    <>
      <TextField
        multiline
        label={t('answer.label')}
        hint={t('answer.hint')}
        maxLength={LONGEST_MESSAGE}
        value={message}
        onChange={setMessage}
      />
      {answering.isError && <Banner tone="error" message={answering.error.message} />}
      <Row wrap>
        <Button
          title={t('answer.send')}
          size="medium"
          disabled={!message.trim()}
          loading={answering.isPending}
          onPress={() => answering.mutate()}
        />
        {status !== 'closed' && messages.some(({ reviewer }) => reviewer) && (
          <ActionButton variant="secondary" {...t('close', { returnObjects: true })} run={() => post('close')} />
        )}
      </Row>
    </>
  );
}

function Subject({ supportCase }) {
  const { t } = useTranslation('support');
  const { transfer, account_id: accountId } = supportCase;
  return (
    <Panel>
      <Text weight="semibold">{supportCase.title}</Text>
      <Facts
        labelOf={name => t(`columns.${name}`)}
        facts={{ status: t(`statuses.${supportCase.status}`), email: supportCase.email }}
      />
      {transfer && (
        <Facts
          labelOf={name => t(`transfer.${name}`)}
          facts={{
            status: inWords(transfer.status),
            method: transfer.method && inWords(transfer.method),
            failure_reason: transfer.failure_reason,
            created_at: formatFullMoment(transfer.created_at),
            ended_at: transfer.ended_at && formatFullMoment(transfer.ended_at),
          }}
        />
      )}
      <Row wrap>
        {!transfer && <OpenButton title={t('openOrder')} path={`/orders/${supportCase.about_id}`} />}
        <OpenButton title={t('openCustomer')} path={`/customers/${accountId}`} />
        <OpenButton title={t('customers:ledger.title')} path={`/accounts/${accountId}/ledger`} />
      </Row>
    </Panel>
  );
}

export function QueryPage({ params }) {
  const open = useOpen();
  const query = useData(`/console/support-cases/${params.id}`);
  return (
    <Page title={query.data?.reference} onBack={() => open('/queries')}>
      <QueryView query={query}>
        {supportCase => (
          <Columns aside>
            <>
              <Conversation
                messages={supportCase.messages.map(({ reviewer, message, ...rest }) => ({
                  ...rest,
                  author: reviewer ?? supportCase.email,
                  text: message,
                  isOwn: Boolean(reviewer),
                }))}
              />
              <Answer supportCase={supportCase} />
            </>
            <Subject supportCase={supportCase} />
          </Columns>
        )}
      </QueryView>
    </Page>
  );
}
