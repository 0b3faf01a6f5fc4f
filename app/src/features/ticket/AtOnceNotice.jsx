import { formatPrice } from '@brolga/core/format';
import { describeOrder } from '@brolga/core/orders/progress';
import { useTranslation } from 'react-i18next';
import { openPath } from '../../navigation';
import { Banner, showFailure, Text, useConfirmDestructive } from '../../shared';
import { useCancelOrder } from '../orders';
import { stopPathFor } from './stopInstead';

const likelyPrice = ({ review, facts }) =>
  review.estimate?.at_once && `${facts.instrument.currency}\u00a0${formatPrice(review.estimate.at_once.price)}`;

/** Says that the market already meets the ticket's limit, and offers a seller the stop that they may have meant. */
export function AtOnceNotice({ ticket }) {
  const { t } = useTranslation('ticket', { keyPrefix: 'atOnce' });
  const { request, facts, original } = ticket;
  const confirm = useConfirmDestructive();
  const cancelOriginal = useCancelOrder(original);
  const price = likelyPrice(ticket);
  if (!price) return null;
  const stopPath = stopPathFor(ticket);

  async function openStop() {
    if (!original) return openPath(stopPath);
    const message = t('cancelFirst.message', { order: describeOrder(original, original) });
    if (!(await confirm(t('cancelFirst.title'), message, t('cancelFirst.action'), t('cancelFirst.keep')))) return;
    await cancelOriginal
      .mutateAsync()
      .then(({ status }) => status !== 'filled' && openPath(stopPath, { replace: true }), showFailure);
  }

  return (
    <Banner
      icon="flash-outline"
      title={t(`${facts.session.isOpen ? 'now' : 'queued'}.${request.side}`, { price })}
      message={t(`why.${request.side}`)}
      action={stopPath && { title: t('stop'), onPress: openStop }}
    />
  );
}

/** For beside Confirm, where the notice may have scrolled away. A passkey's prompt has no words of ours. */
export function AtOnceReminder({ ticket }) {
  const { t } = useTranslation('ticket', { keyPrefix: 'atOnce.reminder' });
  const price = likelyPrice(ticket);
  if (!price) return null;
  return (
    <Text variant="label" weight="semibold" tone="gold" align="center">
      {t(ticket.facts.session.isOpen ? 'now' : 'queued', { price })}
    </Text>
  );
}
