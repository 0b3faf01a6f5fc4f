const period = (name, initial) => ({ name, initial, least: 2, most: 400, isWhole: true });
const factor = (name, initial, least = 0.1, most = 20) => ({ name, initial, least, most, isWhole: false });
const one = initial => [period('period', initial)];
const fastSlow = (fast, slow) => [period('fast', fast), period('slow', slow)];
const threeSpeeds = (fast, medium, slow) => [period('fast', fast), period('medium', medium), period('slow', slow)];
const widened = (length, times) => [period('period', length), factor('multiplier', times)];

// Most of the library's constructors take either their settings in order, or one object of named settings.
const inOrder = type => (library, values) => new library[type](...values);
const byName =
  (type, ...names) =>
  (library, values) =>
    new library[type](Object.fromEntries(names.map((name, index) => [name, values[index]])));

const plot = (read, options) => ({ style: 'line', shift: 0, ...options, read });
const field = (name, options) => plot(result => result[name], options);
const lines = (...names) => ({ plots: names.map(name => field(name)) });
const reading = (read, options) => ({ plots: [plot(read, options)] });

const ZERO = { guides: [0] };
const BARS = { ...reading(value => value, { style: 'bars' }), ...ZERO };
const BANDS = { ...lines('upper', 'middle', 'lower'), fill: [0, 2], isBand: true };
const between = (low, high) => ({ guides: [low, high] });

function stochasticRsi(library, [length, kPeriod, kSlowingPeriod, dPeriod]) {
  const rsi = new library.RSI(length);
  const stochastic = new library.StochasticOscillator({ kPeriod, kSlowingPeriod, dPeriod });
  return {
    inputShape: rsi.inputShape,
    update(price, replace) {
      const close = rsi.update(price, replace);
      return close === null ? null : stochastic.update({ high: close, low: close, close }, replace);
    },
  };
}

// Each row is an id, a name, its settings, how to make it from trading-signals, and how it differs from one plain line.
// prettier-ignore
const OVER_PRICE = [
  ['SMA', 'Simple moving average', one(20), inOrder('SMA')],
  ['EMA', 'Exponential moving average', one(20), inOrder('EMA')],
  ['BB', 'Bollinger Bands', widened(20, 2), inOrder('BollingerBands'), BANDS],
  ['VWAP', 'Volume-weighted average price', [], inOrder('VWAP'), { isAnchored: true }],
  ['ICHIMOKU', 'Ichimoku cloud', threeSpeeds(9, 26, 52), byName('IchimokuCloud', 'conversionInterval', 'baseInterval', 'spanBInterval'),
    { plots: [field('conversion'), field('base'), field('spanA', { shift: 26 }), field('spanB', { shift: 26 })], fill: [2, 3] }],
  ['SAR', 'Parabolic SAR', [factor('step', 0.02, 0.001, 0.09), factor('maximum', 0.2, 0.1, 1)],
    byName('PSAR', 'accelerationStep', 'accelerationMax'), reading(value => value, { style: 'dots' })],
  ['SUPERTREND', 'Supertrend', widened(10, 3), byName('SuperTrend', 'interval', 'multiplier'), lines('supertrend')],
  ['ABANDS', 'Acceleration bands', widened(20, 4), inOrder('AccelerationBands'), BANDS],
  ['ALLIGATOR', 'Alligator', threeSpeeds(5, 8, 13), byName('Alligator', 'lipsInterval', 'teethInterval', 'jawInterval'), lines('lips', 'teeth', 'jaw')],
  ['ALMA', 'Arnaud Legoux moving average', one(9), inOrder('ALMA')],
  ['CKS', 'Chande Kroll stop', [...widened(10, 1), period('smoothing', 9)],
    byName('ChandeKrollStop', 'interval', 'multiplier', 'stopInterval'), lines('longStop', 'shortStop')],
  ['CE', 'Chandelier exit', widened(22, 3), byName('ChandelierExit', 'interval', 'multiplier'), lines('long', 'short')],
  ['DC', 'Donchian channels', one(20), inOrder('DonchianChannels'), BANDS],
  ['DEMA', 'Double exponential moving average', one(20), inOrder('DEMA')],
  ['HILO', 'Gann HiLo activator', fastSlow(13, 21), byName('GannHiLo', 'highInterval', 'lowInterval'), lines('line')],
  ['HMA', 'Hull moving average', one(9), inOrder('HMA')],
  ['KAMA', 'Kaufman adaptive moving average', one(20), inOrder('KAMA')],
  ['KC', 'Keltner channels', [...widened(20, 2), period('range', 10)], byName('KeltnerChannels', 'emaInterval', 'multiplier', 'atrInterval'), BANDS],
  ['LINREG', 'Linear regression', one(20), inOrder('LinearRegression'), reading(fit => fit.prediction - fit.slope)],
  ['MD', 'McGinley dynamic', one(14), inOrder('McGinleyDynamic')],
  ['SMMA', 'Smoothed moving average', one(14), inOrder('WSMA')],
  ['SSF', 'Super smoother filter', one(10), inOrder('SuperSmoother')],
  ['T3', 'Tillson T3 moving average', one(5), inOrder('T3')],
  ['TRIMA', 'Triangular moving average', one(20), inOrder('TRIMA')],
  ['TEMA', 'Triple exponential moving average', one(20), inOrder('TEMA')],
  ['VIDYA', 'Variable index dynamic average', one(14), inOrder('VIDYA')],
  ['VWMA', 'Volume-weighted moving average', one(20), inOrder('VWMA')],
  ['WMA', 'Weighted moving average', one(20), inOrder('WMA')],
  ['ZLEMA', 'Zero-lag exponential moving average', one(20), inOrder('ZLEMA')],
];

