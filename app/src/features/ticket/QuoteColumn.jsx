import { formatCompact, formatQty } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { Row, Sparkline, Stack, Stat, Text, toneOf } from '../../shared';
import { makeStyles, space } from '../../theme';
import { useMask } from '../accounts';
import { dayChangeOf, PriceAge, shown, StatusBadges, useTrend } from '../instrument';

const LONG_PRICE = 10;

function Line({ label, value, tone, style }) {
  return (
    <Row role="group" aria-label={label} gap={0} wrap justify="space-between" style={style}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="small" weight="semibold" tone={tone} numeric>
        {value}
      </Text>
    </Row>
  );
}

/** The market beside a phone's ticket. */
export function QuoteColumn({ facts: { instrument, quote, position }, style }) {
  const { t } = useTranslation('ticket');
  const mask = useMask();
  const styles = useStyles();
  const trend = useTrend(instrument.symbol).data;
  const last = shown(quote?.last);
  return (
    <Stack gap={6} style={style}>
      <Stat
        label={t('lastPrice', { currency: instrument.currency })}
        value={last}
        variant={last.length > LONG_PRICE ? 'lead' : 'price'}
        tone={toneOf(dayChangeOf(quote).amount)}
      />
      <StatusBadges instrument={instrument} brief />
      <PriceAge instrument={instrument} />
      <Stack grow justify="center">
        <Sparkline values={trend} height={26} />
      </Stack>
      <Line label={t('instrument:quote.ask')} value={shown(quote?.ask)} tone="loss" style={styles.ask} />
      <Line label={t('instrument:quote.bid')} value={shown(quote?.bid)} tone="gain" style={styles.bid} />
      {instrument.class !== 'crypto' && (
        <Line label={t('spread')} value={shown(quote && dec(quote.ask).minus(quote.bid))} />
      )}
      <Line label={t('instrument:quote.volume')} value={shown(quote?.volume, formatCompact)} />
      <Line label={t('youHold')} value={mask(formatQty(position.qty))} />
    </Stack>
  );
}

const TOUCH = { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: 6 };

const useStyles = makeStyles(({ colors }) => ({
  ask: { ...TOUCH, backgroundColor: colors.lossTint },
  bid: { ...TOUCH, backgroundColor: colors.gainTint },
}));
