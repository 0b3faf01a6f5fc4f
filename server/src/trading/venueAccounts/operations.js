import { UniqueConstraintError } from 'sequelize';
import { found, Refusal } from '#core/refusal';
import { id, z } from '#platform/http';
import { ORDER_LINKS } from '#platform/links';

const labelOf = name => ORDER_LINKS.find(link => link.name === name).label;
const accountAtVenue = z.object({
  link: z.enum(ORDER_LINKS.map(link => link.name)).describe('The order link'),
  account_id: id.describe("The account's id in Brolga"),
});

export const VENUE_ACCOUNT_OPERATIONS = [
  {
    name: 'set-venue-account',
    summary: 'Store the number by which a venue knows an account',
    positional: ['link', 'account_id', 'number'],
    input: accountAtVenue.extend({
      number: z
        .string()
        .trim()
        .regex(/^[!-~]{1,100}$/, 'must be up to 100 letters, digits or signs, without spaces')
        .describe("The venue's number for it"),
    }),
    async run({ db, clock }, { link, account_id, number }) {
      const account = found(await db.models.Account.findByPk(account_id), 'Account');
      if (account.type === 'paper' || account.state === 'closed')
        throw new Refusal('wrong_state', 'A paper or closed account has no number at a venue');
      await db.models.VenueAccount.upsert({ account_id, venue: link, number, set_at: clock.now() }).catch(error => {
        if (!(error instanceof UniqueConstraintError)) throw error;
        throw new Refusal('number_in_use', `Another account already has the number ${number} at this venue`);
      });
      const message = `The account's number at the ${labelOf(link)} is ${number}.`;
      // The number is erased with its customer, which the log never is.
      return { subject: account_id, message, logged: { link, account_id } };
    },
  },
  {
    name: 'remove-venue-account',
    summary: "Forget an account's number at a venue",
    positional: ['link', 'account_id'],
    input: accountAtVenue,
    async run({ db }, { link, account_id }) {
      found(await db.models.VenueAccount.destroy({ where: { account_id, venue: link } }), 'Account number');
      return { subject: account_id, message: `The account has no number at the ${labelOf(link)}.` };
    },
  },
];
