import { models } from './models.js';
import { addOperationRoutes } from './operationRoutes.js';
import { REVIEWER_OPERATIONS } from './operations.js';
import { createReviewers } from './reviewers.js';
import { addReviewerSignIn } from './signInRoutes.js';
import { eraseTypedReasons } from './sql.js';

export const reviewersArea = {
  name: 'reviewers',
  needs: ['db', 'jobs', 'operations', 'http', 'auth'],
  models,
  operations: REVIEWER_OPERATIONS,
  setup(ctx) {
    const reviewers = createReviewers(ctx);
    addReviewerSignIn(ctx, reviewers);
    addOperationRoutes(ctx);
    ctx.hooks.on({ onSecretRotated: reviewers.endEverySession, eraseUser: user => eraseTypedReasons(ctx.db, user) });
    return reviewers;
  },
};
