import { formatPrice } from '#core/format';
import { domicileOf } from '#core/instruments/domicile';
import { recordOf, withoutSuperseded } from '#core/market/dividendHistory';
import { dec } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { cutOffOf } from './dates.js';
import { planDividend } from './planAction.js';
import { previewAction } from './previewAction.js';
import { nameOf } from './recordAction.js';
import { importedWhileHeld, reversedPayments } from './sql.js';

const asRecord = ({ date, is_special, terms }) => ({ ex_date: date, is_special, amount: terms.amount });

const differs = (imported, confirmed) =>
  imported.ex_date !== confirmed.ex_date ||
  !dec(imported.amount).eq(confirmed.amount) ||
  (imported.franked_pct !== null && !dec(imported.franked_pct).eq(confirmed.franked_pct ?? 0)) ||
  (imported.pay_date !== null && imported.pay_date !== confirmed.pay_date);

/** Terms that an operator chose while confirming this very record need no second look. */
const isSettled = (imported, confirmed) =>
  confirmed && (confirmed.saved_at === imported.saved_at || !differs(imported, confirmed));

/** The latest imported record of each payment, with the `confirmed` record and the `reversed` action of it, if any. */
async function importedOf(ctx, symbols) {
  const records = await ctx.db.models.Dividend.findAll({ where: { symbol: symbols }, raw: true });
  const reversals = await reversedPayments(ctx.db);
  return symbols.flatMap(symbol => {
    const own = records.filter(record => record.symbol === symbol);
    return withoutSuperseded(own.filter(record => !record.action_id)).map(imported => {
      const isSame = recordOf(imported, own);
      return {
        ...imported,
        confirmed: own.find(record => record.action_id && isSame(record)),
        reversed: reversals.findLast(action => action.symbol_now === symbol && isSame(asRecord(action))),
      };
    });
  });
}

/**
 * The imported payments that customers' units earn and that need an operator, earliest first: those not confirmed, and
 * those that were confirmed on other terms.
 */
export async function awaitingConfirmation(ctx) {
  const held = await importedWhileHeld(ctx.db);
  const ids = new Set(held.map(({ id }) => id));
  const waiting = [];
  for (const { confirmed, reversed, ...imported } of await importedOf(ctx, [...new Set(held.map(row => row.symbol))])) {
    if (!ids.has(imported.id) || isSettled(imported, confirmed)) continue;
    const { symbol, ex_date: date, amount } = imported;
    const terms = { amount, entitled_before: cutOffOf(ctx, { symbol, date }) };
    const preview = await previewAction(ctx, { kind: 'dividend', symbol, terms });
    const standing = { confirmed: confirmed ?? null, reversal_reason: reversed?.reversal_reason ?? null };
    if (preview.holders > 0) waiting.push({ ...imported, ...preview, ...standing });
  }
  return waiting.sort((a, b) => a.ex_date.localeCompare(b.ex_date) || a.symbol.localeCompare(b.symbol));
}

function checkNotRecorded({ confirmed, reversed, ...imported }, { confirm }) {
  if (confirmed) {
    const { symbol, amount, ex_date, pay_date, action_id } = confirmed;
    const remedy = differs(imported, confirmed) ? ' If the file is right, withdraw or reverse that one first.' : '';
    throw new Refusal(
      'already_recorded',
      `${symbol} already has a payment of ${formatPrice(amount)} a unit, ex ${ex_date} and paid on ${pay_date}, so nothing was changed. Its id is ${action_id}.${remedy}`,
    );
  }
  if (confirm || reversed?.date !== imported.ex_date || !dec(imported.amount).eq(reversed.terms.amount)) return;
  throw new Refusal(
    'confirmation_required',
    `${nameOf(reversed)} was paid at this amount and reversed (${reversed.reversal_reason}). To pay it again, confirm it (--confirm).`,
  );
}

/** The imported record that an operator names, unless it has been dealt with. */
export async function findUnconfirmed(ctx, input) {
  const { symbol, ex_date, special = false } = input;
  const imported = found(
    (await importedOf(ctx, [symbol])).find(record => record.ex_date === ex_date && record.is_special === special),
    `An imported ${special ? 'special ' : ''}payment of ${symbol} with the ex-date ${ex_date}`,
  );
  checkNotRecorded(imported, input);
  return imported;
}

/** The dividend action that pays an imported record. The operator's terms complete or replace the file's. */
export async function planImportedDividend(ctx, { amount: seen, ...input }) {
  const imported = await findUnconfirmed(ctx, input);
  const { symbol, amount, source } = imported;
  if (seen && !dec(seen).eq(amount))
    throw new Refusal('wrong_state', `The imported amount is ${formatPrice(amount)} a unit. Check it again.`);

  const { pay_date = imported.pay_date, franked_pct = imported.franked_pct ?? undefined } = input;
  if (!pay_date) throw new Refusal('invalid_request', 'The file gave no pay date, so give one (--pay-date).');
  const instrument = found(ctx.instruments.get(symbol), symbol);
  const mayFrank = instrument.market === 'ASX' && instrument.class === 'share' && domicileOf(instrument) === 'AU';
  if (franked_pct === undefined && (mayFrank || imported.franking_credit > 0))
    throw new Refusal('invalid_request', 'The file did not say how much is franked, so give it (--franked-pct).');

  const isRefranked = input.company_tax_pct || !dec(franked_pct ?? 0).eq(imported.franked_pct ?? franked_pct ?? 0);
  const franking_credit = (isRefranked ? null : imported.franking_credit) ?? undefined;
  return planDividend(ctx, {
    ...input,
    amount,
    pay_date,
    franked_pct,
    franking_credit,
    source,
    file_saved_at: imported.saved_at,
  });
}
