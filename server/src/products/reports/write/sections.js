import { ACCOUNT_TYPE_NAMES } from '#core/accounts';
import { formatDate, formatSydneyTime } from '#core/calendar/dates';
import { formatShare } from '#core/crypto/strategyLimit';
import { formatDecimal } from '#core/format';
import { formatRegistration } from '#core/reports/registration';
import { audFact, fact, facts, heading, note, notice, paragraph, waitingNotice } from './blocks.js';
import { listingOf, MISSING, UNKNOWN } from './listing.js';
import { CASH_RECONCILIATION, HOLDINGS, INCOME, UNIT_RECONCILIATION } from './tables.js';

// A section is `{ blocks, listings }`: its part of the PDF, and its CSV files by name.

const METHOD_NAMES = { fifo: 'First in, first out', lifo: 'Last in, first out', highest_cost: 'Highest cost first' };
const OFFICER_NAMES = { director: 'Director', trustee: 'Trustee' };
const STRONG = { strong: true };

export const holderSection = ({ account, holder }) => ({
  blocks: [
    facts([
      fact('Account holder', holder),
      fact('Kind of account', ACCOUNT_TYPE_NAMES[account.type]),
      account.entity_reg_no && fact('Registration', formatRegistration(account.entity_reg_no)),
      fact('Account', account.id),
    ]),
  ],
});

const entityFacts = ({ trustee_name: trustee, trustee_acn: acn, officers, members, address }) =>
  facts([
    trustee && fact('Corporate trustee', `${trustee} (${formatRegistration(acn)})`),
    ...officers.map(({ role, name }) => fact(OFFICER_NAMES[role], name)),
    ...members.map(name => fact('Member', name)),
    fact('Address', address),
  ]);

export function ownershipSection({ account, holder, entity, broker, provider }) {
  const owner =
    account.type === 'smsf' || account.type === 'trust' ? `the trustees of ${holder}, in that capacity` : holder;
  return {
    blocks: [
      heading('Who owns these holdings'),
      paragraph(
        `The holdings and cash in this pack are held for ${owner}, and for nobody else. They are recorded in this account alone, apart from every other account, and Brolga allows nothing to move between accounts. ${provider} holds the coins in custody, and ${broker} holds the shares, ETFs and options.`,
      ),
      entity.officers.length > 0 && entityFacts(entity),
    ],
  };
}

export const declarationsSection = ({ declarations, limit }) => ({
  blocks: [
    heading('Crypto declarations'),
    declarations.length === 0 && paragraph('No declaration has been made for this account.'),
    ...declarations.flatMap(({ declared_at: at, statements, warning_version: version, declarant }) => [
      paragraph(
        `On ${formatSydneyTime(at)}, having accepted version ${version} of the crypto risk warning, ${declarant} declared:`,
      ),
      ...statements.map(statement => paragraph(`“${statement}”`)),
    ]),
    limit && paragraph(`The holder's strategy limit for crypto is now ${formatShare(limit)} of the account.`),
  ],
});

const gainFact = (label, amount, options) => audFact(label, amount, { ...options, ifNull: UNKNOWN });

/** One unknown result could be a gain of either kind, or a loss. */
const subtotalFact = (gains, label, amount) => gainFact(label, gains.is_known ? amount : null);

export const gainsSection = (gains, { account }) => ({
  listings: { 'capital-gains': gains.disposals },
  blocks: [
    heading('Capital gains'),
    gains.is_provisional && waitingNotice(gains),
    gains.indexation_notice && notice(gains.indexation_notice),
    facts([
      subtotalFact(gains, 'Gains that can be discounted', gains.discountable_gains),
      subtotalFact(gains, 'Other gains', gains.other_gains.minus(gains.later_gains)),
      gains.indexation_notice && subtotalFact(gains, 'Gains since 1 July 2027, after indexation', gains.later_gains),
      subtotalFact(gains, 'Total gains', gains.gains),
      gains.fund_gains.gt(0) && gainFact("Of which from funds, before the funds' discount", gains.fund_gains),
      subtotalFact(gains, 'Losses this year', gains.losses),
      gainFact('Losses from earlier years', gains.loss_brought_forward),
      gainFact('Less losses applied', gains.losses_applied),
      gainFact(`Less discount (${gains.discount_name})`, gains.discount),
      gainFact('Net capital gain', gains.net_gain, STRONG),
      gains.indexation_notice &&
        account.type === 'individual' &&
        gainFact('Of which the 30% minimum tax can apply to', gains.later_net_gain),
      gainFact('Losses carried forward', gains.loss_carried_forward),
    ]),
    heading('Disposals'),
    gains.disposals.toBlock({
      empty: 'Nothing was sold in this year.',
      total: {
        ...{ proceeds_aud: gains.proceeds, cost_aud: null, gain_aud: null },
        ...(gains.is_known && {
          cost_aud: gains.cost,
          gain_aud: gains.gains.minus(gains.fund_gains).minus(gains.losses),
        }),
      },
    }),
    ...gains.notes.map(note),
    note(
      `Losses from earlier years include any that the holder entered. Each sale used the parcel method that the account had then. It is now: ${METHOD_NAMES[account.parcel_method].toLowerCase()}.`,
    ),
  ],
});

const formatRate = rate => `AUD 1 = USD ${formatDecimal(rate, 4, 10)}`;

