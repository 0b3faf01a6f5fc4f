import { OpenAPIHono } from '@hono/zod-openapi';
import { HTTPException } from 'hono/http-exception';
import { invalidRequest, Refusal } from '#core/refusal';
import { readAddress } from './address.js';
import { compressFiles, jsonReply } from './compression.js';
import { checkJsonBody, checkStorable, limitBody, limitUploadsInFlight, MAX_JSON_BYTES } from './requestLimits.js';
import { id, refusalSchema, symbol, z } from './schemas.js';

const json = schema => ({ 'application/json': { schema } });

/** Gives the schema in its compiled form, which is made when first needed, since most routes are seldom used. */
function compiledLater(schema) {
  let compiled;
  return () => schema && (compiled ??= z.compile(schema));
}

function refuseInvalid(result) {
  if (!result.success) throw invalidRequest(result.error);
}

function describeRoute({ method, path, access, summary, params, query, body, form, response, produces, status }) {
  const sent = (body && json(body)) || (form && { 'multipart/form-data': { schema: form } });
  const given = (response && json(response)) || (produces && { [produces]: { schema: z.string() } });
  return {
    method,
    path: `/v1${path.replace(/:(\w+)/g, '{$1}')}`,
    summary,
    security: access === 'public' ? [] : [{ [access]: [] }],
    request: { params, query, ...(sent && { body: { required: true, content: sent } }) },
    responses: {
      [status]: { description: summary, ...(given && { content: given }) },
      '4XX': { description: 'A refusal', content: json(refusalSchema) },
    },
  };
}

function paramsIn(path) {
  const named = Object.entries({ id, symbol }).filter(([name]) => path.includes(`/:${name}`));
  return named.length > 0 ? z.object(Object.fromEntries(named)) : undefined;
}

/** The validated, documented routes under /v1. */
export function createApi({ log, hooks, version, settings, rateLimits }, edge) {
  const requests = rateLimits.define({
    name: 'requests',
    points: settings.BROLGA_REQUESTS_PER_MINUTE,
    seconds: 60,
    perProcess: true,
  });
  const app = new OpenAPIHono({ defaultHook: refuseInvalid });
  const guards = new Map([['public', () => ({})]]);
  const limitUploads = limitUploadsInFlight();
  const socketEvents = {};
  const presenters = new Map();
  let document;
  let observer;
  const unanswered = new Map();
  hooks.on({ hasWorkOlderThan: ms => performance.now() - unanswered.values().next().value > ms });

  app.onError((error, c) => {
    if (error instanceof Refusal) {
      if (error.details.retry_after) c.header('Retry-After', String(error.details.retry_after));
      return c.json(error.toJSON(), error.status);
    }
    if (error instanceof HTTPException)
      return c.json({ code: 'invalid_request', message: error.message }, error.status);
    log.error({ err: error, method: c.req.method, route: c.get('route') }, 'request failed');
    return c.json({ code: 'server_error', message: 'Something went wrong on our side. Please try again.' }, 500);
  });
  app.use('/v1/*', async (c, next) => {
    const started = performance.now();
    unanswered.set(c, started);
    try {
      await next();
    } finally {
      unanswered.delete(c);
    }
    observer?.(
      { method: c.req.method, route: c.get('route') ?? 'none', status: c.res.status },
      (performance.now() - started) / 1000,
    );
  });
  app.notFound(c => c.json({ code: 'not_found', message: 'Not found' }, 404));

  return {
    app,

    /** Reports each answer's `{ method, route, status }` and the seconds that it took. */
    observe: report => (observer = report),

    /** Defines a kind of access. `identify(c)` refuses, or gives what handlers receive, such as `{ user }`. */
    guard(access, identify) {
      guards.set(access, identify);
      app.openAPIRegistry.registerComponent('securitySchemes', access, { type: 'http', scheme: 'bearer' });
    },

    /**
     * Adds a route. Its handler's result passes through `response`, so only documented fields leave the server.
     * A route with `produces` gives a Response, and one with neither answers 204.
     * Unless it says otherwise it is a GET, its :id and :symbol are checked, and it is for reviewers if under /console, or else for investors.
     */
    route({ method = 'get', maxBytes = MAX_JSON_BYTES, ...route }, handle) {
      const access = route.access ?? (route.path.startsWith('/console/') ? 'reviewer' : 'investor');
      const params = route.params ?? paramsIn(route.path);
      const { query, body, form, response, produces, status = response || produces ? 200 : 204 } = route;
      const [paramsRule, queryRule, responseRule] = [params, query, response].map(compiledLater);
      const admit = async (c, next) => {
        c.set('route', route.path);
        const caller = await guards.get(access)(c);
        c.set('caller', caller);
        c.set('sender', caller.user?.id ?? caller.actor ?? edge.clientAddress(c.env.incoming));
        await requests.spend(c.get('sender'));
        c.set('address', readAddress(c.req, { params: paramsRule(), query: queryRule() }));
        await next();
      };
      const middleware = [
        admit,
        form && limitUploads,
        (body || form) && limitBody(maxBytes),
        body && checkJsonBody,
        produces && compressFiles,
      ].filter(Boolean);

      const described = describeRoute({ ...route, method, access, params, status });
      app.openAPIRegistry.registerPath(described);
      app.openapi({ ...described, hide: true, request: { body: described.request.body }, middleware }, async c => {
        const sent = { c, body: c.req.valid('json'), form: c.req.valid('form') };
        checkStorable(sent.form);
        const result = await handle(Object.assign(sent, c.get('caller'), c.get('address')));
        if (result instanceof Response) return result;
        return response ? jsonReply(c, JSON.stringify(responseRule().parse(result)), status) : c.body(null, status);
      });
    },

    /**
     * Documents a socket event. `from` is 'server' or 'client'. With `present`, the bus carries what that takes, and
     * only a process where someone is listening makes the payload.
     */
    socketEvent(name, { from, summary, schema, present }) {
      if (present) presenters.set(name, carried => schema.parse(present(carried)));
      app.openAPIRegistry.register(`${name}_event`, z.object({ payload: schema }));
      socketEvents[name] = {
        from,
        summary,
        payload: { $ref: `#/components/schemas/${name}_event/properties/payload` },
      };
    },
    socketPayload: (name, carried) => presenters.get(name)?.(carried) ?? carried,

    document: () =>
      (document ??= {
        ...app.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Brolga', version } }),
        'x-socket-events': socketEvents,
      }),
  };
}
