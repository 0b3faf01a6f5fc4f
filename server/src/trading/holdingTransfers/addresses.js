import * as coders from '@ensdomains/address-encoder/coders';
import { NETWORKS } from '#core/moves/networks';
import { checkMemo } from '#core/moves/wallets';
import { Refusal } from '#core/refusal';

const EVM = { decode: coders.decodeEthAddress };

// A decoder checks the encoding and its checksum. Where other networks, or secret keys, are encoded alike, `shape` tells them apart.
const FORMATS = {
  bitcoin: { decode: coders.decodeBtcAddress },
  ethereum: EVM,
  solana: { decode: coders.decodeSolAddress },
  xrp: { decode: coders.decodeXrpAddress, shape: /^r/ },
  algorand: { decode: coders.decodeAlgoAddress },
  arbitrum: EVM,
  avalanche: EVM,
  bitcoin_cash: { decode: coders.decodeBchAddress, shape: /^(bitcoincash:)?[pq]/ },
  bnb: EVM,
  cardano: { decode: coders.decodeAdaAddress, shape: /^(addr1|Ae2|Ddz)/ },
  cosmos: { decode: coders.decodeAtomAddress },
  dash: { decode: coders.decodeDashAddress },
  dogecoin: { decode: coders.decodeDogeAddress },
  ethereum_classic: EVM,
  filecoin: { decode: coders.decodeFilAddress, shape: /^f/ },
  hedera: { decode: coders.decodeHbarAddress, shape: /^0\.0\.\d{1,12}$/ },
  litecoin: { decode: coders.decodeLtcAddress, shape: /^[LMl]/ },
  near: { decode: coders.decodeNearAddress, shape: /^[\da-f]{64}$|\.(near|tg)$/ },
  optimism: EVM,
  polkadot: { decode: coders.decodeDotAddress },
  polygon: EVM,
  stacks: { decode: coders.decodeStxAddress },
  stellar: { decode: coders.decodeXlmAddress },
  sui: { decode: coders.decodeSuiAddress, shape: /^0x/ },
  tezos: { decode: coders.decodeXtzAddress },
  tron: { decode: coders.decodeTrxAddress, shape: /^T.{33}$/ },
  vechain: EVM,
  zcash: { decode: coders.decodeZecAddress, shape: /^t/ },
};

function isAddress(address, { decode, shape }) {
  if (shape && !shape.test(address)) return false;
  try {
    // An address of zeros is well formed, and nobody's.
    return decode(address).some(Boolean);
  } catch {
    return false;
  }
}

export function checkAddress(given) {
  if (!isAddress(given.address, FORMATS[given.network])) {
    const message = `That is not an address on ${NETWORKS[given.network].name}. Check the network, and copy it again.`;
    throw new Refusal('invalid_address', message, { field: 'address' });
  }
  checkMemo(given);
}
