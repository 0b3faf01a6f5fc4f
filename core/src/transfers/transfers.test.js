import { describe, expect, it } from 'vitest';
import { DEFAULT_RATES } from '../fees/rates.js';
import { dec } from '../money.js';
import { priceConversion } from './cash.js';
import { newCredits } from './newCredits.js';
import { makeReference, referencesIn } from './reference.js';
import { bankAccountSchema, withdrawalSchema } from './requests.js';

it('never gains from converting small sums there and back', () => {
  const change = (amount, currency) => priceConversion({ amount, currency }, '0.65', DEFAULT_RATES).to_amount;
  const sums = Array.from({ length: 500 }, (_, cents) => dec(cents + 1).div(100));
  expect(sums.filter(sum => change(change(sum, 'AUD'), 'USD').gt(sum))).toEqual([]);
});

describe('deposit references', () => {
  const reference = makeReference(48213907);

  it('are found however they are typed', () => {
    const spaced = `${reference.slice(0, 3)}-${reference.slice(3, 8)}\u00a0${reference.slice(8)}`.toLowerCase();
    expect(referencesIn(`Direct Credit 141000 A NGUYEN${spaced} 0412`)).toEqual([reference]);
  });

  it('never survive a wrong digit or two swapped ones', () => {
    const digits = [...reference.slice(3)];
    const typos = digits.flatMap((digit, at) => [
      ...[...'0123456789'].map(other => digits.with(at, other)),
      ...(at > 0 ? [digits.with(at, digits[at - 1]).with(at - 1, digit)] : []),
    ]);
    const written = typos.map(typo => `BRG${typo.join('')}`).filter(typo => typo !== reference);
    expect(written.length).toBeGreaterThan(90);
    expect(written.flatMap(referencesIn)).toEqual([]);
  });
});

describe('like credits in overlapping statements', () => {
  function sort(balances, knownBalances, others = []) {
    const lines = some => some.map(balance => ({ amount: '100', balance }));
    const { fresh, doubtful } = newCredits(lines(balances), lines(knownBalances), balance => others.includes(balance));
    return [fresh.length, doubtful.length];
  }

  it.each([
    ['two equal deposits', ['100', '200'], [], [2, 0]],
    ['two that even end on the same balance', ['100', '100'], [], [2, 0]],
    ['the same statement again', ['100', '200'], ['100', '200'], [0, 0]],
    ['a later download with one more', ['100', '200'], ['100'], [1, 0]],
    ['one that starts where the last stopped', ['200'], ['100'], [1, 0]],
    ['one without balances', [null, null], ['100'], [1, 0]],
    ['one that the bank may have reordered', ['350'], ['100'], [0, 1]],
  ])('%s', (name, balances, known, expected) => expect(sort(balances, known)).toEqual(expected));

  it('doubts a credit that swapped places with another of the same amount', () => {
    expect(sort(['200'], ['100'], ['100'])).toEqual([0, 1]);
  });
});

it('reads bank details as people type them', () => {
  const typed = { currency: 'AUD', holder_name: '  Zoë \n O’Neil ', bank_code: '062–000', number: '0012 3456' };
  expect(bankAccountSchema.parse(typed)).toMatchObject({
    holder_name: 'Zoë O’Neil',
    bank_code: '062000',
    number: '00123456',
  });
  expect(bankAccountSchema.safeParse({ ...typed, bank_code: '62000' }).error.issues[0].message).toBe(
    'A BSB has six digits',
  );
});

it('takes an amount or everything, never both or neither', () => {
  const accepts = more => withdrawalSchema.safeParse({ bank_account_id: crypto.randomUUID(), ...more }).success;
  const requests = [{ amount: '1' }, { everything: true }, {}, { amount: '1', everything: true }, { amount: '1.001' }];
  expect(requests.map(accepts)).toEqual([true, true, false, false, false]);
});
