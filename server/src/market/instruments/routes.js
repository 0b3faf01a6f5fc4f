import { found } from '#core/refusal';
import { listOf, z } from '#platform/http';
import { pageOfRanked } from './pageOfRanked.js';
import { instrumentQuery, instrumentSchema } from './schemas.js';

export function addInstrumentRoutes({ http }, instruments) {
  http.route(
    {
      path: '/instruments',
      summary: 'Search instruments by symbol or name, best match first',
      query: instrumentQuery,
      response: listOf(instrumentSchema, { total: z.int() }),
    },
    ({ query }) => pageOfRanked(instruments.search(query), query),
  );

  http.route({ path: '/instruments/:symbol', summary: 'One instrument', response: instrumentSchema }, ({ params }) =>
    found(instruments.get(params.symbol), 'Instrument'),
  );
}
