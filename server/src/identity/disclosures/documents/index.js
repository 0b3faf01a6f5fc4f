import { crypto } from './crypto.js';
import { general } from './general.js';
import { options } from './options.js';

/** Raising a document's version asks every user to accept it again, unless theirs is listed as `standing`. */
export const DOCUMENTS = { general, options, crypto };
export const DISCLOSURE_KINDS = Object.keys(DOCUMENTS);
export const standingVersions = kind => [DOCUMENTS[kind].version, ...(DOCUMENTS[kind].standing ?? [])];

/** The two legal entities that stand behind Brolga. */
export const entityNames = settings => ({
  broker: settings.BROLGA_BROKER_NAME,
  provider: settings.BROLGA_CRYPTO_PROVIDER_NAME,
});

export function documentOf(kind, settings) {
  const { write, ...about } = DOCUMENTS[kind];
  return { kind, ...about, ...write(entityNames(settings)) };
}
