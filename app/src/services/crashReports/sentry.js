import { captureException, init, setTag } from '@sentry/react-native';
import { store } from '../../store';
import { selectAccountId } from '../../store/session';
import { queryClient } from '../cache/queryClient';
import { appVersion } from '../device/build';
import { anonymise } from './anonymise';

/** Gives the function that reports an error. The only thing that ties a report to a customer is an account id. */
export function startSentry(dsn) {
  init({
    dsn,
    release: appVersion(),
    // The native SDKs send reports of their own, which never pass through beforeSend.
    enableNative: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: anonymise,
  });

  let taggedId;
  function tagAccount() {
    // Until the user picks an account, the app shows their first.
    const accountId = selectAccountId(store.getState()) ?? queryClient.getQueryData(['accounts'])?.items[0]?.id;
    if (accountId !== taggedId) setTag('account_id', accountId ?? 'none');
    taggedId = accountId;
  }
  tagAccount();
  store.subscribe(tagAccount);
  queryClient.getQueryCache().subscribe(tagAccount);
  return captureException;
}
