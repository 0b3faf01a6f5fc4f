import { firstMatch } from './firstMatch.js';

// Order matters: "Health Care REITs" is real estate, and "Food Retail" is a staple.
const RULES = [
  ['Financials', /mortgage (?:reit|real estate)/i],
  ['Real Estate', /real estate|reits?\b|^property$/i],
  ['Health Care', /health|pharma|biotech|life sciences/i],
  ['Financials', /financ|bank|insurance|capital markets|asset management|payment|multi-sector holdings/i],
  ['Utilities', /utilit|power producers|renewable electricity/i],
  ['Energy', /energy|\boil\b|\bcoal\b/i],
  [
    'Information Technology',
    /technology|software|semiconductor|\bit (?:consulting|services)|internet services|communications equipment|^electronic/i,
  ],
  [
    'Communication Services',
    /communication|media|entertainment|advertising|broadcasting|publishing|cable|alternative carriers/i,
  ],
  [
    'Consumer Staples',
    /staples|defensive|non-cyclical|food|beverage|brewers|distillers|tobacco|household (?:products|&)|personal (?:care )?products|drug retail|agricultural products/i,
  ],
  [
    'Consumer Discretionary',
    /discretionary|cyclical|retail|apparel|auto|casino|consumer (?:electronics|services|durables)|education|footwear|^home|^house|hotel|leisure|motorcycle|restaurant|textile|tires|^distributors/i,
  ],
  [
    'Materials',
    /materials|chemical|metal|mining|aluminum|copper|gold|silver|steel|paper|packaging|forest|industrial gases/i,
  ],
  [
    'Industrials',
    /industrial|capital goods|aerospace|machinery|transport|airline|airport|freight|rail|marine|building|construction|electrical|trading companies|commercial|professional|(?:outsourced|support|facilities|employment|office|consulting|alarm) services/i,
  ],
];

export const SECTORS = [...new Set(RULES.map(([sector]) => sector))].sort();

/** The sector that a publisher's sector, industry group or sub-industry belongs to, or null. */
export const sectorOf = label => firstMatch(RULES, label);
