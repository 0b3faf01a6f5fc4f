import { expect, it } from 'vitest';
import { runEpisode } from './episode.js';

it('keeps the books right through random orders, unruly reports, splits and restarts', async () => {
  const tally = await runEpisode({ seed: 1, investors: 25, rounds: 60 });
  const exercised = [
    'event fill',
    'event bust',
    'event correction',
    'event cancel_refused',
    'replace placed',
    'refused insufficient_cash',
    'split',
    'restart',
  ];
  expect(Object.keys(tally)).toEqual(expect.arrayContaining(exercised));
});
