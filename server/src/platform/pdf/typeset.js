import { BASE_FONT, fontFor } from './fonts.js';

const EVERYDAY_TEXT = /^[\n -~\u00a0-\u017f–−’“”]*$/;
const RTL_LETTER = String.raw`[\p{Script=Arabic}\p{Script=Hebrew}]\p{Mark}*`;
const RTL_PHRASE = new RegExp(`(${RTL_LETTER}(?:[ \u200c]*${RTL_LETTER})*)`, 'u');
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });

function splitByFont(text) {
  const runs = [];
  for (const { segment } of graphemes.segment(text)) {
    const font = EVERYDAY_TEXT.test(segment) ? BASE_FONT : fontFor(segment);
    if (runs.at(-1)?.font === font) runs.at(-1).text += segment;
    else runs.push({ text: segment, font });
  }
  return runs;
}

/**
 * Turns text into runs for pdfmake, which has no font fallback of its own. It shapes each Arabic or Hebrew word
 * correctly but places words from the left, so those of a phrase are handed to it last first.
 */
export const toRuns = text =>
  text
    .normalize('NFC')
    .split(RTL_PHRASE)
    .flatMap((part, index) => (index % 2 === 1 ? part.split(/( +)/).reverse() : part))
    .flatMap(splitByFont);

export const typeset = text => (EVERYDAY_TEXT.test(text) ? text : toRuns(text));
