import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, EndlessList, ListSkeleton, QueryView, Stack } from '../../shared';
import { useOpenTicket } from '../instrument';
import { ChainRow, useRowHeight } from './ChainRow';

function byStrike(contracts) {
  const rows = [];
  for (const contract of contracts) {
    const last = rows[rows.length - 1];
    if (last?.strike === contract.strike) last[contract.right] = contract;
    else rows.push({ strike: contract.strike, below: last?.strike ?? 0, [contract.right]: contract });
  }
  return rows;
}

function Strikes({ query, height, rights, rules }) {
  const openTicket = useOpenTicket();
  const { items, underlying, underlying_price: spot } = query.data;
  const rows = useMemo(() => byStrike(items), [items]);
  const atTheMoney = spot ? rows.filter(row => Number(row.strike) < Number(spot)).length : rows.length >> 1;
  const rowHeight = useRowHeight();
  const inView = Math.max(Math.floor(height / rowHeight), 1);
  return (
    <EndlessList
      query={query}
      items={rows}
      keyOf={row => row.strike}
      drawDistance={2 * rowHeight}
      initialScrollIndex={Math.max(Math.min(atTheMoney - (inView >> 1), rows.length - inView), 0)}
      renderItem={row => (
        <ChainRow row={row} underlying={underlying} rights={rights} rules={rules} onPress={openTicket} />
      )}
    />
  );
}

/** One expiry's strikes, opening at the money. Only the rows in view are mounted, and only they stream. */
export function StrikeList({ query, underlying, ...rest }) {
  const { t } = useTranslation('options');
  const empty = <EmptyState icon="table-large" title={t('none.title')} message={t('none.message', { underlying })} />;
  const [height, setHeight] = useState(0);
  // A covered screen measures nothing, and must keep its place.
  const measure = ({ nativeEvent }) => setHeight(known => nativeEvent.layout.height || known);
  return (
    <Stack grow onLayout={measure}>
      <QueryView query={query} skeleton={<ListSkeleton avatar={false} />} empty={empty} quiet>
        {({ expiry }) => height > 0 && <Strikes key={expiry} query={query} height={height} {...rest} />}
      </QueryView>
    </Stack>
  );
}
