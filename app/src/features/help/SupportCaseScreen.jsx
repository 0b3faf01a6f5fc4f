import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Banner, Bleed, Conversation, ListRow, QueryView, Screen } from '../../shared';
import { useMaskWithin } from '../accounts';
import { CaseBadge } from './CaseRow';
import { MessageForm } from './MessageForm';
import { followUp, useCase } from './queries';

function SupportCase({ id, about, about_id: aboutId, title, status, messages }) {
  const { t } = useTranslation('help');
  const maskWithin = useMaskWithin();
  return (
    <>
      <Bleed>
        <ListRow
          title={maskWithin(title)}
          subtitle={t('case.view', { context: about })}
          status={<CaseBadge status={status} />}
          chevron
          onPress={() => openPath(about === 'order' ? pathTo.order(aboutId) : pathTo.transfer(aboutId))}
        />
      </Bleed>
      <Conversation
        messages={messages.map(({ from, message, ...rest }) => ({
          ...rest,
          author: t('case.from', { context: from }),
          text: maskWithin(message),
          isOwn: from === 'customer',
        }))}
      />
      {status === 'waiting' && <Banner icon="clock-outline" message={t('case.waiting')} />}
      <MessageForm label={t('case.label')} action={t('case.send')} send={message => followUp(id, message)} />
    </>
  );
}

export function SupportCaseScreen({ route }) {
  const { t } = useTranslation('help');
  const query = useCase(route.params.id);
  return (
    <Screen
      title={t('case.title')}
      subtitle={query.data && t('case.reference', { reference: query.data.reference })}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{supportCase => <SupportCase {...supportCase} />}</QueryView>
    </Screen>
  );
}
