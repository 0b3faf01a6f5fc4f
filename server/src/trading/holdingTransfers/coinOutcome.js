import { formatQty } from '#core/format';
import { dec } from '#core/money';
import { arrivedParcels, lacksCosts } from '#core/moves/parcels';
import { isOfCoins } from '#core/moves/requests';
import { Refusal } from '#core/refusal';
import { checkAddress } from './addresses.js';

// What operations copy from the crypto provider's records. A move of shares takes none of it.

const refuse = (field, message) => new Refusal('invalid_request', message, { field });

/** Where the customer is to send coins. */
export function depositAddressOf({ direction, counterparty }, { address, memo = null }) {
  const { wallet } = counterparty;
  if (!wallet || direction === 'out') {
    if (address || memo) throw refuse('address', 'Only coins that are coming in have a deposit address');
    return null;
  }
  if (!address) throw refuse('address', "Give the provider's deposit address for this account");
  checkAddress({ network: wallet.network, address, memo });
  if (address.toLowerCase() === wallet.address.toLowerCase() && memo === wallet.memo)
    throw refuse('address', "That is the customer's own address. Give the provider's.");
  return { address, memo };
}

/** How a transfer ends, where its network moved another quantity than was asked for. A fee comes out of what was set aside. */
export function outcomeOf(transfer, { tx, qty, fee }) {
  if (!isOfCoins(transfer)) {
    if (tx || qty || fee) throw refuse('tx', 'Only coins have a transaction, a network fee or another quantity');
    return {};
  }
  if (!tx) throw refuse('tx', "Give the transaction's id on its network");
  const asked = { tx_hash: tx, requested_qty: transfer.qty, requested_parcels: transfer.parcels };
  if (transfer.direction === 'in') {
    if (fee) throw refuse('fee', 'The sender pays the network fee. Give the quantity that arrived.');
    if (!qty) throw refuse('qty', 'Give the quantity that arrived');
    const parcels = arrivedParcels(transfer.parcels, qty);
    return { ...asked, qty, parcels, lacks_costs: lacksCosts(parcels) };
  }
  if (qty) throw refuse('qty', 'Coins leave in the quantity that was asked for. Give the network fee.');
  if (!fee) throw refuse('fee', 'Give the network fee in coins, or 0');
  if (dec(fee).gte(transfer.qty)) throw refuse('fee', `The fee must be less than ${formatQty(transfer.qty)}`);
  return { ...asked, qty: dec(transfer.qty).minus(fee).toFixed(), network_fee: fee };
}

export const arrivalRows = ({ account_id: accountId, symbol }) => [
  { from: 'holding_transfers', by: { account_id: accountId, symbol, direction: 'in' } },
];

const plainHash = hash => hash?.toLowerCase().replace(/^0x/, '');

/** Two requests must not both be credited with the one arrival. Needs `arrivalRows`. */
export function checkNotCredited(book, { direction, symbol }, tx) {
  if (!tx || direction === 'out') return;
  const arrivals = book.find('holding_transfers', { account_id: book.accountId, symbol, direction });
  if (arrivals.some(arrival => plainHash(arrival.tx_hash) === plainHash(tx)))
    throw new Refusal('already_decided', 'That transaction has already been credited to this account', { field: 'tx' });
}
