// "Short" more often means bonds that mature soon than a bet on a fall.
const NOT_A_BET = /long[ /-]?short|short[ -]?(?:term|dur|matur|horizon|dated)|ultra[ -]?buffer/gi;
const TRADING_BRAND = /^(?:proshares|direxion|microsectors|global x ultra|ultrapro)/i;
const MULTIPLE = /(?:^|[ (-])(?!1x)\d(?:\.\d+)?x(?:\b|lev)/i;
const INVERSE =
  /\b(?:inverse|bear)\b|(?:^|[ (])-\d(?:\.\d+)?x|\b(?:\dx|\d\.\d+x|geared|double|daily|yieldmax(?: \w+)?) short\b/i;
const LEVERAGED =
  /\bleveraged?\b(?! loan)|\bgeared\b|\bdouble long\b|\bstrong \w+ dollar|\bweeklypay\b|\breturn stacked\b/i;

/** 'inverse' or 'leveraged' if a fund's name says so, or null. */
export function gearingIn(fundName) {
  const name = fundName.replace(NOT_A_BET, '');
  const isTradingFund = TRADING_BRAND.test(name);
  if (INVERSE.test(name) || (isTradingFund && /short\b/i.test(name))) return 'inverse';
  return MULTIPLE.test(name) || LEVERAGED.test(name) || (isTradingFund && /\bultra/i.test(name)) ? 'leveraged' : null;
}

/**
 * A fund's gearing as a fact. A name that says "2x" outranks a file that says "not leveraged":
 * research lags behind new funds, and a missing warning does more harm than a needless one.
 */
export function gearingFact(name, { gearing: published }) {
  const named = gearingIn(name);
  return named && published?.value !== named ? { value: named, inferred: true } : published;
}

/** Whether an order for an instrument should warn. Exchanges list geared notes (ETNs) among their shares. */
export const needsGearingWarning = ({ name, class: kind }, facts = {}) =>
  (kind === 'etf' || /\bET[NF]s?\b|exchange.traded note/i.test(name)) && isGeared(gearingFact(name, facts)?.value);

export const isGeared = gearing => gearing === 'leveraged' || gearing === 'inverse';
