import { kindOfName } from '#core/catalogue/holdings';

/** Facts as a publisher stated them on a date. They are provisional, so any imported fact replaces them. */
export const statedBy = (source, as_of, values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== null)
      .map(([field, value]) => [field, { value, source, as_of, provisional: true }]),
  );

export const etfDatabase = values => statedBy('ETF Database', '2025-09-28', values);
export const asxReport = values => statedBy('ASX Investment Products report', '2025-06-30', values);
export const fundsDataset = values => statedBy('US Funds dataset (Kaggle)', '2021-06-30', values);
export const prospectus = (as_of, values) => statedBy('SEC prospectus filing', as_of, values);
export const portfolioFiling = (as_of, values) => statedBy('SEC N-PORT', as_of, values);
export const issuerFile = (as_of, values) => statedBy('Issuer’s holdings file', as_of, values);

export const sectors = weights => Object.entries(weights).map(([name, weight_pct]) => ({ name, weight_pct }));

export const holdings = rows =>
  rows.map(([name, weight_pct, symbol]) => ({ name, weight_pct, symbol, kind: symbol ? 'share' : kindOfName(name) }));