const rateFacts = ({ price, price_source: source, price_at: at, ...rate }) => [
  fact('Exchange rate', price ? formatRate(price) : MISSING),
  price && fact('Its source and time', `${source}, ${formatSydneyTime(at)}`),
  fact('Published rate', rate.published_price ? formatRate(rate.published_price) : 'Not imported for this date'),
  rate.published_price && fact('Published by', `${rate.published_source}, ${formatDate(rate.published_on)}`),
];

export function valuationSection(valuation, { title, name }) {
  const caption = `${title} at ${formatDate(valuation.date)}`;
  const listing = listingOf({ ...HOLDINGS, title: caption }, [
    ...valuation.holdings.map(holding => ({
      ...holding,
      price: holding.price ?? MISSING,
      value_aud: holding.value_aud ?? MISSING,
    })),
    ...valuation.cash.map(({ currency, balance, value_aud: value }) => ({
      name: 'Cash',
      currency,
      qty: balance,
      value: balance,
      value_aud: value ?? MISSING,
    })),
  ]);
  return {
    listings: { [name]: listing },
    blocks: [
      heading(caption),
      !valuation.is_final && notice('This day has not ended, so these figures are provisional, at the latest prices.'),
      valuation.missing.length > 0 &&
        notice(
          `No price or exchange rate was recorded on this day for ${valuation.missing.join(', ')}, so there is no total.`,
        ),
      listing.toBlock({ empty: 'Nothing was held.', total: { value_aud: valuation.total_aud ?? MISSING } }),
      listing.count > 0 &&
        facts([...rateFacts(valuation.fx_rate), audFact('Total value', valuation.total_aud, STRONG)]),
      valuation.holdings.length > 0 &&
        note(
          "Prices are the last of the Sydney day, before any spread. A published close is outside evidence: it is struck at its own market's time, so it can differ.",
        ),
    ],
  };
}

export const transactionsSection = ({ transactions, traded }) => ({
  listings: { transactions },
  blocks: [
    heading('Transactions'),
    facts([audFact('Bought, with fees', traded.bought), audFact('Sold, after fees', traded.sold)]),
    transactions.toBlock({ empty: 'There were no transactions in this year.' }),
    transactions.count > 0 && note("A coin's price already includes its spread. Other fees are on top of the price."),
  ],
});

export const confirmationsSection = ({ confirmations }) => ({
  listings: { confirmations },
  blocks: [
    heading('Trade confirmations'),
    confirmations.toBlock({ empty: 'No trade was confirmed in this year.' }),
    confirmations.count > 0 &&
      note(
        "Each is as it was issued, and covers its whole order, even fills in another year. The dates are those of its last fill. The CSV file has each fee, and the order's page in Brolga has the confirmation itself.",
      ),
  ],
});

export function incomeSection({ income }, scope) {
  const listing = listingOf(
    INCOME,
    income.payments.map(payment => ({ ...payment, gross_aud: payment.gross && (payment.gross_aud ?? MISSING) })),
  );
  const empty =
    scope === 'crypto'
      ? 'Coins in Brolga earn no income. The pack for all assets has dividends and yield.'
      : 'No income was paid in this year.';
  const totals = facts([
    audFact('Australian income, franked', income.franked),
    audFact('Australian income, unfranked', income.unfranked),
    audFact('Franking credits', income.franking_credits),
    income.denied_credits.gt(0) && audFact('Franking credits that cannot be claimed', income.denied_credits),
    audFact('Australian tax withheld', income.australian_tax_withheld),
    audFact('Foreign income, before tax', income.foreign),
    audFact('Foreign tax withheld', income.foreign_tax_withheld),
    income.unattributed.gt(0) && audFact('Distributions waiting for tax components', income.unattributed),
    audFact('Yield on cash', income.yield),
  ]);
  return {
    listings: { income: listing },
    blocks: [
      heading('Income'),
      listing.count > 0 && totals,
      listing.toBlock({ empty }),
      income.payments.some(payment => payment.kind === 'distribution') &&
        note(
          "An Australian fund's June distribution counts in the year just ended, though its cash arrives in July. The totals follow its tax components, which can differ from the cash.",
        ),
    ],
  };
}

export const cashSection = ({ cash_statement: statement }, scope) => ({
  listings: { 'cash-statement': statement },
  blocks: [
    heading('Cash statement'),
    scope === 'crypto' &&
      paragraph('The account has one pool of cash, so this covers all of it, not only what went into crypto.'),
    statement.toBlock({ empty: 'No cash moved in this year.' }),
    note(
      "A USD movement is in AUD at the rate of its own trade, conversion or payment, or else at that day's last rate. Currency gains and losses on cash are not worked out.",
    ),
  ],
});

export function reconciliationSection(yearEnd) {
  const [units, cash] = [listingOf(UNIT_RECONCILIATION, yearEnd.units), listingOf(CASH_RECONCILIATION, yearEnd.cash)];
  return {
    listings: { 'reconciliation-units': units, 'reconciliation-cash': cash },
    blocks: [
      heading('Reconciliation'),
      yearEnd.is_reconciled
        ? paragraph(
            'The transactions and cash movements in this pack account for every unit and every cent between opening and closing.',
          )
        : notice(
            'Some of the change between opening and closing is not explained. Download the pack again. If that remains, contact us from Help and complaints in Settings.',
          ),
      units.toBlock({ empty: 'No units were held in this year.' }),
      cash.toBlock({}),
    ],
  };
}
