import { sydneyDate } from '#core/calendar/dates';
import { moveReference, stageOf } from '#core/moves/requests';
import { costBaseOf } from '#core/tax/costBase';

const carriedParcel = parcel => ({
  acquired_on: parcel.acquired_at && sydneyDate(parcel.acquired_at),
  qty: parcel.qty,
  cost_aud: costBaseOf(parcel),
  paid_aud: parcel.cost_aud,
});

export async function presentTransfers({ db, instruments }, transfers) {
  const { HoldingMove, Movement } = db.models;
  const byId = async (Model, ids) =>
    new Map((await Model.findAll({ where: { id: ids }, raw: true })).map(row => [row.id, row]));
  const gone = transfers.filter(({ direction, status }) => direction === 'out' && status === 'done');
  const moves = await byId(
    HoldingMove,
    transfers.map(transfer => transfer.move_id),
  );
  const movements = await byId(
    Movement,
    gone.map(transfer => transfer.id),
  );
  return transfers.map(transfer => ({
    ...transfer,
    name: instruments.get(transfer.symbol)?.name ?? transfer.symbol,
    counterparty: moves.get(transfer.move_id).counterparty,
    parcels: movements.get(transfer.id)?.parcels.map(carriedParcel) ?? transfer.parcels,
  }));
}

export async function presentMoves(ctx, moves) {
  const where = { move_id: moves.map(move => move.id) };
  const rows = await ctx.db.models.HoldingTransfer.findAll({ where, order: ['seq'], raw: true });
  const transfers = await presentTransfers(ctx, rows);
  return moves.map(move => {
    const holdings = transfers.filter(transfer => transfer.move_id === move.id);
    return { ...move, holdings, reference: moveReference(move), stage: stageOf({ ...move, holdings }) };
  });
}

export const readMove = async (ctx, id) =>
  (await presentMoves(ctx, await ctx.db.models.HoldingMove.findAll({ where: { id }, raw: true })))[0];
