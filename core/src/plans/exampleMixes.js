// Each part lists funds that cover the same ground, so that a mix survives where one of them is not listed.
const AUSTRALIAN_SHARES = ['VAS.AX', 'A200.AX', 'IOZ.AX'];
const WORLD_SHARES = ['VGS.AX', 'BGBL.AX'];
const EMERGING_SHARES = ['VGE.AX'];
const BONDS = ['VAF.AX', 'IAF.AX'];

const part = (pct, funds) => ({ pct: String(pct), funds });

const MIXES = {
  cautious: [part(70, BONDS), part(18, WORLD_SHARES), part(12, AUSTRALIAN_SHARES)],
  balanced: [part(50, BONDS), part(30, WORLD_SHARES), part(20, AUSTRALIAN_SHARES)],
  growth: [part(25, BONDS), part(45, WORLD_SHARES), part(30, AUSTRALIAN_SHARES)],
  all_shares: [part(10, EMERGING_SHARES), part(55, WORLD_SHARES), part(35, AUSTRALIAN_SHARES)],
};

export const MIX_KEYS = Object.keys(MIXES);

/** The example mixes that can be made whole from the funds for which `isListed(symbol)` holds. */
export const exampleMixes = isListed =>
  Object.entries(MIXES)
    .map(([key, parts]) => ({ key, legs: parts.map(({ pct, funds }) => ({ symbol: funds.find(isListed), pct })) }))
    .filter(({ legs }) => legs.every(leg => leg.symbol));
