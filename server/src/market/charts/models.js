import { idOf, JSONB, key, table, TEXT } from '#platform/db';

export const models = {
  ChartLayout: table('chart_layouts', {
    user_id: key(idOf('User')),
    symbol: key(TEXT),
    indicators: JSONB,
    drawings: JSONB,
  }),
};
