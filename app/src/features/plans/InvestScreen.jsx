import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { EmptyState, EndlessList, Icon, ListRow, QueryView, Row, Screen, Stack, Tabs, Text } from '../../shared';
import { space } from '../../theme';
import { AccountSwitcher, NoAccount, useCurrentAccount, useMoney } from '../accounts';
import { formatRunDay, planName, planStatus } from './labels';
import { useRuns } from './queries';
import { RunRow } from './RunList';
import { SourceList } from './SourceList';

const HOW_IT_WORKS = { choose: 'chart-donut', carry: 'piggy-bank-outline', control: 'pause-circle-outline' };

function NextRun({ plan }) {
  const { t } = useTranslation('plans');
  const money = useMoney();
  if (!plan.next_run) return null;
  const isShort = dec(plan.funding.shortfall).gt(0);
  const tone = isShort ? 'gold' : 'muted';
  return (
    <Row gap={6}>
      <Icon name={isShort ? 'alert-outline' : 'calendar-clock-outline'} size={16} tone={tone} />
      <Text variant="small" weight="medium" tone={tone} grow>
        {t(isShort ? 'card.nextShort' : 'card.next', {
          date: formatRunDay(plan.next_run),
          amount: money(plan.funding.shortfall, plan.currency),
        })}
      </Text>
    </Row>
  );
}

function Plans({ account }) {
  const { t } = useTranslation('plans');
  const money = useMoney();
  const describe = plan => ({
    title: planName(t, plan),
    badge: planStatus(t, plan),
    caption: `${money(plan.amount, plan.currency)} ${t(`every.${plan.frequency}`)}`,
    note: <NextRun plan={plan} />,
  });
  const intro = (
    <Stack gap={0}>
      {Object.entries(HOW_IT_WORKS).map(([step, icon]) => (
        <ListRow
          key={step}
          padded={false}
          icon={icon}
          title={t(`intro.${step}.title`)}
          subtitle={t(`intro.${step}.detail`)}
        />
      ))}
    </Stack>
  );
  return <SourceList kind="plans" account={account} icon="calendar-sync-outline" describe={describe} intro={intro} />;
}

function Baskets({ account }) {
  const { t } = useTranslation('baskets');
  const describe = basket => ({ title: basket.name, caption: t('count', { count: basket.legs.length }) });
  return <SourceList kind="baskets" account={account} icon="basket-outline" describe={describe} />;
}

function History({ account }) {
  const { t } = useTranslation('plans');
  return (
    <EndlessList
      query={useRuns(account)}
      renderItem={run => <RunRow run={run} named />}
      empty={<EmptyState icon="history" title={t('history.none')} message={t('history.noneHint')} />}
    />
  );
}

const TABS = new Map([
  ['plans', Plans],
  ['baskets', Baskets],
  ['history', History],
]);

export function InvestScreen({ route, navigation }) {
  const { t } = useTranslation('plans');
  const { account, query } = useCurrentAccount({ realOnly: true });
  const tab = TABS.has(route.params?.tab) ? route.params.tab : 'plans';
  const Tab = TABS.get(tab);
  const options = [...TABS.keys()].map(value => ({ value, label: t(`tabs.${value}`) }));
  return (
    <Screen
      inTab
      width="wide"
      scroll={false}
      header={
        <Tabs
          label={t('tab')}
          options={options}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
          style={{ marginTop: space.sm }}
        />
      }
    >
      <Row padded>
        <AccountSwitcher realOnly />
      </Row>
      {account ? (
        <Tab key={account.id} account={account} />
      ) : (
        <QueryView query={query}>{() => <NoAccount />}</QueryView>
      )}
    </Screen>
  );
}
