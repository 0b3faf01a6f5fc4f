import { describe, expect, test } from 'vitest';
import { draftSchema } from './draft.js';
import { formatIdentifier, identifierProblem } from './identifiers.js';
import { usTaxFormExpiry } from './kinds.js';
import { stageOf } from './stage.js';
import { checkStep } from './steps.js';

const holder = { legal_name: "Zoë O'Neil", dob: '1980-01-01', email: 'zoe@example.com' };
const address = { street: '1 Reed St', suburb: 'Darwin', state: 'NT', postcode: '0800' };
const check = (step, details, context) =>
  checkStep(step, draftSchema.parse(details), { kind: 'identity', today: '2027-02-28', holder, ...context });
const messagesOf = (...given) => Object.values(check(...given).problems);

describe('identifiers', () => {
  test.each([
    ['ABN', '51824753556'],
    ['ABN', ' ABN: 51\u00A0824 753 556 '],
    ['ACN', '004 085 616'],
    ['ACN', '010-499-966'],
    ['TFN', '123 456 782'],
    ['TFN', '１２３４５６７８２'],
    ['TFN', '12 345 677'],
  ])('%s %s is valid', (name, text) => expect(identifierProblem(name, text)).toBeUndefined());

  test.each([
    ['ABN', '51824753556'],
    ['TFN', '123456782'],
  ])('any one wrong digit in an %s is caught', (name, valid) => {
    for (const [place, right] of [...valid].entries()) {
      for (const wrong of '0123456789'.replace(right, '')) {
        expect(identifierProblem(name, valid.slice(0, place) + wrong + valid.slice(place + 1))).toMatch(/not a valid/);
      }
    }
  });

  test.each([
    ['ACN', '004085617', /not a valid ACN/],
    ['ACN', '000000000', /not a valid ACN/],
    ['ACN', '51824753556', /needs 9 digits/],
    ['TFN', '1234567', /needs 8 or 9 digits/],
    ['ABN', '5182475355O', /only have digits/],
  ])('%s %s is refused', (name, text, message) => expect(identifierProblem(name, text)).toMatch(message));

  test('numbers are grouped as the registers print them', () => {
    expect(['51824753556', '004085616'].map(formatIdentifier)).toEqual(['51 824 753 556', '004 085 616']);
  });
});

describe('a person', () => {
  test.each(['2/11/1971', '02.11.1971', '02111971', '1971-11-02'])('%s is 2 November', dob => {
    expect(check('about', { legal_name: 'Mai', dob }).cleaned.dob).toBe('1971-11-02');
  });

  test.each([
    ['28/02/2009', '2027-02-28', []],
    ['01/03/2009', '2027-02-28', ['Must be 18 or over']],
    ['29/02/2008', '2026-02-28', ['Must be 18 or over']],
    ['29/02/2008', '2026-03-01', []],
    ['29/02/1990', '2027-02-28', ['Enter the date of birth as DD/MM/YYYY']],
    ['01/01/1090', '2027-02-28', ['Check the year of birth']],
  ])('born %s, on %s: %j', (dob, today, messages) => {
    expect(messagesOf('about', { legal_name: 'Mai', dob }, { today })).toEqual(messages);
  });

  test('a name is kept as typed, unless it hides a line break or a direction override', () => {
    for (const name of ['Sukarno', 'D’Arcy-Ó Sé', '王秀英', 'محمد علي', '<i>Jo</i> & Co']) {
      expect(check('about', { ...holder, legal_name: ` ${name} ` }).cleaned.legal_name).toBe(name);
    }
    for (const name of ['Jo\nBcc: x', 'Jo\u202Eevil'])
      expect(messagesOf('about', { ...holder, legal_name: name })).toHaveLength(1);
  });

  test('an Australian address needs a state and postcode, and nobody lives in a post office box', () => {
    const bare = { ...address, state: '', postcode: '' };
    expect(messagesOf('home', { address: bare })).toEqual(['Choose a state', 'Enter 4 digits']);
    expect(messagesOf('home', { address: { ...bare, country: 'HK' } })).toEqual([]);
    expect(messagesOf('home', { address: { ...bare, country: 'US' } })[0]).toMatch(/US residents/);
    expect(messagesOf('home', { address: { ...address, street: 'P.O. Box 12' } })).toHaveLength(1);
  });

  test('a TFN is dropped when the user decides not to quote it', () => {
    expect(check('tax', { tax_status: 'exempt', tfn: '123456782' }).cleaned).toEqual({ tax_status: 'exempt' });
  });

  test("declarations are signed in the holder's name, and last to the end of the third year after", () => {
    const signed = signature =>
      messagesOf('declarations', { declares_authority: true, declares_us_tax: true, signature });
    expect([signed('zoe  o’neil'), signed('Z')]).toEqual([[], ["Sign as Zoë O'Neil"]]);
    expect(usTaxFormExpiry('2027-03-02')).toBe('2030-12-31');
  });
});

