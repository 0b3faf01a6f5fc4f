import { Refusal } from '#core/refusal';
import { DOCUMENTS } from './documents/index.js';
import { models } from './models.js';
import { addDisclosureRoutes } from './routes.js';

export { DOCUMENTS, entityNames } from './documents/index.js';

function setup(ctx) {
  const { Disclosure } = ctx.db.models;
  addDisclosureRoutes(ctx);

  const currentVersion = (userId, kind) => ({ user_id: userId, kind, version: DOCUMENTS[kind].version });
  const hasAccepted = async (userId, kind) => (await Disclosure.count({ where: currentVersion(userId, kind) })) > 0;

  /** Every version that the user has accepted, oldest first. */
  const acceptances = userId =>
    Disclosure.findAll({
      attributes: ['kind', 'version', 'accepted_at'],
      where: { user_id: userId },
      order: ['accepted_at', 'kind'],
      raw: true,
    });

  const recordOf = async user => ({ disclosures: await acceptances(user.id) });

  ctx.hooks.on({
    exportUser: recordOf,
    retainUser: recordOf,
    eraseUser: user => Disclosure.destroy({ where: { user_id: user.id } }),
  });

  return {
    acceptances,
    hasAccepted,
    /** Accepting again keeps the first date. */
    accept: (userId, kind) =>
      Disclosure.bulkCreate([{ ...currentVersion(userId, kind), accepted_at: ctx.clock.now() }], {
        ignoreDuplicates: true,
      }),
    async require(userId, kind) {
      if (await hasAccepted(userId, kind)) return;
      throw new Refusal('disclosure_required', `Read and accept “${DOCUMENTS[kind].title}” first`, { kind });
    },
  };
}

export const disclosuresArea = { name: 'disclosures', needs: ['db', 'http'], models, setup };
