import { once } from 'node:events';
import { runTask } from './task.js';

export default function runOnThread({ task, port }) {
  async function exchange(question) {
    port.postMessage(question);
    const [reply] = await once(port, 'message');
    return reply;
  }
  return runTask(task, port && exchange);
}
