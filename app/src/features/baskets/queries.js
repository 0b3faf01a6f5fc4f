import { api } from '../../services/api';
import { sendMoneyRequest } from '../requests';

export const createBasket = (accountId, terms, id) =>
  sendMoneyRequest({
    kind: 'baskets',
    id,
    accountId,
    path: `/accounts/${accountId}/baskets`,
    body: { ...terms, id },
    title: terms.name,
  });

export const editBasket = (basket, terms) => api.patch(`/baskets/${basket.id}`, terms);
