import { marketOf } from '@brolga/core/instruments/symbols';
import { useState } from 'react';
import { openPath, pathTo } from '../../../navigation';
import { Badge, Bleed, Change, ListRow, Row, Section, Shortened, Table } from '../../../shared';
import { space, useIsDesktop } from '../../../theme';
import { InstrumentCell, InstrumentRow, ListingBadge } from '../../instrument';
import { SHOWN_AT_FIRST } from '../PositionList';
import { sortHoldings } from '../sorting';
import { Explanation, Gain, PARTS, useAmount, usePerformanceWords } from './figures';

const open = holding => openPath(pathTo.holding(holding.symbol, { tab: 'performance' }));
const figureOf = (holding, key) => (PARTS.includes(key) ? holding.parts[key] : holding[key]);
const isHolding = row => Boolean(row.symbol);

function Badges({ holding }) {
  const t = usePerformanceWords();
  return (
    <Row gap={space.xs}>
      <ListingBadge instrument={{ market: marketOf(holding.symbol) }} />
      {Number(holding.qty) === 0 && <Badge title={t('holdings.sold')} />}
    </Row>
  );
}

function CashRow(props) {
  const t = usePerformanceWords();
  return <ListRow icon="cash" title={t('holdings.cash')} subtitle={t('holdings.cashHint')} {...props} />;
}

const nameOf = row =>
  isHolding(row) ? (
    <InstrumentCell instrument={row} badge={<Badges holding={row} />} />
  ) : (
    <CashRow padded={false} style={{ flex: 1, minHeight: 0, paddingVertical: 2 }} />
  );

function columnsFor(t, amount) {
  const figures = [
    { key: 'end_value', title: t('endValue'), render: row => isHolding(row) && amount(row.end_value) },
    ...PARTS.map(key => ({
      key,
      title: t(`parts.${key}`),
      render: row => <Gain amount={row.parts[key]} weight="regular" />,
    })),
    { key: 'gain', title: t('totalGain'), render: row => <Gain amount={row.gain} /> },
    {
      key: 'money_weighted_period_pct',
      title: t('holdings.return'),
      render: row => isHolding(row) && <Change percent={row.money_weighted_period_pct} variant="label" />,
    },
  ];
  return [
    { key: 'name', title: t('holdings.name'), flex: 2.6, sortable: true, render: nameOf },
    ...figures.map(column => ({ ...column, align: 'right', sortable: true, descendingFirst: true })),
  ];
}

/** Each holding's gain, sold ones included. With that of the cash, they add up to the account's. */
export function HoldingGains({ performance: { holdings, cash } }) {
  const t = usePerformanceWords();
  const isDesktop = useIsDesktop();
  const amount = useAmount();
  const [sort, setSort] = useState('-gain');
  const showsCash = PARTS.some(part => Number(cash.parts[part]) !== 0);
  if (holdings.length === 0 && !showsCash) return null;
  return (
    <Section title={t('holdings.title')} trailing="AUD" gap={space.xs}>
      <Shortened items={sortHoldings(holdings, sort, figureOf)} first={SHOWN_AT_FIRST}>
        {rows => (
          <Bleed>
            {isDesktop ? (
              <Table
                label={t('holdings.title')}
                columns={columnsFor(t, amount)}
                rows={showsCash ? [...rows, cash] : rows}
                keyOf={row => row.symbol ?? 'cash'}
                sort={sort}
                onSort={setSort}
                canPress={isHolding}
                onRowPress={open}
              />
            ) : (
              <>
                {rows.map(holding => (
                  <InstrumentRow
                    key={holding.symbol}
                    instrument={holding}
                    badge={<Badges holding={holding} />}
                    value={<Gain amount={holding.gain} variant="body" />}
                    valueHint={<Change percent={holding.money_weighted_period_pct} />}
                    onPress={open}
                  />
                ))}
                {showsCash && <CashRow value={<Gain amount={cash.gain} variant="body" />} />}
              </>
            )}
          </Bleed>
        )}
      </Shortened>
      {holdings.length > 0 && <Explanation>{t('holdings.note')}</Explanation>}
    </Section>
  );
}
