import { answersOf, describeRoles } from '@brolga/core/onboarding/answers';
import { identifierDigits } from '@brolga/core/onboarding/identifiers';
import { structureOf } from '@brolga/core/onboarding/kinds';

/** Some of a form's answers, or one person's, as `{ label, value }`. */
export const summaryOf = (details, { t, kind, documentOf }) =>
  [
    ...answersOf(details, kind, t),
    {
      label: t('fields.tfn'),
      value: details.tfn && t('tfnEnding', { digits: identifierDigits(details.tfn).slice(-3) }),
    },
    ...['document', 'document_back', 'evidence'].map(name => ({
      label: t(`fields.${name}`, { context: kind }),
      value: documentOf(details[name])?.name,
    })),
  ].filter(answer => answer.value);

/** The people among some of a form's answers, as `{ name, roles, answers }`. */
export const peopleIn = ({ applicant, people = [] }, { t, kind, values, application, documentOf }) =>
  [...(applicant ? [{ legal_name: application.holder.legal_name, ...applicant }] : []), ...people].map(
    ({ legal_name: name, ...person }) => ({
      name: name || t('people.unnamed'),
      roles: describeRoles(person, structureOf(kind, values), t),
      answers: summaryOf(person, { t, documentOf }),
    }),
  );
