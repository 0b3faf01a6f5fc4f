import { formatDecimal, formatMoney } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  AllocationBar,
  Badge,
  BigFigure,
  Change,
  Donut,
  Dot,
  InstrumentAvatar,
  ListRow,
  Row,
  Section,
  seriesColor,
  Stack,
  Text,
} from '../../shared';
import { space, useTheme } from '../../theme';
import { useMask } from '../accounts';
import { formatShare } from './labels';

// A `source` is a plan or a basket.

export const targetParts = source =>
  source.positions.map(({ symbol, target_pct: pct }) => ({
    label: tickerOf(symbol),
    value: pct,
    note: formatShare(pct),
  }));

/** What a source's holdings have gained or lost on the money that went in. */
export function Gain({ source, ...text }) {
  if (dec(source.money_in).eq(0)) return null;
  const gain = dec(source.value).minus(source.money_in);
  return <Change amount={gain} percent={gain.times(100).div(source.money_in)} {...text} />;
}

/** A name and a headline figure beside a ring of the target weights. */
export function SourceHeading({ source, title, badge, figure, unit, caption }) {
  const { t } = useTranslation('plans');
  const classes = new Set(source.positions.map(position => position.class));
  const count = source.positions.length;
  return (
    <Row gap={space.lg}>
      <Stack gap={2} grow>
        <Row wrap>
          <Text variant="heading" heading>
            {title}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
        <BigFigure value={figure} unit={unit} />
        <Text variant="label" tone="muted">
          {caption}
        </Text>
      </Stack>
      <Donut parts={targetParts(source)}>
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {count}
        </Text>
        <Text variant="caption" tone="muted" allowFontScaling={false}>
          {t(`allocation.of.${classes.size === 1 ? [...classes][0] : 'mixed'}`, { count })}
        </Text>
      </Donut>
    </Row>
  );
}

function LabelledBar({ label, parts }) {
  return (
    <Row>
      <Text variant="caption" tone="muted" style={{ minWidth: 40 }}>
        {label}
      </Text>
      <Stack grow>
        <AllocationBar parts={parts} legend={false} />
      </Stack>
    </Row>
  );
}

/** Actual against target weights, counting only what the source itself bought. */
export function Allocation({ source, currency }) {
  const { t } = useTranslation('plans');
  const { colors } = useTheme();
  const mask = useMask();
  const isInvested = source.positions.some(position => position.actual_pct !== null);
  return (
    <Section
      title={t('allocation.title')}
      trailing={t(isInvested ? 'allocation.targetAndActual' : 'allocation.target')}
    >
      {isInvested && (
        <Stack gap={space.xs} aria-hidden>
          <LabelledBar label={t('allocation.target')} parts={targetParts(source)} />
          <LabelledBar
            label={t('allocation.actual')}
            parts={source.positions.map(position => ({ value: position.actual_pct }))}
          />
        </Stack>
      )}
      <Stack gap={0}>
        {source.positions.map((position, index) => (
          <ListRow
            key={position.symbol}
            clip
            padded={false}
            leading={<InstrumentAvatar symbol={position.symbol} />}
            title={position.symbol}
            badge={position.state === 'delisted' && <Badge title={t('allocation.delisted')} tone="loss" />}
            subtitle={
              <>
                <Text variant="small" tone="muted" numberOfLines={1}>
                  {position.name}
                </Text>
                {isInvested && (
                  <Text variant="small" numeric>
                    {mask(formatMoney(position.value, currency))}
                  </Text>
                )}
              </>
            }
            value={
              <Row gap={6}>
                <Dot color={seriesColor(colors, index)} />
                <Text weight="semibold" numeric>
                  {formatShare(position.target_pct)}
                </Text>
              </Row>
            }
            valueHint={isInvested ? t('allocation.now', { pct: formatDecimal(position.actual_pct, 1) }) : undefined}
            onPress={() => openPath(pathTo.instrument(position.symbol))}
          />
        ))}
      </Stack>
    </Section>
  );
}
