/** Gives each of an ActionDialog's fields the label that its name has in a group of a feature's strings. */
export const labelled = (t, fields, group = 'fields') =>
  fields.map(field => ({ label: t(`${group}.${field.name}`), ...field }));

export const optionsOf = (values, labelOf = String) => values.map(value => ({ value, label: labelOf(value) }));

/** The choices that a group of strings spells out. */
export const optionsIn = (t, group) =>
  Object.entries(t(group, { returnObjects: true })).map(([value, label]) => ({ value, label }));

/** A server's name for something, such as `late_fill`, as words. */
export const inWords = name => name[0].toUpperCase() + name.slice(1).replaceAll('_', ' ');
