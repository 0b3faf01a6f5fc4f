import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { goBack } from '../../navigation';
import { Button, FieldError, Panel, Screen, ScrollBody, Switch, Text } from '../../shared';
import { can, useCurrentAccount, WithAccount } from '../accounts';
import { DisclosureGate } from '../disclosures';
import { useSwitchOptions } from './queries';

function AccountSwitch({ account }) {
  const { t } = useTranslation('accounts');
  const isOffline = useIsOffline();
  const change = useSwitchOptions(account);
  const canManage = can(account, 'manage');
  const isActive = account.state === 'active';
  return (
    <Panel gap={0}>
      <Switch
        label={account.name}
        hint={isActive ? !canManage && t('notPermitted.manage', { name: account.name }) : t(`states.${account.state}`)}
        value={account.options_enabled}
        disabled={!isActive || !canManage || isOffline || change.isPending}
        onChange={change.mutate}
      />
      <FieldError>{change.error?.message}</FieldError>
    </Panel>
  );
}

/** Switches live options on or off for each account, after the risk disclosure. */
export function OptionsAccessScreen() {
  const { t } = useTranslation('options', { keyPrefix: 'access' });
  const { accounts } = useCurrentAccount({ realOnly: true });
  return (
    <Screen title={t('title')} scroll={false}>
      <DisclosureGate kind="options">
        <WithAccount realOnly quiet={false}>
          {() => (
            <ScrollBody>
              <Text tone="muted">{t('about')}</Text>
              {accounts.map(account => (
                <AccountSwitch key={account.id} account={account} />
              ))}
              <Button title={t('done')} onPress={goBack} />
            </ScrollBody>
          )}
        </WithAccount>
      </DisclosureGate>
    </Screen>
  );
}
