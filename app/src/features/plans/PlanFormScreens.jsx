import { checkCanInvest } from '@brolga/core/plans/terms';
import { useTranslation } from 'react-i18next';
import { WhenLoaded, WithRealAccount } from '../cash/gates';
import { useAccountOf, useRecord } from '../cash/queries';
import { useTradingRules } from '../instrument/useTradingRules';
import { PlanForm } from './PlanForm';
import { usePlan } from './queries';

function WithRules({ title, ...form }) {
  return (
    <WhenLoaded title={title} query={useTradingRules()}>
      {rules => <PlanForm rules={rules} {...form} />}
    </WhenLoaded>
  );
}

function FromBasket({ id, title }) {
  const query = useRecord('baskets', id);
  const account = useAccountOf(query.data);
  return (
    <WhenLoaded title={title} query={query}>
      {basket => (
        <WithRules
          title={title}
          account={account}
          legs={basket.legs.map(({ symbol, weight }) => ({ symbol, pct: weight }))}
        />
      )}
    </WhenLoaded>
  );
}

/** Starts empty, from a `symbol` or from a `basket`. */
export function NewPlanScreen({ route }) {
  const { t } = useTranslation('plans');
  const { symbol, basket } = route.params ?? {};
  const title = t('form.new');
  if (basket) return <FromBasket id={basket} title={title} />;
  return (
    <WithRealAccount title={title} check={checkCanInvest}>
      {account => <WithRules title={title} account={account} legs={symbol ? [{ symbol, pct: '100' }] : []} />}
    </WithRealAccount>
  );
}

export function EditPlanScreen({ route }) {
  const { t } = useTranslation('plans');
  const query = usePlan(route.params.id);
  const account = useAccountOf(query.data);
  return (
    <WhenLoaded title={t('form.edit')} query={query}>
      {plan => <WithRules title={t('form.edit')} account={account} saved={plan} />}
    </WhenLoaded>
  );
}
