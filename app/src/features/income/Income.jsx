import { formatAmount } from '@brolga/core/format';
import { formatYear, yearOfDate } from '@brolga/core/tax/years';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UNREAD } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { refreshAccount } from '../../services/cache/queryClient';
import {
  AdviceNotice,
  BigFigure,
  Bleed,
  Chips,
  Columns,
  EmptyState,
  ListSkeleton,
  Panel,
  QueryView,
  Row,
  ScrollBody,
  Section,
  Stack,
  Table,
  Text,
} from '../../shared';
import { useHasLargeText, useTheme } from '../../theme';
import { isPaper, MaskButton, useMask, useMoney } from '../accounts';
import { useToday } from '../instrument';
import { AccountChoices } from './Choices';
import { Forecast } from './Forecast';
import { MonthChart } from './MonthChart';
import { PaymentList } from './PaymentList';
import { useChoices, useIncomeSummary, usePayments } from './queries';
import { Totals } from './Totals';

function YearSummary({ totals }) {
  const { t } = useTranslation('income');
  const { colors } = useTheme();
  const mask = useMask();
  const money = useMoney();
  const label = t('paidIn', { year: formatYear(totals.year) });
  const series = [
    { field: 'paid_aud', label: t('chart.paid'), color: colors.series[0] },
    { field: 'expected_aud', label: t('chart.expected'), color: colors.series[1] },
  ];
  return (
    <>
      <Stack role="group" aria-label={label} gap={2}>
        <Row gap={0} style={{ marginVertical: -10 }}>
          <Text tone="muted">{label}</Text>
          <MaskButton />
        </Row>
        <BigFigure value={mask(formatAmount(totals.gross_aud))} unit="AUD" />
        {Number(totals.expected_aud) > 0 && (
          <Text variant="label" tone="muted">
            {t('toCome', { amount: money(totals.expected_aud, 'AUD') })}
          </Text>
        )}
      </Stack>
      <MonthChart months={totals.months} series={series} />
      <Panel>
        <Totals net={totals.net_aud} withheld={totals.tax_withheld_aud} franking={totals.franking_credit} />
      </Panel>
    </>
  );
}

function YearPayments({ account, year }) {
  const { t } = useTranslation('income');
  const browse = { title: t('empty.action'), onPress: () => openPath(pathTo.markets({ tab: 'etfs' })) };
  return (
    <Section title={t('payments')} trailing={t('inAud')} gap={0}>
      <QueryView
        query={usePayments(account, { year })}
        skeleton={<ListSkeleton rows={3} avatar={false} padded={false} />}
        empty={
          <EmptyState
            icon="cash-multiple"
            title={t('empty.year', { year: formatYear(year) })}
            message={t('empty.hint')}
            action={browse}
          />
        }
      >
        {({ items }) => <PaymentList key={year} payments={items} withHolding />}
      </QueryView>
    </Section>
  );
}

function Years({ years }) {
  const { t } = useTranslation('income');
  const mask = useMask();
  const hasLargeText = useHasLargeText();
  const amount = (key, field) => ({
    key,
    title: t(`totals.${key}`),
    align: 'right',
    render: row => mask(formatAmount(row[field])),
  });
  const columns = [
    { key: 'year', title: t('years.year'), flex: 0.9, strong: true, render: row => formatYear(row.year) },
    amount('gross', 'gross_aud'),
    amount('withheld', 'tax_withheld_aud'),
    amount('franking', 'franking_credit'),
  ];
  if (hasLargeText) {
    return (
      <Section title={t('years.title')}>
        {years.map(row => (
          <Panel key={row.year} title={formatYear(row.year)}>
            <Totals gross={row.gross_aud} withheld={row.tax_withheld_aud} franking={row.franking_credit} />
          </Panel>
        ))}
      </Section>
    );
  }
  return (
    <Section title={t('years.title')} gap={0}>
      <Bleed>
        <Table label={t('years.title')} columns={columns} rows={years} keyOf={row => row.year} />
      </Bleed>
    </Section>
  );
}

function IncomeByYear({ account, summary: { years, forecast } }) {
  const { t } = useTranslation('income');
  const [chosen, setChosen] = useState(null);
  // The forecast starts in the server's current month. The newest year can be one that has not begun.
  const totalsOf = year => years.find(totals => totals.year === year);
  const totals = totalsOf(chosen) ?? totalsOf(yearOfDate(`${forecast.months[0].month}-01`));
  const options = years.map(({ year }) => ({ value: year, label: formatYear(year) }));
  return (
    <Columns aside>
      <>
        {years.length > 1 && (
          <Chips
            label={t('year')}
            options={options}
            value={totals.year}
            onChange={setChosen}
            style={{ marginVertical: -6 }}
          />
        )}
        <YearSummary totals={totals} />
        <YearPayments account={account} year={totals.year} />
      </>
      <>
        {!isPaper(account) && <AccountChoices account={account} />}
        <Forecast forecast={forecast} />
        {years.length > 1 && <Years years={years} />}
        <Text variant="small" tone="muted">
          {t('covers')}
        </Text>
        <AdviceNotice />
      </>
    </Columns>
  );
}

export function Income({ account }) {
  const summary = useIncomeSummary(account);
  // What the summary's parts will show is asked for along with it.
  usePayments(account, { year: yearOfDate(useToday()) }, UNREAD);
  useChoices(account, { ...UNREAD, enabled: !isPaper(account) });
  return (
    <ScrollBody onRefresh={() => refreshAccount(account.id)}>
      <QueryView query={summary}>{figures => <IncomeByYear account={account} summary={figures} />}</QueryView>
    </ScrollBody>
  );
}
