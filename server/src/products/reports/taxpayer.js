import { Op } from 'sequelize';
import { RESET_DAY } from '#core/tax/discount';

/** An account as core's tax rules take it. */
export async function taxpayerOf({ db, onboarding }, account) {
  const { residency } = await onboarding.taxStatusOf(account);
  const cpi = await db.models.CpiQuarter.findAll({
    attributes: ['quarter_end', 'cpi'],
    where: { quarter_end: { [Op.gte]: RESET_DAY } },
    order: ['quarter_end'],
    raw: true,
  });
  return { type: account.type, residency, cpi };
}
