// The last forms are Bendigo's transaction codes, such as TCR06 and WDL05.
const FLAGS = {
  in: /^(?:c|cr\.?|crdt|credit|deposit|(?:money )?in|\+|[a-z]cr\d\d)$/i,
  out: /^(?:d|dr\.?|db|dbit|debit|withdrawal|(?:money )?out|[a-z]dr\d\d|wdl\d\d)$/i,
};

/** What those of `cells` that are a word for debit or credit say. */
export const flagSigns = cells =>
  cells.flatMap(cell =>
    Object.keys(FLAGS)
      .filter(direction => FLAGS[direction].test(cell))
      .map(direction => ({ direction, source: `"${cell}"` })),
  );

/** A bare amount says nothing, unless its file `isSigned`: it writes other amounts below zero. */
export function amountSigns(amount, written, source, isSigned) {
  if (amount.lt(0)) return [{ direction: 'out', source }];
  return isSigned || /(?<!e)\+|CR$/i.test(written) ? [{ direction: 'in', source }] : [];
}
