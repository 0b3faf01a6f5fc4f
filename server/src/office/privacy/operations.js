import { z } from 'zod';
import { emailSchema } from '#core/auth/schemas';
import { found } from '#core/refusal';
import { id } from '#platform/http';
import { completeDeletion } from './completeDeletion.js';
import { openRecords } from './retainedRecords.js';

export const privacyOperations = [
  {
    name: 'complete-deletion',
    summary: "Close a customer's accounts and erase their data, as they asked",
    positional: ['user_id'],
    input: z.object({ user_id: id.describe("The customer's id") }),
    async run(ctx, { user_id: userId }, { actor }) {
      await ctx.system.checkSecret();
      await completeDeletion(ctx, userId, actor);
      return { subject: userId, message: 'The data has been deleted, and the customer has been told.' };
    },
  },
  {
    name: 'open-retained-record',
    summary: 'Print what was kept about a deleted customer, for a lawful request',
    positional: ['email'],
    commandOnly: true,
    // It writes its own log entry, since the usual one would keep the address for ever.
    readOnly: true,
    input: z.object({
      email: emailSchema.describe('The address that the customer had'),
      reason: z.string().trim().min(1).max(500).describe('The authority or reference for the request, which is logged'),
    }),
    async run(ctx, { email, reason }, { actor }) {
      await ctx.system.checkSecret();
      const records = await openRecords(ctx, email);
      found(records[0], 'Retained record');
      for (const { user } of records) {
        await ctx.operations.record({ actor, action: 'open-retained-record', subject: user.id, detail: { reason } });
      }
      return { message: JSON.stringify(records, null, 2) };
    },
  },
];
