export const nameOf = (t, { kind, subject }) =>
  t(`reconcile:names.${kind}`, { subject: kind === 'bank' ? subject : t(`reconcile:venues.${subject}`) });
