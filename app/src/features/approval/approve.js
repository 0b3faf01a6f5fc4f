import i18next from 'i18next';
import { ApiError } from '../../services/api';
import { queryClient } from '../../services/cache/queryClient';
import { approvalKey } from '../../services/device/approvalKey';
import { requestChallenge } from './queries';
import { ask } from './questions';

class KeyUnavailable extends Error {}

const textFor = kind => key => i18next.t(`approval:${key}`, { kind: i18next.t(`approval:kinds.${kind}`) });

export const enrolTitle = kind => textFor(kind)('enrol.title');

/** Sets up this device's key, for which the server wants the password. Resolves to null if the user backs out. */
export async function enrol(kind) {
  const t = textFor(kind);
  const key = await ask('password', {
    title: t('enrol.title'),
    message: t('enrol.message'),
    confirmTitle: t('enrol.confirm'),
    submit: password =>
      approvalKey.enrol(password).catch(cause => {
        throw cause instanceof ApiError ? cause : new KeyUnavailable(t('enrol.failed'), { cause });
      }),
  });
  queryClient.invalidateQueries({ queryKey: ['me', 'keys'] });
  return key;
}

async function signWithKey(kind, subject, title) {
  let nextStep = 'retry';
  while (nextStep) {
    if (nextStep === 'enrol' && !(await enrol(kind))) break;
    const challenge = await requestChallenge(subject);
    if (!(await approvalKey.isEnrolled(challenge))) {
      nextStep = 'enrol';
      continue;
    }
    try {
      return await approvalKey.sign(challenge, title);
    } catch {
      nextStep = await ask('failure', { method: approvalKey.method, enrolTitle: enrolTitle(kind) });
    }
  }
  return null;
}

/**
 * Has the user approve `subject` by the best means that this device has, then calls `send(approval)`.
 * Resolves to what `send` gave (true for an empty answer), or to null, with nothing sent, if the user backs out.
 */
export async function approve({ subject, title = i18next.t('approval:title'), message, send }) {
  const deliver = async approval => (await send(approval)) || true;
  const byPassword = () =>
    ask('password', { title, message, submit: password => deliver({ method: 'password', password }) });
  const kind = await approvalKey.kind();
  if (!kind) return byPassword();

  return signWithKey(kind, subject, title).then(
    approval => approval && deliver(approval),
    // A device that turns out unable to make a key has none, and its owner must still be able to sell.
    error => (error instanceof KeyUnavailable ? byPassword() : Promise.reject(error)),
  );
}
