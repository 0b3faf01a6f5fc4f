import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { formatQty } from '#core/format';
import { dec } from '#core/money';
import { Refusal } from '#core/refusal';
import { createRowCounter, MAX_CELLS } from './limits.js';
import { unreadableFile } from './problems.js';

const MAX_UNPACKED_MB = 200;
const CELL = /<(?:\w+:)?c\s[^<>]*(?<!\/)>.*?<\/(?:\w+:)?c>/gs;
const HAS_VALUE = /<(?:\w+:)?(?:v|is)[\s>]/;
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

const columnNumber = letters => [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

/** read-excel-file fills in every cell up to a sheet's last row and column, so one stray value can cost gigabytes. */
function checkExtent(sheetXml) {
  let [width, height] = [0, 0];
  for (const [cell] of sheetXml.matchAll(CELL)) {
    const [, letters, row] = (HAS_VALUE.test(cell) && cell.match(/^[^>]*\sr=["']([A-Z]{1,9})(\d{1,12})/)) || [];
    if (!row) continue;
    [width, height] = [Math.max(width, columnNumber(letters)), Math.max(height, Number(row))];
    if (width * height > MAX_CELLS) {
      throw unreadableFile(
        `The value at ${letters}${row} makes its sheet larger than ${formatQty(MAX_CELLS)} cells. Delete stray cells, or split the file.`,
      );
    }
  }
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
function markPercentages(sheetXml, styles) {
  const mark = cell =>
    styles.has(cell.match(/^[^>]*\ss=["'](\d+)/)?.[1]) && !/^[^>]*\st=["'](?!n["'])/.test(cell)
      ? cell.replace(/(?<=\d)<\/(?:\w+:)?v>/, '%$&')
      : cell;
  return styles.size > 0 ? sheetXml.replace(CELL, mark) : sheetXml;
}

function prepare(bytes) {
  const parts = unpack(bytes);
  const styles = percentStyles(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const name of Object.keys(parts)) {
    const sheetXml = strFromU8(parts[name]);
    if (!sheetXml.includes('sheetData')) continue;
    checkExtent(sheetXml);
    parts[name] = strToU8(markPercentages(sheetXml, styles));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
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
    const sheets = await readExcelFile(prepare(bytes), { parseNumber });
    const counts = createRowCounter();
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells, at) => ({ line: at + 1, cells: cells.map(asText) })).filter(counts),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadableFile('The file is damaged, or is not an Excel workbook. Save it as XLSX or CSV.');
  }
}
