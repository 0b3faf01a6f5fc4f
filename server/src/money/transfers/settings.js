import { z } from 'zod';
import { Refusal } from '#core/refusal';
import { bankAccountSchema } from '#core/transfers/requests';
import { isLoopback } from '#platform/runtime';

const [inAud, inUsd] = bankAccountSchema.options.map(option => option.shape);
const optional = (schema, description) => schema.optional().describe(description);
const userId = z.string().regex(/^\d{1,6}$/);
const isEncrypted = address => address.startsWith('https:') || isLoopback(new URL(address).hostname);

const BANK = {
  BROLGA_BANK_ACCOUNT_NAME: optional(inAud.holder_name, "The name on the operator's client money accounts"),
  BROLGA_BANK_BSB: optional(inAud.bank_code, "The BSB of the operator's AUD account"),
  BROLGA_BANK_ACCOUNT_NUMBER: optional(inAud.number, "The number of the operator's AUD account"),
  BROLGA_BANK_ABBREVIATION: optional(
    z.string().regex(/^[A-Z]{3}$/),
    "The bank's three letters in ABA files, such as CBA",
  ),
  BROLGA_BANK_USER_ID: optional(userId, 'The Direct Entry user id that the bank has given'),
};
const USD_BANK = {
  BROLGA_USD_BANK_SWIFT: optional(inUsd.bank_code, "The SWIFT code of the operator's USD account"),
  BROLGA_USD_BANK_ACCOUNT_NUMBER: optional(inUsd.number, "The number of the operator's USD account"),
};
const DEBITS = {
  BROLGA_DEBIT_USER_ID: optional(
    userId,
    'The debit user id that the bank has given; without it, direct debit is not offered',
  ),
};
const CARDS = {
  BROLGA_CARD_PAGE_URL: optional(
    z.url({ protocol: /^https?$/, abort: true }).refine(isEncrypted, 'must start with https://'),
    "The operator's card payment page; without it, card deposits are not offered",
  ),
  BROLGA_CARD_SECRET: optional(z.string().min(32), '32 or more random characters, shared with the card payment page'),
};

export const TRANSFER_SETTINGS = {
  ...BANK,
  ...USD_BANK,
  ...DEBITS,
  ...CARDS,
  BROLGA_ABA_BALANCING_RECORD: z
    .stringbool()
    .default(false)
    .describe("true to end each ABA file with a record of its total for the operator's account, as some banks require"),
};

/** Each group is given whole or not at all. */
export function checkTransferSettings(settings) {
  const needs = [
    [BANK, BANK],
    [USD_BANK, { ...BANK, ...USD_BANK }],
    [DEBITS, BANK],
    [CARDS, CARDS],
  ];
  const missing = needs
    .filter(([group]) => Object.keys(group).some(name => settings[name]))
    .flatMap(([, needed]) => Object.keys(needed).filter(name => !settings[name]));
  if (missing.length > 0) {
    const problems = [...new Set(missing)].map(name => `${name} is missing: ${TRANSFER_SETTINGS[name].description}`);
    throw new Refusal('invalid_settings', ['Check these settings:', ...problems].join('\n  '));
  }
}

/** The operator's accounts that take deposits. */
export const operatorAccounts = settings =>
  [
    { currency: 'AUD', bank_code: settings.BROLGA_BANK_BSB, number: settings.BROLGA_BANK_ACCOUNT_NUMBER },
    { currency: 'USD', bank_code: settings.BROLGA_USD_BANK_SWIFT, number: settings.BROLGA_USD_BANK_ACCOUNT_NUMBER },
  ]
    .filter(account => account.number)
    .map(account => ({ ...account, holder_name: settings.BROLGA_BANK_ACCOUNT_NAME }));
