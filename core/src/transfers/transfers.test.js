import { describe, expect, it } from 'vitest';
import { makeReference, referencesIn } from './reference.js';
import { bankAccountSchema, withdrawalSchema } from './requests.js';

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

it('takes an amount, everything, or everything at the figure that was seen', () => {
  const accepts = more => withdrawalSchema.safeParse({ bank_account_id: crypto.randomUUID(), ...more }).success;
  const requests = [{ amount: '1' }, { everything: true }, {}, { amount: '1', everything: true }, { amount: '1.001' }];
  expect(requests.map(accepts)).toEqual([true, true, false, true, false]);
});
