const FIELDS = { qty: 'size', notional: 'size', limit_price: 'limit' };

const isEntered = value => Number(value) > 0;

/** What stands between the ticket and Confirm: `errors` to show beside fields, and one `reason` in words. */
export function obstaclesOf({ request, sizeBy, problems, review: { refusal } }, t) {
  const missing = [
    !isEntered(request[sizeBy]) && sizeBy,
    request.type === 'limit' && !isEntered(request.limit_price) && 'limit',
  ].find(Boolean);
  const refusedField = FIELDS[refusal?.details.field];
  const errors = { ...problems, ...(refusedField && !missing && { [refusedField]: refusal.message }) };

  // The account's state and halts come before anything typed, as they do on the server.
  if (refusal && !refusedField) return { errors, reason: refusal.message, isRefused: true };
  if (errors.size || errors.limit) return { errors, reason: t('blocked.field') };
  return { errors, reason: missing && t(`blocked.${missing}`) };
}
