import { wrapLegend } from '@brolga/core/charts/wrapLegend';
import { LEGEND_GAPS } from './Legend';

const { top: ABOVE, dot: AFTER_DOT, dotSize: DOT } = LEGEND_GAPS;
const TO_BASELINE = 4;

/** Every digit is given the same room, so that words stay put while their figures change. */
const widthOf = (pen, { text, dot }) => pen.measureText(text.replace(/\d/g, '0')).width + (dot ? DOT + AFTER_DOT : 0);

function paintWord(pen, { text, color, dot }, x, middle) {
  if (dot) {
    pen.fillStyle = dot;
    pen.beginPath();
    pen.arc(x + DOT / 2, middle + 1, DOT / 2, 0, 2 * Math.PI);
    pen.fill();
  }
  pen.fillStyle = color;
  pen.fillText(text, dot ? x + DOT + AFTER_DOT : x, middle + TO_BASELINE);
}

/** Paints `groups` of words on a canvas, in lines of `width`. */
export function paintLegend(pen, { groups, top, width, font, size, lineHeight }) {
  pen.font = `${size}px ${font}`;
  const measured = groups.map(words => words.map(word => ({ width: Math.round(widthOf(pen, word)), ...word })));
  const middle = top + ABOVE + Math.floor(lineHeight / 2);
  for (const { word, x, line } of wrapLegend(measured, width, LEGEND_GAPS))
    paintWord(pen, word, x, middle + line * lineHeight);
}
