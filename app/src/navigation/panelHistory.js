import { CommonActions } from '@react-navigation/native';

const PANEL = { type: 'panel' };
const hasPanel = route => Boolean(route.params?.panel);

/** Extends the tabs' router so that an open panel is a step in the history, as an open drawer is. Back then closes it. */
export const withPanelHistory = tabs => ({
  getStateForAction(state, action, options) {
    const shown = state.routes[state.index];
    const close = { ...CommonActions.setParams({ panel: undefined }), source: shown.key };
    const isVisit = item => item.type === 'route';
    const bare = { ...state, history: state.history.filter(isVisit) };
    const next = tabs.getStateForAction(bare, action.type === 'GO_BACK' && hasPanel(shown) ? close : action, options);
    if (next === bare) return state;
    if (!next?.history) return next;
    const stepsOf = visit => (hasPanel(next.routes.find(({ key }) => key === visit.key)) ? [visit, PANEL] : [visit]);
    return { ...next, history: next.history.filter(isVisit).flatMap(stepsOf) };
  },
});
