import { useTranslation } from 'react-i18next';
import { openPath, pathTo, useFollowAccount } from '../../navigation';
import { Banner, EmptyState, Panel, QueryView, Screen, Stat, Text, ValueRow } from '../../shared';
import { useHasLargeText } from '../../theme';
import { UnlessMasked } from '../accounts';
import { useOrder } from '../orders';
import { DownloadButton } from '../reports';
import { confirmationFile, useConfirmations } from './queries';

function Confirmation({ orderId, confirmation, latest }) {
  const { t } = useTranslation('confirmations');
  const hasLargeText = useHasLargeText();
  const openLatest = () => openPath(pathTo.confirmation(orderId, latest.version), { replace: true });
  return (
    <>
      <Text variant="title" heading>
        {confirmation.summary}
      </Text>
      {confirmation !== latest && (
        <Banner tone="warning" message={t('outdated')} action={{ title: t('seeLatest'), onPress: openLatest }} />
      )}
      {confirmation.notices.map(notice => (
        <Banner key={notice} message={notice} />
      ))}
      {confirmation.sections.map(({ title, rows }) => (
        <Panel key={title} title={title}>
          {rows.map((row, index) =>
            hasLargeText ? <Stat key={index} label={row.label} value={row.value} /> : <ValueRow key={index} {...row} />,
          )}
        </Panel>
      ))}
      <Text variant="caption" tone="muted">
        {confirmation.notes.join('\n\n')}
      </Text>
    </>
  );
}

export function ConfirmationScreen({ route }) {
  const { t } = useTranslation('confirmations');
  const { id, version } = route.params;
  const query = useConfirmations({ id });
  useFollowAccount(useOrder(id).data?.account_id);
  const confirmation = query.data?.items.find(each => String(each.version) === version);
  const footer = confirmation && <DownloadButton title={t('download')} {...confirmationFile(id, confirmation)} />;
  return (
    <Screen title={t('title')} subtitle={confirmation?.number} footer={footer}>
      <QueryView
        query={query}
        isEmpty={() => !confirmation}
        empty={<EmptyState icon="file-document-outline" title={t('unknown')} />}
      >
        {({ items }) => (
          <UnlessMasked>
            <Confirmation orderId={id} confirmation={confirmation} latest={items[0]} />
          </UnlessMasked>
        )}
      </QueryView>
    </Screen>
  );
}
