import { refusalOf } from '@brolga/core/refusal';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen } from '../../shared';
import { AccountSwitcher, can, NoAccount, useCurrentAccount } from '../accounts';

/** Stands in for a screen until its `query` has data, then gives way to `children(data)`. */
export function WhenLoaded({ title, query, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query} />
    </Screen>
  );
}

/** Why an account cannot do something yet. `refusal` comes from one of core's account checks. */
function AccountNotReady({ refusal }) {
  const { t } = useTranslation('cash');
  return refusal.code === 'pending_review' ? (
    <EmptyState icon="clock-outline" title={refusal.message} message={t('pendingReview')} />
  ) : (
    <EmptyState icon="lock-outline" title={t('unavailable')} message={refusal.message} />
  );
}

/** Gives the screen `children(account)` the chosen real account, once the user's role allows `action` and it passes `check`. */
export function WithRealAccount({ title, action = 'view', check, children }) {
  const { t } = useTranslation('accounts');
  const { account, query } = useCurrentAccount({ realOnly: true });
  const refusal =
    account &&
    (can(account, action)
      ? refusalOf(() => check?.(account))
      : { message: t(`notPermitted.${action}`, { name: account.name }) });
  if (account && !refusal) return <Fragment key={account.id}>{children(account)}</Fragment>;
  return (
    <Screen title={title} width="narrow">
      <AccountSwitcher realOnly />
      <QueryView query={query}>{() => (account ? <AccountNotReady refusal={refusal} /> : <NoAccount />)}</QueryView>
    </Screen>
  );
}
