import { addAuthenticator, appCode, beginAuthenticator } from '../../support/authenticator.js';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted } from '../../support/sandbox.js';
import { askToMove, newAddress } from '../auth/logins.js';

const CHECK = { method: 'video_call', note: 'Licence and face match' };

/** The recipes for changing and recovering a login. */
export function loginRecipes(brolga, asNew) {
  const proven = asNew(async as => ({
    body: { code: (await addAuthenticator(as)).recovery_codes[0], approval: as.approval },
  }));
  const newRecovery = async () => ({
    params: { id: (await brolga.investor()).user_id },
    body: { ...CHECK, email: newAddress() },
  });
  let colleague;
  const colleaguesRecovery = body => async () => {
    const { post } = await (colleague ??= signedInReviewer(brolga));
    const request = await newRecovery();
    const { id } = accepted(await post(`/console/customers/${request.params.id}/recoveries`, request.body));
    return { params: { id }, body };
  };

  return {
    'POST /me/email/codes': asNew(({ approval }) => ({ body: { email: newAddress(), approval } })),
    'POST /me/email': asNew(async as => ({ body: await askToMove(brolga, as) })),
    'POST /me/authenticator': asNew(async as => ({ body: { code: appCode(await beginAuthenticator(as)) } })),
    'POST /me/authenticator/recovery-codes': proven,
    'POST /me/authenticator/removal': proven,
    'POST /console/customers/{id}/recoveries': newRecovery,
    'POST /console/recoveries/{id}/approve': colleaguesRecovery(CHECK),
    'POST /console/recoveries/{id}/cancel': colleaguesRecovery({ reason: 'A reason' }),
  };
}
