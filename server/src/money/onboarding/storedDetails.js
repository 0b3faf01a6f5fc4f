import { seal, unseal } from '#platform/runtime';

export const placeOfTfn = ({ id }) => `tfn ${id}`;

/** The columns that hold a form. The TFN is kept apart from the rest, encrypted. */
export const toColumns = (settings, { id, kind }, { tfn, ...details }) => ({
  details,
  name: (['identity', 'name'].includes(kind) ? details.legal_name : details.entity_name).trim() || null,
  sealed_tfn: tfn ? seal(settings, placeOfTfn({ id }), tfn) : null,
});

export const tfnOf = (settings, { id, sealed_tfn: sealed }) =>
  sealed ? unseal(settings, placeOfTfn({ id }), sealed).toString() : '';

export const formOf = (settings, application) => ({ ...application.details, tfn: tfnOf(settings, application) });
