import { fitLabels, placeLevels, priceDraggedTo } from '@brolga/core/charts/levels';
import { formatAveragePrice, formatPrice } from '@brolga/core/format';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { Icon, Row, Tappable, Text } from '../../shared';
import { makeStyles, radius, sizes, useIsDesktop, useTheme } from '../../theme';
import { useChartFrame } from '../charts';

const LABEL_HEIGHT = sizes.touch;
const LINE_REACH = 9;
const DRAG_SLOP = 4;
// A browser ends a drag with a click. That comes before any timer, however long the drop takes to draw.
const CLICK_AFTER_DRAG_MS = 300;
const EDGE_ICONS = { above: 'arrow-up', below: 'arrow-down' };

const titleOf = level => (level.isTight && level.shortTitle) || level.title;
const figureOf = level => (level.onPress ? formatPrice : formatAveragePrice)(level.price);

function Label({ level, icon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap={3} style={[styles.label, { borderColor: colors[level.color] }]}>
      {icon && <Icon name={icon} size={13} tone={level.color} />}
      <Text variant="caption" weight="semibold" numberOfLines={1} allowFontScaling={false} style={styles.title}>
        {titleOf(level)}
      </Text>
      <Text variant="caption" tone="muted" numeric allowFontScaling={false}>
        {figureOf(level)}
      </Text>
    </Row>
  );
}

function Handle({ level, isMovable, onDrag, onDrop }) {
  const { t } = useTranslation('ticket');
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const wasJustDragged = useRef(false);
  const drag = usePanGesture({
    runOnJS: true,
    enabled: isMovable,
    maxPointers: 1,
    activeOffsetY: [-DRAG_SLOP, DRAG_SLOP],
    onUpdate: event => onDrag(event.translationY),
    onDeactivate(event) {
      wasJustDragged.current = true;
      setTimeout(() => (wasJustDragged.current = false), CLICK_AFTER_DRAG_MS);
      onDrop(event.canceled ? null : event.translationY);
    },
  });
  // Voice control goes by the words on show, so they come first.
  const named = { title: titleOf(level), price: figureOf(level), whole: level.title };
  return (
    <GestureDetector gesture={drag} touchAction={isMovable ? 'none' : 'auto'}>
      <View collapsable={false} style={[styles.band, { top: level.y - LABEL_HEIGHT / 2 }]}>
        {/* A finger takes only the label, so that panning across a line never moves it. */}
        {isMovable && isDesktop && <View style={styles.grip} />}
        {level.x !== null && (
          <Tappable
            label={t(named.title === named.whole ? 'lines.named' : 'lines.namedBriefly', named)}
            onPress={() => !wasJustDragged.current && level.onPress()}
            style={[styles.target, { left: level.x }]}
          >
            <Label level={level} icon={EDGE_ICONS[level.edge] ?? (isMovable && !level.isTight && 'drag-vertical')} />
          </Tappable>
        )}
      </View>
    </GestureDetector>
  );
}

/**
 * Labelled lines over a chart's prices. Each level is `{ key, price, color, title, shortTitle }`, with `onPress` where it
 * can be opened and `onMove(price)` where it can be dragged. `onPrices` tells the chart what its scale should take in.
 */
export function PriceLevels({ instrument, levels, isMovable, onPrices }) {
  const frame = useChartFrame();
  const styles = useStyles();
  const { colors } = useTheme();
  const [dragged, setDragged] = useState(null);
  // A price that is being typed would make the scale jump at each digit.
  const steadyPrices = levels.flatMap(level => (level.isPassing ? [] : level.price)).join(' ');
  useEffect(() => {
    onPrices(steadyPrices ? steadyPrices.split(' ').map(Number) : undefined);
    return () => onPrices(undefined);
  }, [steadyPrices, onPrices]);

  const plot = { ...frame.price, width: frame.plotWidth };
  const fitted = fitLabels(
    levels.map(level => ({ figure: figureOf(level), ...level })),
    plot.width,
  );
  const placed = placeLevels(fitted.levels, plot, { width: fitted.width, height: LABEL_HEIGHT });
  const shown = level => (level.key === dragged?.key ? dragged : level);
  const movedBy = (level, dy) => ({ ...level, edge: null, ...priceDraggedTo(level.y + dy, plot, instrument) });

  function drop(level, dy) {
    setDragged(null);
    const price = dy !== null && movedBy(level, dy).price;
    if (price && Number(price) !== Number(level.price)) level.onMove(price);
  }

  return (
    <View testID="chart-levels" style={[styles.layer, { width: plot.width, height: plot.height }]}>
      <View aria-hidden style={styles.passive}>
        <Svg width={plot.width} height={plot.height}>
          {placed
            .map(shown)
            .filter(level => !level.edge)
            .map(({ key, y, color, onPress }) => (
              <Line
                key={key}
                x2={plot.width}
                y1={y}
                y2={y}
                stroke={colors[color]}
                strokeDasharray={onPress ? undefined : '6 4'}
              />
            ))}
        </Svg>
      </View>
      {placed.map(level =>
        level.onPress ? (
          <Handle
            key={level.key}
            level={shown(level)}
            isMovable={isMovable && Boolean(level.onMove)}
            onDrag={dy => setDragged(movedBy(level, dy))}
            onDrop={dy => drop(level, dy)}
          />
        ) : (
          level.x !== null && (
            <View
              key={level.key}
              style={[styles.target, styles.passive, { left: level.x, top: level.y - LABEL_HEIGHT / 2 }]}
            >
              <Label level={level} icon={EDGE_ICONS[level.edge]} />
            </View>
          )
        ),
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  grip: { height: LINE_REACH, cursor: 'pointer' },
  target: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
  label: { height: 20, paddingHorizontal: 5, borderWidth: 1, borderRadius: radius.badge, backgroundColor: colors.page },
  title: { flexShrink: 1 },
}));
