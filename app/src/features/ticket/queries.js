import { approvalSubject } from '@brolga/core/approvalSubject';
import { api } from '../../services/api';
import { useAccountPart } from '../accounts';
import { orderEndpoint } from '../orders';
import { sendMoneyRequest } from '../requests';

export const useRealised = accountId => useAccountPart(accountId, 'realised');

export const draftOrder = (account, request) => api.post(`/accounts/${account.id}/orders`, request);

export const submitOrder = ({ id }, acknowledged, words) =>
  sendMoneyRequest({
    kind: 'orders',
    id,
    path: `${orderEndpoint(id)}/submit`,
    body: { acknowledged },
    subject: approvalSubject('order', { id }),
    ...words,
  });
