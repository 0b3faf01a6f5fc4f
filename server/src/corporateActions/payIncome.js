import { dividendFor } from '#core/dividends';
import { formatMoney, formatPrice, formatQty } from '#core/format';
import { inAud } from '#core/valuation';

const ENTITLED = `
  SELECT accounts.*, held.qty
  FROM positions JOIN accounts ON accounts.id = account_id,
    LATERAL (SELECT sum(qty) AS qty FROM movements WHERE account_id = accounts.id AND symbol = $1 AND at < $2) held
  WHERE symbol = $1 AND type <> 'paper' AND held.qty > 0`;

function payIncome(ctx, book, action, { qty, hasTaxNumber, fxRate }) {
  const { kind, symbol, terms } = action;
  const { market, currency } = ctx.instruments.get(symbol);
  const { gross, withheld, franked, franking_credit } = dividendFor({
    qty,
    market,
    hasTaxNumber,
    perUnit: terms.amount,
    frankedPct: terms.franked_pct,
    companyTaxPct: terms.company_tax_pct,
    withholdingPct: terms.withholding_pct,
  });
  if (gross.eq(0)) return;

  const { id } = book.insert('income', {
    account_id: book.accountId,
    action_id: action.id,
    kind,
    symbol,
    qty,
    per_unit: terms.amount,
    currency,
    gross,
    withheld,
    fx_rate: fxRate,
    gross_aud: inAud(gross, currency, fxRate),
    withheld_aud: inAud(withheld, currency, fxRate),
    franked_aud: franked,
    franking_credit_aud: franking_credit,
    ex_date: action.date,
    paid_at: action.due_at,
  });
  const entry = { currency, refId: id, effectiveAt: action.due_at };
  const description = `${symbol} ${kind}: ${formatQty(qty)} at ${formatPrice(terms.amount)}`;
  book.post({ ...entry, amount: gross, contra: 'issuers', kind, description });
  book.post({
    ...entry,
    amount: withheld.neg(),
    contra: 'tax_withheld',
    kind: 'tax_withheld',
    description: `Tax withheld from the ${symbol} ${kind}`,
  });

  const afterTax = withheld.gt(0) ? `, after ${formatMoney(withheld, currency)} of tax was withheld` : '';
  const body = `${formatMoney(gross.minus(withheld), currency)} was added to your cash${afterTax}.`;
  ctx.notifications.write(book, { kind, title: `${symbol} paid a ${kind}`, body, link: '/portfolio' });
  ctx.accounts.announce(book);
}

/** The books commands that pay everyone who held units when the ex-date began. */
export async function incomeCommands(ctx, action) {
  const commands = [];
  for (const { qty, ...account } of await ctx.db.query(ENTITLED, [action.symbol, action.terms.entitled_before])) {
    const holder = { qty, hasTaxNumber: await ctx.onboarding.hasTaxNumber(account), fxRate: ctx.market.fxRate() };
    commands.push({ account, decide: book => payIncome(ctx, book, action, holder) });
  }
  return commands;
}
