import { checkCanTransfer } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  Badge,
  Button,
  EmptyState,
  HelpLink,
  IconButton,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  Stack,
  useConfirmDestructive,
} from '../../shared';
import { AccountSwitcher, can } from '../accounts';
import { WithRealAccount } from './gates';
import { describeBankAccount, STATUS_TONES } from './labels';
import { useBankAccounts, useRemoveBankAccount } from './queries';

export function BankAccountsScreen() {
  const { t } = useTranslation('cash');
  return (
    <WithRealAccount title={t('bank.title')} check={checkCanTransfer}>
      {account => <BankAccounts account={account} />}
    </WithRealAccount>
  );
}

function BankAccountRow({ account, bankAccount }) {
  const { t } = useTranslation('cash');
  const confirm = useConfirmDestructive();
  const removal = useRemoveBankAccount(bankAccount);
  const details = describeBankAccount(bankAccount);

  async function remove() {
    if (await confirm(t('bank.askRemove'), details, t('bank.remove'))) removal.mutate();
  }

  return (
    <>
      <ListRow
        padded={false}
        icon="bank-outline"
        title={bankAccount.holder_name}
        badge={
          <Badge
            title={t(bankAccount.awaits_approval ? 'awaitsApproval' : `bank.status.${bankAccount.status}`)}
            tone={STATUS_TONES[bankAccount.status]}
          />
        }
        subtitle={[details, bankAccount.rejection].filter(Boolean).join('\n')}
        action={
          can(account, 'move') && (
            <IconButton
              icon="trash-can-outline"
              label={t('bank.removeNamed', { number: bankAccount.number })}
              onPress={remove}
            />
          )
        }
      />
      <HelpLink after={bankAccount.rejection} />
    </>
  );
}

function BankAccounts({ account }) {
  const { t } = useTranslation('cash');
  const query = useBankAccounts(account.id);
  return (
    <Screen
      title={t('bank.title')}
      width="narrow"
      onRefresh={query.refetch}
      footer={
        can(account, 'move') && (
          <Button title={t('bank.add')} icon="plus" onPress={() => openPath(pathTo.addBankAccount())} />
        )
      }
    >
      <AccountSwitcher realOnly />
      <QueryView
        query={query}
        skeleton={<ListSkeleton rows={2} />}
        empty={<EmptyState icon="bank-outline" title={t('bank.none.title')} message={t('bank.none.message')} />}
      >
        {({ items }) => (
          <Stack gap={0}>
            {items.map(each => (
              <BankAccountRow key={each.id} account={account} bankAccount={each} />
            ))}
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
