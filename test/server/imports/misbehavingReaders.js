export function hoard() {
  const kept = [];
  for (;;) kept.push({ line: kept.length });
}

/** Takes 160 MB at a time. Past a thread's heap limit, that aborts the thread's whole process. */
export function gulp() {
  const kept = [];
  for (;;) kept.push(new Array(20_000_000).fill(0));
}

export function spin() {
  for (;;);
}

export const echo = value => value;
