import { formatMoney, formatPrice } from '@brolga/core/format';
import { workingLimit } from '@brolga/core/orders/prices';
import { describeOrder } from '@brolga/core/orders/progress';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks';
import { formatMoment } from '../../shared';
import { showPlaced } from '../orders';
import { draftOrder, submitOrder } from './queries';
import { useAcknowledgement } from './useAcknowledgement';

const NO_BREAK_SPACE = '\u00a0';

function wordsFor(draft, account, t) {
  const isQueued = draft.release_at > draft.created_at;
  const likely = draft.estimate.at_once;
  // A phone's own prompt shows nothing but the title.
  const title = t(likely ? `approval.${isQueued ? 'atOpen' : 'atOnce'}.${draft.side}` : `approval.${draft.side}`, {
    likely: likely && `${draft.currency}${NO_BREAK_SPACE}${formatPrice(likely.price)}`,
    order: describeOrder(draft, draft),
    most: formatMoney(draft.estimate.max_total, draft.pay_currency).replace(' ', NO_BREAK_SPACE),
    price: `${draft.currency}${NO_BREAK_SPACE}${formatPrice(workingLimit(draft))}`,
  });
  const paragraphs = [
    likely &&
      t(`approval.likely.${draft.side}`, {
        why: t(`atOnce.why.${draft.side}`),
        total: formatMoney(draft.estimate.at_once.pay_total, draft.pay_currency),
      }),
    t(`approval.${isQueued ? 'queued' : 'now'}`, { account: account.name, time: formatMoment(draft.release_at) }),
  ];
  return {
    title: draft.is_paper ? t('approval.paper', { title }) : title,
    message: paragraphs.filter(Boolean).join('\n\n'),
  };
}

/** Takes a request through draft, warnings and approval. `draft` is the server's pricing while that is under way. */
export function usePlacement(account, { replacesScreen, isUnsaved }) {
  const { t } = useTranslation('ticket');
  const acknowledge = useAcknowledgement(t('warnings.back'));
  const allowLeaving = useLeaveGuard(isUnsaved);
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
      if (order) {
        allowLeaving();
        showPlaced(order, { replace: replacesScreen });
      }
      setProgress({});
    } catch (error) {
      setProgress({ error, refused: request });
    } finally {
      isUnderWay.current = false;
    }
  }

  return { ...progress, place };
}
