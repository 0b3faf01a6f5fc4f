import { formatQty } from '#core/format';
import { unreadableFile } from '#platform/tables';

const MOST_DIFFERENCES = 10_000;

/** A wrong file must not bury the exceptions that matter. */
export function limitDifferences(differences) {
  if (differences.length <= MOST_DIFFERENCES) return differences;
  throw unreadableFile(
    `The statement differs from the books in ${formatQty(differences.length)} places, so nothing was recorded. Check that it is whole, and for this venue and date.`,
  );
}
