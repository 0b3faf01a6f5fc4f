import { Op } from 'sequelize';
import { formFileName } from '#core/moves/requests';
import { formatAddress } from '#core/onboarding/fields';
import { Refusal } from '#core/refusal';
import { download, listOf, pageQuery, readSeqPage, z } from '#platform/http';
import { entityNames } from '#identity/disclosures';
import { withAccount } from './bookedMove.js';
import { presentMoves } from './presentMoves.js';
import { moveSchema } from './schemas.js';
import { coinForm, transferForm } from './transferForm.js';

const holderSchema = z.object({
  name: z.string(),
  address: z.string().nullable(),
  registration: z.string().nullable(),
  account_state: z.string(),
});
const operatorsMove = moveSchema.extend({ holder: holderSchema });

/** A lodged move keeps the name that was checked with the other firm. */
async function holderOf({ onboarding, clock }, account, move) {
  const { name, entity } = await onboarding.holderAt(account, move.lodged_at ?? clock.now());
  const home = !account.entity_name && (await onboarding.identityOf(account.user_id))?.details.address;
  return {
    name,
    address: home ? formatAddress(home) : entity.address,
    registration: account.entity_reg_no,
    account_state: account.state,
  };
}

/** Each move with the name and address that the other firm's records must match. */
export async function forOperators(ctx, moves) {
  const described = [];
  for (const move of await presentMoves(ctx, moves)) {
    const account = await ctx.db.models.Account.findByPk(move.account_id, { raw: true });
    described.push({ ...move, holder: await holderOf(ctx, account, move) });
  }
  return described;
}

export function addMoveConsoleRoutes(ctx, worker) {
  const { HoldingMove, VenueAccount } = ctx.db.models;
  const readOne = async ({ id }) => (await forOperators(ctx, [await withAccount(HoldingMove, id)]))[0];

  ctx.http.route(
    {
      path: '/console/moves',
      summary: 'Moves of holdings that are under way, oldest first, or ended ones, newest first',
      query: pageQuery.extend({ state: z.enum(['open', 'ended']).default('open') }),
      response: listOf(operatorsMove),
    },
    async ({ query: { state, ...query } }) => {
      const isOpen = state === 'open';
      const where = { awaits_approval: false, ended_at: isOpen ? null : { [Op.ne]: null } };
      const page = await readSeqPage(HoldingMove, where, query, { oldestFirst: isOpen });
      return { ...page, items: await forOperators(ctx, page.items) };
    },
  );

  ctx.http.route(
    { path: '/console/moves/:id', summary: 'One move of holdings', response: operatorsMove },
    ({ params }) => readOne(params),
  );

  ctx.http.route(
    {
      path: '/console/moves/:id/form',
      summary: 'What the other firm needs in order to make a lodged move',
      produces: 'application/pdf',
    },
    async ({ params, actor }) => {
      const move = await readOne(params);
      if (move.stage !== 'lodged')
        throw new Refusal('not_lodged', 'A move has a form only from the check of its name until it ends');
      if (move.direction === 'out' && move.holder.account_state !== 'active')
        throw new Refusal('account_restricted', 'Nothing can leave this account while it is restricted');
      const formOf = move.counterparty.wallet ? coinForm : transferForm;
      const form = formOf(move, {
        provider: entityNames(ctx.settings).provider,
        custodian: ctx.settings.BROLGA_BROKER_NAME,
        numbers: await VenueAccount.findAll({ where: { account_id: move.account_id }, raw: true }),
        approver: await ctx.onboarding.legalName(move.approved_by),
        now: ctx.clock.now(),
      });
      const pdf = await worker.run('#platform/pdf', 'renderPdf', [form]);
      await ctx.operations.record({ actor, action: 'download-move-form', subject: move.id });
      return download(pdf, { type: 'application/pdf', filename: formFileName(move) });
    },
  );
}
