import { importOptions } from '#core/imports/options';
import { listOf, z } from '#platform/http';
import { MAX_TABLE_BYTES, unreadableFile } from '#platform/tables';

const upload = z.object({
  ...importOptions.shape,
  file: z.file().openapi({ type: 'string', format: 'binary' }),
  dry_run: z.enum(['true', 'false']),
});

const lineProblems = z.array(z.object({ line: z.int(), reason: z.string() }));

const reportSchema = z
  .object({
    file: z.string(),
    kind: z.string(),
    subject: z.string().nullable().default(null),
    added: z.int(),
    changed: z.int(),
    unchanged: z.int(),
    skipped: lineProblems,
    left_out: lineProblems.describe('Single values that could not be read, in rows that were loaded'),
    unused_columns: z.array(z.string()),
    unused_sheets: z.array(z.string()),
    notes: z.array(z.string()),
  })
  .openapi('ImportReport');

export function addImportRoutes(ctx) {
  ctx.http.route(
    {
      method: 'post',
      path: '/console/imports',
      summary: 'Import a reference file, or report what importing it would change',
      form: upload,
      maxBytes: MAX_TABLE_BYTES,
      response: listOf(reportSchema),
    },
    async ({ form: { file, ...options }, actor }) => {
      const dry_run = options.dry_run === 'true';
      const name = file.name.toWellFormed().replace(/\p{Cc}/gu, '');
      const open = async () => ({ name, bytes: await file.arrayBuffer(), saved_at: Date.now() });
      const items = await ctx.imports.run([{ label: name, open }], { ...options, dry_run });
      if (items[0].error) throw unreadableFile(items[0].error);
      if (!dry_run)
        await ctx.operations.record({ actor, action: 'import', detail: { ...options, dry_run, paths: [name] } });
      return { items };
    },
  );
}
