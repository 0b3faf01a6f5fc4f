import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceNotice, Tabs, usePullToRefresh } from '../../shared';
import { InstrumentList } from '../watchlist';

const LISTS = ['watchlist', 'holdings', 'US', 'ASX'];

export function PriceLists({ account, children }) {
  const { t } = useTranslation('watchlist');
  const client = useQueryClient();
  const [list, setList] = useState('watchlist');
  const pull = usePullToRefresh(() => client.refetchQueries({ type: 'active' }));
  const options = LISTS.map(value => ({ value, label: t(`lists.names.${value}`) }));
  return (
    <InstrumentList
      list={list}
      account={account}
      header={
        <>
          {children}
          <Tabs label={t('lists.label')} options={options} value={list} onChange={setList} />
        </>
      }
      footer={<AdviceNotice />}
      {...pull}
    />
  );
}
