import { useTranslation } from 'react-i18next';
import { Row, Screen } from '../../shared';
import { AccountSwitcher } from '../accounts/AccountSwitcher';
import { WithAccount } from '../accounts/WithAccount';
import { Wallet } from './Wallet';

export function WalletScreen() {
  const { t } = useTranslation('crypto');
  const header = (
    <Row padded>
      <AccountSwitcher realOnly />
    </Row>
  );
  return (
    <Screen title={t('title')} header={header} width="wide" scroll={false}>
      <WithAccount realOnly>{account => <Wallet account={account} />}</WithAccount>
    </Screen>
  );
}
