import { formatDate } from '@brolga/core/calendar/dates';
import { formatAmount, formatPercent, formatSigned } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Change, Divider, Panel, Stack, Text, ValueRow } from '../../../shared';
import { space } from '../../../theme';
import { useIsMasked, useMask } from '../../accounts';
import { shown } from '../../instrument';

export const PARTS = ['price', 'currency', 'income', 'fees'];

const DAYS_IN_YEAR = 365;
const RATE_FIELDS = {
  timeWeighted: { overall: 'time_weighted_pct', yearly: 'time_weighted_yearly_pct' },
  moneyWeighted: { overall: 'money_weighted_period_pct', yearly: 'money_weighted_pct' },
};
export const RATES = Object.keys(RATE_FIELDS);

export const usePerformanceWords = () => useTranslation('portfolio', { keyPrefix: 'performance' }).t;

/** Formats an amount that may be unknown, or hidden with the balances. */
export function useAmount() {
  const mask = useMask();
  return amount => mask(shown(amount, formatAmount));
}

export function Gain({ amount, variant = 'label', weight = 'semibold' }) {
  const mask = useMask();
  if (useIsMasked()) return <Text variant={variant}>{mask(amount)}</Text>;
  return <Change amount={amount} variant={variant} weight={weight} align="right" />;
}

export const Explanation = ({ children }) => (
  <Text variant="small" tone="muted">
    {children}
  </Text>
);

/** A gain in its parts, then the way from the start value to the end. `flow` is the money that was put in on the way. */
export function GainPanel({ result, period, flow }) {
  const t = usePerformanceWords();
  const amount = useAmount();
  const isPartOfPeriod = result.days > 0 && result.days < period.days;
  const span = isPartOfPeriod ? t('heldFor', { count: result.days }) : t('since', { date: formatDate(period.from) });
  return (
    <Panel title={t('gainInAud')} trailing={span}>
      {PARTS.map(part => (
        <ValueRow key={part} label={t(`parts.${part}`)} value={<Gain amount={result.parts[part]} />} />
      ))}
      <ValueRow strong label={t('totalGain')} value={<Gain amount={result.gain} variant="lead" />} />
      <Divider />
      <ValueRow label={t('startValue')} value={amount(result.start_value)} />
      <ValueRow label={flow.label} value={amount(flow.amount)} />
      <ValueRow label={t('endValue')} value={amount(result.end_value)} />
    </Panel>
  );
}

/** One of `RATES`. A few good weeks would mislead as a yearly rate, so that needs a year or more. */
export function RateRow({ rate, result, days }) {
  const t = usePerformanceWords();
  const [overall, yearly] = [result[RATE_FIELDS[rate].overall], result[RATE_FIELDS[rate].yearly]];
  const isYearly = days >= DAYS_IN_YEAR && yearly !== null && overall !== null;
  return (
    <ValueRow
      label={t(`rates.${rate}.title`)}
      value={
        <Text variant="label" tone="muted" align="right">
          <Change percent={isYearly ? yearly : overall} variant="label" weight="semibold" />
          {isYearly && ` ${t('aYear')}`}
        </Text>
      }
      valueHint={isYearly && t('inAll', { percent: formatSigned(overall, formatPercent) })}
    />
  );
}

/** `subject` is `account` or `holding`. */
export function RatesPanel({ result, subject }) {
  const t = usePerformanceWords();
  return (
    <Panel title={t('rates.title')} gap={space.md}>
      {RATES.map(rate => (
        <Stack key={rate} gap={2}>
          <RateRow rate={rate} result={result} days={result.days} />
          <Explanation>{t(`rates.${rate}.${subject}`)}</Explanation>
        </Stack>
      ))}
    </Panel>
  );
}
