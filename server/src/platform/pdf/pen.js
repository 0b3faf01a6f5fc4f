import { openFont } from './fonts.js';
import { toRuns } from './typeset.js';

// Helvetica is built into PDF and needs no shaping. Writing its text as plain PDF operators is several times faster
// than the library's `text`, which is kept for whatever Helvetica cannot draw.
const FACES = ['Helvetica', 'Helvetica-Bold'];
const IN_HELVETICA = /^[ -~\u00a0-\u00ff–]*$/;
// Its encoding is Latin-1, with the en dash added here.
const EN_DASH = '\u0096';

function createPlainPen(pdf) {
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
      const hex = Buffer.from(text.replaceAll('–', EN_DASH), 'latin1').toString('hex');
      pdf.page.fonts[face] = ref;
      // Pages count downwards from the top, so the text's own matrix turns it upright again.
      pdf.addContent(`BT /${face} ${size.toFixed(2)} Tf 1 0 0 -1 ${x.toFixed(2)} ${y.toFixed(2)} Tm <${hex}> Tj ET`);
    }
    return { unitWidth, draw };
  };
}

const shapedRun = (pdf, { text, font }) => ({
  unitWidth: pdf.font(openFont(font)).fontSize(1).widthOfString(text),
  draw: (x, y, size) =>
    pdf.font(openFont(font)).fontSize(size).text(text, x, y, { lineBreak: false, baseline: 'alphabetic' }),
});

/** Gives a function that writes one line on the current page. Text that is too wide is set smaller, never cut. */
export function createPen(pdf) {
  const plainRun = createPlainPen(pdf);
  return (line, { x, y, width, align, isBold = false, size = 7.5 }) => {
    const text = line.replaceAll('−', '–').replace(/\s+/g, ' ');
    const runs = IN_HELVETICA.test(text)
      ? [plainRun(text, FACES[Number(isBold)])]
      : toRuns(text).map(run => shapedRun(pdf, run));
    const unitWidth = runs.reduce((total, run) => total + run.unitWidth, 0);
    const fitted = Math.min(size, width / unitWidth);
    let left = align === 'right' ? x + width - unitWidth * fitted : x;
    for (const run of runs) {
      run.draw(left, y, fitted);
      left += run.unitWidth * fitted;
    }
  };
}
