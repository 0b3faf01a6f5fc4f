import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';
import { Refusal } from '#core/refusal';

// A socket's path may be only about 100 characters, so it lives in a private temporary folder and this file points to it.
const pointerIn = dataDir => path.join(dataDir, 'command-socket');
const linesOf = socket => readline.createInterface({ input: socket });
const sendLine = (socket, message) => socket.write(`${JSON.stringify(message)}\n`);

/** Lets the `brolga` command run operations in this server. Only the owner of the process can reach the socket. */
export async function serveCommands({ operations, settings, log }) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'brolga-'));
  const address = path.join(process.platform === 'win32' ? '\\\\?\\pipe' : '', folder, 'socket');

  async function answer(socket, line) {
    try {
      const { name, input, actor } = JSON.parse(line);
      return {
        result: await operations.run(name, input, { actor, progress: text => sendLine(socket, { progress: text }) }),
      };
    } catch (error) {
      if (!(error instanceof Refusal)) log.error({ err: error }, 'command failed');
      return { result: { ok: false, message: error.message } };
    }
  }

  const server = net.createServer(socket => {
    // A command that is interrupted leaves its operation to finish.
    linesOf(socket)
      .on('error', () => {})
      .once('line', async line => sendLine(socket, await answer(socket, line)));
  });
  await once(server.listen(address), 'listening');
  fs.mkdirSync(settings.BROLGA_DATA_DIR, { recursive: true, mode: 0o700 });
  fs.writeFileSync(
    pointerIn(settings.BROLGA_DATA_DIR),
    JSON.stringify({ address, isEmbedded: !settings.DATABASE_URL }),
    { mode: 0o600 },
  );

  return function close() {
    server.close();
    for (const leftover of [pointerIn(settings.BROLGA_DATA_DIR), folder])
      fs.rmSync(leftover, { recursive: true, force: true });
  };
}

/** Runs an operation in the server that is using these settings' data. Gives undefined when there is none. */
export async function runInServer(settings, request, progress) {
  const pointer = pointerIn(settings.BROLGA_DATA_DIR);
  if (!fs.existsSync(pointer)) return undefined;
  const { address, isEmbedded } = JSON.parse(fs.readFileSync(pointer, 'utf8'));
  if (isEmbedded === Boolean(settings.DATABASE_URL)) return undefined;
  const socket = net.connect(address);
  if (!(await once(socket, 'connect').catch(() => false))) return undefined;

  sendLine(socket, request);
  for await (const line of linesOf(socket)) {
    const message = JSON.parse(line);
    if (message.result) {
      socket.end();
      return message.result;
    }
    progress(message.progress);
  }
  throw new Refusal(
    'server_stopped',
    'The server stopped before it answered. Check whether the change was made before repeating it.',
  );
}
