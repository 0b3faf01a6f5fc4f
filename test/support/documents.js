import { spawnSync } from 'node:child_process';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

/** Tests that read a PDF's text skip themselves without Poppler. */
export const canReadPdf = !spawnSync('pdftotext', ['-v']).error;

export const pdfText = pdf =>
  spawnSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8', maxBuffer: 2 ** 26 }).stdout.replace(
    /\s+/g,
    ' ',
  );

export const csvRows = csv => parse(Buffer.from(csv), { columns: true, bom: true });

/** A year-end pack's files by name, each CSV as rows. */
export const openPack = zip =>
  Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, name.endsWith('.csv') ? csvRows(bytes) : bytes]),
  );
