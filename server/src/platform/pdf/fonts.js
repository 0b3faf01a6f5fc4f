import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

export const BASE_FONT = 'Roboto';
const roboto = weight => require.resolve(`pdfmake/fonts/Roboto/Roboto-${weight}.ttf`);
const BASE = { name: BASE_FONT, normal: roboto('Regular'), bold: roboto('Medium') };

// Roboto has Latin, Vietnamese, Greek and Cyrillic. These are tried in order for anything else.
const SCRIPTS = ['sc', 'tc', 'kr', 'arabic', 'hebrew', 'thai', 'bengali', 'gurmukhi', 'tamil', 'sinhala'];
const NOTO_FAMILIES = ['noto-sans', ...SCRIPTS.map(script => `noto-sans-${script}`)];

/** A Fontsource package cuts its font into small files, and lists each one's code points as "U+4e00-4e0b,U+4e0d". */
function slicesOf(family) {
  return Object.entries(require(`@fontsource-variable/${family}/unicode.json`)).map(([slice, list]) => {
    const name = `${family}-${slice.replace(/[[\]]/g, '')}`;
    const file = require.resolve(`@fontsource-variable/${family}/files/${name}-wght-normal.woff2`);
    const ranges = list.split(',').map(range => range.match(/[\da-f]+/gi).map(hex => parseInt(hex, 16)));
    return { name, normal: [file, { wght: 400 }], bold: [file, { wght: 500 }], ranges };
  });
}

// Plain to look at, but it has nearly every character there is.
const unifont = require.resolve('@fontsource/unifontex/files/unifontex-latin-400-normal.woff');
const LAST_RESORT = { name: 'Unifont', normal: unifont, bold: unifont };

const FONTS = [BASE, ...NOTO_FAMILIES.flatMap(slicesOf), LAST_RESORT];
const fileOf = font => [font.normal].flat()[0];
const opened = new Map();

/** A font at its normal weight, read only once. */
export function openFont(name) {
  if (!opened.has(name)) opened.set(name, openSync(...[FONT_FAMILIES[name].normal].flat()));
  return opened.get(name);
}

function covers(font, point) {
  if (font.ranges && !font.ranges.some(([first, last = first]) => point >= first && point <= last)) return false;
  return openFont(font.name).hasGlyphForCodePoint(point);
}

export const FONT_FAMILIES = Object.fromEntries(FONTS.map(({ name, normal, bold }) => [name, { normal, bold }]));
export const FONT_FILES = new Set([BASE.bold, ...FONTS.map(fileOf)]);

const chosen = new Map();

/** The first font that can draw the whole of a character, with its marks. */
export function fontFor(grapheme) {
  if (!chosen.has(grapheme)) {
    const points = [...grapheme].map(character => character.codePointAt(0));
    chosen.set(grapheme, FONTS.find(font => points.every(point => covers(font, point))) ?? LAST_RESORT);
  }
  return chosen.get(grapheme).name;
}
