import { writeRows } from './writeRows.js';

const ROW_WRITER = new URL('./writeRows.js', import.meta.url);
// Fewer are written before a thread could start.
const LEAST_ROWS_FOR_WORKER = 500;

/** A page is written on another thread while the database reads the next. */
async function* writePages(pages, worker) {
  let writing;
  for await (const { count, columns } of pages) {
    if (writing) yield* [await writing, ',\n'];
    writing =
      count < LEAST_ROWS_FOR_WORKER
        ? Promise.resolve(writeRows(columns))
        : worker.run(ROW_WRITER, 'writeRows', [columns]);
    // If the reader leaves or the next page fails, nobody waits for this.
    writing.catch(() => {});
  }
  if (writing) yield* [await writing, '\n'];
}

/** The export's JSON, a piece at a time. A section is plain data, or the pages that `jsonPages` gives. */
export async function* writeExport(now, sections, worker) {
  yield `{\n"exported_at": ${JSON.stringify(now)}`;
  for (const [name, data] of Object.entries(sections)) {
    yield `,\n${JSON.stringify(name)}: `;
    if (data?.[Symbol.asyncIterator]) {
      yield '[\n';
      yield* writePages(data, worker);
      yield ']';
    } else yield JSON.stringify(data ?? null, null, 2);
  }
  yield '\n}\n';
}
