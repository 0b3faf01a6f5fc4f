import { unsigned } from '@brolga/core/onboarding/declarations';
import { checkStep, isMovingCountry, updateSubject } from '@brolga/core/onboarding/steps';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks';
import { goBack } from '../../navigation';
import { Banner, Button, Screen, showToast, Text } from '../../shared';
import { useApproval } from '../approval';
import { ApplicationContext, errorsIn } from './fields/context';
import { updateApproved, useRefreshApplications } from './queries';
import { SignedUsTaxDeclaration, UsTaxStep } from './steps/DeclarationsStep';
import { HomeStep, TaxStep } from './steps/identitySteps';
import { WithApplication } from './WithApplication';

const STEP_VIEWS = { home: HomeStep, tax: TaxStep, us_tax: UsTaxStep };

function UpdateForm({ application, step }) {
  const { t } = useTranslation('onboarding');
  const approve = useApproval();
  const refresh = useRefreshApplications();
  const Step = STEP_VIEWS[step];
  const title = t(`update.${step}`);
  const context = { kind: application.kind, held: application.details, holder: application.holder };

  const saving = useMutation({
    async mutationFn(values) {
      const { cleaned: details } = checkStep(step, values, context);
      const send = approval => updateApproved(application, { step, details, approval });
      if (!(await approve({ title, subject: updateSubject(application, details), send }))) return;
      refresh();
      showToast(t('update.done', { context: step }));
      allowLeaving();
      goBack();
    },
  });
  const form = useFormik({
    initialValues: unsigned(application.details),
    validate: values => errorsIn(step, values, context),
    onSubmit: values => saving.mutate(values),
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  const footer = (
    <>
      {saving.isError && <Banner tone="error" message={saving.error.message} />}
      <Button title={t('update.save', { context: step })} loading={saving.isPending} onPress={form.submitForm} />
    </>
  );
  return (
    <ApplicationContext value={{ application, form }}>
      <Screen title={title} subtitle={application.name} width="narrow" footer={footer}>
        <Text tone="muted">{t(`about.${step}`)}</Text>
        {step === 'tax' && application.details.tax_status === 'tfn' && (
          <Banner tone="neutral" icon="lock-outline" message={t('update.tfnHeld')} />
        )}
        <Step />
        {isMovingCountry(form.values, application.details) && step === 'home' && (
          <SignedUsTaxDeclaration kind="individual" />
        )}
      </Screen>
    </ApplicationContext>
  );
}

const screenFor = step =>
  function UpdateScreen({ route }) {
    return (
      <WithApplication id={route.params.id}>
        {application => <UpdateForm application={application} step={step} />}
      </WithApplication>
    );
  };

export const UpdateAddressScreen = screenFor('home');
export const UpdateTaxScreen = screenFor('tax');
export const UpdateUsTaxScreen = screenFor('us_tax');
