import { expect, it } from 'vitest';
import { runEpisode } from './episode.js';

it('keeps the books right through random orders, stops, transfers, plans, unruly news and a restore', async () => {
  const tally = await runEpisode({ seed: 1, investors: 25, rounds: 60 });
  const exercised = [
    'event fill',
    'event bust',
    'event correction',
    'event cancel_refused',
    'replace placed',
    'refused insufficient_cash',
    'convert: done',
    'charge back: done',
    'statement line: reversal',
    'payment',
    'moved in',
    'moved out',
    'moved coins in',
    'moved coins out',
    'correct costs: done',
    'plan run placed',
    'stop changed',
    'stop triggered',
    'stop sold',
    'checked a trail',
    'checked for gain',
    'split',
    'split entered late',
    'dividend reversed',
    'capital-return',
    'capital actions reversed',
    'restart',
    'restore: payment marked',
  ];
  expect(Object.keys(tally)).toEqual(expect.arrayContaining(exercised));
}, 600_000);
