import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { EmptyState, Screen, Text } from '../../shared';
import { MessageForm } from './MessageForm';
import { openCase } from './queries';

export function NewSupportCaseScreen({ route }) {
  const { t } = useTranslation('help');
  const { about, id } = route.params;
  if (about !== 'order' && about !== 'transfer') {
    return (
      <Screen title={t('ask.title')}>
        <EmptyState icon="message-text-outline" title={t('ask.unknown')} />
      </Screen>
    );
  }
  return (
    <Screen title={t(`ask.${about}`)} width="narrow">
      <Text tone="muted">
        {t('ask.lead')} {t('ask.carriesOn', { context: about })}
      </Text>
      <MessageForm
        label={t('ask.label')}
        action={t('ask.send')}
        send={message => openCase(about, id, message)}
        onSent={supportCase => openPath(pathTo.supportCase(supportCase.id), { replace: true })}
      />
    </Screen>
  );
}
