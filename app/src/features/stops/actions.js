import { chosenTerms, movedTerms, STOP_DAYS } from '@brolga/core/stops/terms';
import { atHigh } from '@brolga/core/stops/trigger';
import { describeStop } from '@brolga/core/stops/words';
import i18next from 'i18next';
import { v4 as randomId } from 'uuid';
import { showFailure, showToast } from '../../shared';
import { remember } from '../requests';
import { editStop } from './queries';

const t = (key, values) => i18next.t(`stops:${key}`, values);

/** A new request's id, and the words in which `stop`, as it will stand, is approved. */
export function askingFor(action, stop, { instrument, isPaper }) {
  const title = t(`approval.${action}`, { symbol: stop.symbol });
  const gap = t(stop.limit_price ? 'approval.limitGap' : 'approval.marketGap', { days: STOP_DAYS });
  return {
    id: randomId(),
    title: isPaper ? t('approval.paper', { title }) : title,
    message: `${describeStop(stop, instrument)} ${gap}`,
  };
}

/** For the changes that need no form. */
async function saveTerms(action, stop, terms) {
  const proposed = atHigh({ ...stop, ...terms }, stop.high_price);
  const words = askingFor(action, proposed, { instrument: stop, isPaper: stop.is_paper });
  const saved = await editStop(stop, terms, words).catch(error => void showFailure(error));
  if (!saved) return;
  remember('stops', saved);
  showToast(t(`saved.${action}`));
}

export const moveStop = (stop, moved) => saveTerms('change', stop, movedTerms(stop, moved));
export const renewStop = stop => saveTerms('renew', stop, chosenTerms(stop));
