import { formatSydneyTime, instantAt, SYDNEY } from '@brolga/core/calendar/dates';
import { formatDecimal, formatSigned } from '@brolga/core/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Badge, Banner, Bleed, Dialog, momentColumn, Table } from '../../kit';
import { ActionDialog, FileButton, ListPage, titled, upload, useOpen } from '../../parts';

const PATH = '/console/crypto-reconciliations';
// A provider may count in finer units than Brolga does, and a difference must never round away.
const formatUnits = qty => formatDecimal(qty, 0, 18);
const differs = line => line.difference !== '0';

function ImportDialog({ file, ...dialog }) {
  const { t } = useTranslation('crypto');
  const when = values => values.struck === 'earlier';
  const fields = [
    {
      name: 'struck',
      type: 'radio',
      label: t('struck.label'),
      value: 'now',
      options: ['now', 'earlier'].map(value => ({ value, label: t(`struck.${value}`) })),
    },
    { name: 'date', type: 'date', label: t('date'), when },
    { name: 'time', label: t('time'), hint: t('timeHint'), optional: true, when },
  ];
  return (
    <ActionDialog
      title={t('import')}
      message={file.name}
      fields={fields}
      schema={z.object({ time: z.iso.time(t('badTime')).optional() })}
      confirmTitle={t('reconcile')}
      run={({ date, time }) => upload(PATH, { file, as_at: time ? instantAt(date, time, SYDNEY).toISOString() : date })}
      {...dialog}
    />
  );
}

function ResultDialog({ result, onClose }) {
  const { t } = useTranslation('crypto');
  const open = useOpen();
  const differing = result.lines.filter(differs);
  const columns = [
    { key: 'symbol', strong: true },
    ...['provider_qty', 'customer_qty'].map(key => ({
      key,
      flex: 2,
      align: 'right',
      render: line => formatUnits(line[key]),
    })),
    {
      key: 'difference',
      flex: 2,
      align: 'right',
      render: line =>
        differs(line) ? (
          <Badge title={formatSigned(line.difference, formatUnits)} tone="loss" />
        ) : (
          <Badge title={t('agrees')} tone="gain" />
        ),
    },
  ];
  return (
    <Dialog visible width={760} title={t('asAt', { time: formatSydneyTime(result.as_at) })} onClose={onClose}>
      {differing.length > 0 ? (
        <Banner
          tone="error"
          title={t('differs', { count: differing.length })}
          message={t('raised')}
          action={{ title: t('seeExceptions'), onPress: () => open('/exceptions') }}
        />
      ) : (
        <Banner tone="success" title={t('allAgree')} />
      )}
      <Bleed>
        <Table columns={titled(t, columns)} rows={[...differing, ...result.lines.filter(line => !differs(line))]} />
      </Bleed>
    </Dialog>
  );
}

export function ReconciliationsPage() {
  const { t } = useTranslation('crypto');
  const [file, setFile] = useState(null);
  const [result, setResult] = useState(null);

  function outcomeOf({ lines }) {
    const count = lines.filter(differs).length;
    return <Badge title={count > 0 ? t('differs', { count }) : t('agrees')} tone={count > 0 ? 'loss' : 'gain'} />;
  }
  const columns = [
    { key: 'as_at', flex: 3, strong: true, render: row => formatSydneyTime(row.as_at) },
    { key: 'result', flex: 1.5, render: outcomeOf },
    { key: 'coins', width: 60, render: row => row.lines.length },
    { key: 'filename', flex: 2.5 },
    { key: 'actor', flex: 2.5 },
    momentColumn('created_at'),
  ];

  return (
    <ListPage
      subtitle={t('about')}
      path={PATH}
      columns={columns}
      onRowPress={setResult}
      empty={{ icon: 'scale-balance', title: t('empty'), message: t('importHint') }}
      actions={<FileButton title={t('import')} accept=".csv,.tsv,.txt,.xlsx" onPick={setFile} />}
    >
      {file && <ImportDialog file={file} onClose={() => setFile(null)} onDone={setResult} />}
      {result && <ResultDialog result={result} onClose={() => setResult(null)} />}
    </ListPage>
  );
}
