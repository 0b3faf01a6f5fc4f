import { formatDate } from '@brolga/core/calendar/dates';
import { formatAmount, formatDecimal, formatQty, formatSigned } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { AfterPaint, Badge, Panel, QueryView, ScrollBody, Shortened, Text, ValueRow } from '../../shared';
import { useIsDesktop } from '../../theme';
import { GainTotals } from './GainTotals';
import { AudRow, ShareRow, SmallPrint, UnfinishedYear, Waiting } from './parts';
import { useReport } from './queries';

const UNITS_AT_FIRST = 20;
// The reconciliation starts at the foot of the screen, or below it.
const UNITS_IN_VIEW = 4;

/** One asset's closing balance, over the sum that leads to it from the opening one. */
function ReconciledLine({ label, format, line: { asset, opening, closing, ...flows } }) {
  const { t } = useTranslation('reports', { keyPrefix: 'pack.flows' });
  const steps = Object.entries(flows)
    .filter(([, amount]) => !dec(amount).eq(0))
    .map(([name, amount]) => `${t(name)} ${formatSigned(amount, format)}`);
  return (
    <ValueRow
      label={label}
      value={format(closing)}
      hint={[`${t('opening')} ${format(opening)}`, ...steps].join('\n')}
    />
  );
}

const unitLines = lines =>
  lines.map(line => <ReconciledLine key={line.asset} label={tickerOf(line.asset)} line={line} format={formatQty} />);

function Reconciliation({ report: { units, cash, is_reconciled: isReconciled } }) {
  const { t } = useTranslation('reports', { keyPrefix: 'pack' });
  const everyLine = (
    <>
      {/* A line that does not reconcile is never left behind the link. */}
      <Shortened items={units} first={isReconciled ? UNITS_AT_FIRST : Infinity}>
        {unitLines}
      </Shortened>
      {cash.map(line => (
        <ReconciledLine
          key={line.asset}
          label={t('cash', { currency: line.asset })}
          line={line}
          format={formatAmount}
        />
      ))}
    </>
  );
  if (units.length <= UNITS_IN_VIEW) return everyLine;
  return <AfterPaint fallback={unitLines(units.slice(0, UNITS_IN_VIEW))}>{everyLine}</AfterPaint>;
}

function YearEnd({ account, report }) {
  const { t } = useTranslation('reports', { keyPrefix: 'pack' });
  const isDesktop = useIsDesktop();
  const income = Object.entries(report.income).filter(([, amount]) => amount === null || !dec(amount).eq(0));
  return (
    <>
      <UnfinishedYear report={report} />
      <Panel gradient title={t('title')}>
        <Text variant="label" tone="muted">
          {t('about')}
        </Text>
        {[report.opening, report.closing].map(({ date, total_aud: total }) => (
          <AudRow key={date} label={t('valueAt', { date: formatDate(date) })} amount={total} />
        ))}
        <ValueRow label={t('transactions')} value={formatDecimal(report.transaction_count, 0)} />
        <ValueRow label={t('status')} value={t(report.status, { keyPrefix: 'statement.status' })} />
      </Panel>
      {!isDesktop && <ShareRow />}
      <Waiting account={account} report={report.gains} />
      <GainTotals account={account} title={t('gains')} gains={report.gains} />
      {income.length > 0 && (
        <Panel title={t('income.title')}>
          {income.map(([name, amount]) => (
            <AudRow key={name} label={t(`income.${name}`)} amount={amount} />
          ))}
        </Panel>
      )}
      <Panel
        title={t('reconciliation')}
        trailing={
          <Badge
            title={t(report.is_reconciled ? 'reconciled' : 'unreconciled')}
            tone={report.is_reconciled ? 'gain' : 'loss'}
          />
        }
      >
        <Reconciliation report={report} />
      </Panel>
      <SmallPrint notes={report.gains.notes} />
    </>
  );
}

export function YearEndReport({ account, params, controls }) {
  const query = useReport(account, 'year-end', { ...params, detail: 'totals' });
  return (
    <ScrollBody onRefresh={query.refetch}>
      {controls}
      <QueryView query={query}>{report => <YearEnd account={account} report={report} />}</QueryView>
    </ScrollBody>
  );
}
