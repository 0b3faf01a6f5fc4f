import { addCustomerRoutes } from './customerRoutes.js';
import { addOperationRoutes } from './operationRoutes.js';
import { REVIEWER_OPERATIONS } from './operations.js';
import { createReviewers } from './reviewers.js';
import { addReviewerSignIn } from './signInRoutes.js';

export const consoleArea = {
  name: 'console',
  operations: REVIEWER_OPERATIONS,
  setup(ctx) {
    const reviewers = createReviewers(ctx);
    addReviewerSignIn(ctx, reviewers);
    addOperationRoutes(ctx);
    addCustomerRoutes(ctx);
    return { reviewers, onSecretRotated: reviewers.endEverySession };
  },
};
