import { invalidRequest, Refusal } from '#core/refusal';
import { checkStorable } from './requestLimits.js';

/** A name that is given more than once has a list. */
function queryOf(request) {
  const given = request.queries();
  for (const name in given) if (given[name].length === 1) given[name] = given[name][0];
  return given;
}

/** A request's `params` and `query`, by their schemas. The router's validator would take Zod's asynchronous path, which is not compiled. */
export function readAddress(request, schemas) {
  const query = schemas.query?.safeParse(queryOf(request));
  if (query?.error) throw invalidRequest(query.error);
  const params = schemas.params?.safeParse(request.param());
  if (params?.error) throw new Refusal('not_found', 'Not found');
  const address = { params: params?.data, query: query?.data };
  checkStorable(address);
  return address;
}
