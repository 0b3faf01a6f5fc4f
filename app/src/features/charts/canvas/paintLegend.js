import { LEGEND_GAPS } from './Legend';

const { top: ABOVE, groups: BETWEEN_GROUPS, dot: AFTER_DOT, dotSize: DOT } = LEGEND_GAPS;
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

/** Paints `groups` of words on a canvas, in lines of `width`. A group is broken only if no line can hold it. */
export function paintLegend(pen, { groups, top, width, font, size, lineHeight }) {
  pen.font = `${size}px ${font}`;
  let [x, middle] = [0, top + ABOVE + Math.floor(lineHeight / 2)];
  function makeRoom(needed) {
    if (x > 0 && x + needed > width) [x, middle] = [0, middle + lineHeight];
  }
  for (const words of groups) {
    const widths = words.map(word => Math.round(widthOf(pen, word)));
    makeRoom(widths.reduce((total, each, at) => total + each + (at > 0 ? words[at].gap : 0), 0));
    words.forEach((word, at) => {
      makeRoom(widths[at]);
      paintWord(pen, word, x, middle);
      x += widths[at] + (words[at + 1]?.gap ?? BETWEEN_GROUPS);
    });
  }
}
