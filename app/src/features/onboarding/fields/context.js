import { checkStep } from '@brolga/core/onboarding/steps';
import { setIn } from 'formik';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldProps } from '../../../shared';

export const ApplicationContext = createContext(null);

/** A step's problems, nested as formik wants them. */
export const errorsIn = (step, values, application) =>
  Object.entries(checkStep(step, values, application).problems).reduce(
    (errors, [path, message]) => setIn(errors, path, message),
    {},
  );

/** The open form, with `t`, and `field(name)`: the label and formik props for any kit field. */
export function useOpenForm() {
  const { t } = useTranslation('onboarding');
  const state = useContext(ApplicationContext);
  const { kind } = state.application;
  const field = name => ({
    label: t(`fields.${name.split('.').at(-1)}`, { context: kind }),
    ...fieldProps(state.form, name),
  });
  return { ...state, t, kind, field, values: state.form.values };
}
