import { STARTER_INSTRUMENTS } from '../starter/index.js';

/** Adds only what is missing, so that imported names and delistings outlast a restart. */
export const setup = ({ ctx }) =>
  ctx.instruments.upsert(STARTER_INSTRUMENTS.filter(({ symbol }) => !ctx.instruments.get(symbol)));
