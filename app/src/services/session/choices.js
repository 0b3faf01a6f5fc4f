import { shallowEqual } from 'react-redux';
import { store } from '../../store';
import { preferencesChanged } from '../../store/preferences';
import { deviceStorage, userStorage } from '../device/storage';

const choicesOf = ({ session, preferences }) => ({ accountId: session.accountId, preferences });

export async function restoreTheme() {
  const theme = await deviceStorage.read('theme');
  if (theme) store.dispatch(preferencesChanged({ theme }));
}

/** Restores the user's preferences and gives the account that they last chose. */
export async function restoreChoices() {
  const saved = await userStorage.read('choices');
  store.dispatch(preferencesChanged(saved?.preferences));
  return saved?.accountId ?? null;
}

export function keepChoices() {
  let saved = choicesOf(store.getState());
  return store.subscribe(() => {
    const choices = choicesOf(store.getState());
    if (shallowEqual(choices, saved)) return;
    saved = choices;
    userStorage.write('choices', choices);
    deviceStorage.write('theme', choices.preferences.theme);
  });
}
