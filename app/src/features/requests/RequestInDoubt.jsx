import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Dialog, showToast, Text } from '../../shared';
import { doubt, inFlight, useDoubt } from './doubt';
import { enquiriesFor } from './queries';
import { approveAndDeliver, findEarlierRequest, UNANSWERED } from './sendMoneyRequest';

const ASK_EVERY_MS = 1500;
// A request can still be on its way when the first answer says that it has not come.
const MISSES_BEFORE_ASKING_USER = 3;

/** Ends the doubt, with the `record` that the request made, or with none and perhaps the `refusal` that says why. */
async function settle(request, record, refusal) {
  await inFlight.forget();
  if (doubt.get()?.request !== request) return;
  const { tellSender } = doubt.get();
  doubt.set(null);
  const news = i18next.t(`requests:${record ? 'found' : 'calledOff'}`, {
    kind: i18next.t(`requests:kinds.${request.kind}`),
  });
  showToast(refusal && !record ? `${news}. ${refusal.message}` : news);
  if (tellSender) tellSender(record);
  else if (record) enquiriesFor(request).show(record);
}

function stopWaiting(next) {
  doubt.get()?.tellSender?.(null);
  doubt.set(next);
}

/** Finds out what became of a request whose answer was lost, also across a restart of the app. */
export function RequestInDoubt() {
  const { request, isHidden } = useDoubt() ?? {};
  const isLocked = useSelector(state => state.session.isLocked);
  useEffect(() => {
    // If this fails, it is tried again before anything else is sent.
    findEarlierRequest().catch(() => {});
    return () => stopWaiting(null);
  }, []);
  return request && !isLocked ? <Enquiry key={request.id} request={request} isHidden={isHidden} /> : null;
}

function stageOfMissing(request, { isExpired }) {
  if (!request.path) return 'signedOut';
  return isExpired ? 'expired' : 'unsent';
}

/** Keeps asking, and gives what is known: `checking`, `unsent`, `expired` or `signedOut`. */
function useStage(request, isPaused) {
  const [stage, setStage] = useState('checking');
  useEffect(() => {
    if (isPaused) return;
    let isCurrent = true;
    async function ask(misses) {
      if (!isCurrent) return;
      const lookUp = enquiriesFor(request).lookUp(request);
      const answer = await lookUp.catch(() => null);
      if (!isCurrent) return;
      if (answer?.record) return settle(request, answer.record);
      if (!answer) setStage('checking');
      else if (misses >= MISSES_BEFORE_ASKING_USER) setStage(stageOfMissing(request, answer));
      setTimeout(ask, ASK_EVERY_MS, answer ? misses + 1 : 1);
    }
    ask(1);
    return () => void (isCurrent = false);
  }, [request, isPaused]);
  return [stage, setStage];
}

function Enquiry({ request, isHidden }) {
  const { t } = useTranslation('requests');
  const [isActing, setIsActing] = useState(false);
  const [stage, setStage] = useStage(request, isActing);

  const callOff = async refusal => settle(request, await enquiriesFor(request).callOff(request), refusal);

  async function resend() {
    try {
      const outcome = await approveAndDeliver(request);
      if (outcome === UNANSWERED) setStage('checking');
      else if (outcome) await settle(request, outcome);
    } catch (error) {
      if (!error.isRefusal) throw error;
      await callOff(error);
    }
  }

  const acting = action => async () => {
    setIsActing(true);
    await action().catch(() => setStage('checking'));
    setIsActing(false);
  };

  const isChecking = stage === 'checking';
  const close = isChecking ? () => stopWaiting({ request, isHidden: true }) : acting(callOff);
  return (
    <Dialog
      visible={!isActing && !(isChecking && isHidden)}
      title={t(`${stage}.title`, { kind: t(`kinds.${request.kind}`) })}
      onClose={close}
      footer={
        <>
          {stage === 'unsent' && <Button title={t('unsent.resend')} onPress={acting(resend)} />}
          <Button title={t(isChecking ? 'checking.hide' : `${stage}.callOff`)} variant="secondary" onPress={close} />
        </>
      }
    >
      {Boolean(request.title) && <Text weight="semibold">{request.title}</Text>}
      <Text role="status" tone="muted">
        {t(`${stage}.message`)}
      </Text>
    </Dialog>
  );
}
