import { api } from '../../services/api';

const layoutPath = symbol => `/charts/${encodeURIComponent(symbol)}`;

export const layoutKey = symbol => ['chart-layout', symbol];
export const fetchLayout = symbol => api.get(layoutPath(symbol));
export const sendLayoutEdit = (symbol, edit) => api.patch(layoutPath(symbol), edit);
