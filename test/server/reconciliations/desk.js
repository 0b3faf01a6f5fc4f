import { sydneyDate } from '#core/calendar/dates';
import { CURRENCIES, sumOf } from '#core/money';
import { VENUES } from '#core/reconciling/checks';
import { expect } from 'vitest';
import { signedInReviewer } from '../../support/reviewer.js';
import { accepted } from '../../support/sandbox.js';

/** A reviewer who downloads the sandbox's statements and uploads them. */
export async function openDesk(brolga) {
  let reviewer = await signedInReviewer(brolga);
  const statement = async query =>
    (await fetch(`${brolga.url}/sandbox/statements?${new URLSearchParams(query)}`)).text();

  function post(path, text, options) {
    const form = new FormData();
    form.set('file', new File([text], 'statement.csv'));
    for (const option of Object.entries(options)) form.set(...option);
    return reviewer.post(path, form);
  }
  const upload = (kind, ...sent) => post(`/console/reconciliations/${kind}`, ...sent);
  const venue = async (kind, options) =>
    accepted(await upload(kind, await statement({ name: `${options.venue}-${kind}`, ...options }), options));

  async function bank(currency, from = '') {
    const text = await statement({ name: `bank-${currency}`, date: from });
    const result = accepted(await upload('bank', text, { currency, date: sydneyDate(brolga.ctx.clock.now()) }));
    expect(sumOf(result.bank.parts, 'amount').plus(result.bank.customer_cash).toFixed(2)).toBe(result.bank.balance);
    return result;
  }

  return {
    statement,
    post,
    upload,
    venue,
    bank,
    operate: async (name, input) => accepted(await reviewer.post(`/console/operations/${name}`, input)),
    reviewer: () => reviewer,
    exceptions: async () =>
      accepted(await reviewer.get('/console/exceptions')).items.filter(item => item.detail?.check),
    async goTo(instant) {
      await brolga.setClock(instant);
      reviewer = await signedInReviewer(brolga);
    },
    /** The differences in every holding and balance. */
    async balances() {
      const results = [];
      for (const name of Object.keys(VENUES)) results.push(await venue('holdings', { venue: name }));
      for (const currency of CURRENCIES) results.push(await bank(currency));
      return results.flatMap(result => result.differences);
    },
  };
}
