import { formatDate } from '@brolga/core/calendar/dates';
import { formatAmount, formatMoney } from '@brolga/core/format';
import { CURRENCIES, dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { Badge, Bleed, NO_FIGURE, QueryView, Section, Table, Text } from '../../kit';
import { ActionButton, download, Page, titled, useData } from '../../parts';
import { labelled, optionsIn } from '../../parts/fields';
import { DayField } from './DayField';
import { useDays } from './useDays';

function Settlements({ settlements }) {
  const { t } = useTranslation('today');
  const amountColumn = (key, sign) => ({
    key,
    align: 'right',
    strong: true,
    render({ payable, currency }) {
      const amount = dec(payable).times(sign);
      return amount.gt(0) ? formatMoney(amount, currency) : NO_FIGURE;
    },
  });
  const columns = [
    { key: 'date', render: row => formatDate(row.date) },
    { key: 'venue', render: row => t(`reconcile:venues.${row.venue}`) },
    {
      key: 'is_final',
      render: row => (
        <Badge title={t(row.is_final ? 'final' : 'stillTrading')} tone={row.is_final ? 'neutral' : 'gold'} />
      ),
    },
    amountColumn('pay', 1),
    amountColumn('receive', -1),
  ];
  return (
    <Section title={t('settlements')}>
      {settlements.length === 0 ? (
        <Text tone="muted">{t('noSettlements')}</Text>
      ) : (
        <Bleed>
          <Table
            label={t('settlements')}
            columns={titled(t, columns)}
            rows={settlements}
            keyOf={row => row.venue + row.date}
          />
        </Bleed>
      )}
    </Section>
  );
}

function Takings({ takings }) {
  const { t } = useTranslation('today');
  const columns = [
    { key: 'figure', flex: 3, render: row => row.label },
    ...CURRENCIES.map(key => ({
      key,
      align: 'right',
      render: row => formatAmount(takings.find(({ currency }) => currency === key)[row.value]),
    })),
  ];
  return (
    <Section title={t('takings')}>
      <Bleed>
        <Table
          label={t('takings')}
          columns={titled(t, columns)}
          rows={optionsIn(t, 'figures')}
          keyOf={row => row.value}
        />
      </Bleed>
    </Section>
  );
}

function Figures({ date }) {
  const query = useData(`/console/days/${encodeURIComponent(date)}/figures`, undefined, { refetchInterval: false });
  return (
    <QueryView query={query}>
      {({ settlements, takings }) => (
        <>
          <Settlements settlements={settlements} />
          <Takings takings={takings} />
        </>
      )}
    </QueryView>
  );
}

function ExportButton({ date }) {
  const { t } = useTranslation('today');
  const fields = ['from', 'to'].map(name => ({ name, type: 'date', value: date }));
  return (
    <ActionButton
      title={t('exportTrades')}
      icon="tray-arrow-down"
      variant="secondary"
      message={t('exportAbout')}
      confirmTitle={t('download')}
      fields={labelled(t, fields)}
      run={days => download(`/console/trades?${new URLSearchParams(days)}`, `trades-${days.from}-to-${days.to}.csv`)}
    />
  );
}

export function FiguresPage() {
  const { query, date, choose } = useDays();
  return (
    <Page subtitle={query.data && formatDate(query.data.today)} actions={date && <ExportButton date={date} />}>
      <QueryView query={query}>
        {({ today }) => (
          <>
            <DayField date={date} today={today} onChoose={choose} />
            <Figures date={date} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
