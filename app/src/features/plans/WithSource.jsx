import { useTranslation } from 'react-i18next';
import { openPath, pathTo, useFollowAccount } from '../../navigation';
import { EmptyState, Screen } from '../../shared';
import { can, useAccountOf } from '../accounts';
import { WhenLoaded } from '../cash';
import { useSource } from './queries';

/** Gives the screen `children(source, { account, query })` a plan or basket, while that exists and the user's role allows `action`. */
export function WithSource({ kind, id, title, action = 'view', children }) {
  const { t } = useTranslation(kind);
  const query = useSource(kind, id);
  const account = useAccountOf(query.data);
  useFollowAccount(query.data?.account_id);

  if (query.error?.code === 'not_found') {
    const seeAll = { title: t('gone.seeAll'), onPress: () => openPath(pathTo.invest({ tab: kind })) };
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
  if (!can(account, action)) {
    return (
      <Screen title={title}>
        <EmptyState icon="lock-outline" title={t(`accounts:notPermitted.${action}`, { name: account.name })} />
      </Screen>
    );
  }
  return (
    <WhenLoaded title={title} query={query}>
      {source => children(source, { account, query })}
    </WhenLoaded>
  );
}
