import { useApiQuery } from '../../hooks';

/** With the order's `revision`, they are read again whenever the order changes. */
export const useConfirmations = ({ id, revision }, options) =>
  useApiQuery(['confirmations', id, revision], `/orders/${id}/confirmations`, { staleTime: 0, ...options });

export const confirmationFile = (orderId, { version, number }) => ({
  path: `/orders/${orderId}/confirmations/${version}/pdf`,
  filename: `confirmation-${number}.pdf`,
});
