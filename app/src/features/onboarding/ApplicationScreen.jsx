import { isEditable } from '@brolga/core/onboarding/kinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnScreen } from '../../hooks';
import { Banner, Button, FieldError, ProgressBar, Screen, Stack } from '../../shared';
import { DisclosureGate, useDisclosure } from '../disclosures';
import { ClashScreen } from './ClashScreen';
import { ApplicationContext } from './fields/context';
import { OnboardingScreen } from './OnboardingScreen';
import { isOutdated } from './queries';
import { StepHeading } from './StepHeading';
import { DeclarationsStep } from './steps/DeclarationsStep';
import { EntityStep, EvidenceStep, PartiesStep, ProofStep, TrusteeStep } from './steps/entitySteps';
import { AboutStep, HomeStep, NameStep, PhotoStep, TaxStep } from './steps/identitySteps';
import { PeopleStep } from './steps/PeopleStep';
import { ReviewStep } from './steps/ReviewStep';
import { useApplicationForm } from './useApplicationForm';
import { WithApplication } from './WithApplication';

const STEP_VIEWS = {
  about: AboutStep,
  name: NameStep,
  home: HomeStep,
  tax: TaxStep,
  photo: PhotoStep,
  entity: EntityStep,
  parties: PartiesStep,
  trustee: TrusteeStep,
  people: PeopleStep,
  evidence: EvidenceStep,
  proof: ProofStep,
  declarations: DeclarationsStep,
  review: ReviewStep,
};

function Footer({ state: { application, form, isLast, isUploading, wasMerged, autosave, submission } }) {
  const { t } = useTranslation('onboarding');
  return (
    <>
      {wasMerged && <Banner tone="warning" title={t('merged.title')} message={t('merged.message')} />}
      {submission.isError && !(wasMerged && isOutdated(submission.error)) && (
        <Banner tone="error" message={submission.error.message} />
      )}
      {autosave.error && !submission.isError && (
        <Banner
          tone="error"
          title={t('form.notSaved')}
          message={autosave.error.message}
          action={{ title: t('form.saveAgain'), onPress: autosave.retry }}
        />
      )}
      {form.submitCount > 0 && !form.isValid && <FieldError>{form.errors.group ?? t('form.fixAbove')}</FieldError>}
      <Button
        title={isLast ? t('form.submit', { context: application.review_note && 'again' }) : t('form.next')}
        loading={submission.isPending || isUploading}
        onPress={form.submitForm}
      />
    </>
  );
}

function ApplicationForm({ application }) {
  const { t } = useTranslation('onboarding');
  const state = useApplicationForm(application);
  const disclosure = useDisclosure('general');
  const { step, index, total } = state;
  const { kind, review_note: note } = application;

  const progress = t('form.progress', { number: index + 1, total });
  const frame = {
    title: application.held ? t('change.title', { context: kind }) : t(`names.${kind}`),
    width: 'narrow',
    ...(total > 1 && {
      subtitle: progress,
      header: (
        <Stack padded>
          <ProgressBar label={progress} value={index + 1} total={total} />
        </Stack>
      ),
    }),
  };
  if (state.autosave.clashes) {
    return (
      <ApplicationContext value={state}>
        <ClashScreen key={application.version} title={frame.title} />
      </ApplicationContext>
    );
  }
  if (state.isLast && !disclosure.data?.accepted) {
    return (
      <Screen {...frame} scroll={false}>
        <DisclosureGate kind="general" />
      </Screen>
    );
  }

  const Step = STEP_VIEWS[step];
  return (
    <ApplicationContext value={state}>
      <Screen {...frame} step={step} footer={<Footer state={state} />}>
        <StepHeading
          title={t(`steps.${step}`, { context: kind })}
          about={t([...(application.held ? [`change.about.${step}`] : []), `about.${step}`], { context: kind })}
        />
        {Boolean(note) && <Banner tone="warning" title={t('reviewerSays')} message={note} />}
        <Step />
      </Screen>
    </ApplicationContext>
  );
}

/** Chooses once, so that a form is never swept away while someone is using it. */
function OpenedApplication({ application }) {
  const [wasEditable] = useState(isEditable(application));
  return wasEditable ? <ApplicationForm application={application} /> : <OnboardingScreen />;
}

export function ApplicationScreen({ route }) {
  // The routes beneath an open form only stand for its earlier steps.
  const isOnScreen = useIsOnScreen();
  const [wasShown, setWasShown] = useState(isOnScreen);
  if (isOnScreen && !wasShown) setWasShown(true);
  if (!wasShown) return null;
  return (
    <WithApplication id={route.params.id}>
      {application => <OpenedApplication key={application.id} application={application} />}
    </WithApplication>
  );
}
