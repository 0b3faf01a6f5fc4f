import { formatAmount, formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo, Slot } from '../../navigation';
import { AdviceNotice, Button, Columns, ListRow, Panel, Row, Section, Stat, StatRow } from '../../shared';
import { IfCan, useMask } from '../accounts';
import { FOOTER_WIDTH } from '../cash';
import { Allocation, Gain, RebalanceLinks, RunList, SourceHeading, SourceScreen } from '../plans';

export const BasketScreen = ({ route }) => (
  <SourceScreen kind="baskets" id={route.params.id} footer={basket => <MainActions basket={basket} />}>
    {(basket, account) => <Basket basket={basket} account={account} />}
  </SourceScreen>
);

function MainActions({ basket }) {
  const { t } = useTranslation('baskets');
  return (
    <Row style={FOOTER_WIDTH}>
      <Button grow variant="secondary" title={t('edit')} onPress={() => openPath(pathTo.editBasket(basket.id))} />
      <Button grow title={t('invest')} onPress={() => openPath(pathTo.investInBasket(basket.id))} />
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
        <RebalanceLinks kind="baskets" source={basket} account={account} />
        <Slot name="legs.notices" legs={basket.legs} />
        <IfCan account={account} action="trade">
          <ListRow
            padded={false}
            chevron
            icon="calendar-sync-outline"
            title={t('makePlan')}
            subtitle={t('plans:links.startHint')}
            onPress={() => openPath(pathTo.newPlan({ basket: basket.id }))}
          />
        </IfCan>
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
