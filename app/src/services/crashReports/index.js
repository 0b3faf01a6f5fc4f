let sentry = null;

/** Loads Sentry. Without a DSN it is never loaded, and if it can't be, reports are dropped. */
export function startCrashReports(dsn) {
  if (!dsn) return;
  sentry ??= import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => null);
}

export const reportCrash = error => sentry?.then(report => report?.(error));
