import fs from 'node:fs';
import { z } from 'zod';
import { sydneyDate } from '#core/calendar/dates';
import { givenDate } from '#core/calendar/schemas';
import { buildFeeTable, DEFAULT_RATES } from '#core/fees/rates';
import { Refusal } from '#core/refusal';

const rate = z.coerce
  .string()
  .regex(/^\d+(\.\d+)?$/, 'must be a plain number')
  .optional();
const changes = z.array(
  z.strictObject({ from: givenDate(), ...Object.fromEntries(Object.keys(DEFAULT_RATES).map(name => [name, rate])) }),
);

export function readFeeTable(file) {
  if (!file) return buildFeeTable();
  try {
    return buildFeeTable(changes.parse(JSON.parse(new TextDecoder().decode(fs.readFileSync(file)))));
  } catch (error) {
    throw new Refusal(
      'invalid_settings',
      `BROLGA_FEES_FILE cannot be used: ${error.issues ? z.prettifyError(error) : error.message}`,
    );
  }
}

/** Open orders, corrections and yield are still charged by past entries, so none may go missing. */
export const keepPastFees = ({ db, clock }, fees) =>
  db.transaction(async () => {
    const { FeeDate } = db.models;
    const dates = new Set(fees.map(rates => rates.from));
    await db.lock('fee dates');
    const lost = (await FeeDate.findAll()).find(({ date }) => date < sydneyDate(clock.now()) && !dates.has(date));
    if (lost) {
      throw new Refusal(
        'invalid_settings',
        `BROLGA_FEES_FILE has lost its entry from ${lost.date}, which has been in force. Put it back, and add a later one to change its rates.`,
      );
    }
    await FeeDate.destroy({ where: {} });
    await FeeDate.bulkCreate([...dates].map(date => ({ date })));
  });
