import fs from 'node:fs';
import { z } from 'zod';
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
