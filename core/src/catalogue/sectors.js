import { firstMatch } from './firstMatch.js';

// Order matters: "Health Care REITs" is real estate, and "Food Retail" is a staple.
const RULES = [
  ['Financials', /mortgage (?:reit|real estate)/i],
  ['Real Estate', /real estate|reits?\b|^property$/i],
  ['Health Care', /health|pharma|biotech|life sciences|^medical/i],
  [
    'Financials',
    /financ|bank|insurance|capital markets|asset manage|investment services|lending|transaction processing|payment|multi-sector holdings/i,
  ],
  ['Utilities', /utilit|power producers|electricity|gas distribution|^water$/i],
  ['Energy', /energy|\boil\b|\bcoal\b/i],
  [
    'Information Technology',
    /technology|software|semiconductor|\bit (?:consulting|services)|internet services|communications equipment|^electronic(?! entertainment)|^computer (?:hardware|services)/i,
  ],
  [
    'Communication Services',
    /communication|media|entertainment|advertising|broadcast|consumer digital|publishing|cable|alternative carriers/i,
  ],
  [
    'Consumer Staples',
    /staples|defensive|non-cyclical|food|beverage|soft drinks|grain|farming|sugar|cosmetics|brewers|distillers|tobacco|household (?:products|&)|personal (?:care )?products|drug retail|agricultural products/i,
  ],
  [
    'Consumer Discretionary',
    /discretionary|cyclical|retail|apparel|clothing|luxury|travel|recreational|catering|services: consumer|auto|casino|consumer (?:electronics|services|durables)|education|footwear|^home|^house|hotel|leisure|motorcycle|restaurant|textile|tires|^distributors/i,
  ],
  [
    'Materials',
    /materials|chemical|metal|mining|aluminum|copper|gold|silver|steel|paper|paints|\bcement|plastics|fertili[sz]er|glass|packaging|forest|industrial gases/i,
  ],
  [
    'Industrials',
    /industrial|capital goods|aerospace|defense|engineering|trucking|waste|business training|machinery|transport|airline|airport|freight|rail|marine|building|construction|electrical|trading companies|commercial|professional|(?:outsourced|support|facilities|employment|office|consulting|alarm|delivery|security) services/i,
  ],
];

export const SECTORS = [...new Set(RULES.map(([sector]) => sector))].sort();

/** The sector that a publisher's sector, industry group or sub-industry belongs to, or null. */
export const sectorOf = label => firstMatch(RULES, label);
