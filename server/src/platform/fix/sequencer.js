const BATCH = 500;
const MOST_EARLY_BYTES = 4 * 1024 * 1024;

/**
 * A connection's place in the inbound sequence. It gathers application messages into batches, each committed with
 * the number that follows it, and keeps messages that arrive ahead of a gap.
 */
export function createSequencer({ store, app }, firstSeq) {
  const early = new Map();
  let earlyBytes = 0;
  let expected = firstSeq;
  let committed = firstSeq;
  let batch = [];
  let gap;

  async function commit() {
    if (expected === committed && batch.length === 0) return;
    const [messages, nextIn] = [batch, expected];
    batch = [];
    const save = (...more) => store.saveNextIn(nextIn, ...more);
    await (messages.length > 0 ? app.receive(messages, save) : save());
    committed = nextIn;
  }

  function takeEarly(seq) {
    const entry = early.get(seq);
    if (early.delete(seq)) earlyBytes -= entry.message.size;
    return entry;
  }

  return {
    commit,
    expected: () => expected,
    committed: () => committed,
    deliver: message => batch.push(message),
    isBatchFull: () => batch.length >= (app.batchSize?.() ?? BATCH),
    takeNext: () => takeEarly(expected),
    /** Gives up the early messages that come before `seq`, in order. */
    takeEarlyBefore: seq =>
      [...early.keys()]
        .filter(each => each < seq)
        .sort((a, b) => a - b)
        .map(takeEarly),

    moveTo(seq) {
      expected = seq;
      if (gap) gap.movedAt = performance.now();
    },

    /** Keeps a message that came too soon, and says whether it opens a gap. What does not fit comes again with the resend. */
    keepEarly(entry) {
      const { seq, size } = entry.message;
      if (!early.has(seq) && earlyBytes + size <= MOST_EARLY_BYTES) {
        early.set(seq, entry);
        earlyBytes += size;
      }
      if (gap) return false;
      gap = { until: seq, movedAt: performance.now() };
      return true;
    },

    /** Says whether a gap has just been filled. */
    closeGap() {
      if (!gap || expected < gap.until) return false;
      gap = undefined;
      return true;
    },
    stalledMs: () => (gap ? performance.now() - gap.movedAt : 0),

    restart() {
      expected = committed = 1;
      early.clear();
      earlyBytes = 0;
      gap = undefined;
    },
  };
}
