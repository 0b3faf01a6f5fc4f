import { useEffect } from 'react';
import { useCurrentAccount } from './queries';

/** Switches to the account of the record that a screen has opened, so that whatever is done next happens there. */
export function useFollowAccount(record) {
  const { select } = useCurrentAccount();
  const id = record?.account_id;
  useEffect(() => {
    if (id) select(id);
  }, [id, select]);
}
