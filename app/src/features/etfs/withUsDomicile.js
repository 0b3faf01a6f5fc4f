import { domicileOf } from '@brolga/core/instruments/domicile';

/** Only the ASX lists funds from other countries, so only there does a domicile need a source. */
export const withUsDomicile = fund => (fund.market === 'US' ? { ...fund, domicile: domicileOf(fund) } : fund);
