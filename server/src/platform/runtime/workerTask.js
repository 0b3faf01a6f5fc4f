import { once } from 'node:events';
import { Refusal } from '#core/refusal';

/** The worker's side of `createWorkerPool`. */
export default async function runTask({ file, name, args, port }) {
  // A task asks one thing at a time, which also leaves the database free between its questions.
  async function ask(...question) {
    port.postMessage(question);
    const [{ result, error }] = await once(port, 'message');
    if (error) throw error;
    return result;
  }
  try {
    return { result: await (await import(file))[name](...args, ...(port ? [ask] : [])) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An error loses its class and fields on the way between threads.
    const { code, message, status, details } = error;
    return { refusal: { code, message, details: { status, ...details } } };
  }
}
