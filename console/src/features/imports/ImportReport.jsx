import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQty } from '@brolga/core/format';
import { groupSkipped } from '@brolga/core/imports/options';
import { Banner, Bleed, Panel, Stack, Stat, StatRow, Table, Text, TextLink } from '../../kit';
import { titled } from '../../parts';

const BRIEF = 20;

function LineProblems({ outcome, problems }) {
  const { t } = useTranslation('imports');
  const [limit, setLimit] = useState(BRIEF);
  const groups = groupSkipped(problems);
  if (groups.length === 0) return null;
  const isCutShort = groups.length > limit || groups.some(group => group.lines.length > limit);

  function linesOf(group) {
    const lines = group.lines.slice(0, limit).join(', ');
    return group.lines.length > limit ? t('moreLines', { lines, count: group.lines.length - limit }) : lines;
  }
  const columns = [
    { key: outcome, flex: 3, lines: 0, render: group => group.reason },
    { key: 'rows', width: 60, render: group => formatQty(group.lines.length) },
    { key: 'lines', flex: 2, lines: 0, render: linesOf },
  ];
  return (
    <>
      <Bleed>
        <Table
          label={t(`columns.${outcome}`)}
          columns={titled(t, columns)}
          rows={groups.slice(0, limit)}
          keyOf={group => group.reason}
        />
      </Bleed>
      {isCutShort && <TextLink title={t('showAll')} onPress={() => setLimit(Infinity)} />}
    </>
  );
}

function Unused({ title, names }) {
  if (names.length === 0) return null;
  return (
    <Panel title={title}>
      <Text tone="muted">{names.join(' · ')}</Text>
    </Panel>
  );
}

export function ImportReport({ report: { kind, subject, added, changed, unchanged, skipped, notes, ...report } }) {
  const { t } = useTranslation('imports');
  return (
    <Stack>
      <Panel title={t(subject ? 'kindOf' : 'kind', { kind, subject })}>
        <StatRow>
          {Object.entries({ added, changed, unchanged, skipped: skipped.length }).map(([outcome, rows]) => (
            <Stat key={outcome} variant="title" label={t(`counts.${outcome}`)} value={formatQty(rows)} />
          ))}
        </StatRow>
      </Panel>
      {notes.map(note => (
        <Banner key={note} tone="warning" message={note} />
      ))}
      <LineProblems outcome="skipped" problems={skipped} />
      <LineProblems outcome="left_out" problems={report.left_out} />
      <Unused title={t('unused_columns')} names={report.unused_columns} />
      <Unused title={t('unused_sheets')} names={report.unused_sheets} />
    </Stack>
  );
}
