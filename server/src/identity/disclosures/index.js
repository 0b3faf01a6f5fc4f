import { Refusal } from '#core/refusal';
import { DOCUMENTS, standingVersions } from './documents/index.js';
import { models } from './models.js';
import { addDisclosureRoutes } from './routes.js';

export { entityNames } from './documents/index.js';

function setup(ctx) {
  const { Disclosure } = ctx.db.models;
  addDisclosureRoutes(ctx);

  const currentVersion = (userId, kind) => ({ user_id: userId, kind, version: DOCUMENTS[kind].version });
  /** The latest version that the user has accepted and that still stands, if any. */
  async function acceptedVersion(userId, kind) {
    const where = { user_id: userId, kind, version: standingVersions(kind) };
    return (await Disclosure.findOne({ where, order: [['accepted_at', 'DESC']], raw: true }))?.version;
  }
  const hasAccepted = async (userId, kind) => Boolean(await acceptedVersion(userId, kind));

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
    /** Gives the version that was accepted. */
    async require(userId, kind) {
      const version = await acceptedVersion(userId, kind);
      if (version) return version;
      throw new Refusal('disclosure_required', `Read and accept “${DOCUMENTS[kind].title}” first`, { kind });
    },
  };
}

export const disclosuresArea = { name: 'disclosures', needs: ['db', 'http'], models, setup };
