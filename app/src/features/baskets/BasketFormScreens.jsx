import { basketTermsSchema, checkCanInvest, MAX_NAME_LENGTH } from '@brolga/core/plans/terms';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks';
import { goBack } from '../../navigation';
import { fieldProps, Screen, Text, TextField } from '../../shared';
import { SubmitFooter, useMoneyForm, WithRealAccount } from '../cash';
import { InvestIn, legNumbers, LegsEditor, legsProblem, WithSource } from '../plans';
import { remember, showSaved } from '../requests';
import { createBasket, editBasket } from './queries';

export function NewBasketScreen() {
  const { t } = useTranslation('baskets');
  return (
    <WithRealAccount title={t('new')} action="trade" check={checkCanInvest}>
      {account => <BasketForm title={t('new')} account={account} />}
    </WithRealAccount>
  );
}

export const InvestInBasketScreen = ({ route }) => <InvestIn kind="baskets" id={route.params.id} />;

export function EditBasketScreen({ route }) {
  const { t } = useTranslation('baskets');
  return (
    <WithSource kind="baskets" id={route.params.id} title={t('edit')} action="trade">
      {(basket, { account }) => <BasketForm title={t('edit')} account={account} saved={basket} />}
    </WithSource>
  );
}

function BasketForm({ title, account, saved }) {
  const { t } = useTranslation('baskets');
  const form = useMoneyForm({
    initialValues: { name: saved?.name ?? '', legs: saved?.legs ?? [] },
    schema: basketTermsSchema,
    numbers: values => legNumbers(values.legs, 'weight'),
    async send(terms, id) {
      const basket = await (saved ? editBasket(saved, terms) : createBasket(account.id, terms, id));
      if (!basket) return;
      allowLeaving();
      if (!saved) return showSaved('baskets', basket);
      remember('baskets', basket);
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  return (
    <Screen
      title={title}
      subtitle={account.name}
      footer={<SubmitFooter form={form} title={t('save')} blocked={legsProblem(t, form.values.legs, 'weight')} />}
    >
      <TextField
        label={t('name')}
        placeholder={t('nameExample')}
        maxLength={MAX_NAME_LENGTH}
        {...fieldProps(form, 'name')}
      />
      <LegsEditor account={account} form={form} field="weight" />
      <Text variant="small" tone="muted">
        {t('savingBuysNothing')}
      </Text>
    </Screen>
  );
}
