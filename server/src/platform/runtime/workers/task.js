import { Refusal } from '#core/refusal';

/** Runs a pool's task in its worker. `exchange`, for a task that asks, sends a question and gives the reply. */
export async function runTask({ file, name, args }, exchange) {
  // A task asks one thing at a time, which also leaves the database free between its questions.
  async function ask(...question) {
    const { result, error } = await exchange(question);
    if (error) throw error;
    return result;
  }
  try {
    return { result: await (await import(file))[name](...args, ...(exchange ? [ask] : [])) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An error loses its class and fields on the way back.
    const { code, message, status, details } = error;
    return { refusal: { code, message, details: { status, ...details } } };
  }
}
