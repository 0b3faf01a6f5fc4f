import i18next from 'i18next';
import { AppState } from 'react-native';
import { openPath, pathTo } from '../../navigation';
import { tokens } from '../../services/api/tokens';
import { runInBackground } from '../../services/device/backgroundWork';
import { notifier } from '../../services/device/notifier';
import { showToast } from '../../shared';
import { store } from '../../store';
import { maskWithin } from '../accounts';
import { fetchUnshown, markRead, markShown } from './queries';

const SUMMARY_ID = 'summary';
const MOST_AT_ONCE = 3;

// The socket and a catch-up can bring the same one.
const handled = new Set();

// Whatever fails here stays unshown on the server, which then e-mails it.
const leaveToMail = () => {};

const masked = notification =>
  notification.account_id
    ? { ...notification, title: maskWithin(notification.title), body: maskWithin(notification.body) }
    : notification;

async function show(notification) {
  const bySystem = () =>
    notifier.show({ ...notification, link: notification.link ?? pathTo.notifications() }).then(
      () => true,
      () => false,
    );
  if ((await notifier.permission()) === 'granted' && (await bySystem())) return true;

  const isWatching = AppState.currentState === 'active' && !store.getState().session.isLocked;
  if (isWatching) showToast(notification.title);
  return isWatching;
}

async function showAll(newestFirst) {
  const fresh = newestFirst.filter(({ id }) => !handled.has(id)).map(masked);
  const ids = fresh.map(({ id }) => id);
  ids.forEach(id => handled.add(id));

  const summary = {
    id: SUMMARY_ID,
    title: i18next.t('notifications:missed', { count: ids.length }),
    body: fresh[0]?.title,
  };
  const shown = await Promise.all((ids.length > MOST_AT_ONCE ? [summary] : fresh.reverse()).map(show));
  if (shown.includes(true)) await markShown(ids);
}

export const deliver = notification => showAll([notification]).catch(leaveToMail);

export const deliverMissed = () => fetchUnshown().then(showAll).catch(leaveToMail);

export function openNotification({ id, link }) {
  if (link) openPath(link);
  // Offline, it simply stays unread.
  if (id !== SUMMARY_ID) markRead([id]).catch(() => {});
}

/** Runs as the bundle loads, because the system can start the app, without a window, only to tell it these things. */
export function startDelivery() {
  notifier.onOpened(tapped => tokens.restore().then(() => openNotification(tapped)));
  runInBackground(async () => (await tokens.restore()) && deliverMissed());
}
