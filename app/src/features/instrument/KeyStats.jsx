import { tradesAroundTheClock } from '@brolga/core/calendar/calendar';
import { formatDate } from '@brolga/core/calendar/dates';
import { formatAmount, formatCompact, formatPercent, formatPrice } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { useQuote } from '../../hooks';
import { Change, ListSkeleton, QueryView, Stack, ValueRow } from '../../shared';
import { useKeyStats } from './queries';

const known = (value, format) => (value === null || value === undefined ? null : format(value));
const range = (low, high) => (low && high ? `${formatPrice(low)} – ${formatPrice(high)}` : null);
const change = percent => <Change percent={percent} variant="label" weight="semibold" />;

/** Those of a share's figures that have been imported, each with its source. */
function CompanyFigures({ instrument, stats }) {
  const { t } = useTranslation('instrument', { keyPrefix: 'stats' });
  const formats = {
    market_cap: value => `${instrument.currency} ${formatCompact(value)}`,
    pe_ratio: formatAmount,
    yield_pct: formatPercent,
    franked_pct: formatPercent,
  };
  const sourceOf = ({ source, as_of: date }) => [source, date && formatDate(date)].filter(Boolean).join(', ');
  return Object.entries(formats)
    .filter(([field]) => stats[field])
    .map(([field, format]) => (
      <ValueRow key={field} label={t(field)} hint={sourceOf(stats.sources[field])} value={format(stats[field])} />
    ));
}

function Figures({ instrument, history }) {
  const { t } = useTranslation('instrument');
  const quote = useQuote(instrument.symbol) ?? {};
  const figures = {
    open: known(quote.open, formatPrice),
    prevClose: known(quote.prev_close, formatPrice),
    dayRange: range(quote.low, quote.high),
    volume: known(quote.volume, formatCompact),
    ...(instrument.class === 'option'
      ? {
          openInterest: known(quote.open_interest, formatCompact),
          strike: formatPrice(instrument.strike),
          expiry: formatDate(instrument.expiry),
        }
      : {
          averageVolume: known(history.avg_volume_30d, formatCompact),
          yearRange: range(history.low_52w, history.high_52w),
          monthChange: known(history.change_1m_pct, change),
          yearChange: known(history.change_1y_pct, change),
        }),
    ...(instrument.sector && { sector: instrument.sector }),
    hours: t(`hours.${tradesAroundTheClock(instrument) ? 'allWeek' : instrument.market}`),
  };
  return (
    <Stack>
      {Object.entries(figures).map(([name, value]) => (
        <ValueRow
          key={name}
          label={t(`stats.${name}`)}
          value={value ?? t('stats.unknown')}
          tone={value ? 'text' : 'muted'}
        />
      ))}
      {instrument.class === 'share' && <CompanyFigures instrument={instrument} stats={history} />}
    </Stack>
  );
}

export function KeyStats({ instrument }) {
  return (
    <QueryView
      query={useKeyStats(instrument.symbol)}
      skeleton={<ListSkeleton rows={4} avatar={false} padded={false} />}
    >
      {history => <Figures instrument={instrument} history={history} />}
    </QueryView>
  );
}
