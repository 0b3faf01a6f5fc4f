import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQty } from '@brolga/core/format';
import { groupSkipped } from '@brolga/core/imports/options';
import { Banner, Bleed, Panel, Stack, Stat, StatRow, Table, TextLink } from '../../kit';
import { titled } from '../../parts';

const BRIEF = 20;

export function ImportReport({ report: { kind, subject, added, changed, unchanged, skipped, notes } }) {
  const { t } = useTranslation('imports');
  const [limit, setLimit] = useState(BRIEF);
  const groups = groupSkipped(skipped);
  const isCutShort = groups.length > limit || groups.some(group => group.lines.length > limit);

  function linesOf(group) {
    const lines = group.lines.slice(0, limit).join(', ');
    return group.lines.length > limit ? t('moreLines', { lines, count: group.lines.length - limit }) : lines;
  }
  const columns = [
    { key: 'reason', flex: 2, lines: 0 },
    { key: 'rows', width: 60, render: group => formatQty(group.lines.length) },
    { key: 'lines', flex: 3, lines: 0, render: linesOf },
  ];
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
      {groups.length > 0 && (
        <Bleed>
          <Table
            label={t('columns.reason')}
            columns={titled(t, columns)}
            rows={groups.slice(0, limit)}
            keyOf={group => group.reason}
          />
        </Bleed>
      )}
      {isCutShort && <TextLink title={t('showAll')} onPress={() => setLimit(Infinity)} />}
    </Stack>
  );
}
