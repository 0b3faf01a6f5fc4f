import { deletionSubject } from '@brolga/core/privacy';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Banner, Bleed, Button, formatFullMoment, Icon, ListRow, QueryView, Screen, Section, Text } from '../../shared';
import { space } from '../../theme';
import { Blockers } from '../accounts';
import { useApproval } from '../approval';
import { ExportRow } from './ExportRow';
import { cancelDeletion, fetchDeletion, requestDeletion, useDeletion } from './queries';
import { Unsellable } from './Unsellable';

function Standing({ standing, onChange }) {
  const { t } = useTranslation('privacy');
  const { requested_at: requestedAt, blockers, unsellable } = standing;
  return (
    <>
      {Boolean(requestedAt) && (
        <Banner
          tone="warning"
          icon="clock-outline"
          title={t('requested.title')}
          message={t('requested.message', { time: formatFullMoment(requestedAt) })}
        />
      )}
      {blockers.length > 0 && <Blockers blockers={blockers} />}
      {unsellable.length > 0 && <Unsellable holdings={unsellable} onChange={onChange} />}
      {['erased', 'kept'].map(part => (
        <Section key={part} title={t(`${part}.title`)} gap={space.xs}>
          <Text tone="muted">{t(`${part}.about`)}</Text>
        </Section>
      ))}
      <Section title={t('before.title')} gap={space.xs}>
        <Bleed>
          <ListRow
            leading={<Icon name="file-chart-outline" />}
            title={t('before.reports')}
            subtitle={t('before.reportsHint')}
            chevron
            onPress={() => openPath(pathTo.reports())}
          />
          <ExportRow />
        </Bleed>
      </Section>
    </>
  );
}

export function DeletionScreen() {
  const { t } = useTranslation('privacy');
  const approve = useApproval();
  const query = useDeletion();
  const isRequested = Boolean(query.data?.requested_at);

  async function request() {
    // Nobody is asked to approve a request that the server would refuse.
    const { refusal } = await fetchDeletion();
    if (refusal) throw new Error(refusal);
    return approve({
      subject: deletionSubject(),
      title: t('approve'),
      message: t('approveHint'),
      send: requestDeletion,
    });
  }
  const change = useMutation({
    mutationFn: isRequested ? cancelDeletion : request,
    onSettled: () => query.refetch(),
  });

  const footer = query.data && (
    <>
      {change.isError && <Banner tone="error" message={change.error.message} />}
      <Button
        title={t(isRequested ? 'withdraw' : 'request')}
        variant={isRequested ? 'primary' : 'danger'}
        loading={change.isPending}
        onPress={() => change.mutate()}
      />
    </>
  );
  return (
    <Screen title={t('title')} width="narrow" footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>{standing => <Standing standing={standing} onChange={query.refetch} />}</QueryView>
    </Screen>
  );
}
