import { strToU8, zipSync } from 'fflate';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = `<styleSheet xmlns="${MAIN}"><numFmts count="1"><numFmt numFmtId="164" formatCode="0.000%"/></numFmts>
<cellStyleXfs count="1"><xf numFmtId="0"/></cellStyleXfs>
<cellXfs count="4"><xf numFmtId="0"/><xf numFmtId="10"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`;

const escaped = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
const columnName = at => (at >= 26 ? columnName(Math.floor(at / 26) - 1) : '') + String.fromCharCode(65 + (at % 26));

/** Stores text as a spreadsheet does when it is typed: percentages as fractions, and dates as day numbers. */
function cellXml(text, address) {
  const stored = (attributes, value) => `<c r="${address}" ${attributes}><v>${value}</v></c>`;
  if (text === '') return `<c r="${address}" s="1"/>`;
  if (/^-?[\d.]+%$/.test(text)) return stored(/\.\d{3}/.test(text) ? 's="3"' : 's="1"', parseFloat(text) / 100);
  if (/^\d{4}-\d\d-\d\d$/.test(text))
    return stored('s="2"', (Date.parse(text) - Date.parse('1899-12-30')) / 86_400_000);
  if (/^-?\$?\d[\d,]*(\.\d+)?$/.test(text)) return stored('s="0"', Number(text.replace(/[$,]/g, '')));
  if (/^(true|false)$/i.test(text)) return stored('t="b"', Number(/true/i.test(text)));
  return `<c r="${address}" t="inlineStr"><is><t>${escaped(text)}</t></is></c>`;
}

function sheetXml(rows) {
  const rowXml = (cells, at) =>
    `<row r="${at + 1}">${cells.map((text, column) => cellXml(text, columnName(column) + (at + 1))).join('')}</row>`;
  return `<worksheet xmlns="${MAIN}"><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`;
}

/** An XLSX file with one sheet for each list of rows. */
export function workbook(...sheets) {
  const each = write => sheets.map((rows, at) => write(at + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${each(n => `<sheet name="Sheet${n}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(n => `<Relationship Id="rId${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}<Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': STYLES,
    ...Object.fromEntries(sheets.map((rows, at) => [`xl/worksheets/sheet${at + 1}.xml`, sheetXml(rows)])),
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), { level: 1 }),
  );
}
