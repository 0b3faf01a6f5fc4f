import { html } from 'hono/html';
import { Refusal } from '#core/refusal';
import { htmlPage, listOf, timestamp, z } from '#platform/http';
import { DISCLOSURE_KINDS, documentOf, DOCUMENTS, standingVersions } from './documents/index.js';

const kind = z.enum(DISCLOSURE_KINDS);
const params = z.object({ kind });

const disclosureSchema = z
  .object({
    kind,
    title: z.string(),
    version: z.string(),
    summary: z.string(),
    sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
    accepted: z.boolean().describe('Whether a version that still stands has been accepted'),
    accepted_version: z.string().nullable(),
    accepted_at: timestamp.nullable(),
  })
  .openapi('Disclosure');

const documentPage = ({ title, version, summary, sections }, theme) =>
  htmlPage({
    title,
    theme,
    body: html`<h1>${title}</h1>
      <p class="muted">Version ${version}</p>
      <p class="panel">${summary}</p>
      ${sections.map(
        ({ heading, paragraphs }) =>
          html`<h2>${heading}</h2>
            ${paragraphs.map(text => html`<p>${text}</p>`)}`,
      )}`,
  });

export function addDisclosureRoutes(ctx) {
  async function disclosuresOf(user) {
    const history = await ctx.disclosures.acceptances(user.id);
    return DISCLOSURE_KINDS.map(name => {
      const document = documentOf(name, ctx.settings);
      const own = history.filter(acceptance => acceptance.kind === name);
      const current = own.findLast(acceptance => standingVersions(name).includes(acceptance.version));
      const { version = null, accepted_at = null } = current ?? own.at(-1) ?? {};
      return { ...document, accepted: Boolean(current), accepted_version: version, accepted_at };
    });
  }

  ctx.http.route(
    {
      path: '/disclosures',
      summary: 'The disclosure documents, and which versions the user accepted',
      response: listOf(disclosureSchema),
    },
    async ({ user }) => ({ items: await disclosuresOf(user) }),
  );

  ctx.http.route(
    {
      path: '/disclosures/:kind/document',
      access: 'public',
      summary: 'A disclosure document as a web page',
      params,
      query: z.object({ theme: z.enum(['light', 'dark']).default('light') }),
      produces: 'text/html',
    },
    ({ c, params, query }) => c.html(documentPage(documentOf(params.kind, ctx.settings), query.theme)),
  );

  ctx.http.route(
    {
      method: 'post',
      path: '/disclosures/:kind/accept',
      summary: 'Accept the version that was read',
      params,
      body: z.object({ version: z.string().max(20) }),
      response: disclosureSchema,
    },
    async ({ user, params, body }) => {
      if (body.version !== DOCUMENTS[params.kind].version) {
        throw new Refusal('disclosure_changed', 'This document has changed. Please read the new version.');
      }
      await ctx.disclosures.accept(user.id, params.kind);
      return (await disclosuresOf(user)).find(disclosure => disclosure.kind === params.kind);
    },
  );
}
