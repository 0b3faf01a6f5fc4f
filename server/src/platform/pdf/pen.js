import { openFont } from './fonts.js';
import { toRuns } from './typeset.js';

// Helvetica is built into PDF and needs no shaping. Writing its text as plain PDF operators is several times faster
// than the library's `text`, which is kept for whatever Helvetica cannot draw.
const FACES = ['Helvetica', 'Helvetica-Bold'];
const IN_HELVETICA = /^[ -~\u00a0-\u00ff–]*$/;
// Its encoding is Latin-1, with the en dash added here.
const EN_DASH = '\u0096';
const NOT_AS_IT_IS = /[–()\\]/g;
const MINUS_OR_ODD_SPACE = /−|\s{2,}|[^\S ]/g;

const rounded = number => Math.round(number * 100) / 100;

function createPlainPen(pdf, operators) {
  const fonts = Object.fromEntries(
    FACES.map(face => [
      face,
      {
        widths: new Map(),
        ref: pdf.ref({ Type: 'Font', Subtype: 'Type1', BaseFont: face, Encoding: 'WinAnsiEncoding' }),
      },
    ]),
  );
  for (const { ref } of Object.values(fonts)) ref.end();

  return (text, face) => {
    const { widths, ref } = fonts[face];
    let unitWidth = 0;
    for (const character of text) {
      if (!widths.has(character)) widths.set(character, pdf.font(face).fontSize(1).widthOfString(character));
      unitWidth += widths.get(character);
    }
    function draw(x, y, size) {
      const literal = text.replace(NOT_AS_IT_IS, character => (character === '–' ? EN_DASH : `\\${character}`));
      pdf.page.fonts[face] = ref;
      // Pages count downwards from the top, so the text's own matrix turns it upright again.
      operators.push(`BT /${face} ${rounded(size)} Tf 1 0 0 -1 ${rounded(x)} ${rounded(y)} Tm (${literal}) Tj ET`);
    }
    return { unitWidth, draw };
  };
}

const shapedRun = (pdf, { text, font }) => ({
  unitWidth: pdf.font(openFont(font)).fontSize(1).widthOfString(text),
  draw: (x, y, size) =>
    pdf.font(openFont(font)).fontSize(size).text(text, x, y, { lineBreak: false, baseline: 'alphabetic' }),
});

/** Writes lines on the current page. Call `finish` before the colour or the page changes. */
export function createPen(pdf) {
  const operators = [];
  const plainRun = createPlainPen(pdf, operators);
  const finish = () => operators.length > 0 && pdf.addContent(operators.splice(0).join('\n'));

  /** Text that is too wide is set smaller, never cut. */
  function write(line, { x, y, width, align, isBold = false, size = 7.5 }) {
    const text = line.replace(MINUS_OR_ODD_SPACE, found => (found === '−' ? '–' : ' '));
    const isPlain = IN_HELVETICA.test(text);
    // A reader gives text in the order in which it was drawn.
    if (!isPlain) finish();
    const runs = isPlain ? [plainRun(text, FACES[Number(isBold)])] : toRuns(text).map(run => shapedRun(pdf, run));
    const unitWidth = runs.reduce((total, run) => total + run.unitWidth, 0);
    const fitted = Math.min(size, width / unitWidth);
    let left = align === 'right' ? x + width - unitWidth * fitted : x;
    for (const run of runs) {
      run.draw(left, y, fitted);
      left += run.unitWidth * fitted;
    }
  }
  return { write, finish };
}
