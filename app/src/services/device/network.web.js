export function watchNetwork(listener) {
  const watching = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const event of ['online', 'offline']) addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
