import { useTranslation } from 'react-i18next';
import { Row, Screen } from '../../shared';
import { AccountSwitcher, WithAccount } from '../accounts';
import { AllOrders } from './OrderLists';

export function OrdersScreen({ route }) {
  const { t } = useTranslation('orders');
  return (
    <Screen
      title={t('title')}
      scroll={false}
      width="wide"
      header={
        <Row padded>
          <AccountSwitcher />
        </Row>
      }
    >
      <WithAccount>{account => <AllOrders account={account} initialTab={route.params?.tab} />}</WithAccount>
    </Screen>
  );
}
