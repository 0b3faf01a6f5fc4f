import { STARTER_INSTRUMENTS } from '../starter/index.js';

/** An instrument that is already listed keeps its imported name, or its delisting. */
export const setup = ({ ctx: { instruments } }) =>
  instruments.upsert(
    STARTER_INSTRUMENTS.map(starter =>
      instruments.get(starter.symbol) ? { symbol: starter.symbol, popularity: starter.popularity } : starter,
    ),
  );
