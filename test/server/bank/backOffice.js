import { afterAll, beforeAll } from 'vitest';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

export const AUD_BANK = { currency: 'AUD', holder_name: 'Zoë O’Neil', bank_code: '062-692', number: '0432 1432' };
export const USD_BANK = { currency: 'USD', holder_name: '=Zoe, "Z"', bank_code: 'ctbaau2s', number: '00123456789' };

export let brolga;
export let reviewer;

/** Gives a test file one sandbox, and a reviewer who is signed in to it. */
export function openBackOffice() {
  beforeAll(async () => {
    brolga = await startTestSandbox();
    reviewer = await signedInReviewer(brolga);
  });
  afterAll(() => brolga.close());
}

export const operate = async (name, input) => accepted(await reviewer.run(name, input));
export const wait = ms => brolga.setClock(brolga.ctx.clock.now().getTime() + ms);
export const switchYield = (owner, isOn) => owner.patch(`/accounts/${owner.account_id}`, { yield_enabled: isOn });

export async function customer(cash, more) {
  const investor = await brolga.investor({ cash, ...more });
  const base = `/accounts/${investor.account_id}`;
  const read = async path => accepted(await investor.get(base + path));
  const send = async (path, body) => (await investor.post(base + path, { approval: investor.approval, ...body })).body;
  return {
    ...investor,
    read,
    send,
    balance: async currency => (await read('/cash')).items.find(item => item.currency === currency),
    async verifiedBank(details) {
      const { id } = await send('/bank-accounts', details);
      await operate('verify-bank-account', { id });
      return request => send('/withdrawals', { bank_account_id: id, ...request });
    },
  };
}
