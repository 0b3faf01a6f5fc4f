import path from 'node:path';
import { z } from 'zod';
import { Refusal } from '#core/refusal';

export const BASE_SETTINGS = {
  PORT: z.coerce.number().int().min(0).max(65535).default(3000).describe('The port to listen on'),
  BROLGA_HOST: z.string().default('127.0.0.1').describe('The address to listen on'),
  BROLGA_PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => new URL(url).origin)
    .describe('The address at which customers reach Brolga'),
  BROLGA_DATA_DIR: z
    .string()
    .default('.brolga')
    .transform(folder => path.resolve(folder))
    .describe('The folder for the embedded database'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional()
    .describe('PostgreSQL, in place of the embedded database'),
  BROLGA_DATABASE_CA_FILE: z.string().optional().describe("The authority that signed the database's certificate"),
  BROLGA_SECRET: z
    .string()
    .min(32)
    .describe('32 or more random characters, from which signing and encryption keys are derived'),
  BROLGA_TLS_CERT_FILE: z.string().optional().describe('The certificate chain for HTTPS'),
  BROLGA_TLS_KEY_FILE: z.string().optional().describe('The private key for HTTPS'),
  BROLGA_TRUSTED_PROXIES: z
    .string()
    .optional()
    .describe('Addresses or CIDR ranges of the proxies that end TLS, separated by commas'),
  BROLGA_REQUESTS_PER_MINUTE: z.coerce
    .number()
    .int()
    .min(600)
    .default(6000)
    .describe('How many requests one user, or one address before sign-in, may send to each process in a minute'),
  BROLGA_BROKER_NAME: z.string().describe('The legal name of the share broker'),
  BROLGA_CRYPTO_PROVIDER_NAME: z.string().describe('The legal name of the separate crypto provider'),
  BROLGA_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info').describe('How much is logged'),
};

/**
 * Reads settings from the environment, and names every one that is missing or wrong.
 * One-off commands pass `allowMissing`, since they need no secret, mail server or venue.
 */
export function readSettings(schemas, env, { allowMissing = false } = {}) {
  const settings = {};
  const problems = [];
  for (const [name, schema] of Object.entries(schemas)) {
    const given = env[name] === '' ? undefined : env[name];
    const { success, data, error } = schema.safeParse(given);
    if (success) settings[name] = data;
    else if (given !== undefined) problems.push(`${name} is not valid: ${error.issues[0].message}`);
    else if (!allowMissing) problems.push(`${name} is missing: ${schema.description}`);
  }
  if (problems.length > 0) throw new Refusal('invalid_settings', ['Check these settings:', ...problems].join('\n  '));
  return settings;
}
