import { z } from 'zod';
import { givenDate } from '../calendar/schemas.js';

export const MAX_TABLE_MB = 50;
export const MAX_TABLE_ROWS = 500_000;

/** What an operator can tell Brolga about files that do not say it themselves. */
export const importOptions = z.object({
  as_of: givenDate().optional().describe('The date of the figures (YYYY-MM-DD), for rows that have none'),
  source: z.string().trim().min(1).max(120).optional().describe('The publisher to show, for rows that name none'),
  symbol: z
    .string()
    .trim()
    .min(1)
    .max(32)
    .optional()
    .describe('The instrument that a holdings, price or dividend file is for'),
  market: z.enum(['ASX', 'US']).optional().describe('The market of tickers without .AX'),
  date_order: z.enum(['day-first', 'month-first']).optional().describe('How to read a date such as 01/02/2026'),
});

/** Skipped rows as `[{ reason, lines }]`, so that a thousand warrants take one line of a report. */
export function groupSkipped(skipped) {
  const linesByReason = new Map(skipped.map(({ reason }) => [reason, []]));
  for (const { line, reason } of skipped) linesByReason.get(reason).push(line);
  return [...linesByReason].map(([reason, lines]) => ({ reason, lines }));
}

/** Whether any row of a report is in use afterwards. One that was already held counts. */
export const loadsRows = ({ added, changed, unchanged }) => added + changed + unchanged > 0;
