/** Ends the process at once. That is as safe as a kill: what was acknowledged is on disk, and the rest is undone. */
export function halt(log, reason) {
  log.fatal(reason);
  process.exit(1);
}
