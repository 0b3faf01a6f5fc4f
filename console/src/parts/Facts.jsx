import { ValueRow } from '../kit';

/** A labelled row for each of `facts` that has a value. */
export const Facts = ({ facts, labelOf }) =>
  Object.entries(facts).map(
    ([name, value]) => Boolean(value) && <ValueRow key={name} label={labelOf(name)} value={value} />,
  );
