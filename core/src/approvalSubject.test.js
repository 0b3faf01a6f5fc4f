import { expect, test } from 'vitest';
import { approvalSubject } from './approvalSubject.js';
import { dec } from './money.js';

const plan = fields => approvalSubject('plan', { amount: '100', legs: [{ symbol: 'VOO', pct: 100 }], ...fields });

test('the same values give the same subject, however they are spelled', () => {
  expect(plan({ amount: dec('100.00'), note: null, legs: [{ pct: '100.0', symbol: 'VOO' }] })).toBe(plan());
});

test('any other value gives another subject, and a bank number keeps its leading zeros', () => {
  const subjects = [
    plan(),
    plan({ amount: '100.01' }),
    plan({ legs: [] }),
    plan({ bsb: '012345' }),
    plan({ bsb: '12345' }),
  ];
  expect(new Set(subjects).size).toBe(subjects.length);
});
