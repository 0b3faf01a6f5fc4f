import { formatQty } from '@brolga/core/format';
import { formatStopPrice } from '@brolga/core/stops/words';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  Chips,
  EmptyState,
  EndlessList,
  formatDay,
  ListSkeleton,
  QueryView,
  Table,
  Text,
  TextLink,
} from '../../shared';
import { useIsDesktop } from '../../theme';
import { useMask } from '../accounts';
import { CancelStopButton, openStop, STOP_ICON, StopRow, summaryOf, useLiveStop } from './parts';
import { useStops } from './queries';

const STATES = ['armed', 'triggered', 'cancelled'];
const MOST_RECENT = 5;
const skeleton = <ListSkeleton rows={3} avatar={false} />;

function StopPrice({ stop }) {
  return (
    <Text variant="label" numeric>
      {formatStopPrice(useLiveStop(stop).stop_price, stop)}
    </Text>
  );
}

const CANCEL_COLUMN = {
  key: 'cancel',
  width: 72,
  align: 'right',
  action: true,
  render: stop => <CancelStopButton key={stop.id} stop={stop} />,
};

function StopTable({ state, ...table }) {
  const { t } = useTranslation('stops');
  const mask = useMask();
  const columns = [
    { key: 'holding', strong: true, render: stop => stop.symbol },
    { key: 'terms', flex: 2, render: stop => summaryOf(t, stop) },
    { key: 'qty', align: 'right', render: stop => mask(formatQty(stop.qty)) },
    { key: 'stopPrice', align: 'right', render: stop => <StopPrice stop={stop} /> },
    { key: state, width: 88, align: 'right', render: stop => formatDay(stop.ended_at ?? stop.expires_at) },
  ].map(column => ({ ...column, title: t(`fields.${column.key}`) }));
  return (
    <Table
      label={t('title')}
      columns={state === 'armed' ? [...columns, CANCEL_COLUMN] : columns}
      onRowPress={openStop}
      {...table}
    />
  );
}

/** An account's stops, filling their parent or, if `brief`, the latest few in a page that scrolls as a whole. */
export function StopList({ account, brief }) {
  const { t } = useTranslation('stops');
  const isDesktop = useIsDesktop();
  const [state, setState] = useState('armed');
  const query = useStops(account.id, state);
  const empty = <EmptyState icon={STOP_ICON} title={t(`empty.${state}`)} message={t('empty.hint')} />;
  const list = { query, skeleton, empty };
  const rowOf = stop => <StopRow key={stop.id} stop={stop} />;
  const seeAll = () => openPath(pathTo.orders({ tab: 'stops', account: account.id }));

  const latest = (
    <QueryView {...list}>
      {({ items }) => (
        <>
          {items.slice(0, MOST_RECENT).map(rowOf)}
          {items.length > MOST_RECENT && (
            <TextLink title={t('seeAll')} icon="arrow-right" onPress={seeAll} style={{ alignSelf: 'center' }} />
          )}
        </>
      )}
    </QueryView>
  );
  const all = isDesktop ? (
    <StopTable key={state} state={state} {...list} />
  ) : (
    <EndlessList key={state} renderItem={rowOf} {...list} />
  );
  return (
    <>
      <Chips
        padded
        wrap
        label={t('show')}
        options={STATES.map(value => ({ value, label: t(`states.${value}`) }))}
        value={state}
        onChange={setState}
      />
      {brief ? latest : all}
    </>
  );
}
