import { checkCanInvest } from '@brolga/core/plans/terms';
import { useTranslation } from 'react-i18next';
import { WhenLoaded, WithRealAccount } from '../cash';
import { useTradingRules } from '../instrument';
import { PlanForm } from './PlanForm';
import { WithSource } from './WithSource';

function WithRules({ title, ...form }) {
  return (
    <WhenLoaded title={title} query={useTradingRules()}>
      {rules => <PlanForm rules={rules} {...form} />}
    </WhenLoaded>
  );
}

function FromBasket({ id, title }) {
  return (
    <WithSource kind="baskets" action="trade" id={id} title={title}>
      {({ legs }, { account }) => (
        <WithRules title={title} account={account} legs={legs.map(({ symbol, weight }) => ({ symbol, pct: weight }))} />
      )}
    </WithSource>
  );
}

/** Starts empty, from a `symbol` or from a `basket`. */
export function NewPlanScreen({ route }) {
  const { t } = useTranslation('plans');
  const { symbol, basket } = route.params ?? {};
  const title = t('form.new');
  if (basket) return <FromBasket id={basket} title={title} />;
  return (
    <WithRealAccount title={title} action="trade" check={checkCanInvest}>
      {account => <WithRules title={title} account={account} legs={symbol ? [{ symbol, pct: '100' }] : []} />}
    </WithRealAccount>
  );
}

export function EditPlanScreen({ route }) {
  const { t } = useTranslation('plans');
  return (
    <WithSource kind="plans" action="trade" id={route.params.id} title={t('form.edit')}>
      {(plan, { account }) => <WithRules title={t('form.edit')} account={account} saved={plan} />}
    </WithSource>
  );
}
