import { formatYear } from '@brolga/core/tax/years';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Bleed,
  EmptyState,
  ListRow,
  PageSkeleton,
  Panel,
  QueryView,
  ScrollBody,
  Section,
  Text,
  TextLink,
} from '../../shared';
import { FundStatements } from './FundStatements';
import { LineSheet } from './LineSheet';
import { SmallPrint, useAud, Waiting } from './parts';
import { useReport } from './queries';

const STATUS_TONES = { unfinished: 'gold', provisional: 'gold', final: 'gain', restated: 'gold' };
const SHRINKS = { flexShrink: 1 };
const LABEL = { minWidth: 44, minHeight: 26 };

const isNil = line => line.amount === '0.00';

function Lines({ lines, onOpen }) {
  const aud = useAud();
  return [...new Set(lines.map(line => line.section))].map(section => (
    <Section key={section} title={section} gap={0}>
      <Bleed>
        {lines
          .filter(line => line.section === section)
          .map(line => (
            <ListRow
              key={line.name}
              leading={line.label && <Badge title={line.label} tone="gold" style={LABEL} />}
              title={
                <Text variant="label" style={SHRINKS}>
                  {line.name}
                </Text>
              }
              value={aud(line.amount)}
              chevron
              onPress={() => onOpen(line.name)}
            />
          ))}
      </Bleed>
    </Section>
  ));
}

function Statement({ account, statement, onSeeSales }) {
  const { t } = useTranslation('reports', { keyPrefix: 'statement' });
  const [openName, setOpenName] = useState(null);
  const [showsNil, setShowsNil] = useState(false);
  const { lines, status } = statement;
  const shown = lines.filter(line => showsNil || !isNil(line));
  const open = lines.find(line => line.name === openName);
  return (
    <>
      <Panel
        title={`${statement.return_name} ${formatYear(statement.year)}`}
        trailing={<Badge title={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
      >
        <Text variant="small" tone="muted">
          {statement.status_note}
        </Text>
      </Panel>
      <Waiting account={account} report={statement} />
      {shown.length === 0 && <EmptyState icon="file-chart-outline" title={t('empty')} message={t('emptyHint')} />}
      <Lines lines={shown} onOpen={setOpenName} />
      {lines.some(isNil) && (
        <TextLink title={t(showsNil ? 'hideNil' : 'showNil')} onPress={() => setShowsNil(!showsNil)} />
      )}
      <FundStatements account={account} />
      <SmallPrint notes={statement.notes} />
      {open && (
        <LineSheet
          line={open}
          statement={statement}
          account={account}
          onSeeSales={onSeeSales}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
}

export function TaxStatement({ account, params, controls, choose }) {
  const query = useReport(account, 'tax', params);
  return (
    <ScrollBody onRefresh={query.refetch}>
      {controls}
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {statement => (
          <Statement
            account={account}
            statement={statement}
            onSeeSales={() => choose({ tab: 'capital-gains', scope: 'all' })}
          />
        )}
      </QueryView>
    </ScrollBody>
  );
}
