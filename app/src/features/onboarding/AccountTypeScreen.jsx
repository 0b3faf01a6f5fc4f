import { ACCOUNT_KINDS } from '@brolga/core/onboarding/kinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, QueryView, RadioGroup, Screen } from '../../shared';
import { useAccounts } from '../accounts';
import { KIND_ICONS } from './kindIcons';
import { useStartApplication } from './queries';
import { StepHeading } from './StepHeading';

export function AccountTypeScreen() {
  const { t } = useTranslation('onboarding');
  const accounts = useAccounts();
  const start = useStartApplication({ replace: true });
  const [chosen, setChosen] = useState();
  const hasIndividual = accounts.data?.items.some(
    ({ type, role, state }) => type === 'individual' && role === 'admin' && state !== 'closed',
  );
  const kind = chosen ?? (hasIndividual ? 'smsf' : 'individual');

  const options = ACCOUNT_KINDS.map(value => {
    const disabled = value === 'individual' && hasIndividual;
    return {
      value,
      disabled,
      icon: KIND_ICONS[value],
      label: t(`kinds.${value}`),
      hint: t(`accountType.${disabled ? 'alreadyHeld' : value}`),
    };
  });

  return (
    <Screen
      title={t('accountType.title')}
      width="narrow"
      footer={
        accounts.data && <Button title={t('form.next')} loading={start.isPending} onPress={() => start.mutate(kind)} />
      }
    >
      <StepHeading title={t('accountType.heading')} about={t('accountType.about')} />
      <QueryView query={accounts}>
        {() => (
          <>
            <RadioGroup label={t('accountType.title')} hideLabel options={options} value={kind} onChange={setChosen} />
            <Banner
              icon="clipboard-text-outline"
              title={t('accountType.needs')}
              message={t('accountType.needs', { context: kind })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
