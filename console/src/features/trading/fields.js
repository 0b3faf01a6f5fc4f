/** Gives each of an ActionDialog's fields the label that its name has in this feature's strings. */
export const labelled = (t, fields) => fields.map(field => ({ label: t(`fields.${field.name}`), ...field }));

/** The choices that a group of strings spells out. */
export const optionsIn = (t, group) =>
  Object.entries(t(group, { returnObjects: true })).map(([value, label]) => ({ value, label }));

export const plainOptions = values => values.map(value => ({ value, label: value }));

/** A server's name for something, such as `late_fill`, as words. */
export const inWords = name => name[0].toUpperCase() + name.slice(1).replaceAll('_', ' ');