// prettier-ignore
const IN_OWN_PANE = [
  ['RSI', 'Relative strength index', one(14), inOrder('RSI'), between(30, 70)],
  ['MACD', 'Moving average convergence divergence', [...fastSlow(12, 26), period('signal', 9)],
    (library, periods) => new library.MACD(...periods.map(length => new library.EMA(length))),
    { plots: [field('macd'), field('signal'), field('histogram', { style: 'bars' })], ...ZERO }],
  ['STOCH', 'Stochastic oscillator', [...one(14), period('smoothing', 3), period('signal', 3)],
    byName('StochasticOscillator', 'kPeriod', 'kSlowingPeriod', 'dPeriod'), { ...lines('stochK', 'stochD'), ...between(20, 80) }],
  ['ATR', 'Average true range', one(14), inOrder('ATR')],
  ['OBV', 'On-balance volume', [], library => new library.OBV(2)],
  ['AD', 'Accumulation/distribution', [], inOrder('AD')],
  ['AROON', 'Aroon', one(14), inOrder('Aroon'), { ...lines('aroonUp', 'aroonDown'), ...between(30, 70) }],
  ['ADX', 'Average directional index', one(14), inOrder('ADX'), { guides: [25] }],
  ['ADXR', 'Average directional index rating', one(14), inOrder('ADXR'), { guides: [25] }],
  ['AO', 'Awesome oscillator', fastSlow(5, 34), inOrder('AO'), BARS],
  ['BOP', 'Balance of power', [], inOrder('BOP'), BARS],
  ['PCTB', 'Bollinger %B', widened(20, 2), byName('PercentB', 'interval', 'deviationMultiplier'), between(0, 1)],
  ['BBW', 'Bollinger band width', widened(20, 2), (library, values) => new library.BollingerBandsWidth(new library.BollingerBands(...values))],
  ['CMF', 'Chaikin money flow', one(20), inOrder('CMF'), ZERO],
  ['ADOSC', 'Chaikin oscillator', fastSlow(3, 10), byName('ADOSC', 'fastPeriod', 'slowPeriod'), ZERO],
  ['CVI', 'Chaikin volatility', one(10), inOrder('CVI'), ZERO],
  ['CFO', 'Chande forecast oscillator', one(14), inOrder('CFO'), ZERO],
  ['CMO', 'Chande momentum oscillator', one(14), inOrder('CMO'), between(-50, 50)],
  ['CHOP', 'Choppiness index', one(14), inOrder('CHOP'), between(38.2, 61.8)],
  ['CCI', 'Commodity channel index', one(20), inOrder('CCI'), between(-100, 100)],
  ['COPPOCK', 'Coppock curve', [...fastSlow(11, 14), period('smoothing', 10)],
    byName('CoppockCurve', 'shortRocInterval', 'longRocInterval', 'wmaInterval'), ZERO],
  ['DEM', 'DeMarker', one(14), byName('DeMarker', 'interval'), between(0.3, 0.7)],
  ['DPO', 'Detrended price oscillator', one(20), inOrder('DPO'), ZERO],
  ['DMI', 'Directional movement (+DI, −DI and DX)', one(14), inOrder('DX'),
    { plots: [plot((dx, { pdi }) => pdi * 100), plot((dx, { mdi }) => mdi * 100), plot(dx => dx)] }],
  ['DISPARITY', 'Disparity index', one(14), inOrder('DisparityIndex'), ZERO],
  ['EMV', 'Ease of movement', one(14), inOrder('EMV'), ZERO],
  ['ERI', 'Elder ray (bull and bear power)', one(13), inOrder('ElderRay'), { ...lines('bullPower', 'bearPower'), ...ZERO }],
  ['FISHER', 'Fisher transform', one(10), inOrder('FisherTransform'), between(-1.5, 1.5)],
  ['FI', 'Force index', one(13), inOrder('ForceIndex'), ZERO],
  ['IMI', 'Intraday momentum index', one(14), inOrder('IMI'), between(30, 70)],
  ['KVO', 'Klinger volume oscillator', fastSlow(34, 55), inOrder('KVO'), ZERO],
  ['MASS', 'Mass index', one(25), inOrder('MassIndex')],
  ['MOM', 'Momentum', one(14), inOrder('MOM'), ZERO],
  ['MFI', 'Money flow index', one(14), inOrder('MFI'), between(20, 80)],
  ['NATR', 'Normalised average true range', one(14), inOrder('NATR')],
  ['PPO', 'Percentage price oscillator', fastSlow(12, 26), byName('PPO', 'fastPeriod', 'slowPeriod'), ZERO],
  ['PVO', 'Percentage volume oscillator', fastSlow(12, 26), byName('PVO', 'fastPeriod', 'slowPeriod'), ZERO],
  ['PVT', 'Price volume trend', [], inOrder('PVT')],
  ['PSL', 'Psychological line', one(12), byName('PSL', 'interval'), between(25, 75)],
  ['QSTICK', 'Qstick', one(8), inOrder('Qstick'), ZERO],
  ['ROC', 'Rate of change', one(14), inOrder('ROC'), { ...reading(fraction => fraction * 100), ...ZERO }],
  ['RVGI', 'Relative vigour index', one(10), inOrder('RelativeVigorIndex'), { ...lines('rvgi', 'signal'), ...ZERO }],
  ['STDDEV', 'Standard deviation', one(20), (library, [length]) => new library.BollingerBands(length, 1), reading(bands => bands.upper - bands.middle)],
  ['SMI', 'Stochastic momentum index', one(10), byName('SMI', 'interval'), between(-40, 40)],
  ['STOCHRSI', 'Stochastic RSI', [...one(14), period('range', 14), period('smoothing', 3), period('signal', 3)],
    stochasticRsi, { ...lines('stochK', 'stochD'), ...between(20, 80) }],
  ['TRIX', 'Triple exponential rate of change', one(14), inOrder('TRIX'), ZERO],
  ['TSI', 'True strength index', fastSlow(13, 25), byName('TSI', 'shortPeriod', 'longPeriod'), ZERO],
  ['ULCER', 'Ulcer index', one(14), inOrder('UlcerIndex')],
  ['UO', 'Ultimate oscillator', threeSpeeds(7, 14, 28), byName('UltimateOscillator', 'shortPeriod', 'mediumPeriod', 'longPeriod'), between(30, 70)],
  ['VHF', 'Vertical horizontal filter', one(28), inOrder('VHF')],
  ['VI', 'Vortex indicator', one(14), inOrder('VortexIndicator'), { ...lines('plus', 'minus'), guides: [1] }],
  ['WILLR', 'Williams %R', one(14), inOrder('WilliamsR'), between(-80, -20)],
];

const toIndicator =
  isOverPrice =>
  ([id, name, settings, create, options]) => [
    id,
    { id, name, settings, create, isOverPrice, guides: [], ...reading(value => value), ...options },
  ];

/** Every indicator by id. `create` is handed the library, so that the server can check a layout without loading it. */
export const INDICATORS = new Map([...OVER_PRICE.map(toIndicator(true)), ...IN_OWN_PANE.map(toIndicator(false))]);
