import fc from 'fast-check';

/** A number of runs is shared among this many fields, which is about as many as the API has. */
const FIELDS_PER_RUNS = 1000;

const encoded = position => Buffer.from(JSON.stringify(position)).toString('base64url');
const NO_ID = '00000000-0000-0000-0000-000000000000';
const DATES = ['0000-01-01', '1900-01-01', '2999-12-31', '9999-12-31'];
const INSTANTS = [...DATES.map(date => `${date}T23:59:59-23:59`), '0001-01-01T00:00:00+14:00'];
const INTEGERS = [2 ** 31, Number.MAX_SAFE_INTEGER];
const DECIMALS = ['999999999999', '0.00000001', '0.01'];
const CURSORS = ['9'.repeat(18), 2 ** 53 - 1, [2 ** 53 - 1, '\0'], ['0000-01-01T00:00:00Z', NO_ID], '0000-01-01'].map(
  encoded,
);
const FILES = [
  new File([], 'empty.csv'),
  new File(['PK\x03\x04'], 'cut.xlsx'),
  new File(['%PDF-1.4\n%%EOF\n'], `a\0${'é'.repeat(300)}.pdf`),
  new File(['Date,Symbol,Amount,Quantity,Description\n0000-01-01,\0,1e400,1e400,\0\n'], '\0.csv'),
];
// prettier-ignore
const ODD_VALUES = [
  undefined, null, true, [], [null], [[]], {}, { toString: 1, valueOf: 1 }, { length: 1e9 },
  0, -1, 0.1 + 0.2, 1e-320, 1e308, Infinity, -Infinity,
  '', ' ', '0', '-1', '1e400', 'NaN', '.', '1,000', '١٢٣', '9'.repeat(400), '2027-02-30', 'x'.repeat(5000), NO_ID,
  '\0', '\ud800', '😀', 'ß'.repeat(32), '\r\n\x01', '%', '%ff', '\\', "'", '$1', ':id', '((', '__proto__', 'constructor',
  'BHP.AX', 'BTC-USD', 'AUDUSD', 'AAPL270319C00200000', 'AAPL279999C00000000',
  ...DATES, ...INSTANTS, ...INTEGERS, ...DECIMALS,
];

const anyValue = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...ODD_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.double(),
);

/** The values that every run tries in a field: those that pass for its type, and lie at that type's edges. */
function edgesOf({ path, schema }) {
  const name = path.at(-1);
  if (name === 'file' && path[0] === 'form') return FILES;
  if (name === 'cursor' && !schema.format) return CURSORS;
  const types = [schema.type].flat();
  return [
    ...({ date: DATES, 'date-time': INSTANTS }[schema.format] ?? []),
    ...(types.includes('integer') || types.includes('number') ? INTEGERS : []),
    ...(JSON.stringify([schema.pattern, schema.allOf]).includes('^\\\\d') && !schema.format ? DECIMALS : []),
    path[0] === 'body' ? Infinity : 'constructor',
  ];
}

const fits = (value, { type, properties = {} }) =>
  type !== 'null' &&
  Object.entries(properties).every(([key, part]) => !part.enum || !value?.[key] || part.enum.includes(value[key]));

/** Each field under a JSON schema, at any depth, as `{ path, schema }`. Of a union, only branches that `value` fits. */
function fieldsOf(schema, value, path = []) {
  const branches = (schema.anyOf ?? schema.oneOf)?.filter(branch => fits(value, branch));
  if (branches) return branches.flatMap(branch => fieldsOf(branch, value, path));
  const parts = [...Object.entries(schema.properties ?? {}), ...(schema.items ? [[0, schema.items]] : [])];
  return [{ path, schema }, ...parts.flatMap(([key, part]) => fieldsOf(part, value?.[key], [...path, key]))];
}

/** Ways to spoil a request, as `{ path, value }`: each field with its type's edges, and some with any value at all. */
export function spoilersOf(schema, request, { seed, numRuns }) {
  const fields = fieldsOf(schema, request).filter(({ path }) => path.length > 1);
  if (fields.length === 0) return [];
  const path = fc.constantFrom(...fields.map(field => field.path));
  return [
    ...fields.flatMap(field => edgesOf(field).map(value => ({ path: field.path, value }))),
    ...fc.sample(fc.record({ path, value: anyValue }), {
      seed,
      numRuns: Math.ceil((numRuns * fields.length) / FIELDS_PER_RUNS),
      unbiased: true,
    }),
  ];
}

/** A copy of `whole` with `value` at `path`. */
export function withValue(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? Object.values(whole ?? []) : { ...whole };
  return Object.assign(copy, { [key]: withValue(whole?.[key], rest, value) });
}
