import { instantAt, SYDNEY } from '@brolga/core/calendar/dates';
import { CURRENCIES } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionDialog, upload } from '../../parts';
import { labelled, optionsIn, optionsOf } from '../../parts/fields';

const isBank = ({ kind }) => kind === 'bank';
const isVenue = ({ kind }) => kind !== 'bank';
// Coins trade all day, so the provider's holdings can be struck at any time of it.
const hasTime = ({ kind, venue, date }) => kind === 'holdings' && venue === 'crypto_provider' && Boolean(date);

export function UploadDialog({ file, ...dialog }) {
  const { t } = useTranslation('reconcile');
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
  const send = ({ kind, day, date = day, time, ...options }) =>
    upload(`/console/reconciliations/${kind}`, {
      file,
      ...options,
      date: time ? instantAt(date, time, SYDNEY).toISOString() : date,
    });
  return (
    <ActionDialog
      title={t('upload')}
      message={file.name}
      fields={fields}
      schema={z.object({ time: z.iso.time(t('badTime')).optional() })}
      confirmTitle={t('reconcile')}
      run={send}
      {...dialog}
    />
  );
}
