/** The rows of one of sql.js's `PAGES`, which the server's thread reads on request. */
export async function* rowsOf(ask, name, ...args) {
  let after = null;
  do {
    const { rows, next } = JSON.parse(await ask('page', name, after, ...args));
    if (rows) yield rows;
    after = next;
  } while (after !== null);
}

/** Asks about a long list a little at a time, and joins the answers. */
export async function askAbout(ask, question, items, size = 100) {
  const answers = [];
  for (let at = 0; at < items.length; at += size) answers.push(...(await ask(question, items.slice(at, at + size))));
  return answers;
}
