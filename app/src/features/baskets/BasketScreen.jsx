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
import { useAccountOf, useRecord } from '../cash/queries';
import { FOOTER_WIDTH } from '../cash/SubmitFooter';
import { Allocation, Gain, SourceHeading } from '../plans/Allocation';
import { DeleteButton } from '../plans/DeleteButton';
import { RunList } from '../plans/RunList';

export function BasketScreen({ route }) {
  const { t } = useTranslation('baskets');
  const query = useRecord('baskets', route.params.id);
  const basket = query.data;
  const footer = basket && (
    <Row style={FOOTER_WIDTH}>
      <Button grow variant="secondary" title={t('edit')} onPress={() => openPath(`/baskets/${basket.id}/edit`)} />
      <Button grow title={t('invest')} onPress={() => openPath(`/baskets/${basket.id}/invest`)} />
    </Row>
  );
  return (
    <Screen
      title={t('title')}
      width="wide"
      onRefresh={query.refetch}
      actions={basket && <DeleteButton kind="baskets" source={basket} />}
      footer={footer}
    >
      <QueryView query={query}>{() => <Basket basket={basket} />}</QueryView>
    </Screen>
  );
}

function Basket({ basket }) {
  const { t } = useTranslation('baskets');
  const mask = useMask();
  const account = useAccountOf(basket);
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
