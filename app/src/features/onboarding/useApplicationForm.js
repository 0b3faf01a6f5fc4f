import { afterEdit } from '@brolga/core/onboarding/declarations';
import { isSameAnswer } from '@brolga/core/onboarding/draft';
import { checkStep, stepsOf } from '@brolga/core/onboarding/steps';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { setIn, useFormik } from 'formik';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, openPath, pathTo } from '../../navigation';
import { showToast, useConfirm } from '../../shared';
import { errorsIn } from './fields/context';
import { isOutdated, submitApplication, UPLOAD_KEY, useRefreshApplications } from './queries';
import { useAutosave } from './useAutosave';
import { useStepHistory } from './useStepHistory';

/** The step that the route names, unless an earlier one is not finished. An edit from the review ends with a reload. */
function usePlace(steps, furthest, start) {
  const { setParams } = useNavigation();
  const { params } = useRoute();
  const [arrival] = useState(params);
  const isReachable = steps.slice(0, steps.indexOf(furthest) + 1).includes(params.step);
  const isKept = isReachable && !(params === arrival && params.from);
  useLayoutEffect(() => {
    if (!isKept) setParams({ step: start, from: undefined });
  }, [isKept, start, setParams]);
  return isKept ? params : { step: start };
}

/** The state of a step-by-step application. It opens at the first step that is not finished. */
export function useApplicationForm(application) {
  const { t } = useTranslation('onboarding');
  const confirm = useConfirm();
  const refresh = useRefreshApplications();
  const questions = stepsOf(application);
  const steps = questions.length > 1 ? [...questions, 'review'] : questions;
  const firstUnfinished = values =>
    questions.find(question => !checkStep(question, values, application).cleaned) ?? steps.at(-1);

  const [uploads, setUploads] = useState([]);
  const [wasMerged, setWasMerged] = useState(false);
  const [wasSigned, setWasSigned] = useState(false);
  const isUploading = useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;

  const form = useFormik({
    initialValues: application.details,
    validate: values => (step === 'review' ? {} : errorsIn(step, values, application)),
    onSubmit(values) {
      setWasMerged(false);
      if (isLast) submission.mutate(values);
      else history.push({ step: from ? firstUnfinished(values) : steps[index + 1], from });
    },
  });
  const { setFormikState } = form;
  const furthest = firstUnfinished(form.values);
  // A new change has every answer filled in already, and the user has come to alter them.
  const { step, from } = usePlace(steps, furthest, application.held && !form.values.evidence ? steps[0] : furthest);
  const index = steps.indexOf(step);
  const isLast = index === steps.length - 1;
  if (form.values.signature && step !== 'declarations' && !wasSigned) setWasSigned(true);

  const autosave = useAutosave(application, form.values, merged => {
    form.setValues(merged);
    setWasMerged(true);
  });

  const history = useStepHistory({
    earlier: !(isLast && application.review_note) && !autosave.clashes && steps[index - 1],
    isSafeToLeave: autosave.isSaved,
    mayLeave: async () =>
      (await autosave.whenSaved().catch(() => null)) ??
      confirm({ ...t('app:discard', { returnObjects: true }), destructive: true }),
  });

  const submission = useMutation({
    async mutationFn(shown) {
      const saved = await autosave.whenSaved();
      // Saving may have brought in another device's answers, which the user must see first.
      if (!saved || !isSameAnswer(saved.details, shown)) return;
      const { kind, status, revision } = await submitApplication(application, saved.version);
      await refresh();
      history.close();
      showToast(t(status === 'approved' ? 'form.opened' : 'form.submitted', { context: kind }));
      if (kind === 'identity' && revision === 1) openPath(pathTo.accountType(), { replace: true });
      else goBack();
    },
    onError: failure => isOutdated(failure) && autosave.catchUp(),
  });

  /** Fields that have only just appeared are not yet at fault. */
  const hideErrors = useCallback(
    () => setFormikState(state => ({ ...state, submitCount: 0, touched: {} })),
    [setFormikState],
  );

  const { save } = autosave;
  const { reset } = submission;
  useLayoutEffect(() => {
    save();
    reset();
    hideErrors();
  }, [step, save, reset, hideErrors]);

  function setFieldValue(name, value) {
    setFormikState(state => ({ ...state, values: afterEdit(state.values, setIn(state.values, name, value)) }));
    return form.setFieldValue(name, value);
  }

  return {
    application,
    form: { ...form, setFieldValue },
    step,
    index,
    total: steps.length,
    isLast,
    isUploading,
    wasMerged,
    wasSigned,
    autosave,
    submission,
    hideErrors,
    revisit: earlier => history.push({ step: earlier, from: 'review' }),
    documentOf: id => [...uploads, ...application.documents].find(document => document.id === id),
    addDocument: document => setUploads(known => [...known, document]),
  };
}
