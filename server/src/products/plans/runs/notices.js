import { formatDate } from '#core/calendar/dates';
import { formatMoney, formatQty } from '#core/format';
import { dec } from '#core/money';
import { pathTo } from '#core/paths';

const planTitle = plan => plan.name || `Your ${plan.frequency} plan`;

const NOT_BOUGHT_BECAUSE = {
  not_tradable: 'it is no longer listed. Edit the plan to replace it',
  halted: 'trading in it was halted',
  quote_stale: 'it had no price',
  disclosure_required: 'the current crypto risk warning has not been accepted. Read it in Crypto to carry on',
  strategy_limit: "it would have taken crypto past the account's strategy limit",
  self_trade: 'it could have traded with your own open sell order',
};

export function describeFailure({ symbol, note, order }) {
  if (order && order.status !== 'filled') return `The ${symbol} order was ${order.status}.`;
  if (order || note === 'too_small') return null;
  return `${symbol} was not bought: ${NOT_BOUGHT_BECAUSE[note] ?? 'its order was refused'}.`;
}

/** What a finished run bought. `run` comes from `presentRun`. */
export function boughtNotice(source, run) {
  const who = run.plan_id ? planTitle(source) : `Your ${source.symbol} income`;
  const money = amount => formatMoney(amount, run.currency);
  const bought = run.legs
    .filter(({ order }) => order && dec(order.filled_qty).gt(0))
    .map(({ symbol, order }) => `${formatQty(order.filled_qty)} ${symbol}`);
  const failures = run.legs.map(describeFailure).filter(Boolean);
  const sentences = [
    bought.length > 0 &&
      `Bought ${bought.join(', ')} for ${money(run.spent)}${run.fees.gt(0) ? `, plus ${money(run.fees)} in fees` : ''}.`,
    bought.length + failures.length === 0 && 'There is not yet enough for the next purchase.',
    ...failures,
    run.plan_id && dec(run.income).gt(0) && `${money(run.income)} of income was added to this run.`,
    run.carry_change.gt(0) && `${money(run.carry_change)} is carried to the next run.`,
    run.carry_change.lt(0) && `${money(run.carry_change.abs())} came from earlier runs.`,
    run.returned.gt(0) && `${money(run.returned)} stays in your cash.`,
  ];
  return {
    kind: run.plan_id ? 'plan_invested' : 'income_reinvested',
    title: `${who} ${bought.length > 0 ? `invested ${money(run.spent.plus(run.fees))}` : 'bought nothing this time'}`,
    body: sentences.filter(Boolean).join(' '),
    link: pathTo.run(run.id),
  };
}

const notice = (plan, kind, headline, body) => ({
  kind,
  account_id: plan.account_id,
  title: `${planTitle(plan)} ${headline}`,
  body,
  link: pathTo.plan(plan.id),
});

export function skippedNotice(plan, { date, reason }, available) {
  const [needed, had] = [plan.amount, available].map(amount => formatMoney(amount, plan.currency));
  const why = {
    insufficient_cash: `it needed ${needed} and ${had} was available. The plan goes on, and you can use Invest now once there is cash`,
    account_restricted: 'the account is restricted. Contact us to have it reviewed',
    not_tradable: 'nothing in it is listed any more. Edit the plan to choose something else',
    by_request: 'you asked for that. The plan goes on',
  }[reason];
  return notice(plan, 'plan_skipped', 'was skipped', `The run of ${formatDate(date)} was skipped because ${why}.`);
}

export function missedNotice(plan, missed) {
  const [first, last] = [missed[0], missed.at(-1)].map(run => formatDate(run.date));
  const which = missed.length === 1 ? `The run of ${first}` : `${missed.length} runs, from ${first} to ${last},`;
  return notice(
    plan,
    'plan_missed',
    missed.length === 1 ? 'missed a run' : `missed ${missed.length} runs`,
    `${which} could not be placed in time. No cash was taken and the plan goes on. Use Invest now to make up for it.`,
  );
}

export function shortfallNotice(plan, { date, needed, shortfall, plan_count: planCount }) {
  const money = amount => formatMoney(amount, plan.currency);
  const who = planCount > 1 ? `This account's ${planCount} plans need` : 'It needs';
  return notice(
    plan,
    'plan_cash_short',
    `needs ${money(shortfall)} more`,
    `${who} ${money(needed)} by ${formatDate(date)}. Deposit ${money(shortfall)} so that the run goes ahead.`,
  );
}

export const cashArrivedNotice = plan =>
  notice(
    plan,
    'plan_cash_arrived',
    'can catch up',
    `There is now cash for the run that did not go ahead. Use Invest now to put in ${formatMoney(plan.amount, plan.currency)}.`,
  );

export const delistedNotice = (plan, symbol) =>
  notice(
    plan,
    'plan_leg_delisted',
    `can no longer buy ${symbol}`,
    `${symbol} has been delisted. Its part of each run stays in your cash until you edit the plan. The rest goes on.`,
  );

export const approverLeftNotice = plan =>
  notice(
    plan,
    'plan_paused',
    'was paused',
    'Whoever approved it can no longer trade in this account. Resume it to carry on.',
  );
