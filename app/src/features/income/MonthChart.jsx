import { formatAmount } from '@brolga/core/format';
import { Info } from 'luxon';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { Legend, Stack, useMeasuredWidth } from '../../shared';
import { fonts, space, useTheme } from '../../theme';
import { useIsMasked } from '../accounts';

const TOP = 18;
const AXIS_HEIGHT = 20;
const WIDEST_BAR = 32;
const ROOM_FOR_NAME = 26;

const [SHORT_NAMES, NAMES] = ['short', 'long'].map(length => Info.months(length, { locale: 'en-US' }));
const nameOf = (month, names) => names[Number(month.slice(5)) - 1];
const inFull = month => `${nameOf(month, NAMES)} ${month.slice(0, 4)}`;

/** At most four characters, to fit above a bar on a phone. */
function brief(amount) {
  if (amount < 1) return '<1';
  if (amount < 999.5) return amount.toFixed(0);
  return amount < 999_500 ? `${Number((amount / 1e3).toPrecision(2))}K` : `${Number((amount / 1e6).toPrecision(2))}M`;
}

/** A stacked bar of AUD for each of `months`. `series` are `{ field, label, color }`, lowest first. */
export function MonthChart({ months, series, height = 150 }) {
  const { t } = useTranslation('income');
  const { colors } = useTheme();
  const isMasked = useIsMasked();
  const [width, onLayout] = useMeasuredWidth();

  const stacked = (month, count = series.length) =>
    series.slice(0, count).reduce((total, { field }) => total + Number(month[field]), 0);
  const paying = months.filter(month => stacked(month) > 0);
  if (paying.length === 0) return null;

  const floor = height - AXIS_HEIGHT;
  const tallest = Math.max(...paying.map(month => stacked(month)));
  const heightOf = amount => (Number(amount) / tallest) * (floor - TOP);
  const step = width / months.length;
  const barWidth = Math.min(step * 0.6, WIDEST_BAR);
  const lettering = { fontSize: 11, fontFamily: fonts.regular, textAnchor: 'middle' };
  const spoken = paying.map(month => `${inFull(month.month)} ${formatAmount(stacked(month).toFixed(2))}`);

  return (
    <Stack gap={space.xs}>
      <View
        accessible
        role="img"
        aria-label={[t('chart.label'), ...(isMasked ? [] : spoken)].join('. ')}
        onLayout={onLayout}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height} style={{ position: 'absolute' }}>
            <Line x1={0} x2={width} y1={floor} y2={floor} stroke={colors.divider} />
            {months.map((month, index) => {
              const x = (index + 0.5) * step;
              return (
                <Fragment key={month.month}>
                  {series.map(({ field, color }, level) => (
                    <Rect
                      key={field}
                      x={x - barWidth / 2}
                      y={floor - heightOf(stacked(month, level + 1))}
                      width={barWidth}
                      height={heightOf(month[field])}
                      rx={2}
                      fill={color}
                    />
                  ))}
                  {!isMasked && stacked(month) > 0 && (
                    <SvgText x={x} y={floor - heightOf(stacked(month)) - 5} fill={colors.text} {...lettering}>
                      {brief(stacked(month))}
                    </SvgText>
                  )}
                  {(step >= ROOM_FOR_NAME || index % 2 === 0) && (
                    <SvgText x={x} y={height - 4} fill={colors.muted} {...lettering}>
                      {nameOf(month.month, SHORT_NAMES)}
                    </SvgText>
                  )}
                </Fragment>
              );
            })}
          </Svg>
        )}
      </View>
      {series.length > 1 && <Legend parts={series} />}
    </Stack>
  );
}
