import { z } from 'zod';
import { approvalSubject } from '../approvalSubject.js';
import { formatSydneyTime } from '../calendar/dates.js';
import { tickerOf } from '../instruments/symbols.js';
import { Refusal } from '../refusal.js';
import { checkCanDeposit } from '../transfers/requests.js';
import { carries, NETWORKS } from './networks.js';
import { line } from './requests.js';

// A wallet is an address outside Brolga that an account's holder has declared to be its own.

export const addressSchema = z.object({
  network: z.enum(Object.keys(NETWORKS), 'Choose a network'),
  address: line('Enter the address', 128),
  memo: line('Enter the memo or tag', 256).nullish().describe('The memo or destination tag, on a network that has one'),
});

export const walletSchema = addressSchema.extend({
  label: line('Give the wallet a name', 40),
  exchange: line('Enter the name of the exchange', 100)
    .nullish()
    .describe('The firm that holds its keys. Left out, the account holder does.'),
  has_no_memo: z.boolean().nullish().describe('The exchange gave no memo or tag, though its network has them'),
  is_own: z.literal(true, "Coins move only between the account holder's own wallets"),
});

export const walletApproval = (accountId, wallet) => approvalSubject('wallet', { account_id: accountId, ...wallet });

export function walletDeclaration({ type, entity_name: entity }) {
  if (!entity) return 'This wallet is mine alone, and I control it.';
  return type === 'smsf'
    ? `This wallet is the fund's own. It belongs to ${entity}, and holds nothing of any member, trustee or other person.`
    : `This wallet belongs to ${entity}, and not to a trustee or director personally.`;
}

const LARGEST_TAG = 2 ** 32 - 1;

export function checkMemo({ network, memo, exchange, has_no_memo: hasNone }) {
  const { name, memo: rule } = NETWORKS[network];
  const refuse = message => new Refusal('invalid_request', message, { field: 'memo' });
  if (!memo) {
    if (rule && exchange && !hasNone)
      throw refuse(`Enter the ${rule.name.toLowerCase()} from ${exchange}. Coins sent without it can be lost.`);
  } else if (!rule) throw refuse(`${name} has no memo or tag`);
  else if (rule.isNumber) {
    if (!/^\d{1,10}$/.test(memo) || Number(memo) > LARGEST_TAG)
      throw refuse(`A destination tag is a whole number up to ${LARGEST_TAG}`);
  } else if (memo.length > rule.longest || /[^ -~]/.test(memo))
    throw refuse(`A memo on ${name} has at most ${rule.longest} plain characters`);
}

export function checkCanTakeCoins(account) {
  checkCanDeposit(account);
  if (!account.crypto_enabled)
    throw new Refusal('disclosure_required', 'Turn on crypto for this account first', { kind: 'crypto' });
}

/** The wait protects what could be sent to a new address. Coins can come from one at once. */
export function checkWalletServes(wallet, { direction, symbol }, now) {
  const refuse = (code, message) => new Refusal(code, message, { field: 'wallet_id' });
  if (wallet.removed_at) throw refuse('invalid_request', `${wallet.label} has been removed`);
  if (!carries(wallet.network, symbol))
    throw refuse('invalid_request', `${tickerOf(symbol)} does not move over ${NETWORKS[wallet.network].name}`);
  if (direction === 'out' && new Date(wallet.usable_at) > now)
    throw refuse('new_address', `This address is new. Coins can go to it from ${formatSydneyTime(wallet.usable_at)}.`);
}

export function describeAddress({ network, address, memo }) {
  const { name, memo: rule } = NETWORKS[network];
  return `${name} address ${address}${memo ? `, ${rule.name.toLowerCase()} ${memo}` : ''}`;
}
