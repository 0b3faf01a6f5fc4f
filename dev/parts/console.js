import { randomBytes } from 'node:crypto';
import { lastEndedDay } from '#core/reconciling/days';

const LOGIN = { email: 'reviewer@example.com', password: 'wetland-review-27' };

export async function setup({ ctx, isNew, hasStory, logins, control }) {
  const { reviewers } = ctx;
  control({ method: 'post', path: '/reviewers', settles: false }, async () => {
    const login = {
      email: `reviewer-${randomBytes(5).toString('hex')}@example.com`,
      password: randomBytes(12).toString('hex'),
    };
    return { ...login, access_token: await reviewers.startSession(await reviewers.add(login)) };
  });

  if (!hasStory) return;
  logins.reviewer = { label: 'Console reviewer', ...LOGIN, note: 'At /console. The code is in the mail at /sandbox.' };
  if (isNew) await reviewers.add(LOGIN);
}

/** Nobody was there to sign off the story's days, so only its last is left to close. */
export const story = ({ ctx, past }) => [
  {
    at: past.end,
    run: () => ctx.db.models.FirstDay.update({ date: lastEndedDay(ctx.controls.calendar(), past.end) }, { where: {} }),
  },
];
