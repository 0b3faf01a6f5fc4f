import { screen } from '../../navigation';
import { strings } from './strings';

export { dayChangeOf, shown, shownCost, titleOf, useLastPrice } from './figures';
export { InstrumentPicker } from './InstrumentPicker';
export { InstrumentCell, InstrumentRow, ListingBadge } from './InstrumentRow';
export { MarketStatus } from './MarketStatus';
export { LivePrice, PriceRow } from './PriceRow';
export {
  candlesEndpoint,
  fetchBestKnown,
  fetchTradingRules,
  useInstrument,
  useInstrumentSearch,
  useToday,
  useTradingRules,
  useTrend,
} from './queries';
export { LastPrice, QuoteStat, QuoteText } from './QuoteFigures';
export { PriceAge, StatusBadges } from './StatusBadges';
export { SymbolButton } from './SymbolButton';
export { ChainButton, TradeButtons } from './TradeButtons';
export { useOpenTicket } from './useOpenTicket';

export default {
  strings,
  screens: [screen('instrument', 'instrument:title', () => import('./InstrumentScreen'), { section: 'markets' })],
};
