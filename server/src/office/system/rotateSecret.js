import { Refusal } from '#core/refusal';
import { countPeers } from '#platform/db';
import { seal, unseal } from '#platform/runtime';
import { checkSecret, fitsSecret, readInstallation, secretCheckOf } from './installation.js';
import { lockInstallation } from './sql.js';

/** Gives how many rows were sealed again, and the places of those that the present secret does not open. */
async function reseal({ settings }, next, { model, column, placeOf, digestsOf }) {
  const outcome = { count: 0, unreadable: [] };
  for (const where of await model.findAll({ attributes: model.primaryKeyAttributes, raw: true })) {
    const { [column]: sealed } = await model.findOne({ attributes: [column], where, raw: true });
    if (!sealed) continue;
    const place = placeOf(where);
    let content;
    try {
      content = unseal(settings, place, sealed);
    } catch {
      outcome.unreadable.push(place);
      continue;
    }
    await model.update({ [column]: seal(next, place, content), ...digestsOf?.(next, content) }, { where });
    outcome.count += 1;
  }
  return outcome;
}

/**
 * Moves the database from BROLGA_SECRET to `secret` in one transaction, and gives what to tell the operator.
 * Areas name what they encrypt in `sealedColumns`, and end what they signed in `onSecretRotated`.
 */
export const rotateSecret = (ctx, secret, actor) =>
  ctx.db.transaction(async () => {
    const { db } = ctx;
    const next = { BROLGA_SECRET: secret };
    if (secret === ctx.settings.BROLGA_SECRET) {
      throw new Refusal('invalid_settings', 'BROLGA_NEW_SECRET is the same as BROLGA_SECRET.');
    }
    // A server that starts from here on waits for this lock, and then finds its secret refused.
    await lockInstallation(db);
    const installation = await readInstallation(db);
    if (installation?.kind !== 'production') {
      throw new Refusal('wrong_database', '"brolga serve" has never run on this database, so it has no secret.');
    }
    if (fitsSecret(installation, next)) return 'Already rotated. Start Brolga with the new secret as BROLGA_SECRET.';
    await checkSecret(ctx);
    if (!db.embedded && (await countPeers(db)) > 0) {
      throw new Refusal('database_in_use', 'Another Brolga process is using this database. Stop every one first.');
    }

    const outcomes = [];
    for (const sealed of ctx.hooks.sealedColumns().flat()) outcomes.push(await reseal(ctx, next, sealed));
    await ctx.hooks.onSecretRotated();
    await installation.update({ secret_check: secretCheckOf(next, installation.kind) });

    const count = outcomes.reduce((sum, outcome) => sum + outcome.count, 0);
    const unreadable = outcomes.flatMap(outcome => outcome.unreadable);
    await ctx.operations.record({ actor, action: 'rotate-secret', detail: { count, unreadable } });
    return [
      `Rotated. Items encrypted again: ${count}. Everyone is signed out.`,
      ...unreadable.map(place => `Left as it was, since the old secret does not open it either: ${place}`),
      'Start Brolga with the new secret as BROLGA_SECRET, and take a backup. Earlier backups need the old secret.',
    ].join('\n');
  });
