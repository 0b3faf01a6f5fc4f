import { createProcessPool } from '#platform/runtime';
import { unreadableFile } from '#platform/tables';

const LIMITS = { heapMb: 1024, seconds: 60 };

/** `read(moduleUrl, name, ...args)` calls a file's reader in a process of its own, so that one past a limit fails alone. */
export function createUploadReader({ heapMb, seconds } = LIMITS) {
  const pool = createProcessPool({ longestQueue: 4, heapMb, seconds });

  function explain(error) {
    if (error.code === 'out_of_memory') {
      throw unreadableFile(`Reading the file needs more than ${heapMb} MB of memory. Split it into parts.`);
    }
    if (error.code !== 'out_of_time') throw error;
    throw unreadableFile(`The file was not read within ${seconds} seconds. Try again, or split it into parts.`);
  }

  return { read: (file, name, ...args) => pool.run(file, name, args).catch(explain), stop: pool.stop };
}

export const uploadsArea = {
  name: 'uploads',
  needs: [],
  setup(ctx) {
    const { read, stop } = createUploadReader();
    ctx.hooks.on({ stop });
    return { read };
  },
};
