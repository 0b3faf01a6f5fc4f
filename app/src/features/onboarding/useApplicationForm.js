import { checkStep, STEPS } from '@brolga/core/onboarding/steps';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks';
import { goBack, openPath } from '../../navigation';
import { api } from '../../services/api';
import { showToast } from '../../shared';
import { errorsIn } from './fields/context';
import { applicationPath, UPLOAD_KEY, useRefreshApplications } from './queries';
import { useAutosave } from './useAutosave';

/** The state of a step-by-step application. It opens at the first step that is not finished. */
export function useApplicationForm(application) {
  const { t } = useTranslation('onboarding');
  const questions = STEPS[application.kind];
  const steps = questions.length > 1 ? [...questions, 'review'] : questions;
  const firstUnfinished = values =>
    questions.find(question => !checkStep(question, values, application).cleaned) ?? steps.at(-1);

  const [{ step, isRevisiting }, setPlace] = useState(() => ({ step: firstUnfinished(application.details) }));
  const [documents, setDocuments] = useState(application.documents);
  const isUploading = useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
  const index = steps.indexOf(step);
  const isLast = index === steps.length - 1;

  const form = useFormik({
    initialValues: application.details,
    validate: values => (step === 'review' ? {} : errorsIn(step, values, application)),
    onSubmit(values) {
      if (isLast) submission.mutate();
      else goTo(isRevisiting ? firstUnfinished(values) : steps[index + 1], { isRevisiting });
    },
  });
  const autosave = useAutosave(application, form.values);
  const allowLeaving = useLeaveGuard(Boolean(autosave.error));
  const refresh = useRefreshApplications();

  const submission = useMutation({
    async mutationFn() {
      await autosave.whenSaved();
      return api.post(`${applicationPath(application)}/submit`);
    },
    async onSuccess({ kind, status, revision }) {
      await refresh();
      allowLeaving();
      showToast(t(status === 'approved' ? 'form.opened' : 'form.submitted', { context: kind }));
      if (kind === 'identity' && revision === 1) openPath('/onboarding/account-type', { replace: true });
      else goBack();
    },
  });

  /** Fields that have only just appeared are not yet at fault. */
  const hideErrors = () => form.setFormikState(state => ({ ...state, submitCount: 0, touched: {} }));

  function goTo(next, how) {
    autosave.save();
    submission.reset();
    hideErrors();
    setPlace({ step: next, ...how });
  }

  return {
    application,
    form,
    step,
    index,
    total: steps.length,
    isLast,
    isUploading,
    autosave,
    submission,
    hideErrors,
    goBack: () => (index > 0 && !(isLast && application.review_note) ? goTo(steps[index - 1]) : goBack()),
    revisit: earlier => goTo(earlier, { isRevisiting: true }),
    documentOf: id => documents.find(document => document.id === id),
    addDocument: document => setDocuments(known => [...known, document]),
  };
}
