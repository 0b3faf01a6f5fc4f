import { ALLOCATIONS } from './allocations.js';
import { ASX_FIGURES } from './asxFigures.js';
import { ISSUER_FACTS } from './issuerFacts.js';
import { TOP_HOLDINGS } from './topHoldings.js';
import { US_FIGURES } from './usFigures.js';

/** Published facts about the starter instruments, for `ctx.imports.save`. */
export const STARTER_RESEARCH = [
  { kind: 'research', entries: [...ASX_FIGURES, ...US_FIGURES, ...ISSUER_FACTS, ...ALLOCATIONS] },
  { kind: 'holdings', entries: TOP_HOLDINGS },
];
