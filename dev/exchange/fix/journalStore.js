const MOST_KEPT = 100_000;
const FRESH = { nextIn: 1, nextOut: 1 };

/** A session's sequence numbers and messages in the exchange's journal, where they commit together with its orders. */
export function createJournalStore(journal, name) {
  const sessions = journal.table('sessions');
  const staged = journal.table(`staged ${name}`);
  const sent = journal.table(`sent ${name}`);
  let lastStaged = staged.keys().at(-1) ?? 0;
  const load = () => sessions.get(name) ?? FRESH;

  function nextNumber() {
    const { nextOut } = load();
    sessions.set(name, { ...load(), nextOut: nextOut + 1 });
    sent.delete(nextOut - MOST_KEPT);
    return nextOut;
  }

  function committed(result) {
    journal.commit();
    return result;
  }

  function number(key, sending_time) {
    const message = { ...staged.get(key), seq: nextNumber(), sending_time };
    staged.delete(key);
    sent.set(message.seq, message);
    return message;
  }

  return {
    load,
    reset() {
      sessions.set(name, FRESH);
      sent.keys().forEach(sent.delete);
    },
    stage: messages => messages.forEach(message => staged.set((lastStaged += 1), message)),
    takeNumber: () => committed(nextNumber()),
    takeStaged: sendingTime => committed({ messages: staged.keys().map(key => number(key, sendingTime)) }),
    sentBetween: (from, to) =>
      Array.from({ length: to - from + 1 }, (_, place) => sent.get(from + place)).filter(Boolean),
    // This commits with the answer. Until then a kill loses the number and the order alike, and both come again.
    saveNextIn: nextIn => sessions.set(name, { ...load(), nextIn }),
  };
}
