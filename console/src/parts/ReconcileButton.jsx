import { formatDate, instantAt, SYDNEY } from '@brolga/core/calendar/dates';
import { CURRENCIES } from '@brolga/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { upload } from '../services/api';
import { ActionDialog } from './ActionDialog';
import { labelled, optionsIn, optionsOf } from './fields';
import { FileButton } from './FileButton';

const isBank = ({ kind }) => kind === 'bank';
const isVenue = ({ kind }) => kind !== 'bank';
// Coins trade all day, so the provider's holdings can be struck at any time of it.
const hasTime = ({ kind, venue, date }) => kind === 'holdings' && venue === 'crypto_provider' && Boolean(date);

export const nameOfReconciliation = (t, { kind, subject }) =>
  t(`reconcile:names.${kind}`, { subject: kind === 'bank' ? subject : t(`reconcile:venues.${subject}`) });

const answersFor = ({ kind, subject, date }) => ({
  kind,
  venue: kind === 'bank' ? undefined : subject,
  currency: kind === 'bank' ? subject : undefined,
  day: date,
  date,
});

function UploadDialog({ file, check, ...dialog }) {
  const { t } = useTranslation('reconcile');
  const known = check ? answersFor(check) : {};
  const fields = labelled(t, [
    { name: 'kind', type: 'select', options: optionsIn(t, 'kinds') },
    { name: 'venue', type: 'select', options: optionsIn(t, 'venues'), when: isVenue },
    { name: 'currency', type: 'select', options: optionsOf(CURRENCIES), when: isBank },
    { name: 'basis', type: 'select', value: 'trade', options: optionsIn(t, 'bases'), when: isVenue },
    { name: 'day', type: 'date', hint: t('hints.trades'), when: ({ kind }) => kind === 'trades' },
    {
      name: 'date',
      type: 'date',
      hint: t('hints.date'),
      optional: true,
      when: ({ kind }) => ['holdings', 'bank'].includes(kind),
    },
    { name: 'time', hint: t('hints.time'), optional: true, when: hasTime },
    { name: 'balance', type: 'number', unit: () => '$', hint: t('hints.balance'), optional: true, when: isBank },
  ]);
  const asked = fields
    .filter(({ name }) => !(name in known))
    .map(field => ({ ...field, when: values => field.when?.({ ...values, ...known }) }));
  const send = ({ kind, day, date = day, time, ...options }) =>
    upload(`/console/reconciliations/${kind}`, {
      file,
      ...options,
      date: time ? instantAt(date, time, SYDNEY).toISOString() : date,
    });
  return (
    <ActionDialog
      title={check ? `${nameOfReconciliation(t, check)}, ${formatDate(check.date)}` : t('upload')}
      message={file.name}
      fields={asked}
      schema={z.object({ time: z.iso.time(t('badTime')).optional() })}
      confirmTitle={t('reconcile')}
      run={values => send({ ...values, ...known })}
      {...dialog}
    />
  );
}

/** Asks for a statement and reconciles it. Given a `check`, `{ kind, subject, date }`, it does not ask what the statement is. */
export function ReconcileButton({ check, onDone, ...button }) {
  const [file, setFile] = useState(null);
  return (
    <>
      <FileButton {...button} accept=".csv,.tsv,.txt,.xlsx,.ofx,.qfx" onPick={setFile} />
      {file && <UploadDialog file={file} check={check} onClose={() => setFile(null)} onDone={onDone} />}
    </>
  );
}
