import { useTranslation } from 'react-i18next';
import { Row, Screen } from '../../shared';
import { AccountSwitcher } from '../accounts/AccountSwitcher';
import { CashOverview } from './CashOverview';
import { WithRealAccount } from './gates';

export function CashScreen() {
  const { t } = useTranslation('cash');
  return (
    <WithRealAccount title={t('title')}>
      {account => (
        <Screen title={t('title')} scroll={false}>
          <Row padded>
            <AccountSwitcher realOnly />
          </Row>
          <CashOverview account={account} />
        </Screen>
      )}
    </WithRealAccount>
  );
}
