import { HOUR_MS } from '@brolga/core/calendar/dates';
import { findHalt } from '@brolga/core/orders/checks';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { Bone, Dot, formatClock, formatWeekdayClock, Icon, Row, Text } from '../../shared';
import { makeStyles, radius, space } from '../../theme';
import { useTradingRules } from './queries';

const US_ETF = { market: 'US', class: 'etf' };
// Further ahead than this, a time alone could be taken for today's.
const SOON_MS = 20 * HOUR_MS;

function Exchange({ market, rules: { calendar, halts, now } }) {
  const { t } = useTranslation('instrument');
  const { isOpen, opensAt } = calendar.sessionFor({ market }, now);
  const isHalted = Boolean(findHalt(halts, { market }));
  const isTrading = isOpen && !isHalted;
  const time = (opensAt - now < SOON_MS ? formatClock : formatWeekdayClock)(opensAt);
  const hours = isOpen ? 'open' : 'opens';
  return (
    <Row gap={6}>
      <Dot tone={isTrading ? 'chartUp' : 'outline'} />
      <Text variant="small" weight={isTrading ? 'semibold' : 'regular'}>
        {t(`status.${isHalted ? 'halted' : hours}`, { market: t(`markets.${market}`), time })}
      </Text>
    </Row>
  );
}

export function MarketStatus() {
  const { t } = useTranslation('instrument');
  const styles = useStyles();
  const { data: rules, isError } = useTradingRules();
  // Saved hours would go on saying that a market is open.
  if (useIsOffline()) return null;
  if (!rules) return isError ? null : <Bone width="auto" height={36} radius={radius.card} />;
  return (
    <Row role="group" aria-label={t('status.label')} wrap gap={space.xs} justify="space-between" style={styles.banner}>
      <Exchange market="US" rules={rules} />
      <Exchange market="ASX" rules={rules} />
      {rules.calendar.sessionFor(US_ETF, rules.now).isOpen && !findHalt(rules.halts, US_ETF) && (
        <Row gap={space.xs}>
          <Icon name="clock-outline" size={15} tone="gold" />
          <Text variant="small">{t('status.etfs')}</Text>
        </Row>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    minHeight: 36,
    alignContent: 'center',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 10,
    backgroundColor: colors.goldTint,
  },
}));
