import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../hooks';
import { openPath, pathTo } from '../../../navigation';
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  Screen,
  Stack,
  Text,
  useConfirmDestructive,
} from '../../../shared';
import { can } from '../../accounts';
import { WithRealAccount } from '../../cash';
import { describeWallet } from './labels';
import { useRemoveWallet, useWallets } from '../queries';

function RemoveButton({ wallet }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins.addresses' });
  const confirm = useConfirmDestructive();
  const removing = useRemoveWallet(wallet);
  const { label } = wallet;
  const remove = async () =>
    (await confirm(t('askRemove', { label }), t('removing'), t('confirm'), t('keep'))) && removing.mutate();
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('remove', { label })}
      disabled={useIsOffline() || removing.isPending}
      onPress={remove}
    />
  );
}

function Addresses({ account }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins' });
  const query = useWallets(account);
  const canChange = can(account, 'move');
  return (
    <Screen
      title={t('addresses.title')}
      subtitle={account.name}
      width="narrow"
      onRefresh={query.refetch}
      footer={canChange && <Button title={t('addresses.add')} onPress={() => openPath(pathTo.addAddress())} />}
    >
      <Text tone="muted">{t('addresses.about')}</Text>
      <QueryView
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={<EmptyState icon="wallet-outline" {...t('addresses.empty', { returnObjects: true })} />}
      >
        {({ items }) => (
          <Stack gap={0}>
            {items.map(wallet => (
              <ListRow
                key={wallet.id}
                padded={false}
                icon="wallet-outline"
                title={wallet.label}
                badge={wallet.is_waiting && <Badge title={t('addresses.waiting')} tone="gold" />}
                subtitle={describeWallet(t, wallet)}
                action={canChange && <RemoveButton wallet={wallet} />}
              />
            ))}
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}

export function AddressesScreen() {
  const { t } = useTranslation('moves');
  return (
    <WithRealAccount title={t('coins.addresses.title')}>{account => <Addresses account={account} />}</WithRealAccount>
  );
}
