import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/**
 * Gives each step of a form a place in the history, so that every kind of Back returns to the step before.
 * The form's route stays on top, keeping its state, and leaves a copy beneath it for each step that it passes.
 * With no such copy, Back goes to the step `earlier`, if any. The form closes only once `mayLeave()` resolves to true.
 */
export function useStepHistory({ earlier, mayLeave, isSafeToLeave }) {
  const navigation = useNavigation();
  const { key, name, params } = useRoute();
  const isClosing = useRef(false);
  const isPassed = route => route.key !== key && route.name === name && route.params.id === params.id;

  function show(place, rearrange) {
    const state = navigation.getState();
    const beneath = rearrange(state.routes.filter(route => route.key !== key));
    const routes = [...beneath, { key, name, params: { id: params.id, ...place } }];
    navigation.reset({ ...state, routes, index: beneath.length });
  }

  function stepBack() {
    const previous = navigation.getState().routes.at(-2);
    if (previous && isPassed(previous)) show(previous.params, beneath => beneath.slice(0, -1));
    else if (earlier) show({ step: earlier }, beneath => beneath);
    else return false;
    return true;
  }

  useEffect(() =>
    navigation.addListener('beforeRemove', async event => {
      const { action } = event.data;
      if (isClosing.current) return;
      if (BACK_ACTIONS.includes(action.type) && stepBack()) return event.preventDefault();
      if (isSafeToLeave()) return;
      event.preventDefault();
      if (await mayLeave()) navigation.dispatch(action);
    }),
  );

  return {
    push: place => show(place, beneath => [...beneath, { key: `${key}-${beneath.length}`, name, params }]),
    /** Forgets the steps, so that the next Back leaves the form. */
    close() {
      isClosing.current = true;
      show(params, beneath => beneath.filter(route => !isPassed(route)));
    },
  };
}
