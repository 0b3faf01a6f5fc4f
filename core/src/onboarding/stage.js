/**
 * Where a user stands, from all their applications: `identify`, `fix`, `choose`, `finish`, `wait` or `done`,
 * with the application that the stage is about.
 */
export function stageOf(applications) {
  const identity = applications.find(({ kind }) => kind === 'identity');
  if (!identity || identity.status === 'draft') return { stage: 'identify', application: identity };

  const accounts = applications.filter(other => other !== identity && !other.amends_id);
  const at = (stage, ...statuses) => {
    const application = [identity, ...accounts].find(({ status }) => statuses.includes(status));
    return application && { stage, application };
  };
  const sentBack = at('fix', 'more_needed', 'rejected');
  if (sentBack) return sentBack;
  if (accounts.length === 0) return { stage: 'choose' };
  return at('finish', 'draft') ?? at('wait', 'pending') ?? { stage: 'done' };
}
