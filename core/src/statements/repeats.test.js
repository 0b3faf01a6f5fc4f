import { describe, expect, it } from 'vitest';
import { sortRepeats } from './repeats.js';

/** "ann 2 =300 #7" is Ann's 100 on Tuesday 2 March, leaving a balance of 300, with the bank's id 7. */
const read = written =>
  written.split(', ').map(text => ({
    key: text.split(' ')[0],
    date: `2027-03-${text.split(' ')[1].padStart(2, '0')}`,
    amount: '100',
    balance: text.match(/=(\d+)/)?.[1] ?? null,
    stamp: text.match(/#(\d+)/)?.[1] ?? null,
    statement: null,
    isCopy: text.endsWith('copy'),
  }));

function expectSorted(name, known, lines, [fresh, doubtful]) {
  const sorted = sortRepeats(read(lines), known ? read(known) : [], read(lines));
  expect({ fresh: sorted.fresh.length, doubtful: sorted.doubtful.length }).toEqual({ fresh, doubtful });
}

describe('with balances', () => {
  it.each([
    ['two equal deposits', '', 'ann 2 =100, ann 2 =200', [2, 0]],
    ['two that even end on the same balance', '', 'ann 2 =100, ann 2 =100', [2, 0]],
    ['the same statement again', 'ann 2 =100, ann 2 =200', 'ann 2 =100, ann 2 =200', [0, 0]],
    ['a later download with one more', 'ann 2 =100', 'ann 2 =100, ann 2 =200', [1, 0]],
    ['one that starts where the last stopped', 'ann 2 =100', 'ann 2 =200', [1, 0]],
    ['one that starts there with another deposit', 'ann 2 =100', 'bob 2 =200, ann 2 =300', [2, 0]],
    ['one that the bank may have reordered', 'ann 2 =100', 'ann 2 =350', [0, 1]],
    ['one that swapped places with another of its amount', 'ann 2 =100', 'bob 2 =100, ann 2 =200', [1, 1]],
    ['a re-dated one', 'ann 2 =100', 'ann 4 =100', [0, 1]],
    ['a re-dated one that a reviewer has dismissed', 'ann 2 =100, ann 4 =100 copy', 'ann 4 =100', [0, 0]],
    ["a weekend's, re-dated and reordered", 'ann 6 =100', 'bob 8 =100, ann 8 =200', [1, 1]],
    ["a weekend's, then another on Monday", 'ann 6 =100', 'ann 8 =200', [1, 0]],
    ['the same balance again, beside the first', 'ann 2 =100', 'ann 2 =100, ann 4 =100', [1, 0]],
    ["next week's", 'ann 2 =100', 'ann 9 =900', [1, 0]],
  ])('%s', expectSorted);
});

describe('without balances', () => {
  it.each([
    ['an equal deposit alone in a later file', 'ann 2', 'ann 2', [0, 1]],
    ['an equal deposit among new ones', 'ann 2', 'bob 2, ann 2, cat 3', [2, 1]],
    ['two equal deposits after one', 'ann 2 =100', 'ann 2, ann 2', [1, 1]],
    ['a file that lacks some of the day', 'ann 2, bob 2, cat 2', 'ann 2, bob 2', [0, 2]],
    ['a file that repeats the day', 'ann 2, bob 2', 'ann 2, bob 2, ann 2', [1, 0]],
    ['a file that starts on an earlier day', 'ann 2', 'bob 1, ann 2', [1, 0]],
    ['a real second one after a dismissed copy', 'ann 2, ann 2 copy', 'bob 1, ann 2, ann 2', [2, 0]],
    ["the bank's id again", 'ann 2 #7', 'ann 2 #7, ann 2 #8', [1, 0]],
    ['another id', 'ann 2 #7', 'ann 2 #8', [0, 1]],
    ['an id under another date', 'ann 2 #7', 'ann 3 #7', [0, 1]],
    ['one that has left its day for another', 'ann 2', 'bob 1, ann 3', [1, 1]],
    ["a weekend's on Monday", 'ann 6', 'ann 8', [0, 1]],
    ["the next day's", 'ann 2', 'ann 3', [1, 0]],
  ])('%s', expectSorted);
});
