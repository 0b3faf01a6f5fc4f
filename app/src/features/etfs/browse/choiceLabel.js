import { NOT_KNOWN } from '@brolga/core/catalogue/filters';

const SHOWN_AS_GIVEN = ['sector', 'issuer', 'topic'];

export function choiceLabel(t, facet, value) {
  if (value === NOT_KNOWN) return t(facet === 'sector' ? 'browse.noSector' : 'notAvailable');
  return SHOWN_AS_GIVEN.includes(facet) ? value : t(`values.${facet}.${value}`);
}
