import { accountName } from '../accounts.js';

/** Such as riverbend-super-fund-year-end-2027.zip. */
export function reportFilename(account, { name, format }, { year, date, scope, program, from, to }) {
  const unaccented = accountName(account)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '');
  const owner = unaccented.slice(0, 60).match(/[a-z\d]+/gi) ?? [account.type];
  const period = program ? [program, from, 'to', to] : [year ?? date];
  return `${[...owner, ...(scope === 'crypto' ? [scope] : []), name, ...period].join('-').toLowerCase()}.${format}`;
}
