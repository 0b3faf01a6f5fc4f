import { changeAccount, useAccountList, useAccountPart } from '../accounts';

/** The account's declaration, strategy limit and results. */
export const useAccountCrypto = account => useAccountPart(account.id, 'crypto');
export const useCryptoHistory = (account, symbol) =>
  useAccountList(account.id, 'crypto/history', { params: { symbol } });

export const enableCrypto = (account, declaration) => changeAccount(account, 'post', '/crypto/enable', declaration);
export const saveStrategyLimit = (account, pct) =>
  changeAccount(account, 'put', '/crypto/strategy-limit', { strategy_limit_pct: pct });
