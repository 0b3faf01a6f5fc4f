import { EMPTY_LAYOUT } from '#core/charts/layout';
import { layoutSchema } from '#core/charts/layoutSchemas';
import { editDrawings, editIndicators, findDrawing, haveSamePoints } from '#core/charts/layoutEdits';
import { drawingAfterSplit, rescaleDrawing } from '#core/charts/splitDrawings';
import { Refusal } from '#core/refusal';
import { lockSymbol, moveLayouts } from './sql.js';

const MAX_LAYOUTS = 1000;

/** Saved layouts, each found by `{ user_id, symbol }`, with their drawings kept in the symbol's current units. */
export function createLayouts(ctx) {
  const { db, clock } = ctx;
  const { ChartLayout, PriceSplit } = db.models;

  const withLayout = (where, work) =>
    db.transaction(async () => {
      await lockSymbol(db, where.symbol, { isShared: true });
      // Two first saves have no row to lock.
      await db.lock(`chart layouts ${where.user_id}`);
      const saved = (await ChartLayout.findOne({ where, raw: true })) ?? EMPTY_LAYOUT;
      const splits = await PriceSplit.findAll({ where: { symbol: where.symbol }, order: ['applied_at'], raw: true });
      const splitAt = splits.at(-1)?.applied_at ?? null;
      const asOf = new Date(Math.max(clock.now(), Number(splitAt) + 1));
      return { ...where, ...(await work(saved, { splits, asOf })), as_of: asOf, split_at: splitAt };
    });

  async function store(where, layout) {
    const { error } = layoutSchema.safeParse(layout);
    if (error) throw new Refusal('limit_reached', error.issues[0].message);
    if (layout.indicators.length + layout.drawings.length === 0) await ChartLayout.destroy({ where });
    else await ChartLayout.upsert({ ...where, ...layout });
    if ((await ChartLayout.count({ where: { user_id: where.user_id } })) > MAX_LAYOUTS) {
      throw new Refusal('limit_reached', 'Layouts can be saved for up to 1,000 symbols. Clear another chart first.');
    }
    return layout;
  }

  const replace = (where, { indicators, drawings }) =>
    withLayout(where, (saved, { splits, asOf }) => {
      // A drawing that comes back as it was read, even from before a split, has not been moved.
      function inCurrentUnits(drawing) {
        const old = findDrawing(saved.drawings, drawing);
        const readings = [drawing, ...splits.map((_, first) => splits.slice(first).reduce(rescaleDrawing, drawing))];
        return readings.some(reading => haveSamePoints(reading, old))
          ? { ...drawing, points: old.points, as_of: old.as_of }
          : { ...drawing, as_of: asOf };
      }
      return store(where, { indicators, drawings: drawings.map(inCurrentUnits) });
    });

  const edit = (where, change) =>
    withLayout(where, (saved, { splits, asOf }) => {
      const seenAt = new Date(change.as_of ?? asOf);
      const unseen = splits
        .filter(split => split.applied_at >= seenAt)
        .map(split => ({ ...split, repricedAt: split.repriced_at < split.applied_at ? split.repriced_at : null }));
      const put = change.put_drawings.map(drawing => unseen.reduce(drawingAfterSplit, { ...drawing, as_of: seenAt }));
      return store(where, {
        indicators: editIndicators(saved.indicators, change),
        drawings: editDrawings(saved.drawings, { ...change, put_drawings: put }),
      });
    });

  async function followSplit({ symbol, ratio, repriced_at: repricedAt, new_prices_from: newPricesFrom }) {
    const split = { ratio, repricedAt, newPricesFrom, price: ctx.prices.latest(symbol)?.last };
    await lockSymbol(db, symbol, { isShared: false });
    for (const layout of await ChartLayout.findAll({ where: { symbol } })) {
      await layout.update({ drawings: layout.drawings.map(drawing => drawingAfterSplit(drawing, split)) });
    }
  }

  async function onCorporateAction(action) {
    if (action.kind === 'split') await followSplit(action);
    if (action.kind === 'symbol_change') await moveLayouts(db, action);
  }

  return { read: where => withLayout(where, saved => saved), replace, edit, onCorporateAction };
}
