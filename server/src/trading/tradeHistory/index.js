import { Refusal } from '#core/refusal';
import { MAX_TABLE_BYTES } from '#platform/tables';
import { createUploadReader } from '#platform/uploads';
import { readReference } from './readReference.js';
import { previewRequest, previewSchema } from './schemas.js';
import { takeTurns } from './takeTurns.js';

const WORKER = new URL('./previewWorker.js', import.meta.url);
const LONGEST_NAME = 100;

/** Works out parcels from another firm's trade files. Nothing is stored. */
function setup(ctx) {
  // Customers have a process apart from the one that reads operations' files.
  const reader = createUploadReader();
  const inTurn = takeTurns();
  ctx.hooks.on({ stop: reader.stop });

  async function preview({ file, options = [], method, as_of: asOf }) {
    const uploads = await Promise.all(
      [file].flat().map(async (each, index) => ({
        name: each.name.slice(-LONGEST_NAME).toWellFormed(),
        bytes: await each.arrayBuffer(),
        options: options[index] ?? {},
      })),
    );
    const reference = await readReference(ctx);
    return reader.read(WORKER, 'previewFiles', uploads, { ...reference, method, asOf: asOf ?? reference.today });
  }

  const described = holding => ({ ...ctx.instruments.get(holding.symbol), ...holding });
  ctx.access.accountRoute(
    {
      method: 'post',
      path: '/trade-history/preview',
      action: 'move',
      summary: "Work out the parcels still held from another firm's trade files, of up to 50 MB in all",
      form: previewRequest,
      maxBytes: MAX_TABLE_BYTES,
      response: previewSchema,
    },
    async (_account, { user, form }) => {
      const { items, moved_out: movedOut, files, ...found } = await inTurn(user.id, () => preview(form));
      if (files.every(file => file.problem)) throw new Refusal('unreadable_file', files[0].problem, { files });
      return { ...found, files, items: items.map(described), moved_out: movedOut.map(described) };
    },
  );
}

export const tradeHistoryArea = {
  name: 'tradeHistory',
  needs: ['db', 'http', 'uploads', 'access', 'instruments', 'dividends', 'corporateActions'],
  setup,
};
