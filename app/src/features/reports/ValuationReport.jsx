import { formatDate, formatSydneyTime } from '@brolga/core/calendar/dates';
import { formatAmount, formatMoney, formatPrice, formatQty } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Divider,
  EmptyState,
  InstrumentAvatar,
  ListRow,
  Panel,
  Section,
  Stack,
  Text,
  ValueRow,
} from '../../shared';
import { space } from '../../theme';
import { DatedReport } from './DatedReport';
import { AudRow, SmallPrint } from './parts';

const UNDER_TITLE = { paddingLeft: 46, marginTop: -space.sm };

/** Where a price or rate came from, and the published one that stands beside it. */
function Evidence({ of: { price_source: source, price_at: at, published_price, published_source, published_on } }) {
  const { t } = useTranslation('reports', { keyPrefix: 'valuation' });
  const lines = [
    at && `${source}, ${formatSydneyTime(at)}`,
    published_price &&
      t('published', { price: formatPrice(published_price), source: published_source, date: formatDate(published_on) }),
  ];
  return (
    <Text variant="caption" tone="muted">
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
}

function Holding({ holding }) {
  const { t } = useTranslation('reports');
  const qty = formatQty(holding.qty);
  return (
    <Stack gap={0}>
      <ListRow
        padded={false}
        leading={<InstrumentAvatar symbol={holding.symbol} />}
        title={tickerOf(holding.symbol)}
        subtitle={holding.price ? `${qty} × ${holding.currency} ${formatPrice(holding.price)}` : qty}
        value={
          holding.value_aud === null ? <Badge title={t('missing')} tone="gold" /> : formatAmount(holding.value_aud)
        }
      />
      <Stack style={UNDER_TITLE}>
        <Evidence of={holding} />
      </Stack>
    </Stack>
  );
}

function Valuation({ valuation }) {
  const { t } = useTranslation('reports', { keyPrefix: 'valuation' });
  const { holdings, missing, fx_rate: rate } = valuation;
  return (
    <>
      {!valuation.is_final && <Banner icon="clock-outline" message={t('provisional')} />}
      {missing.length > 0 && <Banner tone="warning" message={t('incomplete', { names: missing.join(', ') })} />}
      <Panel>
        <AudRow strong label={t('total')} amount={valuation.total_aud} />
        {valuation.cash.map(({ currency, balance, value_aud: value }) => (
          <AudRow
            key={currency}
            label={t('cash', { currency })}
            amount={value}
            valueHint={currency !== 'AUD' && formatMoney(balance, currency)}
          />
        ))}
        <Divider />
        <ValueRow label={t('rate')} value={rate.price && `AUD 1 = USD ${formatPrice(rate.price)}`} />
        <Evidence of={rate} />
      </Panel>
      {holdings.length === 0 ? (
        <EmptyState icon="calendar-blank-outline" title={t('empty')} message={t('emptyHint')} />
      ) : (
        <Section title={t('holdings')} trailing={t('inAud')} gap={space.sm}>
          {holdings.map(holding => (
            <Holding key={holding.symbol} holding={holding} />
          ))}
        </Section>
      )}
      <SmallPrint />
    </>
  );
}

export const ValuationReport = props => (
  <DatedReport name="valuation" {...props}>
    {valuation => <Valuation valuation={valuation} />}
  </DatedReport>
);
