import { Refusal } from '#core/refusal';
import { halt, sign } from '#platform/runtime';

const OTHER_KIND = {
  production:
    'This database was made by the sandbox, so it holds simulated money and test logins. Point BROLGA_DATA_DIR or DATABASE_URL at another.',
  sandbox:
    'This is a production database, and the sandbox will not touch it. Point BROLGA_DATA_DIR or DATABASE_URL at another.',
};
const WRONG_SECRET = "BROLGA_SECRET is not the one that this database's documents are encrypted with.";

export const readInstallation = db => db.models.Installation.findOne();

export const secretCheckOf = (settings, kind) => (kind === 'production' ? sign(settings, 'installation', kind) : '');

export const fitsSecret = (installation, settings) =>
  !installation || installation.secret_check === secretCheckOf(settings, installation.kind);

/** Whatever was sealed with another secret than the database's could never be opened. */
export async function checkSecret({ db, settings }) {
  // Commands run without the server's settings.
  if (!settings.BROLGA_SECRET) throw new Refusal('invalid_settings', 'Set BROLGA_SECRET as it is set for the server');
  if (!fitsSecret(await readInstallation(db), settings)) throw new Refusal('invalid_settings', WRONG_SECRET);
}

/** The first server to start on a database decides for good whether its money is real. */
export async function claimDatabase(ctx, kind) {
  const { db, bus, settings, log } = ctx;
  const claim = { only_row: true, kind, secret_check: secretCheckOf(settings, kind) };
  await db.models.Installation.bulkCreate([claim], { ignoreDuplicates: true });
  if ((await readInstallation(db)).kind !== kind) throw new Refusal('wrong_database', OTHER_KIND[kind]);
  await checkSecret(ctx);
  // A rotation cannot see a server that is cut off from the database at the time.
  bus.subscribe('resync', async () => fitsSecret(await readInstallation(db), settings) || halt(log, WRONG_SECRET));
}
