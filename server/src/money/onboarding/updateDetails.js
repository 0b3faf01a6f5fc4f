import { sydneyDate } from '#core/calendar/dates';
import { checkStep, UPDATABLE_STEPS, updateSubject } from '#core/onboarding/steps';
import { Refusal } from '#core/refusal';
import { isForeignResident } from '#core/tax/taxpayer';
import { IF_NOT_YOU } from '#identity/auth';
import { changeApplication, withoutProblems } from './changeApplication.js';
import { formOf, toColumns } from './storedDetails.js';
import { signedAgain } from './usTaxForms.js';

const WORDS = { home: 'home address', tax: 'tax file status', us_tax: 'US tax declaration' };

/** Past payments and sales keep the tax status of their own day. */
const taxDatesOf = (held, form, { declares_us_tax: isSigned }, today) => ({
  ...(isSigned && signedAgain(held, today)),
  ...(isForeignResident(form) !== isForeignResident(held.details) && {
    residency_changes: [...held.residency_changes, today],
  }),
});

/** Changes a part of an approved application that needs no new review. */
export async function updateDetails(ctx, application, { user, session, body: { step, details, approval } }) {
  if (application.status !== 'approved' || application.amends_id || !UPDATABLE_STEPS[application.kind].includes(step)) {
    throw new Refusal('not_editable', 'That cannot be updated here', { status: 409 });
  }
  const holder = { legal_name: await ctx.onboarding.legalName(user.id) };
  const check = ({ kind, details: held }) => withoutProblems(checkStep(step, details, { kind, held, holder }));
  const changes = check(application);
  await ctx.approvals.verify({ user, session, approval, subject: updateSubject(application, changes) });

  return changeApplication(ctx, application, {}, async fresh => {
    // Another device may have withdrawn the TFN that this one means to keep.
    check(fresh);
    const form = { ...formOf(ctx.settings, fresh), ...(step !== 'us_tax' && changes) };
    if (form.tax_status !== 'tfn') form.tfn = '';
    await ctx.operations.record({
      actor: 'customer',
      action: 'update-details',
      subject: user.id,
      detail: { case_id: fresh.id, step, declares_us_tax: changes.declares_us_tax },
    });
    await ctx.mail.send({
      to: user.email,
      subject: 'Your Brolga details were changed',
      text: `The ${WORDS[step]} of ${fresh.name ?? holder.legal_name} was ${step === 'us_tax' ? 'signed again' : 'changed'}.\n\n${IF_NOT_YOU}`,
    });
    const taxDates = taxDatesOf(fresh, form, changes, sydneyDate(ctx.clock.now()));
    return fresh.update({ ...toColumns(ctx.settings, fresh, form), ...taxDates });
  });
}
