import { useTranslation } from 'react-i18next';
import { openPath, useFollowAccount } from '../../navigation';
import { EmptyState, Screen } from '../../shared';
import { WhenLoaded } from '../cash/gates';
import { useAccountOf, useRecord } from '../cash/queries';

/** Gives the screen `children(source, { account, query })` a plan or basket, for as long as that exists. */
export function WithSource({ kind, id, title, children }) {
  const { t } = useTranslation(kind);
  const query = useRecord(kind, id);
  const account = useAccountOf(query.data);
  useFollowAccount(query.data?.account_id);

  if (query.error?.code === 'not_found') {
    const seeAll = { title: t('gone.seeAll'), onPress: () => openPath(`/invest?tab=${kind}`) };
    return (
      <Screen title={title}>
        <EmptyState
          role="status"
          icon="trash-can-outline"
          title={t('gone.title')}
          message={t('gone.message')}
          action={seeAll}
        />
      </Screen>
    );
  }
  return (
    <WhenLoaded title={title} query={query}>
      {source => children(source, { account, query })}
    </WhenLoaded>
  );
}
