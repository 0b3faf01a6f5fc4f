import { marketOf } from '../instruments/symbols.js';

export const marketsOf = legs => [...new Set(legs.map(leg => marketOf(leg.symbol)))].sort();

export const hasCoins = legs => marketsOf(legs).includes('CRYPTO');
export const investableClasses = account => ['etf', 'share', ...(account.crypto_enabled ? ['crypto'] : [])];
