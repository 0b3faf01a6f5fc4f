import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { emailSchema } from '#core/auth/schemas';

const byEmail = { input: z.object({ email: emailSchema }), positional: ['email'], commandOnly: true };

export const REVIEWER_OPERATIONS = [
  {
    name: 'add-reviewer',
    summary: 'Let someone use the console, and print their first password',
    ...byEmail,
    async run(ctx, { email }) {
      const password = randomBytes(12).toString('hex').match(/.{6}/g).join('-');
      const { id } = await ctx.reviewers.add({ email, password });
      return {
        subject: id,
        password,
        message: `${email} can now sign in at /console, with a mailed code and this password, which is shown only once:\n${password}`,
      };
    },
  },
  {
    name: 'remove-reviewer',
    summary: "End someone's use of the console, at once",
    ...byEmail,
    async run(ctx, { email }) {
      await ctx.reviewers.remove(email);
      return { message: `${email} is no longer a reviewer.` };
    },
  },
  {
    name: 'list-reviewers',
    summary: 'List who can use the console',
    input: z.object({}),
    readOnly: true,
    commandOnly: true,
    async run(ctx) {
      const reviewers = await ctx.reviewers.list();
      return { message: reviewers.map(({ email }) => email).join('\n') || 'There are no reviewers.' };
    },
  },
];
