import { Readable } from 'node:stream';

/** A body that is written only as fast as it is read, from an iterable of text. */
export const streamOf = pieces => Readable.toWeb(Readable.from(pieces, { objectMode: false }));

/** A reply that the browser saves. `content` is a string, bytes or a stream. */
export const download = (content, { type, filename }) =>
  new Response(content, {
    headers: {
      'Content-Type': type,
      'Content-Disposition': `attachment; filename="${filename.replace(/[^\w.-]/g, '_')}"`,
    },
  });
