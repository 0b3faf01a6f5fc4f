// Invented people and entities. Their numbers pass the check digits, and their papers are in specimens/.

const at = (street, suburb, state, postcode) => ({ country: 'AU', street, suburb, state, postcode });

export const PEOPLE = {
  siobhan: {
    legal_name: "Siobhán O'Connor",
    dob: '1988-04-17',
    address: at('14 Wattlebird Lane', 'Northcote', 'VIC', '3070'),
    document: 'siobhan-id.png',
  },
  mai: {
    legal_name: 'Trần Thị Mai',
    dob: '1971-11-02',
    address: at('7 Paperbark Close', 'Sunnybank', 'QLD', '4109'),
    document: 'mai-id.jpg',
  },
  priya: {
    legal_name: 'Priya Raman',
    dob: '1980-06-29',
    address: at('22 Saltbush Road', 'Subiaco', 'WA', '6008'),
    document: 'priya-id.jpg',
  },
  daniel: {
    legal_name: 'Daniel Okafor',
    dob: '1969-02-11',
    address: at('7 Paperbark Close', 'Sunnybank', 'QLD', '4109'),
    document: 'daniel-id.jpg',
  },
};

const TAX = { tax_status: 'tfn', tfn: '123456782' };

const ENTITIES = {
  smsf: {
    entity_name: 'Banksia Super Fund',
    entity_reg_no: '91999000111',
    trustee_kind: 'individual',
    document: 'deed.pdf',
  },
  trust: {
    entity_name: 'Raman Family Trust',
    entity_reg_no: '40999000222',
    trust_kind: 'discretionary',
    settlor: 'Helen Marsh',
    appointor: PEOPLE.daniel.legal_name,
    beneficiaries: 'The directors of the trustee, their children and their grandchildren',
    trustee_kind: 'corporate',
    trustee_name: 'Saltbush Nominees Pty Ltd',
    trustee_acn: '999000225',
    document: 'deed.pdf',
  },
  company: {
    entity_name: 'Kestrel Ridge Pty Ltd',
    entity_reg_no: '999000118',
    applicant: { owned_pct: '60' },
    document: 'extract.pdf',
  },
};

export const identityForm = person => ({ ...person, ...TAX, id_type: 'photo_card' });

/** A finished form for an account. An entity's other officer has the holder's e-mail address with "officer." before it. */
export function accountForm(kind, holder) {
  const declarations = { declares_authority: true, declares_us_tax: true, signature: holder.legal_name };
  if (kind === 'individual') return declarations;
  const officer = {
    ...PEOPLE.daniel,
    email: `officer.${holder.email}`,
    ...(kind === 'company' && { owned_pct: '40' }),
  };
  return { ...ENTITIES[kind], ...TAX, ...declarations, address: holder.address, people: [officer] };
}
