import { NETWORKS } from '@brolga/core/moves/networks';
import { unitsOf } from '@brolga/core/moves/requests';

// What the page of a move shows and asks when it is of coins.

export function coinFacts(t, { counterparty: { wallet }, send_to: sendTo, holdings: [transfer] }) {
  const units = qty => qty && unitsOf({ ...transfer, qty });
  return {
    network: NETWORKS[wallet.network].name,
    wallet: wallet.address,
    memo: wallet.memo,
    keys: t(wallet.exchange ? 'coins.custodial' : 'coins.selfHosted', { exchange: wallet.exchange }),
    declaration: wallet.declaration,
    sendTo: sendTo?.address,
    sendToMemo: sendTo?.memo,
    asked: units(transfer.requested_qty),
    fee: units(transfer.network_fee),
    tx: transfer.tx_hash,
  };
}

export function lodgingCoins(t, { direction, holder, counterparty }) {
  const hasMemo = Boolean(NETWORKS[counterparty.wallet.network].memo);
  const address = [
    { name: 'address', label: t('coins.address') },
    { name: 'memo', label: t('coins.memo'), optional: true, when: () => hasMemo },
  ];
  return {
    title: t('coins.lodge.title'),
    message: t(`coins.lodge.${direction}`, { holder: holder.name }),
    fields: direction === 'in' ? address : [],
  };
}

export function completingCoins(t, transfer, priceField) {
  const { direction } = transfer;
  const name = direction === 'in' ? 'qty' : 'fee';
  const asked = unitsOf(transfer);
  return {
    message: t(`coins.complete.${direction}`, { units: asked }),
    fields: [{ name: 'tx', label: t('coins.tx') }, { name, label: t(`coins.${name}`), type: 'number' }, priceField],
    readBack: values => t(`coins.readBack.${direction}`, { asked, units: unitsOf({ ...transfer, qty: values[name] }) }),
  };
}
