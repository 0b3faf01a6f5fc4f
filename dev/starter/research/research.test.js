import { expect, test } from 'vitest';
import { STARTER_INSTRUMENTS } from '../index.js';
import { STARTER_RESEARCH } from './index.js';

const entries = STARTER_RESEARCH.flatMap(part => part.entries);
const facts = entries.flatMap(({ symbol, facts: byField }) =>
  Object.entries(byField).map(([field, fact]) => ({ symbol, field, ...fact })),
);
const stated = facts.map(({ symbol, field }) => `${symbol} ${field}`);

test('every starter fund has a fee, a size, a category and an issuer', () => {
  const wanted = STARTER_INSTRUMENTS.filter(instrument => instrument.class === 'etf').flatMap(({ symbol }) =>
    ['expense_ratio_pct', 'net_assets', 'category', 'issuer'].map(field => `${symbol} ${field}`),
  );
  expect(wanted.filter(fact => !stated.includes(fact))).toEqual([]);
});

test('each fact is stated once, about a starter instrument, with its source', () => {
  const symbols = new Set(STARTER_INSTRUMENTS.map(({ symbol }) => symbol));
  expect(new Set(stated).size).toBe(stated.length);
  expect(facts.filter(({ symbol, source, value }) => !symbols.has(symbol) || !source || !value)).toEqual([]);
});

test('every part of a list has a name and a weight', () => {
  const parts = facts.flatMap(({ value }) => (Array.isArray(value) ? value : []));
  expect(parts.filter(({ name, weight_pct }) => !name || !/^-?\d+(?:\.\d+)?$/.test(weight_pct))).toEqual([]);
});
