import { BANK_ACCOUNT, EXAMPLES } from '../../support/belongings.js';
import { payer } from '../../support/debits.js';
import { accepted } from '../../support/sandbox.js';

/** Ways to make one more of a thing, for requests that use theirs up. */
export function makersOf({ brolga, investor, reviewer, ids }) {
  let count = 0;
  const serial = () => String((count += 1)).padStart(6, '0');
  const inAccount = async (things, fields, owner = investor) =>
    accepted(await owner.post(`/accounts/${owner.account_id}/${things}`, { approval: owner.approval, ...fields })).id;
  const withdrawal = () => inAccount('withdrawals', { bank_account_id: ids['bank-accounts'], amount: '1' });
  async function debtor() {
    const owner = await payer(brolga);
    accepted(await owner.approve());
    return owner;
  }

  return {
    debtor,
    async debitBatch() {
      const owner = await debtor();
      const { subject: id } = accepted(await reviewer.run('batch-debits', {}));
      await reviewer.get(`/console/debit-batches/${id}/file`);
      const { items } = accepted(await reviewer.get(`/console/debits?batch_id=${id}&limit=200`));
      return { id, owner, debit: items.find(debit => debit.plan_id === owner.plan.id).id };
    },
    serial,
    inAccount,
    withdrawal,
    email: () => `person-${serial()}@example.com`,
    cardDeposit: async () => inAccount('card-deposits', { currency: 'AUD', amount: '100' }, await brolga.investor()),
    openOrder: async () => (await investor.order({ symbol: 'VOO', qty: '2', limit_price: '1' })).id,
    alert: async () => accepted(await investor.post('/alerts', { ...EXAMPLES, level: `9${serial()}` })).id,
    async bankAccount() {
      const owner = await brolga.investor();
      return { owner, id: await inAccount('bank-accounts', BANK_ACCOUNT, owner) };
    },
    async batch() {
      const payment = await withdrawal();
      return { payment, id: accepted(await reviewer.run('batch-payments', { currency: 'AUD' })).subject };
    },
    symbol: () =>
      `Z${serial()
        .slice(2)
        .replace(/\d/g, digit => 'ABCDEFGHIJ'[digit])}`,
    async heldShare() {
      const symbol = this.symbol();
      await brolga.ctx.instruments.upsert([{ symbol, name: symbol, class: 'share', market: 'US', currency: 'USD' }]);
      await brolga.pin(symbol, '10');
      await investor.order({ symbol, qty: '3' });
      return symbol;
    },
  };
}
