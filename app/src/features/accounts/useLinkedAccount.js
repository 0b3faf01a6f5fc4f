import { useEffect } from 'react';
import { useCurrentAccount } from './queries';

/** Switches to the account that a link names with `?account=`, once. */
export function useLinkedAccount({ route, navigation }) {
  const { select } = useCurrentAccount();
  const id = route.params?.account;
  useEffect(() => {
    if (!id) return;
    select(id);
    navigation.setParams({ account: undefined });
  }, [id, select, navigation]);
}
