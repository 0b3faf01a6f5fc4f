import { formatMoney, formatPrice } from '@brolga/core/format';
import { workingLimit } from '@brolga/core/orders/prices';
import { describeOrder } from '@brolga/core/orders/progress';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../shared';
import { showPlaced } from '../orders';
import { draftOrder, submitOrder } from './queries';
import { useAcknowledgement } from './useAcknowledgement';

const NO_BREAK_SPACE = '\u00a0';

function wordsFor(draft, account, t) {
  const title = t(`approval.${draft.side}`, {
    order: describeOrder(draft, draft),
    most: formatMoney(draft.estimate.max_total, draft.pay_currency).replace(' ', NO_BREAK_SPACE),
    price: `${draft.currency} ${formatPrice(workingLimit(draft))}`,
  });
  const timing = draft.release_at > draft.created_at ? 'queued' : 'now';
  return {
    title: draft.is_paper ? t('approval.paper', { title }) : title,
    message: t(`approval.${timing}`, { account: account.name, time: formatMoment(draft.release_at) }),
  };
}

/** Takes a request through draft, warnings and approval. `draft` is the server's pricing while that is under way. */
export function usePlacement(account, { replacesScreen }) {
  const { t } = useTranslation('ticket');
  const acknowledge = useAcknowledgement(t('warnings.back'));
  const [progress, setProgress] = useState({});
  // State would still be stale on the second of two quick taps.
  const isUnderWay = useRef(false);

  async function place(request) {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setProgress({ isBusy: true });
    try {
      const draft = await draftOrder(account, request);
      setProgress({ isBusy: true, draft });
      const order = await acknowledge(draft.warnings, codes => submitOrder(draft, codes, wordsFor(draft, account, t)));
      if (order) showPlaced(order, { replace: replacesScreen });
      setProgress({});
    } catch (error) {
      setProgress({ error, refused: request });
    } finally {
      isUnderWay.current = false;
    }
  }

  return { ...progress, place };
}
