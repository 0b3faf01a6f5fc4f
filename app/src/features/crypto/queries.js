import { upload } from '../../services/api';
import { changeAccount, useAccountList, useAccountPart } from '../accounts';

/** The account's declaration, strategy limit and results. */
export const useAccountCrypto = account => useAccountPart(account.id, 'crypto');
export const useCryptoHistory = (account, symbol) =>
  useAccountList(account.id, 'crypto/history', { params: { symbol } });

export const enableCrypto = (account, declaration) => changeAccount(account, 'post', '/crypto/enable', declaration);
export const saveStrategyLimit = (account, pct) =>
  changeAccount(account, 'put', '/crypto/strategy-limit', { strategy_limit_pct: pct });

// Where a fund keeps its coins stays off the device's disk.
export const useHeldElsewhere = account => useAccountPart(account.id, 'held-elsewhere', { meta: { persist: false } });
export const declareElsewhere = (account, declared) => changeAccount(account, 'put', '/held-elsewhere', declared);
export const uploadEvidence = (account, file) => upload(`/accounts/${account.id}/held-elsewhere/evidence`, { file });
export const evidencePath = id => `/documents/${id}`;
