import { z } from 'zod';
import { givenDate } from '../calendar/schemas.js';
import { CASH_PLACES } from '../money.js';
import { figure, units } from '../moves/parcels.js';
import { line } from '../moves/requests.js';
import { Refusal } from '../refusal.js';

export const MOST_COINS = 100;
export const MOST_EVIDENCE = 10;

export const heldElsewhereSchema = z.object({
  coins: z
    .array(
      z.object({
        symbol: z.string().trim().toUpperCase().min(1).max(32),
        qty: units,
        place: line('Say where they are held', 100),
      }),
    )
    .max(MOST_COINS, `List at most ${MOST_COINS} holdings`)
    .default([]),
  other_assets_aud: figure(CASH_PLACES, 'Enter their value in dollars and cents')
    .default('0')
    .describe('The value of all else that the entity holds outside Brolga'),
  as_at: givenDate('Enter the date of these figures').optional().describe('Today, unless given'),
  evidence: z
    .array(z.uuid())
    .max(MOST_EVIDENCE, `Attach at most ${MOST_EVIDENCE} files`)
    .default([])
    .describe('The ids of uploaded files'),
});

export function checkIsEntity(account) {
  if (!account.entity_name)
    throw new Refusal('invalid_request', 'Only an SMSF, trust or company can declare what it holds elsewhere');
}
