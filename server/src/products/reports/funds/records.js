export const COST_CAUSE = 'fund_statement';

/** The annual `statements` that an account entered, its `transfers` in, and the cost changes `booked` for its funds. */
export async function readFundRecords({ db }, account) {
  const { FundStatement, Movement } = db.models;
  const where = { account_id: account.id };
  const [statements, movements] = await Promise.all([
    FundStatement.findAll({ where, raw: true }),
    Movement.findAll({ where: { ...where, kind: ['transfer_in', 'change_cost'] }, order: ['seq'], raw: true }),
  ]);
  return {
    statements,
    transfers: movements.filter(({ kind }) => kind === 'transfer_in'),
    booked: movements.filter(({ kind, cause }) => kind === 'change_cost' && cause === COST_CAUSE),
  };
}
