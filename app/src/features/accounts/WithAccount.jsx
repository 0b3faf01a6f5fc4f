import { Fragment } from 'react';
import { PageSkeleton, QueryView } from '../../shared';
import { NoAccount } from './NoAccount';
import { useCurrentAccount } from './queries';

/** Renders `children(account)` for the current account, once there is one. Each account starts it afresh. */
export function WithAccount({ realOnly, quiet = true, skeleton = <PageSkeleton padded />, children }) {
  const { account, query } = useCurrentAccount({ realOnly });
  return (
    <QueryView query={query} quiet={quiet} skeleton={skeleton}>
      {() => (account ? <Fragment key={account.id}>{children(account)}</Fragment> : <NoAccount />)}
    </QueryView>
  );
}
