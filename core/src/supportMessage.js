import { z } from 'zod';
import { LONGEST_MESSAGE } from './support.js';

export const messageSchema = z.object({
  message: z
    .string()
    .trim()
    .min(1, 'Write your message first')
    .max(LONGEST_MESSAGE, `Use at most ${LONGEST_MESSAGE} characters`),
});
