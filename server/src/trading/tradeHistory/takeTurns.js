import { Refusal } from '#core/refusal';

// Well under the uploads that the server takes at once, which leaves room for operations' files and ID documents.
const MOST_WAITING = 12;

const ignore = () => {};

/** Runs one piece of work at a time. A person's next joins the line only when their last is done. */
export function takeTurns() {
  const lastOf = new Map();
  let line = Promise.resolve();
  let waiting = 0;

  function join(work) {
    const done = line.then(work);
    line = done.then(ignore, ignore);
    return done;
  }

  return async (person, work) => {
    if (waiting >= MOST_WAITING)
      throw new Refusal('rate_limited', 'Many files are being read. Try again in a minute.', { retry_after: 60 });
    waiting += 1;
    const done = Promise.resolve(lastOf.get(person)).then(() => join(work));
    const ended = done.then(ignore, ignore);
    lastOf.set(person, ended);
    await ended;
    waiting -= 1;
    if (lastOf.get(person) === ended) lastOf.delete(person);
    return done;
  };
}
