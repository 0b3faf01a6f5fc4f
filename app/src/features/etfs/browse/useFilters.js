import { useNavigation, useRoute } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { COLLECTIONS, FACETS, readChoices, SORTS, writeChoices } from '@brolga/core/catalogue/filters';

const NAMES = [...Object.keys(FACETS), 'topic'];
const CLEARED = Object.fromEntries(NAMES.map(name => [name, undefined]));

export const toggled = (list, value) =>
  list.includes(value) ? list.filter(other => other !== value) : [...list, value];

/** The catalogue's filters and sort, kept in the route so that on desktop they are in the URL. */
export function useFilters() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  // An old or mistyped link loses the choices that mean nothing, and keeps the rest.
  const chosen = name =>
    readChoices(String(params[name] ?? '')).filter(value => FACETS[name]?.values?.includes(value) ?? true);
  const filters = Object.fromEntries(
    NAMES.map(name => [name, writeChoices(chosen(name))]).filter(([, choices]) => choices),
  );

  return {
    filters,
    chosen,
    sort: SORTS.includes(params.sort) ? params.sort : undefined,
    collection: Object.entries({ all: {}, ...COLLECTIONS }).find(([, saved]) => shallowEqual(saved, filters))?.[0],
    setSort: sort => navigation.setParams({ sort }),
    toggle: (name, value) => navigation.setParams({ [name]: writeChoices(toggled(chosen(name), value)) }),
    clear: name => navigation.setParams(name ? { [name]: undefined } : CLEARED),
    openCollection: key => navigation.setParams({ ...CLEARED, ...COLLECTIONS[key] }),
  };
}
