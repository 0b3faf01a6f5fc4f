import { addAuthenticatorRoutes } from './authenticatorRoutes.js';
import { addEmailRoutes } from './emailRoutes.js';

/** The changes to a login that need its user's approval. */
export const securityArea = {
  name: 'security',
  needs: ['db', 'rateLimits', 'http', 'mail', 'auth', 'approvals'],
  setup(ctx) {
    addEmailRoutes(ctx);
    addAuthenticatorRoutes(ctx);
  },
};
