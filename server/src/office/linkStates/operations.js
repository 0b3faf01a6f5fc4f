import { z } from 'zod';
import { found, Refusal } from '#core/refusal';
import { LINKS, noteGap, ORDER_LINKS, setNumbers } from '#platform/links';

const nameAmong = links => z.enum(links.map(link => link.name)).describe('The link');
const sequenceNumber = z.coerce.number().int().min(1).max(999_999_999).optional();

export const LINK_OPERATIONS = [
  {
    name: 'links',
    summary: 'Show the state of each venue and feed connection',
    readOnly: true,
    input: z.object({}),
    async run(ctx) {
      const links = await ctx.linkStates.list();
      const lines = links.map(({ name, state, address, reason }) =>
        [name.padEnd(15), state.padEnd(10), address, reason].filter(Boolean).join('  '),
      );
      return {
        ok: links.every(link => link.state === 'up'),
        message: lines.join('\n') || 'No link has been started yet.',
      };
    },
  },
  {
    name: 'reconnect-link',
    summary: 'Log a connection out, if it is up, and connect again at once',
    positional: ['link'],
    input: z.object({ link: nameAmong(LINKS) }),
    run(ctx, { link }) {
      ctx.bus.publish('link_reconnect', link);
      return { subject: link, message: `Reconnecting ${link}.` };
    },
  },
  {
    name: 'set-link-sequence',
    summary: 'Set the sequence numbers of an order connection that is down, as agreed with the venue',
    positional: ['link'],
    input: z
      .object({
        link: nameAmong(ORDER_LINKS),
        next_in: sequenceNumber.describe("The number of the venue's next message"),
        next_out: sequenceNumber.describe("The number of Brolga's next message"),
      })
      .refine(input => input.next_in ?? input.next_out, 'Give next_in, next_out or both'),
    async run(ctx, { link, next_in, next_out }) {
      const { state } = found(
        (await ctx.linkStates.list()).find(({ name }) => name === link),
        'Link',
      );
      if (state === 'up') throw new Refusal('link_is_up', `${link} is up, so its sequence numbers are right`);
      if (next_in) await noteGap(ctx.db, link, 'operator');
      const numbers = found(await setNumbers(ctx.db, link, { nextIn: next_in, nextOut: next_out }), 'Link');
      ctx.bus.publish('link_reconnect', link);
      return { subject: link, message: `${link} now expects ${numbers.next_in} and will send ${numbers.next_out}.` };
    },
  },
];
