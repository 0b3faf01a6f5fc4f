import { id, z } from '#platform/http';

export const accountName = z.string().trim().max(60).describe("The account's deposit reference or id");
export const oneOf = reasons => z.enum(Object.keys(reasons)).describe(`One of: ${Object.keys(reasons).join(', ')}`);

/** An operation on one `thing`, named by its id. `act` gives the message. */
export const decision = ({ name, summary, thing, fields, act }) => ({
  name,
  summary,
  positional: ['id'],
  input: z.object({ id: id.describe(`The ${thing}'s id`), ...fields }),
  run: async (ctx, input) => ({ subject: input.id, message: await act(ctx, input) }),
});
