import { tradesAroundTheClock } from '@brolga/core/calendar/calendar';
import { findHalt } from '@brolga/core/orders/checks';
import { useTranslation } from 'react-i18next';
import { useFeedStatus, useQuote } from '../../hooks';
import { Badge, Banner, formatExactMoment, Row, Text, useKit } from '../../shared';
import { space } from '../../theme';
import { useTradingRules } from './queries';

const TONES = { live: 'gain', halted: 'loss', delisted: 'loss' };

function usePriceState(instrument) {
  const feed = useFeedStatus(instrument.market);
  const rules = useTradingRules().data;
  if (instrument.state === 'delisted') return 'delisted';
  if (feed !== 'live' || !rules) return feed;
  if (findHalt(rules.halts, instrument)) return 'halted';
  return rules.calendar.sessionFor(instrument, rules.now).isOpen ? 'live' : 'closed';
}

/** How far the price can be trusted and, unless `brief`, what kind of instrument it is. `Screen` says Delayed. */
export function StatusBadges({ instrument, brief }) {
  const { t } = useTranslation('instrument');
  const { simulationUrl } = useKit();
  const state = usePriceState(instrument);
  return (
    <Row gap={space.xs} wrap>
      {state !== 'delayed' && <Badge title={t(`feed.${state}`)} tone={TONES[state]} />}
      {Boolean(simulationUrl) && <Badge title={t('feed.simulated')} tone="gold" />}
      {instrument.sample && <Badge title={t('sample')} tone="gold" />}
      {!brief && <Badge title={t(`kinds.${instrument.class}`, { market: t(`markets.${instrument.market}`) })} />}
      {!brief && tradesAroundTheClock(instrument) && <Badge title={t('allWeek')} />}
      {!brief && instrument.class === 'crypto' && <Badge title={t('always')} />}
    </Row>
  );
}

/** The time of a price that has stopped streaming. */
export function PriceAge({ instrument }) {
  const { t } = useTranslation('instrument');
  const isStopped = ['offline', 'delayed'].includes(useFeedStatus(instrument.market));
  const at = useQuote(instrument.symbol, quote => isStopped && quote.ts);
  if (!at) return null;
  return (
    <Text variant="caption" tone="muted">
      {t('priceAsOf', { time: formatExactMoment(at) })}
    </Text>
  );
}

export function HaltBanner({ instrument }) {
  const { t } = useTranslation('instrument');
  const halt = findHalt(useTradingRules().data?.halts ?? [], instrument);
  return halt ? <Banner tone="warning" title={t('halted')} message={halt.reason} /> : null;
}
