import * as Sentry from '@sentry/react-native';
import { queryClient } from '../../app/src/services/cache/queryClient';
import { reportCrash, startCrashReports } from '../../app/src/services/crashReports';
import { store } from '../../app/src/store';
import { accountSelected } from '../../app/src/store/session';

test('Sentry is off without a DSN, and with one gets the account id but nothing personal', async () => {
  const crash = new Error('Broken');
  startCrashReports(null);
  await reportCrash(crash);
  expect(Sentry.init).not.toHaveBeenCalled();

  startCrashReports('https://key@sentry.example/1');
  await reportCrash(crash);
  queryClient.setQueryData(['accounts'], { items: [{ id: 'first' }, { id: 'chosen' }] });
  store.dispatch(accountSelected('chosen'));
  expect(Sentry.captureException.mock.calls).toEqual([[crash]]);
  expect(Sentry.setTag.mock.calls).toEqual(['first', 'chosen'].map(id => ['account_id', id]));

  const [[{ beforeSend, enableNative }]] = Sentry.init.mock.calls;
  expect(enableNative).toBe(false);
  const sent = beforeSend({
    user: { email: 'mia@example.com' },
    request: { url: '/markets?q=mia' },
    contexts: { device: { name: 'Mia’s iPhone', model: 'iPhone17,1' } },
    exception: { values: [{ type: 'Error', value: 'No bank account 062-000 12345678 for mia@example.com' }] },
  });
  expect(JSON.stringify(sent)).not.toMatch(/mia|1234/i);
  expect(sent.exception.values[0].value).toBe('No bank account [number] for [e-mail]');
});
