import fs from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { unreadableFile } from '#platform/tables';
import { asAtSchema, describeDifference, differing, reconcileProvider } from './reconcile.js';

export const cryptoOperations = [
  {
    name: 'reconcile-crypto',
    summary: "Compare the crypto provider's holdings statement with customers' holdings",
    positional: ['file'],
    paths: ['file'],
    input: z.object({ file: z.string().describe('The statement, as CSV or XLSX'), as_at: asAtSchema }),
    async run(ctx, { file, as_at: asAt }, { actor }) {
      const bytes = await fs.readFile(file).catch(error => {
        throw unreadableFile(`${file} could not be opened (${error.code}).`);
      });
      const { id, lines } = await reconcileProvider(ctx, { bytes, filename: path.basename(file), asAt, actor });
      const differences = differing(lines).map(describeDifference);
      const summary = `${lines.length - differences.length} of ${lines.length} coins agree.`;
      return { subject: id, ok: differences.length === 0, message: [summary, ...differences].join('\n') };
    },
  },
];
