import { z } from 'zod';
import { importOptions } from '../imports/options.js';
import { MARKETS } from '../instruments/symbols.js';
import { CURRENCIES } from '../money.js';

export const MOST_FILES = 40;
export const NEEDED_COLUMNS = ['date', 'symbol', 'qty'];
export const MATCHED_COLUMNS = [...NEEDED_COLUMNS, 'side', 'price', 'fee', 'total', 'currency'];

export const matchedColumns = z
  .partialRecord(z.enum(MATCHED_COLUMNS), z.int().min(0).max(999))
  .refine(columns => NEEDED_COLUMNS.every(name => name in columns), 'Match the date, the code and the units')
  .refine(columns => new Set(Object.values(columns)).size === Object.keys(columns).length, 'Use each column once');

/** What a holder can say of a trade file that does not say it itself. */
export const fileOptions = z.object({
  columns: matchedColumns.optional(),
  date_order: importOptions.shape.date_order,
  market: z.enum(MARKETS).optional(),
  currency: z.enum(CURRENCIES).optional(),
});
