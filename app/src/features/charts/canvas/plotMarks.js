import { bandsOf, barBoxes, candleBoxes, dotsOf, linesOf, volumeBoxes } from './outlines';

const WASH = 0.08;

const upAndDown = ({ up, down }, colors, opacity) => [
  { kind: 'boxes', boxes: up, color: colors.chartUp, opacity },
  { kind: 'boxes', boxes: down, color: colors.chartDown, opacity },
];

function priceLine(frame, colors) {
  const { candles, price, first, last } = frame;
  const color = candles[last].close >= candles[first].close ? colors.chartUp : colors.chartDown;
  const lines = linesOf(frame, price, slot => candles[slot]?.close);
  const toFloor = line => line.concat(line.at(-2), price.height, line[0], price.height);
  return [
    { kind: 'areas', lines: lines.map(toFloor), color, opacity: WASH },
    { kind: 'lines', lines, color, width: 1.75, isRound: true },
  ];
}

function studyMarks(frame, study, theme) {
  const { indicator, series, colors } = study;
  const pane = frame.panes.find(({ studies }) => studies.includes(study));
  const readers = indicator.plots.map(
    ({ shift }, line) =>
      slot =>
        series[line][slot - shift],
  );

  const plots = indicator.plots.flatMap(({ style }, line) => {
    const [valueAt, color] = [readers[line], colors[line]];
    if (style === 'bars') return upAndDown(barBoxes(frame, pane, valueAt), theme, 0.55);
    if (style === 'dots') return { kind: 'lines', lines: dotsOf(frame, pane, valueAt), color, width: 3, isRound: true };
    return { kind: 'lines', lines: linesOf(frame, pane, valueAt), color };
  });
  if (!indicator.fill) return plots;
  const [upper, lower] = indicator.fill;
  const lines = bandsOf(frame, pane, readers[upper], readers[lower]);
  return [{ kind: 'areas', lines, color: colors[upper], opacity: WASH }, ...plots];
}

function grid({ panes, price, plotWidth }, colors) {
  const zones = panes
    .filter(({ guides }) => guides.length === 2)
    .map(({ guides, yOf }) => {
      const [one, other] = guides.map(guide => Math.round(yOf(guide)));
      return [0, Math.min(one, other), plotWidth, Math.abs(one - other)];
    });
  const rules = panes.flatMap(pane =>
    pane === price
      ? pane.ticks.map(pane.yOf)
      : [pane.top, ...(pane.guides.length === 1 ? [pane.yOf(pane.guides[0])] : [])],
  );
  return [
    { kind: 'boxes', boxes: zones, color: colors.panel },
    { kind: 'boxes', boxes: rules.map(y => [0, Math.round(y), plotWidth, 1]), color: colors.divider, opacity: 0.7 },
  ];
}

/** The price, its volume and the indicators. */
export const plotMarks = (frame, { studies, style, colors }) => [
  ...grid(frame, colors),
  ...upAndDown(volumeBoxes(frame), colors, 0.35),
  ...(style === 'line' ? priceLine(frame, colors) : upAndDown(candleBoxes(frame), colors)),
  ...studies.flatMap(study => studyMarks(frame, study, colors)),
];
