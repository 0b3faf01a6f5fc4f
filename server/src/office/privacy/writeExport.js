/** The export's JSON, a piece at a time. A section is plain data, or the pages that `jsonPages` gives. */
export async function* writeExport(now, sections) {
  yield `{\n"exported_at": ${JSON.stringify(now)}`;
  for (const [name, data] of Object.entries(sections)) {
    yield `,\n${JSON.stringify(name)}: `;
    if (!data?.[Symbol.asyncIterator]) {
      yield JSON.stringify(data ?? null, null, 2);
      continue;
    }
    yield '[';
    let separator = '\n';
    for await (const page of data) {
      yield separator + page;
      separator = ',\n';
    }
    yield '\n]';
  }
  yield '\n}\n';
}
