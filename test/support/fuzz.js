const { BROLGA_FUZZ_RUNS, BROLGA_FUZZ_SEED } = process.env;

/**
 * Options for fast-check's `assert` and `sample`: the same quick `runs` cases every time. BROLGA_FUZZ_RUNS asks for
 * another number of cases, and BROLGA_FUZZ_SEED for other ones.
 */
export const fuzzOptions = (runs = 100) => ({
  seed: Number(BROLGA_FUZZ_SEED ?? 1),
  numRuns: Number(BROLGA_FUZZ_RUNS ?? runs),
});

/** Vitest options for a test that uses `fuzzOptions`: a longer run has no time limit. */
export const FUZZ_TEST = BROLGA_FUZZ_RUNS ? { timeout: 0 } : {};
