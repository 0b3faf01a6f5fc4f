import { MAX_INDICATORS } from '@brolga/core/charts/layout';
import { INTERVALS } from '@brolga/core/market/candles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Chips, Icon, IconButton, OptionSheet, Row, Tappable, Text } from '../../shared';
import { radius, sizes, space } from '../../theme';

const WIDTH_FOR_WORDS = 660;
const MOST_WANTED_FIRST = ['1D', '15m', '1W', '1h', '1M', '1m', '5m', '4h'];
const OTHER_STYLE = { candles: 'line', line: 'candles' };
const STYLE_ICONS = { candles: 'chart-waterfall', line: 'chart-line-variant' };

const optionsOf = intervals => intervals.map(value => ({ value, label: value }));

/** As many intervals as fit, the chosen one always among them. The rest are a tap away. */
function IntervalPicker({ value, onChange, places }) {
  const { t } = useTranslation('charts');
  const [isListing, setIsListing] = useState(false);
  const count = places >= INTERVALS.length ? places : Math.max(1, places - 1);
  const shown = [...new Set([value, ...MOST_WANTED_FIRST])].slice(0, count);
  const choice = { value, onChange };
  return (
    <Row gap={0} grow>
      <Chips
        label={t('interval')}
        options={optionsOf(INTERVALS.filter(one => shown.includes(one)))}
        style={styles.chips}
        {...choice}
      />
      {shown.length < INTERVALS.length && (
        <IconButton icon="menu-down" tone="muted" label={t('allIntervals')} onPress={() => setIsListing(true)} />
      )}
      <OptionSheet
        visible={isListing}
        title={t('interval')}
        options={optionsOf(INTERVALS)}
        onClose={() => setIsListing(false)}
        {...choice}
      />
    </Row>
  );
}

function ToolButton({ icon, title, badge, hasRoom, ...button }) {
  if (!hasRoom) return <IconButton icon={icon} size={20} label={title} {...button} />;
  return (
    <Tappable highlight style={styles.tool} {...button}>
      <Icon name={icon} size={18} />
      <Text variant="small" weight="medium">
        {title}
      </Text>
      {badge && <Badge title={badge} />}
    </Tappable>
  );
}

export function ChartToolbar({ width, view, layout, onOpen, onExpand }) {
  const { t } = useTranslation('charts');
  const counts = { active: layout?.indicators.length ?? 0, most: MAX_INDICATORS };
  const tool = { hasRoom: width >= WIDTH_FOR_WORDS, disabled: !layout };
  const otherStyle = OTHER_STYLE[view.style];
  const hasStyleButton = !onExpand || width >= (INTERVALS.length + 4) * sizes.touch;
  const places = Math.floor(width / sizes.touch) - 3;
  return (
    <Row gap={0}>
      <IntervalPicker value={view.interval} onChange={view.setInterval} places={places} />
      <ToolButton
        icon="function-variant"
        title={t('indicators.title')}
        label={t('indicators.button', counts)}
        badge={counts.active > 0 && t('indicators.count', counts)}
        onPress={() => onOpen('indicators')}
        {...tool}
      />
      <ToolButton icon="vector-line" title={t('drawing.button')} onPress={() => onOpen('tools')} {...tool} />
      {hasStyleButton && (
        <ToolButton
          icon={STYLE_ICONS[otherStyle]}
          title={t(`showAs.${otherStyle}`)}
          onPress={() => view.setStyle(otherStyle)}
        />
      )}
      {onExpand && <ToolButton icon="arrow-expand" title={t('fullScreen')} onPress={onExpand} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
  tool: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.chip,
  },
});
