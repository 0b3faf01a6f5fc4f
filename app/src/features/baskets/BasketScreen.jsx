import { formatAmount, formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath } from '../../navigation';
import {
  AdviceNotice,
  Button,
  Columns,
  ListRow,
  Panel,
  QueryView,
  Row,
  Screen,
  Section,
  Stat,
  StatRow,
} from '../../shared';
import { useMask } from '../accounts/masking';
import { FOOTER_WIDTH } from '../cash/SubmitFooter';
import { Allocation, Gain, SourceHeading } from '../plans/Allocation';
import { DeleteButton } from '../plans/DeleteButton';
import { RunList } from '../plans/RunList';
import { WithSource } from '../plans/WithSource';

export function BasketScreen({ route }) {
  const { t } = useTranslation('baskets');
  return (
    <WithSource kind="baskets" id={route.params.id} title={t('title')}>
      {(basket, { account, query }) => (
        <Screen
          title={t('title')}
          width="wide"
          onRefresh={query.refetch}
          actions={<DeleteButton kind="baskets" source={basket} />}
          footer={<MainActions basket={basket} />}
        >
          <QueryView query={query}>{() => <Basket basket={basket} account={account} />}</QueryView>
        </Screen>
      )}
    </WithSource>
  );
}

function MainActions({ basket }) {
  const { t } = useTranslation('baskets');
  return (
    <Row style={FOOTER_WIDTH}>
      <Button grow variant="secondary" title={t('edit')} onPress={() => openPath(`/baskets/${basket.id}/edit`)} />
      <Button grow title={t('invest')} onPress={() => openPath(`/baskets/${basket.id}/invest`)} />
    </Row>
  );
}

function Basket({ basket, account }) {
  const { t } = useTranslation('baskets');
  const mask = useMask();
  return (
    <Columns>
      <>
        <SourceHeading
          source={basket}
          title={basket.name}
          figure={mask(formatAmount(basket.value))}
          unit="AUD"
          caption={[t('value'), account.name].filter(Boolean).join(' · ')}
        />
        {dec(basket.money_in).gt(0) && (
          <Panel>
            <StatRow>
              <Stat label={t('plans:growth.moneyIn')} value={mask(formatMoney(basket.money_in, 'AUD'))} />
              <Stat label={t('return')} value={mask(<Gain source={basket} variant="body" weight="semibold" />)} />
            </StatRow>
          </Panel>
        )}
        <Allocation source={basket} currency="AUD" />
        <ListRow
          padded={false}
          chevron
          icon="calendar-sync-outline"
          title={t('makePlan')}
          subtitle={t('plans:links.startHint')}
          onPress={() => openPath(`/plans/new?basket=${basket.id}`)}
        />
      </>
      <>
        <Section title={t('runs.title')}>
          <RunList kind="baskets" source={basket} empty={t('runs.none', { returnObjects: true })} />
        </Section>
        <AdviceNotice />
      </>
    </Columns>
  );
}
