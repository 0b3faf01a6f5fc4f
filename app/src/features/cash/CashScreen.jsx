import { useTranslation } from 'react-i18next';
import { QueryView, Row, Screen } from '../../shared';
import { AccountSwitcher, useAccounts } from '../accounts';
import { CashOverview } from './CashOverview';
import { WithRealAccount } from './gates';

export function CashScreen() {
  const { t } = useTranslation('cash');
  const accounts = useAccounts();
  return (
    <WithRealAccount title={t('title')}>
      {account => (
        <Screen title={t('title')} width="wide" scroll={false}>
          <Row padded>
            <AccountSwitcher realOnly />
          </Row>
          <QueryView query={accounts}>{() => <CashOverview account={account} />}</QueryView>
        </Screen>
      )}
    </WithRealAccount>
  );
}
