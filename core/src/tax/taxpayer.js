// A taxpayer is `{ type, residency, cpi }`: the kind of account, and optionally where its holder is taxed and the
// imported `{ quarter_end, cpi }`, oldest first. `residency` is `{ is_foreign, changed_on }`: today's, and the dates
// on which it became the opposite of what it had been.

export function isForeignOn({ residency }, date) {
  if (!residency) return false;
  const changesSince = residency.changed_on.filter(day => day > date).length;
  return residency.is_foreign === (changesSince % 2 === 0);
}

/** Whether an application says so. */
export const isForeignResident = details => details?.tax_status === 'foreign_resident';
