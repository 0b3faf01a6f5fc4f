/** A session store that keeps no messages, for market data: a stale price or request is never worth repeating. */
export function createMemoryStore() {
  let numbers = { nextIn: 1, nextOut: 1 };
  let staged = [];
  const takeNumber = () => (numbers.nextOut += 1) - 1;

  return {
    claim() {},
    load() {
      staged = [];
      return { ...numbers };
    },
    reset() {
      numbers = { nextIn: 1, nextOut: 1 };
    },
    stage: messages => messages.forEach(message => staged.push(message)),
    takeNumber,
    takeStaged: (_, most) => ({
      messages: staged.splice(0, most).map(message => ({ ...message, seq: takeNumber() })),
      hasMore: staged.length > 0,
    }),
    sentBetween: () => [],
    saveNextIn: seq => void (numbers.nextIn = seq),
  };
}
