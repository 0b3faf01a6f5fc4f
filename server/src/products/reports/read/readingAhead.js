/** Asks for the next page before it gives this one, so that the database and the worker are busy together. */
export async function* readingAhead(pages) {
  for (let page = await pages.next(); !page.done;) {
    const next = pages.next();
    // If the taker fails first, nobody waits for this.
    next.catch(() => {});
    yield page.value;
    page = await next;
  }
}
