import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { DockContext } from '../shared';
import { store } from '../store';
import { accountSelected, selectAccountId } from '../store/session';

// The records beneath, such as the plan under its run, would only switch the account back.
function closeRecords(navigation) {
  const beneath = navigation.getState().routes.slice(0, -1);
  navigation.pop(beneath.length - beneath.findLastIndex(route => !route.params?.id));
}

/**
 * Makes an account the current one while this screen is in front, so that whatever is opened from it happens there.
 * Choosing another account closes the screen, since its contents would then stand under the wrong name.
 */
export function useFollowAccount(accountId, { closes = true } = {}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dock = useContext(DockContext);

  useLayoutEffect(() => {
    if (!accountId || !isFocused) return;
    const select = () => store.dispatch(accountSelected(accountId));
    select();
    if (!closes) return;
    return store.subscribe(() => {
      const chosen = selectAccountId(store.getState());
      if (!chosen || chosen === accountId || !navigation.isFocused()) return;
      if (dock) return dock.close();
      closeRecords(navigation);
      // A form with unsaved changes stays to ask about them.
      if (navigation.isFocused()) select();
    });
  }, [accountId, closes, dock, isFocused, navigation]);
}
