import { invalidRequest } from '#core/refusal';
import { checkJsonBody, limitBody, MAX_JSON_BYTES } from '../../server/src/platform/http/requestLimits.js';
import { onlyFromThisMachine } from './guard.js';

const checkAnyBody = async (c, next) => ((await c.req.text()) ? checkJsonBody(c, next) : next());

/** Gives the function that adds a control under /sandbox. */
export function createControls({ ctx, settle }) {
  const { app } = ctx.http;
  app.use('/sandbox/*', onlyFromThisMachine);

  return function control({ method, path, body: schema, settles = method !== 'get' }, handle) {
    const checks = schema ? [limitBody(MAX_JSON_BYTES), checkAnyBody] : [];
    app.on(method, `/sandbox${path}`, ...checks, async c => {
      const { data: body, error } = schema?.safeParse(JSON.parse((await c.req.text()) || '{}')) ?? {};
      if (error) throw invalidRequest(error);
      const result = await handle({ body, params: c.req.param(), query: c.req.query(), c });
      if (settles) await settle();
      return result instanceof Response ? result : c.json(result ?? {});
    });
  };
}
