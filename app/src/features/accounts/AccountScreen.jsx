import { Screen } from '../../shared';
import { useCurrentAccount } from './queries';
import { WithAccount } from './WithAccount';

/** A screen about the current real account, which it names under its title. `children(account)` does its own scrolling. */
export function AccountScreen({ children, ...screen }) {
  const { account } = useCurrentAccount({ realOnly: true });
  return (
    <Screen subtitle={account?.name} scroll={false} {...screen}>
      <WithAccount realOnly>{children}</WithAccount>
    </Screen>
  );
}
