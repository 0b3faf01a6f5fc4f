import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { SETTINGS } from '../../../server/src/areas.js';
import { createServer } from '../../../server/src/createServer.js';
import { documentReply, storeDocument } from '../../../server/src/money/onboarding/documents.js';
import { startApplication } from '../../../server/src/money/onboarding/drafts.js';
import { tfnOf, toColumns } from '../../../server/src/money/onboarding/storedDetails.js';
import { openRecords, retain } from '../../../server/src/office/privacy/retainedRecords.js';
import { readSettings } from '../../../server/src/platform/runtime/settings.js';
import { rotateSecret } from '../../../server/src/office/system/rotateSecret.js';
import { appCode } from '../../support/authenticator.js';
import { freshDatabase } from '../../support/freshDatabase.js';
import { runCommand } from '../../support/processes.js';

const [OLD, NEW, OTHER] = ['old', 'new', 'other'].map(word => word.padEnd(32, '-'));
const TFN = '123456782';
// Long enough to be stored in two parts.
const SCAN = `%PDF-1.4 ${'scan '.repeat(120_000)}%%EOF`;
let database, ctx, user, application, document, tokens, authenticatorKey;

async function open(secret) {
  const env = { ...database.env, BROLGA_SECRET: secret, BROLGA_LOG_LEVEL: 'silent' };
  const settings = readSettings(SETTINGS, env, { allowMissing: true });
  ctx = await createServer({ settings, clock: { now: () => new Date() } });
}

const withSecret = secret => ({ ...ctx, settings: { BROLGA_SECRET: secret } });
const rotateByCommand = () =>
  runCommand(['rotate-secret'], { ...database.env, BROLGA_SECRET: OLD, BROLGA_NEW_SECRET: NEW });

async function expectEverythingToOpen() {
  await ctx.system.checkSecret();
  expect(tfnOf(ctx.settings, await ctx.db.models.Application.findByPk(application.id))).toBe(TFN);
  expect(await (await documentReply(ctx, document)).text()).toBe(SCAN);
  expect(await openRecords(ctx, user.email)).toMatchObject([{ user: { id: user.id } }]);
}

beforeAll(async () => {
  database = await freshDatabase(undefined, { hasSchema: true });
  await open(OLD);
  await ctx.system.claimDatabase('production');
  const login = { email: 'sam@example.com', password: 'a long password' };
  user = await ctx.auth.createUser(login);
  tokens = await ctx.auth.startSession(user);
  await ctx.reviewers.startSession(await ctx.reviewers.add(login));
  application = await startApplication(ctx, user, 'identity');
  await application.update(toColumns(ctx.settings, application, { ...application.details, tfn: TFN }));
  document = await storeDocument(ctx, application, new File([SCAN], 'scan.pdf'));
  await retain(ctx, user, []);
  authenticatorKey = (await ctx.auth.authenticators.issueKey(await ctx.auth.identify(tokens.access_token))).key;
});

afterAll(async () => {
  await ctx.close();
  await database.remove();
});

it('knows of every encrypted column', async () => {
  const binary = await ctx.db.query(
    `SELECT table_name || '.' || column_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND data_type = 'bytea' AND column_name <> 'public_key'`,
  );
  const known = ctx.hooks.sealedColumns().flat();
  expect(known.map(({ model, column }) => `${model.tableName}.${column}`).sort()).toEqual(
    binary.map(({ name }) => name).sort(),
  );
});

it('changes nothing when it is given a wrong secret, or is cut short', async () => {
  await expect(rotateSecret(withSecret(OTHER), NEW, 'test')).rejects.toThrow('BROLGA_SECRET is not the one');
  await expect(rotateSecret(ctx, OLD, 'test')).rejects.toThrow('the same');
  vi.spyOn(ctx.operations, 'record').mockRejectedValueOnce(new Error('Cut short'));
  await expect(rotateSecret(ctx, NEW, 'test')).rejects.toThrow('Cut short');
  await expectEverythingToOpen();
  expect((await ctx.auth.identify(tokens.access_token)).user.id).toBe(user.id);
});

it('moves everything to the new secret and signs everyone out, once nothing else has the database open', async () => {
  expect(await rotateByCommand()).toEqual({ code: 1, output: expect.stringContaining('Another Brolga process') });
  await ctx.close();
  const outcome = await rotateByCommand();
  await open(NEW);
  expect(outcome).toEqual({ code: 0, output: expect.stringContaining('Items encrypted again: 5.') });

  await expectEverythingToOpen();
  await expect(ctx.auth.identify(tokens.access_token)).rejects.toThrow('sign in again');
  const { Authenticator, Session, ReviewerSession, OperationsLogEntry } = ctx.db.models;
  await ctx.auth.authenticators.redeem(await Authenticator.findOne(), { user, code: appCode(authenticatorKey) });
  expect([await Session.count(), await ReviewerSession.count()]).toEqual([0, 0]);
  expect((await OperationsLogEntry.findOne()).detail).toEqual({ count: 5, unreadable: [] });
  expect(await rotateSecret(withSecret(OLD), NEW, 'test')).toContain('Already rotated');
});

it('names what no secret opens, and stops a server or command that missed the rotation', async () => {
  await ctx.system.claimDatabase('production');
  await ctx.db.models.Application.update({ sealed_tfn: Buffer.alloc(40) }, { where: {} });
  expect(await rotateSecret(ctx, OTHER, 'test')).toContain(`does not open it either: tfn ${application.id}`);

  const deletion = ctx.operations.run('complete-deletion', { user_id: user.id }, { actor: 'test' });
  await expect(deletion).rejects.toThrow('BROLGA_SECRET is not the one');
  const exit = vi.spyOn(process, 'exit').mockReturnValue();
  ctx.bus.publish('resync');
  await ctx.bus.idle();
  expect(exit).toHaveBeenCalledWith(1);
  exit.mockRestore();
});
