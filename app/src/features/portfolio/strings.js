import { performance } from './performance/strings';

export const strings = {
  performance,
  overview: 'Overview',
  sections: 'Portfolio sections',
  positions: 'Positions',
  groups: { ASX: 'AU shares', US: 'US shares', etf: 'ETFs', option: 'Options', crypto: 'Crypto' },
  allocation: 'Weight among your holdings, without cash',
  cashIn: '{{currency}} cash',
  held: '+ {{amount}} held',
  unrealised: 'Unrealised P/L (AUD)',
  costUnknown: 'Cost unknown',
  holding: '{{qty}} held · {{weight}} weight',
  columns: {
    name: 'Holding',
    qty: 'Quantity',
    avg_cost: 'Average cost',
    last: 'Last price',
    market_value: 'Market value',
    day_change: 'Today',
    unrealised_pl: 'Unrealised P/L',
    weight_pct: 'Weight',
  },
  sortBy: 'Sort by',
  sortedBy: 'Sort: {{order}}',
  sorts: {
    '-market_value': 'Largest value',
    '-day_change': 'Best today',
    day_change: 'Worst today',
    '-unrealised_pl': 'Largest profit',
    unrealised_pl: 'Largest loss',
    name: 'A to Z',
  },
  inAud: 'All in AUD',
  convertedAt:
    'US dollar figures, costs included, are converted at 1 AUD = {{rate}} USD. Overview shows what the rate has gained or lost you.',
  empty: {
    title: 'Nothing held yet',
    message: 'What you buy shows here with its value and return.',
    action: 'Browse markets',
  },
};
