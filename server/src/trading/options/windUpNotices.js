import { describeNeed } from '#core/options/cover';
import { countContracts, noticeOf } from './holders.js';

// The wind-up comes round every few seconds, so each of these has a key that keeps it to one.

export const UNSOLD_KEY = 'expiry sale refused';

const notify = (ctx, account, contract, notice) => ctx.notifications.send(noticeOf(account, contract, notice));

const tellCovered = (ctx, account, { contract, covered }) =>
  notify(ctx, account, contract, {
    key: `expiry cover ${account.id} ${contract.symbol} ${covered}`,
    kind: 'option_covered',
    headline: 'Ready to exercise',
    body:
      `We have set aside ${describeNeed(contract, covered)} to exercise ${countContracts(covered)} if it is still in the money at the close. ` +
      `Until then you can ${contract.state === 'active' ? 'sell it, or ' : ''}choose not to exercise it.`,
  });

const tellOwnOffer = (ctx, account, { contract, uncovered }) =>
  notify(ctx, account, contract, {
    key: `expiry own sale ${account.id} ${contract.symbol}`,
    kind: 'option_unsold',
    headline: 'Not sold yet',
    body: `${countContracts(uncovered)} in the money will not be exercised. Whatever your order has not sold by the close expires worthless.`,
  });

async function tellUnsold(ctx, account, { contract, uncovered, trouble }, isTrading) {
  const key = `${UNSOLD_KEY} ${account.id} ${contract.symbol}`;
  const problem = `${countContracts(uncovered)} in the money will not be exercised, and ${trouble.replace(/\.?$/, '.')}`;
  if (account.type !== 'paper')
    await ctx.exceptions.raise({
      key,
      kind: 'option_unsold',
      account_id: account.id,
      message: `${contract.name}: ${problem}`,
    });
  if (!isTrading) return;
  const next =
    contract.state === 'active' ? 'We keep trying to sell until the close.' : 'Please contact us before the close.';
  await notify(ctx, account, contract, {
    key,
    kind: 'option_unsold',
    headline: 'About to lapse',
    body: `${problem} ${next}`,
  });
}

/** Tells the holder, and operations where a person may be needed, how a contract's wind-up stands. */
export async function tellOutcome(ctx, account, outcome, now) {
  const isTrading = now < outcome.closesAt;
  if (outcome.hasMoreCover && isTrading) await tellCovered(ctx, account, outcome);
  if (outcome.isOnOwnOffer) await tellOwnOffer(ctx, account, outcome);
  if (outcome.trouble) await tellUnsold(ctx, account, outcome, isTrading);
}

export const tellSaleInDoubt = (ctx, { id, account_id, symbol }) =>
  ctx.exceptions.raise({
    key: `expiry sale open ${id}`,
    kind: 'option_sale_open',
    account_id,
    order_id: id,
    message:
      `${ctx.instruments.get(symbol).name} has stopped trading, but the broker has not said how its sale ended. ` +
      'Settle the order at once: until then, the broker is not told whether to exercise those contracts.',
  });
