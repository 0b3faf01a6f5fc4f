import { formatCompact, formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { useQuote } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { AdviceNotice, BigFigure, ChangeBadge, EmptyState, EndlessList, Row, Table, Text } from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { dayChangeOf, InstrumentCell, PriceRow, QuoteText, shown, useInstrumentSearch } from '../instrument';

function Last({ instrument }) {
  return (
    <BigFigure
      variant="body"
      value={shown(useQuote(instrument.symbol, quote => quote.last))}
      unit={instrument.currency}
    />
  );
}

function Today({ symbol }) {
  return <ChangeBadge percent={useQuote(symbol, quote => dayChangeOf(quote).percent?.toFixed(2))} />;
}

function columnsFor(t) {
  const quoted = (field, format) => ({
    key: field,
    title: t(`instrument:quote.${field}`),
    align: 'right',
    render: ({ symbol }) => <QuoteText symbol={symbol} field={field} format={format} />,
  });
  return [
    { key: 'name', title: t('columns.name'), flex: 3, render: row => <InstrumentCell instrument={row} /> },
    {
      key: 'kind',
      title: t('columns.kind'),
      render: row => t(`instrument:kinds.${row.class}`, { market: row.market }),
    },
    quoted('bid'),
    quoted('ask'),
    quoted('volume', formatCompact),
    { ...quoted('last'), flex: 1.4, render: row => <Last instrument={row} /> },
    {
      key: 'today',
      title: t('columns.today'),
      width: 96,
      align: 'right',
      render: row => <Today symbol={row.symbol} />,
    },
  ];
}

export function Results({ search, filter, onSearchAll }) {
  const { t } = useTranslation('search');
  const isDesktop = useIsDesktop();
  const query = useInstrumentSearch({ search, filter });
  const total = query.data?.total;
  const empty = (
    <EmptyState
      icon="magnify"
      title={search ? t('none', { search }) : t('noneListed')}
      message={search && t('noneHint')}
      action={filter && { title: t('searchAll'), variant: 'secondary', onPress: onSearchAll }}
    />
  );
  const headings = total > 0 && (
    <Row justify="space-between" padded style={{ paddingTop: space.md }}>
      <Text variant="small" tone="muted">
        {t(filter === 'option_underlying' ? 'underlyings' : 'count', { count: total, total: formatQty(total) })}
      </Text>
      <Text variant="small" tone="muted">
        {t('columns.priceToday')}
      </Text>
    </Row>
  );

  return (
    <>
      {isDesktop ? (
        <Table
          key={search}
          label={t('results')}
          query={query}
          columns={columnsFor(t)}
          empty={empty}
          onRowPress={row => openPath(pathTo.instrument(row.symbol))}
        />
      ) : (
        <EndlessList
          key={search}
          query={query}
          header={headings}
          empty={empty}
          renderItem={instrument => <PriceRow instrument={instrument} />}
        />
      )}
      <AdviceNotice />
    </>
  );
}
