import { PageSkeleton, QueryView } from '../../shared';
import { NoAccount } from './NoAccount';
import { useCurrentAccount } from './queries';

/** Renders `children(account)` for the current account, once there is one. */
export function WithAccount({ realOnly, quiet = true, skeleton = <PageSkeleton padded />, children }) {
  const { account, query } = useCurrentAccount({ realOnly });
  return (
    <QueryView query={query} quiet={quiet} skeleton={skeleton}>
      {() => (account ? children(account) : <NoAccount />)}
    </QueryView>
  );
}
