import { useTranslation } from 'react-i18next';
import { Row, Screen } from '../../shared';
import { AccountSwitcher } from '../accounts/AccountSwitcher';
import { useLinkedAccount } from '../accounts/useLinkedAccount';
import { WithAccount } from '../accounts/WithAccount';
import { Wallet } from './Wallet';

export function WalletScreen(props) {
  const { t } = useTranslation('crypto');
  useLinkedAccount(props);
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
