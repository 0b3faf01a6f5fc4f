import { formatIdentifier, identifierDigits } from '../onboarding/identifiers.js';

const ACN_DIGITS = 9;

/** Such as "ABN 51 824 753 556". A company may be registered by either number. */
export const formatRegistration = number =>
  `${identifierDigits(number).length === ACN_DIGITS ? 'ACN' : 'ABN'} ${formatIdentifier(number)}`;
