import { useTranslation } from 'react-i18next';
import { LazyBoundary, slotEntries } from '../../navigation';
import { PageSkeleton, Row, Screen, Tabs } from '../../shared';
import { space } from '../../theme';
import { AccountSwitcher, isPaper, useCurrentAccount, WithAccount } from '../accounts';

export function PortfolioScreen({ route, navigation }) {
  const { t } = useTranslation('portfolio');
  const { account } = useCurrentAccount();
  const tabs = slotEntries('portfolio.tabs').filter(tab => tab.onPaper || !isPaper(account));
  const { key, component: Content } = tabs.find(tab => tab.key === route.params?.tab) ?? tabs[0];
  return (
    <Screen
      inTab
      scroll={false}
      width="wide"
      header={
        <>
          <Tabs
            label={t('sections')}
            options={tabs.map(tab => ({ value: tab.key, label: t(tab.title) }))}
            value={key}
            onChange={tab => navigation.setParams({ tab })}
            style={{ marginTop: space.sm }}
          />
          <Row padded>
            <AccountSwitcher />
          </Row>
        </>
      }
    >
      <WithAccount quiet={false}>
        {() => (
          <LazyBoundary fallback={<PageSkeleton padded />}>
            <Content key={key} account={account} />
          </LazyBoundary>
        )}
      </WithAccount>
    </Screen>
  );
}
