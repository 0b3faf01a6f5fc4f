import { z } from 'zod';
import { givenDate } from '#core/calendar/schemas';
import { CURRENCIES } from '#core/money';
import { BASES, VENUES } from '#core/reconciling/checks';
import { found, invalidRequest } from '#core/refusal';
import { download } from '../../server/src/platform/http/download.js';
import { DIFFERENCES, takeBackMistakes } from '../statements/plant.js';
import { bankStatement, holdingsStatement, tradesStatement } from '../statements/write.js';

const venueOptions = Object.entries(VENUES).map(([name, { label }]) => [name, `The ${label}`]);

const STATEMENTS = [
  ...venueOptions.flatMap(([venue, title]) => [
    { name: `${venue}-trades`, title: `${title}'s trades`, write: tradesStatement, venue },
    { name: `${venue}-holdings`, title: `${title}'s holdings`, write: holdingsStatement, venue },
  ]),
  ...CURRENCIES.map(currency => ({
    name: `bank-${currency}`,
    title: `The ${currency} bank account`,
    write: bankStatement,
    currency,
  })),
];

const statementQuery = z.object({
  name: z.string(),
  date: givenDate()
    .or(z.literal(''))
    .optional()
    .transform(date => date || undefined),
  basis: z.enum(BASES).default('trade'),
});
const plantRequest = z.object({
  kind: z.enum(Object.keys(DIFFERENCES)),
  venue: z.enum(Object.keys(VENUES)).default('us_broker'),
});

const PANELS = [
  {
    title: 'Statements',
    about: 'The venues and the bank write these from their own records. Upload them in the console, under Reconcile.',
    forms: [
      {
        method: 'GET',
        path: '/statements',
        submit: 'Download',
        fields: [
          { name: 'name', label: 'Statement', options: STATEMENTS.map(({ name, title }) => [name, title]) },
          { name: 'date', label: 'Day (optional)', type: 'date' },
          { name: 'basis', label: 'Going by', options: BASES.map(basis => [basis, `The ${basis} date`]) },
        ],
      },
    ],
  },
  {
    title: 'Plant a difference',
    about: "Changes a venue's or the bank's records without telling Brolga, for a reconciliation to find.",
    forms: [
      {
        method: 'POST',
        path: '/differences',
        submit: 'Plant',
        fields: [
          {
            name: 'kind',
            label: 'Difference',
            options: Object.entries(DIFFERENCES).map(([kind, [title]]) => [kind, title]),
          },
          { name: 'venue', label: 'For a trade or holding, at', options: venueOptions },
        ],
      },
      { method: 'DELETE', path: '/differences', submit: 'Have them take back their own mistakes' },
    ],
  },
];

export function setup(sandbox) {
  const { control } = sandbox;
  sandbox.panels.push(...PANELS);
  // An investor's first cash is credited without a statement, so importing its line must not offer it again.
  sandbox.ctx.hooks.on({
    houseCreditsAmong: (currency, lines) => lines.filter(line => sandbox.bank.lines.get(line.stamp)?.isCredited),
  });

  control({ method: 'get', path: '/statements' }, async ({ query }) => {
    const { data: asked, error } = statementQuery.safeParse(query);
    if (error) throw invalidRequest(error);
    const { write, ...statement } = found(
      STATEMENTS.find(({ name }) => name === asked.name),
      'Statement',
    );
    const filename = `${[asked.name, asked.date ?? []].flat().join('-')}.csv`;
    return download(await write(sandbox, { ...statement, ...asked }), { type: 'text/csv; charset=utf-8', filename });
  });

  control({ method: 'post', path: '/differences', body: plantRequest }, async ({ body }) => {
    const [, plant] = DIFFERENCES[body.kind];
    return { message: `Planted in ${await plant(sandbox, body)}.` };
  });
  control({ method: 'delete', path: '/differences' }, () => takeBackMistakes(sandbox));
}