test.each([
  ['smsf', 'US', /based in Australia/],
  ['smsf', 'NZ', /based in Australia/],
  ['company', 'NZ', /must be in Australia/],
  ['trust', 'US', /US residents/],
  ['trust', 'NZ', /^$/],
])('a %s with an address in %s: %s', (kind, country, message) => {
  const details = { entity_name: 'Banksia', address: { ...address, country } };
  expect(check('entity', details, { kind }).problems['address.country'] ?? '').toMatch(message);
});

describe("an entity's people", () => {
  const person = (changes, index) => ({
    legal_name: `Person ${index}`,
    dob: '1970-01-01',
    email: `other${index}@example.com`,
    address,
    document: crypto.randomUUID(),
    ...changes,
  });
  const NON_MEMBER = { is_member: false };

  test.each([
    ['smsf', 'individual', {}, [], /at least two/],
    ['smsf', 'individual', {}, [NON_MEMBER], /^$/],
    ['smsf', 'corporate', {}, [], /^$/],
    ['smsf', 'corporate', NON_MEMBER, [], /at least one member/],
    ['smsf', 'corporate', {}, [NON_MEMBER, NON_MEMBER], /at most two directors/],
    ['smsf', 'individual', NON_MEMBER, [{}], /^$/],
    ['smsf', 'individual', {}, [{}, NON_MEMBER], /every trustee must be a member. Person 1 is not/],
    ['smsf', 'corporate', NON_MEMBER, [{}, {}], /every director must be a member. Zoë O'Neil is not/],
    ...['smsf', 'trust', 'company'].map(kind => [
      kind,
      '',
      {},
      [{}, { email: 'OTHER0@example.com' }],
      /Person 0 has this/,
    ]),
    ['smsf', 'individual', {}, Array(5).fill({}), /^$/],
    ['smsf', 'individual', {}, Array(6).fill({}), /at most 6/],
    ['trust', 'individual', {}, [{ document: '' }], /photo of their ID/],
    ['trust', 'individual', {}, [{ email: 'ZOE@example.com' }], /not yours/],
    ['trust', 'individual', {}, [{ is_officer: false, email: '' }], /e-mail/],
    ['trust', 'individual', {}, [{ legal_name: 'Zoe ONeil', dob: '1/1/1980' }], /listed twice/],
    ['company', '', { owned_pct: '75%' }, [{ is_officer: false, email: '', owned_pct: '25' }], /^$/],
    ['company', '', { owned_pct: '75' }, [{ owned_pct: '25.01' }], /100.01%/],
    ['company', '', { owned_pct: 'half' }, [], /Enter 25 to 100/],
    ['company', '', {}, [{ is_officer: false }], /Smaller owners need not/],
  ])('%s, %s, %j and %j: %s', (kind, trusteeKind, applicant, others, message) => {
    const details = { trustee_kind: trusteeKind, applicant, people: others.map(person) };
    expect(messagesOf('people', details, { kind }).join()).toMatch(message);
  });
});

test.each([
  [{}, 'identify'],
  [{ identity: 'pending' }, 'choose'],
  [{ identity: 'rejected', smsf: 'pending' }, 'fix'],
  [{ identity: 'pending', smsf: 'draft' }, 'finish'],
  [{ identity: 'approved', individual: 'approved', trust: 'pending' }, 'wait'],
  [{ identity: 'approved', individual: 'approved' }, 'done'],
])('%j stands at "%s"', (statuses, stage) => {
  expect(stageOf(Object.entries(statuses).map(([kind, status]) => ({ kind, status }))).stage).toBe(stage);
});
