import { useTranslation } from 'react-i18next';
import { Row, Screen } from '../../shared';
import { AccountSwitcher, WithAccount } from '../accounts';
import { Wallet } from './Wallet';

export function CryptoScreen() {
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
