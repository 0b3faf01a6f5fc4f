export function hoard() {
  const kept = [];
  for (;;) kept.push({ line: kept.length });
}

export function spin() {
  for (;;);
}

export const echo = value => value;
