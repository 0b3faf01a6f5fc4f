import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { LazyBoundary, lazyNamed, openPath, pathTo, Slot, slotEntries, useDock } from '../../navigation';
import {
  Chips,
  Divider,
  IconButton,
  InstrumentAvatar,
  PageSkeleton,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  Stack,
  Tabs,
  useMeasuredWidth,
} from '../../shared';
import { sizes, space } from '../../theme';
import { useCurrentAccount, WithAccount } from '../accounts';
import { PriceChart } from '../charts';
import { ChainButton, LastPrice, QuoteStat, StatusBadges, SymbolButton } from '../instrument';
import { AllOrders } from '../orders';
import { InstrumentList, WatchButton } from '../watchlist';
import { SkipLink } from './SkipLink';
import { selectTicketStarts } from './slice';
import { Ticket, ticketSkeleton } from './Ticket';

// Below this the chart needs the watchlist's room.
const WIDTH_FOR_LISTS = 1280;
const WIDTH_FOR_DAY_RANGE = 800;
const FILTERS = ['all', 'US', 'ASX', 'etf', 'crypto'];
const OWN_TABS = [
  { key: 'positions', title: 'ticket:positions.title', component: lazyNamed(() => import('./Positions'), 'Positions') },
];

function Lists({ account, symbol, onPick }) {
  const { t } = useTranslation('watchlist', { keyPrefix: 'lists' });
  const [list, setList] = useState('watchlist');
  const [filter, setFilter] = useState('all');
  const optionsOf = values => values.map(value => ({ value, label: t(`names.${value}`) }));
  return (
    <Stack gap={0} style={styles.lists}>
      <Tabs label={t('label')} options={optionsOf(['watchlist', 'holdings'])} value={list} onChange={setList} />
      <Chips label={t('filter')} options={optionsOf(FILTERS)} value={filter} onChange={setFilter} padded />
      <InstrumentList
        list={list}
        account={account}
        keep={item => ['all', item.market, item.class].includes(filter)}
        selected={symbol}
        onPress={onPick}
        compact
      />
    </Stack>
  );
}

function QuoteBar({ instrument, onPick }) {
  const { t } = useTranslation('ticket');
  const [width, onLayout] = useMeasuredWidth();
  const fields = width >= WIDTH_FOR_DAY_RANGE ? ['bid', 'ask', 'high', 'low'] : ['bid', 'ask'];
  return (
    <Row gap={space.md} onLayout={onLayout} style={styles.quoteBar}>
      <InstrumentAvatar symbol={instrument.symbol} />
      <SymbolButton instrument={instrument} onPick={onPick} badge={<StatusBadges instrument={instrument} brief />} />
      <LastPrice instrument={instrument} variant="price" />
      <Row gap={space.lg} justify="flex-end" style={styles.stats}>
        {fields.map(field => (
          <QuoteStat key={field} symbol={instrument.symbol} field={field} />
        ))}
      </Row>
      <Row gap={0}>
        <ChainButton instrument={instrument} />
        <WatchButton instrument={instrument} />
        <IconButton
          icon="information-outline"
          label={t('openInstrument')}
          onPress={() => openPath(pathTo.instrument(instrument.symbol))}
        />
      </Row>
    </Row>
  );
}

function AccountLists({ account }) {
  const { t } = useTranslation('ticket');
  const [isLarge, setIsLarge] = useState(false);
  const resize = (
    <IconButton
      icon={isLarge ? 'chevron-down' : 'chevron-up'}
      label={t(isLarge ? 'lists.shrink' : 'lists.enlarge')}
      onPress={() => setIsLarge(!isLarge)}
      style={styles.resize}
    />
  );
  return (
    <Stack gap={0} style={[styles.orders, isLarge && styles.largeOrders]}>
      <Divider />
      <AllOrders key={account.id} account={account} leading={OWN_TABS} trailing={resize} />
    </Stack>
  );
}

function TicketColumn({ ref, account, instrument, ticket }) {
  const { t } = useTranslation('ticket');
  const [tab, setTab] = useState('ticket');
  const others = slotEntries('ticket.tabs', { instrument });
  const Other = others.find(({ key }) => key === tab)?.component;
  const options = [{ key: 'ticket', title: 'title' }, ...others].map(({ key, title }) => ({
    value: key,
    label: t(title),
  }));
  return (
    <>
      <Tabs label={t('panels')} options={options} value={Other ? tab : 'ticket'} onChange={setTab} />
      <ScrollBody ref={ref} gap={space.md}>
        {Other ? (
          <LazyBoundary fallback={ticketSkeleton}>
            <Other key={instrument.symbol} instrument={instrument} />
          </LazyBoundary>
        ) : (
          <WithAccount skeleton={ticketSkeleton}>
            {() => <Ticket {...ticket} account={account} instrument={instrument} />}
          </WithAccount>
        )}
        <Slot name="instrument.sections" instrument={instrument} account={account} compact />
      </ScrollBody>
    </>
  );
}

/** Trading on desktop: lists, the chart above the account's orders, and the ticket. */
export function Workspace({ query, symbol, onPick, ticket }) {
  const { t } = useTranslation('ticket');
  const { account } = useCurrentAccount();
  const column = useRef(null);
  const docked = useDock();
  const ticketStarts = useSelector(selectTicketStarts);
  const hasLists = useWindowDimensions().width >= WIDTH_FOR_LISTS;
  return (
    <Screen inTab scroll={false} width="full">
      {!docked && <SkipLink title={t('skip')} onPress={() => column.current?.focus()} />}
      <Row grow gap={0} align="stretch">
        {hasLists && <Lists account={account} symbol={symbol} onPick={onPick} />}
        {hasLists && <Divider vertical />}
        <Stack grow gap={0}>
          <Stack grow gap={0}>
            <QueryView query={query} skeleton={<PageSkeleton padded />} quiet>
              {instrument => (
                <>
                  <QuoteBar instrument={instrument} onPick={onPick} />
                  <Divider />
                  <Stack grow padded>
                    <PriceChart instrument={instrument} />
                  </Stack>
                </>
              )}
            </QueryView>
          </Stack>
          {account && <AccountLists account={account} />}
        </Stack>
        <Divider vertical />
        <Stack gap={0} style={styles.ticket}>
          {docked ??
            (query.data && (
              <TicketColumn key={ticketStarts} ref={column} account={account} instrument={query.data} ticket={ticket} />
            ))}
          {!docked && query.isPending && <PageSkeleton padded />}
        </Stack>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: { width: sizes.watchlist },
  ticket: { width: sizes.ticket },
  quoteBar: { minHeight: 66, paddingLeft: space.gutter, paddingRight: space.xs, paddingVertical: space.xs },
  stats: { flexGrow: 1 },
  orders: { height: '35%', minHeight: 200 },
  largeOrders: { height: '62%' },
  resize: { marginHorizontal: space.xs },
});
