export const strings = {
  title: 'Disclosures',
  names: { general: 'How Brolga works', options: 'Options risk disclosure', crypto: 'Crypto risk warning' },
  version: 'Version {{version}}',
  changed: 'This document has changed since you accepted version {{version}}. Please read it again.',
  readOn: 'Scroll to the end to continue',
  accept: 'I have read and accept',
  standing: {
    accepted: 'Version {{accepted_version}} accepted {{date}}',
    outdated: 'Version {{accepted_version}} accepted {{date}}. Version {{version}} is new',
    unread: 'Version {{version}}, not accepted yet',
  },
  entities: 'Crypto is provided by {{provider}}, a separate legal entity from the share broker, {{broker}}.',
  unavailable: 'The document could not be loaded.',
  unknown: 'There is no such document',
};
