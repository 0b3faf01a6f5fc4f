import { z } from 'zod';
import { Refusal } from '#core/refusal';
import { isForReviewers } from '../../../server/src/identity/reviewers/operationRoutes.js';
import { checkStorable } from '../../../server/src/platform/http/requestLimits.js';

const PATIENCE_MS = 60_000;

const objectOf = (properties, required = Object.keys(properties)) => ({ type: 'object', properties, required });
const asText = value => (typeof value === 'string' ? value : (asJson(value) ?? '')).toWellFormed();
const givenIn = part => Object.entries(part ?? {}).filter(([, value]) => value !== undefined);

/** JSON in which an infinite number is written as a number too large to read. */
export const asJson = value =>
  JSON.stringify(value, (_, part) => ([Infinity, -Infinity].includes(part) ? `<${part}>` : part))?.replace(
    /"<(-?)Infinity>"/g,
    (_, sign) => `${sign}1e400`,
  );

async function send({ url }, method, path, { params, query, body, form, as }) {
  const address = new URL(
    path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(asText(params[name]))),
    url,
  );
  for (const [name, value] of givenIn(query)) address.searchParams.set(name, asText(value));
  const parts = new FormData();
  for (const [name, value] of givenIn(form)) parts.set(name, value instanceof File ? value : asText(value));
  const response = await fetch(address, {
    method,
    headers: {
      ...(as && { Authorization: `Bearer ${as.access_token}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
    },
    body: form ? parts : asJson(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  return { status: response.status, text: await response.text() };
}

/** Runs an operation as the command does. No shell can pass what `checkStorable` refuses. */
async function runAsCommand({ ctx }, name, input) {
  try {
    checkStorable(input);
    return { status: 200, text: (await ctx.operations.run(name, input, { actor: 'command' })).message };
  } catch (error) {
    return { status: error instanceof Refusal ? error.status : 500, text: error.message };
  }
}

/** Every route of an OpenAPI document, as `{ name, access, schema, send }`. Its schema has params, query, body or form. */
export function routesOf(brolga, document) {
  const inlined = (_, part) => (part?.$ref ? document.components.schemas[part.$ref.split('/').at(-1)] : part);
  return Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security, parameters = [], requestBody }]) => {
      function parametersIn(place) {
        const here = parameters.filter(parameter => parameter.in === place);
        const required = here.filter(parameter => parameter.required || place === 'path').map(({ name }) => name);
        return objectOf(Object.fromEntries(here.map(({ name, schema }) => [name, schema])), required);
      }
      const { 'application/json': json, 'multipart/form-data': form } = requestBody?.content ?? {};
      const parts = {
        params: parametersIn('path'),
        query: parametersIn('query'),
        body: json?.schema,
        form: form?.schema,
      };
      return {
        name: `${method.toUpperCase()} ${path.replace('/v1', '')}`,
        access: Object.keys(security[0] ?? {})[0],
        schema: objectOf(JSON.parse(JSON.stringify(parts, inlined))),
        send: request => send(brolga, method.toUpperCase(), path, request),
      };
    }),
  );
}

/** Every operation, in the shape of a route. The paths of files are left as they are, so none is written just anywhere. */
export const operationsOf = brolga =>
  brolga.ctx.operations.definitions.map(operation => {
    const { name, input, paths = [] } = operation;
    const body = z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });
    for (const field of paths) delete body.properties[field];
    return {
      name,
      access: 'reviewer',
      schema: objectOf({ body }),
      send: request =>
        isForReviewers(operation)
          ? send(brolga, 'POST', `/v1/console/operations/${name}`, request)
          : runAsCommand(brolga, name, request.body),
    };
  });
