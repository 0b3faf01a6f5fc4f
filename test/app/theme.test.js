import { dark, greyed, light } from '../../app/src/theme/palettes';

function luminanceOf(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(level => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...colors) {
  const [darker, lighter] = colors.map(luminanceOf).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['page', 'panel', 'field', 'sheet', 'goldTint', 'gainTint', 'lossTint'];
const INKS = ['text', 'muted', 'gold', 'gain', 'loss', 'danger', 'link'];
const PAIRS = [
  ...INKS.flatMap(ink => GROUNDS.map(ground => [ink, ground])),
  ['onPrimary', 'primary'],
  ['onSide', 'buy'],
  ['onSide', 'sell'],
  ['page', 'gold'],
];

test.each(Object.entries({ light, dark, 'greyed light': greyed(light), 'greyed dark': greyed(dark) }))(
  'all text in the %s palette has a contrast of 4.5',
  (_, colors) => {
    expect(PAIRS.filter(([ink, ground]) => contrastOf(colors[ink], colors[ground]) < 4.5)).toEqual([]);
    expect(colors.avatars.filter(ground => contrastOf(colors.onAvatar, ground) < 4.5)).toEqual([]);
  },
);
