import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, EndlessList, ListSkeleton, QueryView } from '../../shared';
import { useOpenTicket } from '../instrument/paths';
import { ChainRow } from './ChainRow';

function byStrike(contracts) {
  const rows = [];
  for (const contract of contracts) {
    const last = rows[rows.length - 1];
    if (last?.strike === contract.strike) last[contract.right] = contract;
    else rows.push({ strike: contract.strike, below: last?.strike ?? 0, [contract.right]: contract });
  }
  return rows;
}

function Strikes({ query, rights, rules }) {
  const openTicket = useOpenTicket();
  const list = useRef(null);
  const { items, underlying, underlying_price: spot } = query.data;
  const rows = useMemo(() => byStrike(items), [items]);
  const below = spot ? rows.filter(row => Number(row.strike) < Number(spot)).length : rows.length >> 1;
  const atTheMoney = Math.min(below, rows.length - 1);
  return (
    <EndlessList
      ref={list}
      query={query}
      items={rows}
      keyOf={row => row.strike}
      drawDistance={100}
      initialScrollIndex={atTheMoney}
      onLoad={() => list.current.scrollToIndex({ index: atTheMoney, viewPosition: 0.5, animated: false })}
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
  return (
    <QueryView query={query} skeleton={<ListSkeleton rows={8} avatar={false} />} empty={empty} quiet>
      {({ expiry }) => <Strikes key={expiry} query={query} {...rest} />}
    </QueryView>
  );
}
