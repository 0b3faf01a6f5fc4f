import { givenDate } from '#core/calendar/schemas';
import { CLASSES } from '#core/instruments/symbols';
import { PARCEL_METHODS } from '#core/parcels/holding';
import { fileOptions, MOST_FILES } from '#core/tradeHistory/options';
import { z } from '#platform/http';

function fromJson(text, check) {
  try {
    return JSON.parse(text);
  } catch {
    check.addIssue('Send this as JSON');
    return z.NEVER;
  }
}

const file = z.file('Choose a file').meta({ type: 'string', format: 'binary' });

export const previewRequest = z.object({
  file: z
    .union([file, z.array(file).max(MOST_FILES, `Send at most ${MOST_FILES} files`)], 'Choose a file')
    .describe('CSV or XLSX. Repeat it for each file.'),
  options: z
    .string()
    .max(20_000)
    .transform(fromJson)
    .pipe(z.array(fileOptions).max(MOST_FILES))
    .optional()
    .describe(
      'A JSON list with an object for each file: date_order (day-first, month-first), market, currency, and columns, which gives the positions from 0 of date, symbol, qty and any of side, price, fee, total and currency',
    ),
  method: z.enum(PARCEL_METHODS).default('fifo').describe('Which parcels past sales used'),
  as_of: givenDate().optional().describe('Leaves out later trades and splits'),
});

const holding = z.object({
  symbol: z.string(),
  name: z.string(),
  class: z.enum(CLASSES),
  state: z.string(),
  qty: z.string(),
  parcels: z
    .array(z.object({ acquired_on: z.string().nullable(), qty: z.string(), cost_aud: z.string().nullable() }))
    .describe('Oldest first. Null is unknown.'),
});

export const previewSchema = z.object({
  items: z.array(holding).describe('What is still held'),
  moved_out: z.array(holding).describe("Each symbol's last transfer away, which may be the one to Brolga"),
  warnings: z.array(z.object({ symbol: z.string(), code: z.string(), message: z.string() })),
  skipped: z
    .array(z.object({ file: z.string(), line: z.int().nullable(), reason: z.string() }))
    .describe('The first 1,000 rows that were not used. A whole file has no line.'),
  skipped_count: z.int(),
  files: z
    .array(
      z.object({
        name: z.string(),
        layout: z.string().nullable().describe('The firm whose layout it has'),
        trades: z.int(),
        repeats: z.int().describe('Trades that an earlier file had'),
        problem: z.string().nullable(),
        asks: z.array(fileOptions.keyof()).describe('The options that would settle a doubt'),
        columns: z.array(z.object({ heading: z.string(), example: z.string() })),
        matched: z.record(z.string(), z.int()).nullable().describe('Which of them were read, as in the option columns'),
      }),
    )
    .describe('In the order sent. If none can be read, the refusal unreadable_file carries this list.'),
});
