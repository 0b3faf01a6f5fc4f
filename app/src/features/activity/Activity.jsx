import { formatAmount, formatMoney } from '@brolga/core/format';
import { CURRENCIES } from '@brolga/core/money';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import {
  Button,
  Change,
  Chips,
  EmptyState,
  EndlessList,
  formatFullMoment,
  ListRow,
  ListSkeleton,
  momentColumn,
  Row,
  showFailure,
  showToast,
  Table,
  Text,
} from '../../shared';
import { useIsDesktop } from '../../theme';
import { useMask, useMaskWithin } from '../accounts';
import { DepositButton } from '../home';
import { downloadActivity, useActivity } from './queries';

// Money going out is not a loss, so only money coming in is coloured.
const amountOf = ({ amount }) => (
  <Change
    amount={Number(amount) === 0 ? null : amount}
    variant="body"
    weight="semibold"
    tone={Number(amount) > 0 ? 'gain' : 'text'}
  />
);
const hasRecord = row => Boolean(row.order_id ?? row.move_id);
const openRecord = row => openPath(row.order_id ? pathTo.order(row.order_id) : pathTo.move(row.move_id));

function Movements({ account, query }) {
  const { t } = useTranslation('activity');
  const mask = useMask();
  const maskWithin = useMaskWithin();
  const list = {
    query,
    skeleton: <ListSkeleton avatar={false} />,
    empty: (
      <EmptyState icon="swap-vertical" title={t('empty.title')} message={t('empty.message')}>
        <DepositButton account={account} />
      </EmptyState>
    ),
  };

  if (useIsDesktop()) {
    const columns = [
      momentColumn('at'),
      { key: 'description', flex: 4, render: row => maskWithin(row.description) },
      ...(account.is_shared && account.entity_name ? [{ key: 'approved_by_name', flex: 1.5 }] : []),
      { key: 'currency', width: 70 },
      { key: 'amount', align: 'right', render: row => mask(amountOf(row)) },
      { key: 'balance', align: 'right', render: row => mask(formatAmount(row.balance)) },
    ].map(column => ({ ...column, title: t(`columns.${column.key}`) }));
    return <Table {...list} label={t('title')} columns={columns} onRowPress={openRecord} canPress={hasRecord} />;
  }
  return (
    <EndlessList
      {...list}
      renderItem={row => (
        <ListRow
          title={
            <Text weight="medium" grow>
              {maskWithin(row.description)}
            </Text>
          }
          subtitle={[formatFullMoment(row.at), account.is_shared && row.approved_by_name].filter(Boolean).join(' · ')}
          value={mask(amountOf(row))}
          valueHint={maskWithin(formatMoney(row.balance, row.currency))}
          onPress={hasRecord(row) ? () => openRecord(row) : undefined}
        />
      )}
    />
  );
}

/** Every cash movement and transfer of holdings in an account, newest first, with the balance after it. */
export function Activity({ account }) {
  const { t } = useTranslation('activity');
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState('all');
  const currency = CURRENCIES.find(each => each === filter);
  const query = useActivity(account, currency);
  const download = useMutation({
    mutationFn: () => downloadActivity(account, currency),
    onSuccess: isSaved => isSaved && showToast(t('exported')),
    onError: showFailure,
  });

  return (
    <>
      <Row padded wrap gap={0} justify="space-between">
        <Chips
          label={t('currency')}
          options={[{ value: 'all', label: t('all') }, ...CURRENCIES.map(value => ({ value, label: value }))]}
          value={filter}
          onChange={setFilter}
          wrap
        />
        <Button
          title={t('export')}
          icon="tray-arrow-down"
          variant="outline"
          size="small"
          disabled={isOffline || !query.data?.items.length}
          loading={download.isPending}
          onPress={download.mutate}
        />
      </Row>
      <Movements key={filter} account={account} query={query} />
    </>
  );
}
