import { compressFiles, z } from '#platform/http';
import { addContactRoute } from './contacts.js';
import { serveManual } from './manual.js';

const line = about => z.string().trim().min(1).max(200).optional().describe(about);

/** What anyone can read before they sign in: how to reach the operator, and the investors' manual. */
export const helpArea = {
  name: 'help',
  needs: ['http'],
  settings: {
    BROLGA_SUPPORT_EMAIL: z.email().optional().describe("Where customers write for help, or else the mail's sender"),
    BROLGA_SUPPORT_PHONE: z
      .string()
      .trim()
      .regex(/^\+?[\d ()-]{6,20}$/, 'must be a phone number alone, such as 1300 975 707')
      .optional()
      .describe('The number that customers call for help'),
    BROLGA_LICENCE: line("The operator's legal name and licence, such as Example Pty Ltd, AFSL 000000"),
    BROLGA_DISPUTE_SCHEME: line('The external dispute scheme, with the membership number and how to reach it'),
  },
  setup(ctx) {
    addContactRoute(ctx);
    ctx.http.app.use('/help/*', compressFiles);
    serveManual(ctx.http.app);
  },
};
