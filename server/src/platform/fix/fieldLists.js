import { SOH } from './tags.js';

const COPY = /^\{(\d+)\}$/;

/** Text such as 21=2|847=L, or an encoded body, as `[tag, value]` pairs. */
export const pairsOf = (text, separator = SOH) =>
  text
    .split(separator)
    .filter(Boolean)
    .map(field => [parseInt(field, 10), field.slice(field.indexOf('=') + 1)]);

/**
 * An encoded body with the operator's fields in place of Brolga's own. An empty value leaves the field out,
 * and one such as {55} is a copy of that field of Brolga's.
 */
export function withFields(body, configured) {
  if (configured.length === 0) return body;
  const own = pairsOf(body);
  const valueOf = value => (COPY.test(value) ? new Map(own).get(Number(value.slice(1, -1))) : value);
  return overlay(
    own,
    configured.map(([tag, value]) => [tag, valueOf(value)]),
  )
    .filter(([, value]) => value)
    .map(([tag, value]) => `${tag}=${value}${SOH}`)
    .join('');
}

/** Both lists, with a tag that is in both taken from `over`. That keeps its own order, so it may hold a repeating group. */
export const overlay = (under, over) => [...under.filter(([tag]) => !over.some(([other]) => other === tag)), ...over];
