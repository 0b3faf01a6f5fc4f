import { domicileOf } from '#core/instruments/domicile';
import { taxTreatmentOf } from '#core/tax/income';
import { date, listOf, slicePage, wholeListQuery, z } from '#platform/http';
import { distributionsWithoutComponents } from '../sql.js';

const awaitedSchema = z.object({
  symbol: z.string(),
  name: z.string(),
  ex_date: date,
  year: z.int(),
  holders: z.int(),
});

export function addAwaitedComponentsRoute({ db, http, instruments }) {
  http.route(
    {
      path: '/console/awaited-components',
      summary: "The paid distributions whose tax components customers' statements are waiting for, earliest first",
      query: wholeListQuery,
      response: listOf(awaitedSchema),
    },
    async ({ query }) => {
      const awaited = (await distributionsWithoutComponents(db))
        .filter(({ symbol }) => domicileOf(instruments.get(symbol)) === 'AU')
        .map(row => ({ ...row, ...taxTreatmentOf(row, 'AU'), name: instruments.get(row.symbol).name }));
      return slicePage(awaited, query);
    },
  );
}
