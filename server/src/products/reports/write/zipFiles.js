import { promisify } from 'node:util';
import { deflateRaw } from 'node:zlib';
import { Zip, ZipPassThrough } from 'fflate';

const deflate = promisify(deflateRaw);
const DEFLATED = 8;
const QUICKLY = { level: 2, chunkSize: 1024 ** 2 };

/** An entry that Node compresses, on other threads and several times faster than fflate does. */
class DeflatedEntry extends ZipPassThrough {
  compression = DEFLATED;

  process(bytes, isLast) {
    deflate(bytes, QUICKLY).then(
      deflated => this.ondata(null, deflated, isLast),
      error => this.ondata(error),
    );
  }
}

/** A ZIP of `files`, which gives each name's bytes. */
export const zipFiles = files =>
  new Promise((resolve, reject) => {
    const chunks = [];
    const zip = new Zip((error, chunk, isLast) => {
      if (error) return reject(error);
      chunks.push(chunk);
      if (isLast) resolve(Buffer.concat(chunks));
    });
    for (const [name, bytes] of Object.entries(files)) {
      const entry = new DeflatedEntry(name);
      zip.add(entry);
      entry.push(bytes, true);
    }
    zip.end();
  });
