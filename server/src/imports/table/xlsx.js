import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { dec } from '#core/money';
import { Refusal } from '#core/refusal';
import { unreadableFile } from './problems.js';

const MAX_UNPACKED_MB = 200;
const SPREADSHEET_DIGITS = 15;
const BUILT_IN_PERCENT_FORMATS = ['9', '10'];

const attribute = (tag, name) => tag.match(new RegExp(`\\s${name}=(["'])(.*?)\\1`))?.[2];
const tagsNamed = (xml, name) => xml.match(new RegExp(`<(?:\\w+:)?${name}\\b[^<>]*>`, 'g')) ?? [];

function unpack(bytes) {
  let size = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      size += originalSize;
      if (size > MAX_UNPACKED_MB * 1024 ** 2) {
        throw unreadableFile(`The workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Save it as CSV.`);
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

function percentStyles(stylesXml) {
  const showsPercent = code => code.replace(/&quot;.*?&quot;|".*?"|[\\_]./g, '').includes('%');
  const custom = tagsNamed(stylesXml, 'numFmt').filter(tag => showsPercent(attribute(tag, 'formatCode')));
  const formats = new Set([...BUILT_IN_PERCENT_FORMATS, ...custom.map(tag => attribute(tag, 'numFmtId'))]);
  const cellStyles = tagsNamed(stylesXml.split(/<\/?(?:\w+:)?cellXfs\b/)[1] ?? '', 'xf');
  return new Set(cellStyles.flatMap((tag, style) => (formats.has(attribute(tag, 'numFmtId')) ? [String(style)] : [])));
}

/**
 * A cell that shows 0.09% holds 0.0009, and read-excel-file does not report formats. Unmarked, a fee would read
 * a hundred times too small.
 */
function markPercentages(parts) {
  const styles = percentStyles(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  const mark = cell =>
    styles.has(cell.match(/^[^>]*\ss=["'](\d+)/)?.[1]) && !/^[^>]*\st=["'](?!n["'])/.test(cell)
      ? cell.replace(/(?<=\d)<\/(?:\w+:)?v>/, '%$&')
      : cell;
  const marked = Object.keys(parts)
    .filter(name => styles.size > 0 && /^xl\/worksheets\/[^/]+$/.test(name))
    .map(name => [
      name,
      strToU8(
        strFromU8(parts[name])
          .split(/(?=<(?:\w+:)?c[\s>])/)
          .map(mark)
          .join(''),
      ),
    ]);
  return { ...parts, ...Object.fromEntries(marked) };
}

function parseNumber(stored) {
  const value = dec(parseFloat(stored).toPrecision(SPREADSHEET_DIGITS));
  return stored.endsWith('%') ? `${value.times(100).toFixed()}%` : value.toFixed();
}

function asText(cell) {
  if (cell instanceof Date) return cell.toISOString().replace(/T00:00:00.000Z$|\.\d+Z$/, '');
  // A spreadsheet takes the ticker TRUE for a yes.
  return typeof cell === 'boolean' ? String(cell).toUpperCase() : (cell ?? '');
}

export async function readXlsx(bytes) {
  try {
    const workbook = Buffer.from(zipSync(markPercentages(unpack(bytes)), { level: 0 }));
    const sheets = await readExcelFile(workbook, { parseNumber });
    return sheets.map(({ data }) => ({ rows: data.map((cells, at) => ({ line: at + 1, cells: cells.map(asText) })) }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadableFile('The file is damaged, or is not an Excel workbook. Save it as XLSX or CSV.');
  }
}
