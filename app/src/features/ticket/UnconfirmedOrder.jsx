import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../services/api';
import { Button, Dialog, showToast, Text } from '../../shared';
import { useApproval } from '../approval/useApproval';
import { orderPath } from '../orders/queries';
import { answerMissed, orderWithdrawn, selectUnconfirmed } from './slice';
import { forgetInFlight, readInFlight, showPlaced, submitOrder } from './submitOrder';

const ASK_EVERY_MS = 1500;
// A request can still be on its way when the first answer says that there is no order.
const MISSES_BEFORE_ASKING_USER = 3;

const wasPlaced = order => order.events.length > 0;

/** Finds out what became of an order whose answer was lost, also across a restart of the app. */
export function UnconfirmedOrder() {
  const dispatch = useDispatch();
  const submission = useSelector(selectUnconfirmed);
  const isLocked = useSelector(state => state.session.isLocked);
  useEffect(() => {
    readInFlight().then(saved => saved && dispatch(answerMissed(saved)));
  }, [dispatch]);
  return submission && !isLocked ? <Enquiry key={submission.id} submission={submission} /> : null;
}

function Enquiry({ submission }) {
  const { t } = useTranslation('ticket', { keyPrefix: 'unconfirmed' });
  const dispatch = useDispatch();
  const approve = useApproval();
  const [misses, setMisses] = useState(0);
  const [isActing, setIsActing] = useState(false);
  const path = orderPath(submission.id);

  useEffect(() => {
    if (isActing) return;
    let isCurrent = true;
    async function ask() {
      if (!isCurrent) return;
      const { order, error } = await api.get(path).then(
        answer => ({ order: answer }),
        failure => ({ error: failure }),
      );
      if (!isCurrent) return;
      if (order && wasPlaced(order)) return showPlaced(order).then(() => showToast(t('found')));
      // Drafts that were never placed are purged after a week.
      if (error?.code === 'not_found') return forgetInFlight().then(() => dispatch(orderWithdrawn()));
      setMisses(count => (order ? count + 1 : 0));
      setTimeout(ask, ASK_EVERY_MS);
    }
    ask();
    return () => void (isCurrent = false);
  }, [path, isActing, dispatch, t]);

  async function withdraw(why = t('withdrawn')) {
    const order = await api.post(`${path}/cancel`);
    if (wasPlaced(order)) return showPlaced(order);
    await forgetInFlight();
    dispatch(orderWithdrawn());
    showToast(why);
  }

  async function resend() {
    try {
      const order = await submitOrder(approve, submission);
      if (order) await showPlaced(order);
    } catch (error) {
      if (!error.isRefusal) throw error;
      await withdraw(`${t('withdrawn')}. ${error.message}`);
    }
  }

  const acting = action => async () => {
    setIsActing(true);
    await action().catch(error => showToast(error.message));
    setIsActing(false);
  };

  return (
    <Dialog
      visible={misses >= MISSES_BEFORE_ASKING_USER && !isActing}
      title={t('title')}
      onClose={acting(withdraw)}
      footer={
        <>
          <Button title={t('resend')} onPress={acting(resend)} />
          <Button title={t('withdraw')} variant="secondary" onPress={acting(withdraw)} />
        </>
      }
    >
      <Text tone="muted">{t('message', { title: submission.title })}</Text>
    </Dialog>
  );
}
