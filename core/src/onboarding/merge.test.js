import { describe, expect, test } from 'vitest';
import { afterEdit, UNSIGNED } from './declarations.js';
import { draftSchema } from './draft.js';
import { mergeDrafts } from './merge.js';

const SIGNED = { declares_authority: true, declares_us_tax: true, signature: 'Zoë' };
const draft = details => draftSchema.parse(details);
const merge = (base, mine, theirs, choices) =>
  mergeDrafts(draft(base), draft({ ...base, ...mine }), draft({ ...base, ...theirs }), choices);
const listing = names => ({ people: [...names].map(name => ({ legal_name: name })) });

describe('two copies of a form', () => {
  test('keep what each changed', () => {
    const theirs = { document: 'deed', ...listing('A') };
    expect(merge({}, { settlor: 'Helen' }, theirs)).toMatchObject({
      merged: { settlor: 'Helen', ...theirs },
      clashes: [],
    });
  });

  test('clash over an answer that both changed, until one is chosen', () => {
    const copies = [{}, { settlor: 'Helen', appointor: 'Dan' }, { settlor: 'Ellen', appointor: 'Dan' }];
    expect(merge(...copies).clashes).toEqual([
      { name: 'settlor', mine: { settlor: 'Helen' }, theirs: { settlor: 'Ellen' } },
    ]);
    expect(merge(...copies, { settlor: 'theirs' })).toMatchObject({ merged: { settlor: 'Ellen' }, clashes: [] });
  });

  test("never pair one's name with the other's number", () => {
    expect(merge({}, { entity_name: 'Banksia' }, { entity_reg_no: '1' }).clashes).toHaveLength(1);
  });

  test.each([
    ['A', 'AB', 'AC', 'ABC'],
    ['AB', 'aB', 'Ab', 'ab'],
    ['AB', 'B', 'ABC', 'BC'],
    ['A', 'AB', 'ABC', 'ABC'],
  ])('join the people %s, changed to %s and %s, as %s', (base, mine, theirs, joined) => {
    expect(merge(...[base, mine, theirs].map(listing))).toMatchObject({ merged: listing(joined), clashes: [] });
  });

  test.each(['x', ''])('clash over a person who was edited here and became "%s" there', theirs => {
    expect(merge(...['A', 'a', theirs].map(listing)).clashes).toMatchObject([{ name: 'people' }]);
  });

  test.each([
    [{}, { settlor: 'Helen', ...SIGNED }, SIGNED],
    [SIGNED, {}, SIGNED],
    [SIGNED, { settlor: 'Helen' }, UNSIGNED],
    [{ appointor: 'Dan', ...SIGNED }, { settlor: 'Helen', ...SIGNED }, UNSIGNED],
  ])('are signed only if the signer saw every answer: %j and %j', (mine, theirs, declarations) => {
    expect(merge({}, mine, theirs).merged).toMatchObject(declarations);
  });
});

test.each([
  [{ entity_name: 'Banksia' }, UNSIGNED],
  [{ address: { country: 'NZ' } }, UNSIGNED],
  [listing('A'), UNSIGNED],
  [{ signature: 'Zoe' }, { declares_us_tax: true, signature: 'Zoe' }],
])('changing %j in a signed form leaves %j', (change, declarations) => {
  expect(afterEdit(draft(SIGNED), draft({ ...SIGNED, ...change }))).toMatchObject({ ...change, ...declarations });
});
